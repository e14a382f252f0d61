import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

import type { BackupFiles } from '../services/backup-files';

export const deviceBackupFiles: BackupFiles = {
  shareFile: async (fileName, text) => {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await Share.open({ url: file.uri, type: 'application/json', failOnCancel: false });
  },
  pickFile: async () => {
    // Messaging apps and drives often relabel a JSON file, so every type can be picked.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
