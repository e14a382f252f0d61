import { useState } from 'react';

import { sumBy } from '../../domain/collections';
import { useAppSelector } from '../../store/hooks';
import { Tile } from '../../ui/artwork';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Chip, ChoiceRow } from '../../ui/choice';
import { GROUP_STYLES } from '../../ui/group-styles';
import { Divider, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';

export interface SectionCount {
  sectionId: string;
  count: number;
}

interface SectionFilterProps {
  counts: SectionCount[];
  sectionId: string | null;
  onChange: (sectionId: string | null) => void;
}

export function SectionFilter({ counts, sectionId, onChange }: SectionFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const sections = useAppSelector((state) => state.sections);
  const options = [
    {
      id: null,
      title: 'All sections',
      artwork: 'group-mosaic' as const,
      count: sumBy(counts, ({ count }) => count),
    },
    ...sections
      .flatMap(({ id, title, group }) => {
        const count = counts.find((entry) => entry.sectionId === id)?.count;
        return count ? { id, title, artwork: GROUP_STYLES[group].artwork, count } : [];
      })
      .sort((first, second) => second.count - first.count),
  ];
  const select = (id: string | null) => {
    setIsOpen(false);
    onChange(id);
  };

  return (
    <>
      <Chip
        hasMenu
        label={options.find(({ id }) => id === sectionId)?.title ?? ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet onClose={() => setIsOpen(false)}>
          <Heading>Filter by section</Heading>
          <Stack role="radiogroup" aria-label="Section">
            {options.map(({ id, title, artwork, count }, index) => (
              <Stack key={title}>
                {index > 0 && <Divider />}
                <ChoiceRow
                  label={title}
                  detail={String(count)}
                  leading={<Tile name={artwork} size={28} />}
                  isSelected={id === sectionId}
                  onPress={() => select(id)}
                />
              </Stack>
            ))}
          </Stack>
        </BottomSheet>
      )}
    </>
  );
}
