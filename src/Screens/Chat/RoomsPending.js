import { observer } from 'mobx-react';
import { ErrorState } from '../../Components/ErrorState.js';
import { Loading } from '../../Components/Loading.js';
import { useStores } from '../../Stores/context.js';

/** Stands in for the list of rooms until there is one. */
export const RoomsPending = observer(function RoomsPending() {
  const { chat } = useStores();
  const { error } = chat.list;
  return error ? <ErrorState message={error.message} onRetry={() => chat.refresh()} /> : <Loading />;
});
