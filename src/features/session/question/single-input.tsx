import { StyleSheet } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { LetterMarker } from './letter-marker';
import { separateLetters } from './question-speech';
import { getOptionLetter, type SingleQuestion } from '../../../domain/content';
import { stripMarkup } from '../../../domain/markup';
import type { SessionItem } from '../../../domain/session';
import { IconButton } from '../../../ui/button';
import { getChoiceStyle } from '../../../ui/choice';
import { Stack } from '../../../ui/layout';
import { RichText } from '../../../ui/rich-text';
import { useTheme } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

const COLOR_TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['backgroundColor', 'borderColor'],
  transitionDuration: 120,
  transitionTimingFunction: 'ease-out',
};

interface OptionButtonProps {
  optionIndex: number;
  text: string;
  isSelected: boolean;
  isStruck: boolean;
  onSelect: (optionIndex: number) => void;
  onToggleStrike: (optionIndex: number) => void;
}

function OptionButton(props: OptionButtonProps) {
  const { optionIndex, text, isSelected, isStruck, onSelect, onToggleStrike } = props;
  const { colors, usesStackedLayout } = useTheme();
  const letter = getOptionLetter(optionIndex);
  const struckStyle = { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted };
  return (
    <Animated.View
      style={[
        styles.inlineOption,
        getChoiceStyle(colors, isSelected),
        isStruck && struckStyle,
        COLOR_TRANSITION,
      ]}
    >
      <Touchable
        role="radio"
        aria-label={`${letter}. ${stripMarkup(text)}${isStruck ? ', struck out' : ''}`}
        aria-checked={isSelected}
        onPress={() => (isStruck ? onToggleStrike : onSelect)(optionIndex)}
        style={{ flex: 1, minHeight: 52, paddingLeft: 10, paddingVertical: SPACING.md }}
      >
        <Stack
          gap={usesStackedLayout ? 'xs' : 'md'}
          style={!usesStackedLayout && styles.inlineOption}
        >
          <LetterMarker optionIndex={optionIndex} isSelected={isSelected} />
          <RichText
            fill={!usesStackedLayout}
            variant="readingMedium"
            text={text}
            isStruck={isStruck}
            color={isStruck ? 'textSecondary' : 'textPrimary'}
          />
        </Stack>
      </Touchable>
      <Stack style={usesStackedLayout && styles.cornerButton}>
        <IconButton
          icon={isStruck ? 'undo-2' : 'strikethrough'}
          label={`${isStruck ? 'Restore' : 'Strike out'} option ${letter}`}
          color="textSecondary"
          size={18}
          onPress={() => onToggleStrike(optionIndex)}
        />
      </Stack>
    </Animated.View>
  );
}

interface SingleInputProps extends Pick<OptionButtonProps, 'onSelect' | 'onToggleStrike'> {
  question: SingleQuestion;
  item: SessionItem;
}

export function SingleInput({ question, item, onSelect, onToggleStrike }: SingleInputProps) {
  return (
    <Stack role="radiogroup" aria-label="Options" gap="sm">
      {question.options.map((text, optionIndex) => (
        <OptionButton
          key={optionIndex}
          optionIndex={optionIndex}
          text={separateLetters(text)}
          isSelected={item.draft === optionIndex}
          isStruck={item.struckOptions.includes(optionIndex)}
          onSelect={onSelect}
          onToggleStrike={onToggleStrike}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  inlineOption: { flexDirection: 'row', alignItems: 'center' },
  cornerButton: { position: 'absolute', top: SPACING.sm, right: 0 },
});
