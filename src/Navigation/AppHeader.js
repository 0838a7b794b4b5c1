import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from '../Components/Button.js';
import { Header } from '../Components/Header.js';
import { useAppNavigation } from '../Screens/navigation.js';
import { navigation as text } from '../Strings/navigation.js';

/**
 * The header of every screen, and so the one place that "Get help" is set.
 * @param {object} props
 * @param {string} props.title
 * @param {boolean} [props.large]
 * @param {boolean} [props.isHelp]
 * @param {() => void} [props.onBack]
 * @param {import('react').ReactNode} [props.children]
 */
export function AppHeader({ isHelp, children, ...header }) {
  const navigation = useAppNavigation();
  return (
    <Header {...header}>
      {!isHelp && (
        <Button
          small
          kind="soft"
          icon={LifeBuoy}
          title={text.getHelp}
          onPress={() => navigation.navigate('Help')}
        />
      )}
      {children}
    </Header>
  );
}
