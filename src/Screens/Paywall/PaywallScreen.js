import { Banner } from '../../Components/Banner.js';
import { Screen } from '../../Components/Screen.js';
import { premium as text } from '../../Strings/premium.js';

export function PaywallScreen() {
  return (
    <Screen>
      <Banner message={text.unavailable} />
    </Screen>
  );
}
