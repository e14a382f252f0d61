import type { ColorToken } from './colors';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';

type TagVariant = 'distractor' | 'marked' | 'highlight';

const VARIANTS: Record<TagVariant, { fill: ColorToken; text: ColorToken; icon?: IconName }> = {
  distractor: { fill: 'errorContainer', text: 'error', icon: 'triangle-alert' },
  marked: { fill: 'warningContainer', text: 'warning', icon: 'flag' },
  highlight: { fill: 'highlight', text: 'onHighlight' },
};

export function Tag({ variant, label }: { variant: TagVariant; label: string }) {
  const { fill, text, icon } = VARIANTS[variant];
  return (
    <Row
      gap="xs"
      background={fill}
      radius="sm"
      style={{ paddingHorizontal: SPACING.sm, paddingVertical: 3, flexShrink: 1 }}
    >
      {icon && <Icon name={icon} color={text} size={14} />}
      <Text variant="labelSmall" color={text}>
        {label}
      </Text>
    </Row>
  );
}
