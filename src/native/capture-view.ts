import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CaptureView } from '../services/share-sheet';

/** Returns a data URI: on Android a temporary file may land where the share sheet cannot read it. */
export const captureView: CaptureView = (view, { width, height }) => {
  // iOS takes the size in points, and Android in pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'data-uri',
    width: width / pixelsPerUnit,
    height: height / pixelsPerUnit,
  });
};
