import type { SectionSummary } from '../db/content';
import type { Session } from '../domain/session';
import { MODE_TITLES } from '../domain/session-modes';
import { useAppSelector } from '../store/hooks';
import { Tile } from '../ui/artwork';
import { GROUP_STYLES } from '../ui/group-styles';
import { Row } from '../ui/layout';
import { Caption, Text } from '../ui/text';
import { useTheme } from '../ui/theme';

export function useSection(sectionId: string): SectionSummary {
  const section = useAppSelector(({ sections }) => sections.find(({ id }) => id === sectionId));
  if (!section) throw new Error(`the content has no section with id "${sectionId}"`);
  return section;
}

interface SectionLabelProps {
  sectionId: string;
  detail?: string;
  /** Moves `detail` to the far end of the row. */
  isSpread?: boolean;
}

export function SectionLabel({ sectionId, detail, isSpread }: SectionLabelProps) {
  const { title, group } = useSection(sectionId);
  const { isLargeText } = useTheme();
  return (
    <Row gap="sm">
      <Tile name={GROUP_STYLES[group].artwork} size={20} />
      <Text variant="labelSmall" color={GROUP_STYLES[group].color} fill={isSpread}>
        {title}
      </Text>
      {detail && !isLargeText && <Caption>{detail}</Caption>}
    </Row>
  );
}

/** Returns a title such as “Practice · Weaken”, with the session's section if it has one. */
export function useSessionTitle({ mode, sectionId }: Pick<Session, 'mode' | 'sectionId'>) {
  const section = useAppSelector(({ sections }) => sections.find(({ id }) => id === sectionId));
  return { title: [MODE_TITLES[mode], section?.title].filter(Boolean).join(' · '), section };
}
