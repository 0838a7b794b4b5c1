import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../Components/ConfirmDialog.js';
import { logs } from '../../Strings/logs.js';
import { useAppNavigation } from '../navigation.js';

/** @import { NavigationAction } from '@react-navigation/native' */

/**
 * Asks before Back throws away what was entered. A form that is done leaves with `popTo`, which
 * passes.
 * @param {{ unsaved: boolean }} props
 */
export function LeaveGuard({ unsaved }) {
  const navigation = useAppNavigation();
  const [held, setHeld] = useState(/** @type {NavigationAction | null} */ (null));
  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setHeld(action);
  });
  return (
    <ConfirmDialog
      visible={held !== null}
      title={logs.leave.title}
      message={logs.leave.message}
      confirmTitle={logs.leave.confirm}
      cancelTitle={logs.leave.stay}
      danger
      onConfirm={() => held && navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
