import type { ColorToken } from './colors';
import { ICONS, type IconName } from './icons';
import { useTheme } from './theme';

export interface IconProps {
  name: IconName;
  color?: ColorToken;
  fill?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

export function Icon({ name, color = 'textPrimary', fill, size = 22, strokeWidth = 2 }: IconProps) {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
