import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** SQLite on phones and IndexedDB in a browser. On both, `setMany` is one transaction. */
export const storage = createAsyncStorage('sobriety');
