import { Share } from 'react-native';

/** @type {'share' | 'copy'} */
export const sharesBy = 'share';

/** @param {string} message */
export async function shareText(message) {
  await Share.share({ message });
}
