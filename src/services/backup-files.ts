export interface PickedFile {
  byteCount: number;
  readText: () => Promise<string>;
}

export interface BackupFiles {
  /** Offers a JSON file to the share sheet. Resolves normally if the learner cancels. */
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Opens the document picker. Resolves to null if the learner cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
