import { useAppNavigation } from '../navigation.js';
import { OwnProfileGate } from './OwnProfileGate.js';
import { TherapistForm } from './TherapistForm.js';

export function EditProfileScreen() {
  const { goBack } = useAppNavigation();
  return (
    <OwnProfileGate>
      <TherapistForm onSaved={goBack} />
    </OwnProfileGate>
  );
}
