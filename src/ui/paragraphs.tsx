import { Row, Stack } from './layout';
import { RichText } from './rich-text';
import { Text } from './text';
import { useTheme } from './theme';
import type { TextVariant } from './tokens';

const LABELLED_LINE_PATTERN = /^\(?(\d|[A-E]|II?)[.)] (.+)$/;

interface LabelledLineProps {
  label: string;
  text: string;
  variant?: TextVariant;
}

/** A numbered or lettered line with a hanging indent. */
export function LabelledLine({ label, text, variant = 'readingLarge' }: LabelledLineProps) {
  const { fontScale } = useTheme();
  return (
    <Row align="baseline" gap="xs">
      <Stack style={{ minWidth: 24 * fontScale }}>
        <Text variant="titleSmall">{label}.</Text>
      </Stack>
      <RichText fill variant={variant} text={text} />
    </Row>
  );
}

/** Shows each line of `text` as a paragraph, or as a list item if it starts with a label. */
export function Paragraphs({ text, variant = 'readingLarge' }: Omit<LabelledLineProps, 'label'>) {
  const lines = text.split('\n').filter(Boolean);
  return (
    <Stack gap="md">
      {lines.map((line, index) => {
        const [, label, rest] = LABELLED_LINE_PATTERN.exec(line) ?? [];
        return label && rest ? (
          <LabelledLine key={index} label={label} text={rest} variant={variant} />
        ) : (
          <RichText key={index} variant={variant} text={line} />
        );
      })}
    </Stack>
  );
}
