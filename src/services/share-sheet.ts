import type { View } from 'react-native';

export interface ShareSheet {
  /** Resolves normally if the learner cancels. */
  shareImage: (uri: string) => Promise<void>;
}

/** Renders `view` to a PNG of `size` pixels, and returns its URI. */
export type CaptureView = (view: View, size: { width: number; height: number }) => Promise<string>;
