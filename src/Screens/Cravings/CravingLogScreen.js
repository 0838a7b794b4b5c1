import Plus from 'lucide-react-native/icons/plus';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { observer } from 'mobx-react';
import { FlatList } from 'react-native';
import { Button } from '../../Components/Button.js';
import { EmptyState } from '../../Components/EmptyState.js';
import { Screen } from '../../Components/Screen.js';
import { LOG_LIST, useLogList } from '../../Components/useLogList.js';
import { useStores } from '../../Stores/context.js';
import { cravings as text } from '../../Strings/cravings.js';
import { LogToast } from '../Logs/LogToast.js';
import { WhenLoaded } from '../Logs/WhenLoaded.js';
import { useAppNavigation } from '../navigation.js';
import { AfterSave, wordsOf } from './AfterSave.js';
import { CravingRow } from './CravingRow.js';

/** @param {{ item: import('#core/records/types.js').Craving }} row */
const renderItem = ({ item }) => <CravingRow craving={item} />;

const NoCravings = () => <EmptyState icon={Waves} title={text.none} message={text.noneMessage} />;

export const CravingLogScreen = observer(function CravingLogScreen() {
  const { log } = useStores().cravings;
  const { navigate } = useAppNavigation();
  const list = useLogList(log.lastSave, {
    words: wordsOf(log.justSaved),
    hasNotice: log.justSaved?.outcome === 'used',
  });
  return (
    <Screen
      scroll={false}
      toast={<LogToast log={log} />}
      footer={<Button title={text.add} icon={Plus} onPress={() => navigate('CravingForm')} />}
    >
      <WhenLoaded>
        <FlatList
          {...LOG_LIST}
          ref={list}
          data={log.entries}
          renderItem={renderItem}
          ListHeaderComponent={AfterSave}
          ListEmptyComponent={NoCravings}
        />
      </WhenLoaded>
    </Screen>
  );
});
