import { observer } from 'mobx-react';
import { ErrorState } from '../../Components/ErrorState.js';
import { Loading } from '../../Components/Loading.js';
import { useStores } from '../../Stores/context.js';

/** Holds back what depends on the logs, since an unread list must never pass for an empty one. */
export const WhenLoaded = observer(
  /** @param {{ children: import('react').ReactNode }} props */
  function WhenLoaded({ children }) {
    const { records, sync } = useStores();
    if (records.logsLoaded) return children;
    if (!sync.error) return <Loading />;
    return <ErrorState message={sync.error.message} onRetry={() => sync.now()} />;
  },
);
