import { Share } from 'react-native';

import type { TextSharing } from '../../services/textSharing';
import { copyText } from './copyText';

export const textSharing: TextSharing = {
  copyText,
  async shareText(message) {
    await Share.share({ message });
  },
};
