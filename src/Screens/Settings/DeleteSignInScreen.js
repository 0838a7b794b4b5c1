import { observer } from 'mobx-react';
import { useEffect, useState } from 'react';
import { Banner } from '../../Components/Banner.js';
import { Button } from '../../Components/Button.js';
import { Screen } from '../../Components/Screen.js';
import { Text } from '../../Components/Text.js';
import { TextField } from '../../Components/TextField.js';
import { useForm } from '../../Components/useForm.js';
import { useAppStores } from '../../Stores/context.js';
import { privacy } from '../../Strings/privacy.js';
import { welcome } from '../../Strings/welcome.js';
import { useAppNavigation } from '../navigation.js';
import { CodeScreen } from '../Welcome/CodeScreen.js';
import { DeletePoints } from './DeletePoints.js';
import { OperatorLinks } from './OperatorLinks.js';

/** Signs in without leaving the deletion page's address, so that page is what opens next. */
export const DeleteSignInScreen = observer(function DeleteSignInScreen() {
  const { session } = useAppStores();
  const navigation = useAppNavigation();
  const [sent, setSent] = useState(false);
  const form = useForm({ email: '' }, async ({ email }) => {
    await session.requestCode(email);
    setSent(true);
  });
  const isDone = session.ending === 'account_deleted';
  useEffect(() => {
    if (isDone) navigation.popToTop();
  }, [isDone, navigation]);

  if (isDone) return <Screen />;
  if (sent) return <CodeScreen />;
  return (
    <Screen>
      <Text>{privacy.deletion.signInFirst}</Text>
      <TextField
        label={welcome.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <Banner tone="danger" message={form.error} />
      <Button title={welcome.sendCode} busy={form.busy} onPress={form.submit} />
      <DeletePoints />
      <OperatorLinks />
    </Screen>
  );
});
