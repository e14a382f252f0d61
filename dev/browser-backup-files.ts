import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles } from '../src/services/backup-files';

/** Exports a backup as a download, and restores one from the browser's file chooser. */
export const browserBackupFiles: BackupFiles = {
  shareFile: async (fileName, text) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  pickFile: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
