import { SectionLabel, useSection } from '../../common/section-label';
import type { SearchResult } from '../../db/search';
import { Content, Divider, Stack } from '../../ui/layout';
import { Highlight } from '../../ui/rich-text';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

export function SearchResultRow({
  result,
  onPress,
}: {
  result: SearchResult;
  onPress: () => void;
}) {
  const { kind, sectionId, title, snippet } = result;
  const kindTitle = kind === 'passage' ? 'Passage' : 'Question';
  const label = [
    kindTitle,
    useSection(sectionId).title,
    title,
    snippet.before + snippet.match + snippet.after,
  ];
  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={onPress}>
      <Divider />
      <Content gap="sm" paddingVertical="md">
        <SectionLabel isSpread sectionId={sectionId} detail={kindTitle} />
        <Stack>
          {title && <Text variant="titleSmall">{title}</Text>}
          <Text variant="readingMedium" numberOfLines={2}>
            {snippet.before}
            <Highlight font="serifBold">{snippet.match}</Highlight>
            {snippet.after}
          </Text>
        </Stack>
      </Content>
    </Touchable>
  );
}
