import { Children, type ReactNode } from 'react';

import type { ColorToken } from './colors';
import { Icon, type IconProps } from './icon';
import type { IconName } from './icons';
import { Row, Stack } from './layout';
import { guardPress } from './press-guard';
import { Text } from './text';
import { useTheme } from './theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE, PRESSED_OPACITY, RADIUS, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const BUTTON_HEIGHT = 56;

const VARIANTS = {
  primary: { fill: 'primary', text: 'onPrimary', outline: 'primary' },
  secondary: { fill: 'transparent', text: 'textPrimary', outline: 'borderStrong' },
  accent: { fill: 'accent', text: 'onAccent', outline: 'accent' },
  onAccent: { fill: 'onAccent', text: 'onEmphasis', outline: 'onAccent' },
  onEvening: { fill: 'onEmphasis', text: 'onAccent', outline: 'onEmphasis' },
  warning: { fill: 'warningContainer', text: 'warning', outline: 'warning' },
  destructive: { fill: 'error', text: 'onStatus', outline: 'error' },
  text: { fill: 'transparent', text: 'selected', outline: 'transparent' },
  destructiveText: { fill: 'transparent', text: 'error', outline: 'transparent' },
  disabled: { fill: 'surfaceMuted', text: 'textSecondary', outline: 'surfaceMuted' },
} satisfies Record<string, Record<'fill' | 'text' | 'outline', ColorToken>>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonFaceProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows the icon alone, in a circle. `label` is still read by a screen reader. */
  isIconOnly?: boolean;
  isCompact?: boolean;
}

/** The look of a button, for use inside a card that is tappable as a whole. */
export function ButtonFace({
  label,
  variant = 'primary',
  icon,
  isIconOnly,
  isCompact,
}: ButtonFaceProps) {
  const { colors, isNarrow } = useTheme();
  const { fill, text, outline } = VARIANTS[variant];
  const height = isCompact ? MIN_TARGET_SIZE : BUTTON_HEIGHT;
  const sidePadding = isCompact && !isNarrow ? SPACING.xxl : SPACING.lg;
  return (
    <Row
      gap="sm"
      justify="center"
      background={fill}
      style={{
        minHeight: height,
        minWidth: height,
        paddingHorizontal: isIconOnly ? 0 : sidePadding,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.xl,
        borderWidth: BORDER_WIDTH.control,
        borderColor: colors[outline],
      }}
    >
      {icon && (
        <Icon name={icon} color={text} size={20} fill={variant === 'warning' ? text : undefined} />
      )}
      {!isIconOnly && (
        <Text variant="button" color={text} align="center">
          {label}
        </Text>
      )}
    </Row>
  );
}

interface ButtonProps extends ButtonFaceProps {
  onPress: () => void;
  isDisabled?: boolean;
}

export function Button({ onPress, isDisabled, variant, ...face }: ButtonProps) {
  return (
    <Touchable
      aria-label={face.label}
      disabled={isDisabled}
      pressedOpacity={PRESSED_OPACITY}
      onPress={() => guardPress(onPress)}
    >
      <ButtonFace {...face} variant={isDisabled ? 'disabled' : variant} />
    </Touchable>
  );
}

/** Two buttons side by side, or stacked at a large font size. */
export function ButtonPair({ children, isEqual }: { children: ReactNode; isEqual?: boolean }) {
  const { isLargeText } = useTheme();
  const [first, second] = Children.toArray(children);
  if (isLargeText) return <Stack gap="sm">{children}</Stack>;
  return (
    <Row gap="md">
      <Stack fill={isEqual} style={{ minWidth: 104 }}>
        {first}
      </Stack>
      <Stack fill>{second}</Stack>
    </Row>
  );
}

type IconButtonProps = Omit<IconProps, 'name'> &
  Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-expanded'> & {
    icon: IconName;
    label: string;
  };

export function IconButton({ icon, label, color, fill, size, ...touchable }: IconButtonProps) {
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      pressedOpacity={0.5}
      style={{ alignItems: 'center' }}
    >
      <Icon name={icon} color={touchable.disabled ? 'border' : color} fill={fill} size={size} />
    </Touchable>
  );
}

interface LinkButtonProps extends Pick<TouchableProps, 'onPress' | 'aria-label' | 'aria-expanded'> {
  label: string;
  color?: ColorToken;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
}

/** A text button without padding, so that its label lines up with the content beside it. */
export function LinkButton(props: LinkButtonProps) {
  const { label, color = 'selected', leadingIcon, trailingIcon, ...touchable } = props;
  return (
    <Touchable aria-label={label} {...touchable}>
      <Row gap="sm" justify="center">
        {leadingIcon && <Icon name={leadingIcon} color={color} size={20} />}
        <Text variant="button" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={18} />}
      </Row>
    </Touchable>
  );
}
