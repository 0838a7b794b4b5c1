import { common } from '../../Strings/common.js';
import { useAppNavigation } from '../navigation.js';
import { RoleForm } from '../Welcome/RoleForm.js';

export function NameScreen() {
  const navigation = useAppNavigation();
  return <RoleForm action={common.save} onSaved={() => navigation.popTo('Settings')} />;
}
