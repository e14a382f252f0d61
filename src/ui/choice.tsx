import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { Colors } from './colors';
import { Icon } from './icon';
import { Disc, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { BORDER_WIDTH, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

/** The outline of anything selectable. Padding shrinks as the border grows, so text stays put. */
export function getChoiceStyle(colors: Colors, isSelected: boolean, padding = 0): ViewStyle {
  const borderWidth = isSelected ? BORDER_WIDTH.selected : BORDER_WIDTH.default;
  return {
    borderWidth,
    borderRadius: RADIUS.md,
    borderColor: isSelected ? colors.selected : colors.border,
    backgroundColor: isSelected ? colors.selectedContainer : colors.surface,
    padding: padding + BORDER_WIDTH.selected - borderWidth,
  };
}

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  if (!isSelected) return <Disc size={24} outline="borderStrong" />;
  return (
    <Disc size={24} background="selected">
      <Icon name="check" color="onStatus" size={14} strokeWidth={3} />
    </Disc>
  );
}

export interface ChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  label,
  isSelected,
  onPress,
  children,
}: ChoiceProps & { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[getChoiceStyle(colors, isSelected, SPACING.md), { flexGrow: 1 }]}
    >
      {children}
    </Touchable>
  );
}

interface ChoiceRowProps extends ChoiceProps {
  leading?: ReactNode;
  detail?: string;
}

export function ChoiceRow({ label, isSelected, onPress, leading, detail }: ChoiceRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row gap="md" paddingVertical={leading ? 'md' : 'sm'}>
        {leading}
        <Text fill variant={leading || isSelected ? 'labelLarge' : 'body'}>
          {label}
        </Text>
        {detail !== undefined && <Text color="textSecondary">{detail}</Text>}
        <RadioMark isSelected={isSelected} />
      </Row>
    </Touchable>
  );
}

interface ChipProps extends Omit<ChoiceProps, 'isSelected'> {
  /** Undefined for a chip that acts as a button. */
  isSelected?: boolean;
  hasMenu?: boolean;
}

export function Chip({ label, isSelected, hasMenu, onPress }: ChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ flexShrink: 1 }}
    >
      <Row
        gap="xs"
        radius="full"
        background={isSelected ? 'selectedContainer' : 'transparent'}
        style={{
          minHeight: 40,
          paddingHorizontal: 14,
          borderWidth: isSelected ? BORDER_WIDTH.selected : BORDER_WIDTH.control,
          borderColor: isSelected ? colors.selected : colors.borderStrong,
        }}
      >
        {isSelected && <Icon name="check" color="selected" size={16} />}
        <Text variant="labelMedium" color={isSelected ? 'selected' : 'textPrimary'}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} />}
      </Row>
    </Touchable>
  );
}

interface ChoiceGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={{ columnGap: SPACING.sm }}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      background="surfaceMuted"
      radius="full"
      align="stretch"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={{ flex: 1, padding: SPACING.xs }}
          >
            <Row
              justify="center"
              style={[
                isSelected && getChoiceStyle(colors, true),
                { minHeight: 40, borderRadius: RADIUS.full },
              ]}
            >
              <Text
                variant="labelMedium"
                align="center"
                color={isSelected ? 'selected' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}
