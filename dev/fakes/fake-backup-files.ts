import type { BackupFiles, PickedFile } from '../../src/services/backup-files';

/** Keeps files in memory. The picker returns `fileToPick`, which is the last export by default. */
export class FakeBackupFiles implements BackupFiles {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  fileToPick: { text: string; byteCount?: number } | null = null;

  shareFile = async (fileName: string, text: string): Promise<void> => {
    this.sharedFiles.push({ fileName, text });
    this.fileToPick = { text };
  };

  pickFile = async (): Promise<PickedFile | null> => {
    if (!this.fileToPick) return null;
    const { text, byteCount = text.length } = this.fileToPick;
    return { byteCount, readText: async () => text };
  };
}
