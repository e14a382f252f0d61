import { StyleSheet, type TextStyle } from 'react-native';

const stylesByKey = new Map<string, TextStyle>();

/**
 * Returns the same style object for the same `values`, which must determine the style. A stable
 * object lets the renderer skip comparing and converting it on each render.
 */
export function getCachedStyle(values: unknown[], createStyle: () => TextStyle): TextStyle {
  const key = values.join();
  const style = stylesByKey.get(key) ?? StyleSheet.create({ style: createStyle() }).style;
  stylesByKey.set(key, style);
  return style;
}
