import Share from 'react-native-share';

import type { ShareSheet } from '../services/share-sheet';

export const deviceShareSheet: ShareSheet = {
  shareImage: async (uri) => {
    await Share.open({
      url: uri,
      type: 'image/png',
      filename: 'verbal-reasoning-score',
      failOnCancel: false,
      // The library's Android file provider exposes the internal cache only.
      useInternalStorage: true,
    });
  },
};
