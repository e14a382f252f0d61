import { ProgressSection } from './progress-section';
import type { ProgressOverview } from '../../db/overviews';
import { BADGE_IDS, BADGE_RULES, type BadgeId } from '../../domain/badges';
import { Artwork } from '../../ui/artwork';
import { formatDate, formatNumber } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Disc, Divider, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

function EarnedBadges({ badges }: { badges: ProgressOverview['earnedBadges'] }) {
  const { isLargeText, isNarrow } = useTheme();
  return (
    <Row
      wrap
      align="flex-start"
      justify="center"
      background="surfaceEmphasis"
      radius="lg"
      padding="sm"
    >
      {badges.map(({ id, unlockedOn }) => (
        <Stack
          key={id}
          accessible
          align="center"
          paddingVertical="md"
          style={{ width: isLargeText ? '50%' : '33.3%' }}
        >
          <Stack style={{ paddingBottom: SPACING.sm }}>
            <Artwork name={`badge-${id}`} width={isNarrow ? 72 : 84} />
          </Stack>
          <Text variant="labelSmall" align="center" color="onEmphasis">
            {BADGE_RULES[id].title}
          </Text>
          <Text variant="caption" align="center" color="onEmphasisSecondary">
            Earned {formatDate(unlockedOn)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

function LockedBadge({ id, value }: { id: BadgeId; value: number }) {
  const { scheme } = useTheme();
  const { title, target, metric } = BADGE_RULES[id];
  const progress =
    metric === 'bestMockPercentage'
      ? `Best so far ${value}%`
      : `${formatNumber(value)} of ${formatNumber(target)}`;
  return (
    <Row accessible aria-label={`${title}, locked, ${progress}`} gap="lg" paddingVertical="sm">
      <Stack>
        <Artwork name={`badge-${id}-locked-${scheme}`} width={60} />
        <Disc
          size={20}
          background="textSecondary"
          style={{ position: 'absolute', right: -2, bottom: 0 }}
        >
          <Icon name="lock" color="background" size={11} />
        </Disc>
      </Stack>
      <Stack fill gap="sm">
        <Row wrap justify="space-between">
          <Text variant="labelLarge">{title}</Text>
          <Caption>{progress}</Caption>
        </Row>
        <ProgressBar share={value / target} height={6} />
      </Stack>
    </Row>
  );
}

export function BadgesSection({
  earnedBadges,
  lockedBadges,
}: Pick<ProgressOverview, 'earnedBadges' | 'lockedBadges'>) {
  const getShare = ({ id, value }: { id: BadgeId; value: number }) =>
    value / BADGE_RULES[id].target;
  const nearestFirst = [...lockedBadges].sort(
    (first, second) => getShare(second) - getShare(first),
  );
  return (
    <ProgressSection
      title="Badges"
      caption={`${earnedBadges.length} of ${BADGE_IDS.length} earned`}
    >
      {earnedBadges.length > 0 && <EarnedBadges badges={earnedBadges} />}
      {lockedBadges.length > 0 && (
        <Stack>
          <Text variant="labelMedium" color="textSecondary">
            Still to earn
          </Text>
          {nearestFirst.map((badge, index) => (
            <Stack key={badge.id}>
              {index > 0 && <Divider />}
              <LockedBadge {...badge} />
            </Stack>
          ))}
        </Stack>
      )}
    </ProgressSection>
  );
}
