import type { ShareSheet } from '../../src/services/share-sheet';

export class FakeShareSheet implements ShareSheet {
  cancelsNext = false;
  readonly sharedUris: string[] = [];

  shareImage = async (uri: string): Promise<void> => {
    if (!this.cancelsNext) this.sharedUris.push(uri);
    this.cancelsNext = false;
  };
}
