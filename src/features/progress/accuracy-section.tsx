import { ProgressSection } from './progress-section';
import { RowChart } from './row-chart';
import {
  findWeakestSection,
  getAccuracy,
  sumAccuracyCounts,
  type SectionProgress,
} from '../../domain/accuracy';
import { groupBy } from '../../domain/collections';
import { Tile } from '../../ui/artwork';
import { GROUP_STYLES } from '../../ui/group-styles';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

const TITLE = 'Accuracy by section';

export function AccuracySection({ sections }: { sections: SectionProgress[] }) {
  if (sumAccuracyCounts(sections).attemptedCount === 0) {
    return (
      <ProgressSection title={TITLE} caption="Answer a question and its section appears here." />
    );
  }
  const weakestSection = findWeakestSection(sections);
  return (
    <ProgressSection
      title={TITLE}
      caption={`From your first answer to each question.${weakestSection ? ' Your weakest is highlighted.' : ''}`}
    >
      {[...groupBy(sections, ({ group }) => group)].map(([group, groupSections]) => {
        const { title, artwork, color } = GROUP_STYLES[group];
        const counts = sumAccuracyCounts(groupSections);
        return (
          <Stack key={group} gap="xs">
            <Row accessible gap="sm">
              <Tile name={artwork} size={20} />
              <Text fill variant="labelSmall" color={color}>
                {title}
              </Text>
              <Text variant="labelSmall" color={color}>
                {counts.attemptedCount > 0 ? `${getAccuracy(counts)}%` : '–'}
              </Text>
            </Row>
            <RowChart
              maxValue={100}
              rows={groupSections.map((section) => ({
                label: section.title,
                value: section.attemptedCount > 0 ? getAccuracy(section) : null,
                valueText: `${getAccuracy(section)}%`,
                color,
                isHighlighted: section === weakestSection,
              }))}
            />
          </Stack>
        );
      })}
    </ProgressSection>
  );
}
