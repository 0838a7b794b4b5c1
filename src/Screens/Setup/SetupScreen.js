import { observer } from 'mobx-react';
import { currencyOfRegion } from '#core/money.js';
import { MINUTE, toIso } from '#core/time.js';
import { Banner } from '../../Components/Banner.js';
import { Button } from '../../Components/Button.js';
import { DateTimeField } from '../../Components/DateTimeField.js';
import { LeaveGuard } from '../../Components/LeaveGuard.js';
import { Screen } from '../../Components/Screen.js';
import { Text } from '../../Components/Text.js';
import { TimeField } from '../../Components/TimeField.js';
import { useForm } from '../../Components/useForm.js';
import { useStores } from '../../Stores/context.js';
import { setup } from '../../Strings/setup.js';
import { SettingsLink } from '../Settings/SettingsLink.js';
import { CounterFields } from './CounterFields.js';

export const SetupScreen = observer(function SetupScreen() {
  const { sobriety, notifications, clock, platform } = useStores();
  const form = useForm(
    /** @returns {import('#core/profileForm.js').ProfileForm} */
    () => ({
      label: '',
      startAt: toIso(Math.floor(clock.now() / MINUTE) * MINUTE),
      dailyCost: '',
      currency: currencyOfRegion(platform.device.region()),
      substanceKinds: [],
      reminderTime: '20:00',
    }),
    async (values) => {
      await sobriety.saveForm(values);
      if (values.reminderTime) void notifications.offer();
    },
  );
  return (
    <Screen footer={<Button title={setup.save} onPress={form.submit} />}>
      <Text tone="muted">{setup.intro}</Text>
      <Banner tone="danger" message={form.error} />
      <CounterFields field={form.field}>
        <DateTimeField
          label={setup.start}
          dateLabel={setup.startDate}
          timeLabel={setup.startTime}
          timezone={clock.timezone}
          {...form.field('startAt')}
        />
      </CounterFields>
      <TimeField label={setup.reminder} {...form.field('reminderTime')} />
      <SettingsLink />
      <LeaveGuard unsaved={form.dirty} />
    </Screen>
  );
});
