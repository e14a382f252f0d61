import { useState } from 'react';

import { getAccuracy, type SectionProgress } from '../../domain/accuracy';
import { groupBy } from '../../domain/collections';
import type { SectionGroup } from '../../domain/content';
import { Artwork, Tile } from '../../ui/artwork';
import { ChoiceRow, getChoiceStyle, RadioMark } from '../../ui/choice';
import { formatCount } from '../../ui/format';
import { GROUP_STYLES } from '../../ui/group-styles';
import { Icon } from '../../ui/icon';
import { Divider, Row, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface SectionPickerProps {
  sections: SectionProgress[];
  /** Undefined means all sections mixed. */
  sectionId: string | undefined;
  onChange: (sectionId: string | undefined) => void;
}

function MixedCard({ sections, sectionId, onChange }: SectionPickerProps) {
  const { colors } = useTheme();
  const isSelected = sectionId === undefined;
  return (
    <Stack gap="lg">
      <Text color="textSecondary">
        Questions in random order, with an explanation after each answer.
      </Text>
      <Touchable
        role="radio"
        aria-label="All mixed"
        aria-checked={isSelected}
        onPress={() => onChange(undefined)}
        style={[
          getChoiceStyle(colors, isSelected),
          { padding: 0, borderRadius: RADIUS.lg, overflow: 'hidden' },
        ]}
      >
        <Artwork name="group-strip" width="100%" />
        <Row padding="lg" gap="md">
          <Stack fill>
            <Text variant="labelLarge">All mixed</Text>
            <Caption>From all {sections.length} sections</Caption>
          </Stack>
          <RadioMark isSelected={isSelected} />
        </Row>
      </Touchable>
      <Text variant="labelMedium" color="textSecondary">
        Or choose one section
      </Text>
    </Stack>
  );
}

interface GroupRowProps extends SectionPickerProps {
  group: SectionGroup;
  isOpen: boolean;
  onToggle: () => void;
}

function GroupRow({ group, sections, sectionId, isOpen, onToggle, onChange }: GroupRowProps) {
  const { colors, isLargeText } = useTheme();
  const { title, artwork } = GROUP_STYLES[group];
  const selectedSection = sections.find(({ id }) => id === sectionId);
  return (
    <>
      <Touchable aria-label={title} aria-expanded={isOpen} onPress={onToggle}>
        <Row gap="md" paddingVertical="md">
          <Tile name={artwork} size={36} />
          <Stack fill>
            <Text variant="labelLarge">{title}</Text>
            {!isOpen && selectedSection && (
              <Caption color="selected">{selectedSection.title}</Caption>
            )}
          </Stack>
          {!isOpen && !isLargeText && <Caption>{formatCount(sections.length, 'section')}</Caption>}
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={20} />
        </Row>
      </Touchable>
      {isOpen && (
        <Stack
          style={{
            marginLeft: isLargeText ? -SPACING.md : 36,
            marginRight: -SPACING.md,
            paddingBottom: SPACING.sm,
          }}
        >
          {sections.map((section) => (
            <Stack
              key={section.id}
              style={[
                getChoiceStyle(colors, section === selectedSection),
                { paddingHorizontal: SPACING.md - (section === selectedSection ? 2 : 1) },
                section !== selectedSection && {
                  borderColor: colors.transparent,
                  backgroundColor: colors.transparent,
                },
              ]}
            >
              <ChoiceRow
                label={section.title}
                detail={
                  section.attemptedCount > 0 && !isLargeText
                    ? `${getAccuracy(section)}%`
                    : undefined
                }
                isSelected={section === selectedSection}
                onPress={() => onChange(section.id)}
              />
            </Stack>
          ))}
        </Stack>
      )}
    </>
  );
}

export function SectionPicker(props: SectionPickerProps) {
  const { sections, sectionId, onChange } = props;
  const [openGroup, setOpenGroup] = useState(sections.find(({ id }) => id === sectionId)?.group);
  return (
    <Stack role="radiogroup" aria-label="Section">
      {openGroup ? (
        <ChoiceRow
          label="All mixed"
          leading={<Tile name="group-mosaic" size={36} />}
          isSelected={sectionId === undefined}
          onPress={() => onChange(undefined)}
        />
      ) : (
        <MixedCard {...props} />
      )}
      {[...groupBy(sections, ({ group }) => group)].map(([group, groupSections], index) => (
        <Stack key={group}>
          {(index > 0 || openGroup) && <Divider />}
          <GroupRow
            {...props}
            group={group}
            sections={groupSections}
            isOpen={group === openGroup}
            onToggle={() => setOpenGroup(group === openGroup ? undefined : group)}
          />
        </Stack>
      ))}
    </Stack>
  );
}
