import type { ReviewListKind } from '../../db/review';
import { Content, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const TABS: { kind: ReviewListKind; title: string }[] = [
  { kind: 'mistakes', title: 'My Mistakes' },
  { kind: 'bookmarks', title: 'Bookmarks' },
];

interface ReviewTabsProps {
  selectedKind: ReviewListKind;
  totals: Record<ReviewListKind, number>;
  onSelect: (kind: ReviewListKind) => void;
}

export function ReviewTabs({ selectedKind, totals, onSelect }: ReviewTabsProps) {
  const { colors } = useTheme();
  return (
    <Content>
      <Row role="tablist" align="stretch">
        {TABS.map(({ kind, title }) => {
          const isSelected = kind === selectedKind;
          const label = totals[kind] > 0 ? `${title} · ${totals[kind]}` : title;
          const underline = isSelected
            ? { borderBottomWidth: 3, borderColor: colors.primary }
            : { borderBottomWidth: 1, borderColor: colors.border, paddingBottom: 2 };
          return (
            <Touchable
              key={kind}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(kind)}
              style={[{ flex: 1 }, underline]}
            >
              <Text
                variant="button"
                align="center"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Content>
  );
}
