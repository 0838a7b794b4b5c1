import { Share } from 'react-native';
import { errand } from './errands.js';

/** @type {'share' | 'copy'} */
export const sharesBy = 'share';

/** @param {string} message */
export async function shareText(message) {
  await errand(() => Share.share({ message }));
}
