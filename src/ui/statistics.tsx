import { Row, Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

interface StatisticsProps {
  items: { value: string; label: string }[];
  isOnEmphasis?: boolean;
}

export function Statistics({ items, isOnEmphasis }: StatisticsProps) {
  const { isLargeText } = useTheme();
  return (
    <Row wrap={isLargeText} gap={isLargeText ? 'lg' : 'sm'} align="flex-start">
      {items.map(({ value, label }) => (
        <Stack key={label} fill={!isLargeText} accessible aria-label={`${value} ${label}`}>
          <Text variant="titleMedium" color={isOnEmphasis ? 'onEmphasis' : 'textPrimary'}>
            {value}
          </Text>
          <Text variant="caption" color={isOnEmphasis ? 'onEmphasisSecondary' : 'textSecondary'}>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
