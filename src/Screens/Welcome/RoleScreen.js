import { welcome } from '../../Strings/welcome.js';
import { SettingsLink } from '../Settings/SettingsLink.js';
import { RoleForm } from './RoleForm.js';

export function RoleScreen() {
  return (
    <RoleForm action={welcome.role.continue}>
      <SettingsLink />
    </RoleForm>
  );
}
