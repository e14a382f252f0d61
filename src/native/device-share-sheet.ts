import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { ShareSheet } from '../services/share-sheet';

const FILE_NAME = 'verbal-reasoning-score';

export const deviceShareSheet: ShareSheet = {
  shareImage: async (uri) => {
    await Share.open({
      url: uri,
      type: 'image/png',
      // Android appends the extension to `filename`, and iOS uses it as it is.
      filename: Platform.OS === 'ios' ? `${FILE_NAME}.png` : FILE_NAME,
      failOnCancel: false,
      // The library's Android file provider exposes the internal cache only.
      useInternalStorage: true,
    });
  },
};
