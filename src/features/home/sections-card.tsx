import { useAppNavigation } from '../../common/routes';
import {
  findWeakestSection,
  getAccuracy,
  WEAKEST_MIN_ATTEMPT_COUNT,
  type SectionProgress,
} from '../../domain/accuracy';
import { Artwork } from '../../ui/artwork';
import { LinkButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

function WeakestSection({ section }: { section: SectionProgress | undefined }) {
  const navigation = useAppNavigation();
  return (
    <Row gap="md" style={{ minHeight: 54, paddingHorizontal: SPACING.lg }}>
      <Stack fill accessible paddingVertical="sm">
        <Caption>Weakest section</Caption>
        {section ? (
          <Text variant="labelMedium">
            {section.title} · {getAccuracy(section)}% correct
          </Text>
        ) : (
          <Text variant="caption">
            Answer {WEAKEST_MIN_ATTEMPT_COUNT} questions in a section to see this.
          </Text>
        )}
      </Stack>
      {section && (
        <LinkButton
          label="Practise"
          aria-label={`Practise ${section.title}`}
          onPress={() =>
            navigation.navigate('SectionDetail', { sectionId: section.id, opensPractice: true })
          }
        />
      )}
    </Row>
  );
}

export function SectionsCard({ sections }: { sections: SectionProgress[] }) {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  return (
    <Card>
      <Touchable aria-label="Sections" onPress={() => navigation.navigate('SectionList')}>
        <Row
          gap="md"
          style={{ paddingRight: SPACING.md, paddingLeft: isLargeText ? SPACING.lg : 0 }}
        >
          {!isLargeText && <Artwork name="group-mosaic" width={84} />}
          <Stack fill paddingVertical="sm">
            <Text variant="titleMedium">Sections</Text>
            <Caption>Learn the method, then practise {sections.length} question types</Caption>
          </Stack>
          <Icon name="chevron-right" color="textSecondary" size={20} />
        </Row>
      </Touchable>
      <Divider />
      <WeakestSection section={findWeakestSection(sections)} />
    </Card>
  );
}
