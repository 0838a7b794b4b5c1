import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../Components/Button.js';

/** @param {import('../../Components/Button.js').Action} props */
export function DeleteButton(props) {
  return <Button kind="quiet" tone="danger" icon={Trash} {...props} />;
}
