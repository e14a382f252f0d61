import { TextInput } from 'react-native';

import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { BORDER_WIDTH, FONTS, MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';

const MAX_INPUT_LENGTH = 80;

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}) {
  const { colors, scheme } = useTheme();
  return (
    <Row
      gap="sm"
      radius="full"
      background="surface"
      style={{
        paddingLeft: SPACING.lg,
        borderWidth: BORDER_WIDTH.control,
        borderColor: colors.borderStrong,
      }}
    >
      <Icon name="search" color="textSecondary" size={20} />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label="Search questions and passages"
        placeholder="Questions and passages"
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChange}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: MIN_TARGET_SIZE,
          color: colors.textPrimary,
          fontFamily: FONTS.sans,
          fontSize: 16,
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          color="textSecondary"
          size={20}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}
