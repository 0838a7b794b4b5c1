import { Screen } from '../../Components/Screen.js';
import { HelpLines } from './HelpLines.js';

export function HelpScreen() {
  return (
    <Screen>
      <HelpLines />
    </Screen>
  );
}
