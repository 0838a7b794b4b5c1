import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { detectCrisis } from '#core/index.js';
import { virtualList } from './controls/virtualList';
import { space } from '../Theme/index.js';

/** @import { FlatList } from 'react-native' */

/** What every list of logs is given. Only the rows near the screen are ever drawn. */
export const LOG_LIST = /** @type {const} */ ({
  keyExtractor: (/** @type {{ id: string }} */ { id }) => id,
  ...virtualList,
  initialNumToRender: 6,
  windowSize: 3,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  ...StyleSheet.create({
    style: { marginHorizontal: -space.lg, marginTop: -space.md },
    contentContainerStyle: { padding: space.lg, paddingTop: space.md },
  }),
});

/**
 * A ref for a list, which goes back to its top after a save that puts something there: a new log,
 * or a notice that must be seen. After any other edit it keeps its place.
 * @template Log
 * @param {{ isNew: boolean } | null} lastSave
 * @param {{ words?: string | null, hasNotice?: boolean }} saved
 */
export function useLogList(lastSave, { words, hasNotice }) {
  const list = useRef(/** @type {FlatList<Log> | null} */ (null));
  const followed = useRef(lastSave);
  const navigation = useNavigation();
  useEffect(() => {
    function follow() {
      if (!lastSave || lastSave === followed.current) return;
      followed.current = lastSave;
      if (lastSave.isNew || hasNotice || detectCrisis(words ?? '')) {
        list.current?.scrollToOffset({ offset: 0, animated: false });
      }
    }
    if (navigation.isFocused()) follow();
    return navigation.addListener('focus', follow);
  }, [navigation, lastSave, words, hasNotice]);
  return list;
}
