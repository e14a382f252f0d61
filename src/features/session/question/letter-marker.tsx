import { getOptionLetter } from '../../../domain/content';
import { Disc } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';

export function LetterMarker({
  optionIndex,
  isSelected,
}: {
  optionIndex: number;
  isSelected?: boolean;
}) {
  const { isLargeText } = useTheme();
  return (
    <Disc
      size={isLargeText ? 40 : 28}
      background={isSelected ? 'selected' : undefined}
      outline={isSelected ? undefined : 'borderStrong'}
    >
      <Text variant="labelSmall" color={isSelected ? 'onStatus' : 'textSecondary'}>
        {getOptionLetter(optionIndex)}
      </Text>
    </Disc>
  );
}
