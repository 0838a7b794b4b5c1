import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { observer } from 'mobx-react';
import { Banner } from '../../Components/Banner.js';
import { Button } from '../../Components/Button.js';
import { Card } from '../../Components/Card.js';
import { EmptyState } from '../../Components/EmptyState.js';
import { ProfileHeader } from '../../Components/ProfileHeader.js';
import { Screen } from '../../Components/Screen.js';
import { Section } from '../../Components/Section.js';
import { Text } from '../../Components/Text.js';
import { Unloaded } from '../../Components/Unloaded.js';
import { useForm } from '../../Components/useForm.js';
import { useStores } from '../../Stores/context.js';
import { therapists as strings } from '../../Strings/therapists.js';
import { useAppNavigation } from '../navigation.js';
import { useRefresh } from '../useRefresh.js';
import { TherapistPortrait } from './TherapistPortrait.js';

/** @import { ScreenProps } from '../navigation.js' */

const text = strings.profile;

const StartChat = observer(
  /** @param {{ therapistId: string }} props */
  function StartChat({ therapistId }) {
    const { chat, premium } = useStores();
    const { navigate } = useAppNavigation();
    const start = useForm({}, async () => {
      if (premium.active) navigate('Room', { roomId: await chat.startDirect(therapistId) });
      else navigate('Paywall');
    });
    return (
      <>
        <Banner tone="danger" message={start.error} />
        <Button
          title={text.startChat}
          icon={premium.active ? MessageCircle : Lock}
          onPress={start.submit}
        />
      </>
    );
  },
);

export const TherapistScreen = observer(
  /** @param {ScreenProps<{ therapistId: string }>} props */
  function TherapistScreen({ route }) {
    const { therapists, premium, userId } = useStores();
    const { data, error, load } = therapists.directory;
    const { therapistId } = route.params;
    useRefresh(load);
    const therapist = data?.therapists.find((each) => each.userId === therapistId);
    if (!therapist) {
      return (
        <Screen>
          {data && !error ? (
            <EmptyState icon={Stethoscope} title={text.gone} message={text.goneMessage} />
          ) : (
            <Unloaded error={error} onRetry={load} />
          )}
        </Screen>
      );
    }
    const { name, bio, specialties, languages, photoUrl, takingClients } = therapist;
    const canStart = takingClients && therapistId !== userId;
    return (
      <Screen footer={canStart && <StartChat therapistId={therapistId} />}>
        <ProfileHeader
          portrait={
            <TherapistPortrait photoUrl={photoUrl} size={88} label={strings.photoOf(name)} />
          }
          {...{ name, specialties, languages }}
        />
        {!takingClients && <Banner tone="care" title={strings.full} message={text.fullMessage} />}
        <Section title={text.about}>
          <Card>
            <Text>{bio}</Text>
          </Card>
        </Section>
        {canStart && !premium.active && <Banner icon={Lock} message={text.needsPremium} />}
        <Text variant="small" tone="muted">
          {text.notForEmergencies}
        </Text>
      </Screen>
    );
  },
);
