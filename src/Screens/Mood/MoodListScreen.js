import Smile from 'lucide-react-native/icons/face-slightly-smiling';
import { observer } from 'mobx-react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../Components/EmptyState.js';
import { ListTop } from '../../Components/ListTop.js';
import { Screen } from '../../Components/Screen.js';
import { LOG_LIST, useLogList } from '../../Components/useLogList.js';
import { useStores } from '../../Stores/context.js';
import { mood as text } from '../../Strings/mood.js';
import { CrisisNotice } from '../Help/CrisisNotice.js';
import { LogToast } from '../Logs/LogToast.js';
import { WhenLoaded } from '../Logs/WhenLoaded.js';
import { MoodRow } from './MoodRow.js';

/** @param {{ item: import('#core/records/types.js').MoodEntry }} row */
const renderItem = ({ item }) => <MoodRow mood={item} />;

export const MoodListScreen = observer(function MoodListScreen() {
  const { log } = useStores().moods;
  const words = log.justSaved?.why ?? '';
  const list = useLogList(log.lastSave, { words });
  return (
    <Screen scroll={false} toast={<LogToast log={log} />}>
      <WhenLoaded>
        <FlatList
          {...LOG_LIST}
          ref={list}
          data={log.entries}
          renderItem={renderItem}
          ListHeaderComponent={
            <ListTop>
              <CrisisNotice text={words} />
            </ListTop>
          }
          ListEmptyComponent={<EmptyState icon={Smile} title={text.none} />}
        />
      </WhenLoaded>
    </Screen>
  );
});
