const REPEAT_PRESS_WINDOW_MS = 300;

let lastPressAt = -Infinity;

/**
 * Calls `onPress` unless a guarded control was pressed within the last 300 ms. The guard is shared
 * because the second tap of a double tap often lands on the button that replaced the first.
 */
export function guardPress(onPress: () => void): void {
  const elapsedMs = performance.now() - lastPressAt;
  if (elapsedMs >= 0 && elapsedMs < REPEAT_PRESS_WINDOW_MS) return;
  lastPressAt = performance.now();
  onPress();
}
