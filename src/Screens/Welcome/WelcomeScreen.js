import { observer } from 'mobx-react';
import { Banner } from '../../Components/Banner.js';
import { Button } from '../../Components/Button.js';
import { Screen } from '../../Components/Screen.js';
import { TextField } from '../../Components/TextField.js';
import { useForm } from '../../Components/useForm.js';
import { useAppStores } from '../../Stores/context.js';
import { welcome } from '../../Strings/welcome.js';
import { scaled } from '../../Theme/index.js';
import { useAppNavigation } from '../navigation.js';
import { OperatorLinks } from '../Settings/OperatorLinks.js';
import { Greeting } from './Greeting.js';
import { ProviderButtons } from './ProviderButtons.js';

/** Takes up a tall screen's spare room, which brings the form within reach of a thumb. */
const FILLING = { flexGrow: 1, maxHeight: scaled(400) };

export const WelcomeScreen = observer(function WelcomeScreen() {
  const { session } = useAppStores();
  const navigation = useAppNavigation();
  const form = useForm({ email: session.email }, async ({ email }) => {
    await session.requestCode(email);
    navigation.navigate('Code');
  });
  return (
    <Screen>
      <Banner message={session.ending && welcome.ended[session.ending]} />
      <Greeting headline={welcome.headline} message={welcome.pitch} style={FILLING} />
      <TextField
        label={welcome.email}
        hint={welcome.emailHint}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <Banner tone="danger" message={form.error} />
      <Button title={welcome.sendCode} busy={form.busy} onPress={form.submit} />
      <ProviderButtons />
      <OperatorLinks />
    </Screen>
  );
});
