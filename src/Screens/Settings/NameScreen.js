import { common } from '../../Strings/common.js';
import { useAppNavigation } from '../navigation.js';
import { RoleForm } from '../Welcome/RoleForm.js';

export function NameScreen() {
  return <RoleForm action={common.save} onSaved={useAppNavigation().goBack} />;
}
