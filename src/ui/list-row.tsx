import type { ColorToken } from './colors';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row, Stack } from './layout';
import { Caption, Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** A summary of the destination, shown before a chevron. */
  detail?: string;
  /** The current value of a setting that the row changes. */
  value?: string;
  color?: ColorToken;
  onPress?: () => void;
}

export function ListRow({ icon, title, subtitle, detail, value, color, onPress }: ListRowProps) {
  const { isLargeText } = useTheme();
  const detailText = value ? (
    <Text variant="button" color="selected">
      {value}
    </Text>
  ) : (
    detail && <Text color="textSecondary">{detail}</Text>
  );
  const content = (
    <Row gap="md" paddingVertical="md">
      <Icon name={icon} color={color} />
      <Stack fill>
        <Text variant="labelLarge" color={color}>
          {title}
        </Text>
        {subtitle && <Caption>{subtitle}</Caption>}
        {isLargeText && detailText}
      </Stack>
      {!isLargeText && detailText}
      {detail && <Icon name="chevron-right" color="textSecondary" size={20} />}
    </Row>
  );
  if (!onPress) return content;
  const label = [title, subtitle, detail, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  );
}
