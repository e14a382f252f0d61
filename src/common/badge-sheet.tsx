import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from './services-context';
import { BADGE_RULES, type BadgeId } from '../domain/badges';
import { useListEarnedBadgesQuery } from '../store/api';
import { useAppDispatch } from '../store/hooks';
import { dismissBadge } from '../store/study-thunks';
import { Appear } from '../ui/appear';
import { Artwork } from '../ui/artwork';
import { BottomSheet } from '../ui/bottom-sheet';
import { Button } from '../ui/button';
import { Stack } from '../ui/layout';
import { Heading, Text } from '../ui/text';

/** Presents each newly earned badge once. */
export function BadgeSheet({ closeLabel }: { closeLabel: string }) {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { data: badges = [] } = useListEarnedBadgesQuery();
  const [dismissedIds, setDismissedIds] = useState<BadgeId[]>([]);
  const [badge, nextBadge] = badges.filter(
    ({ id, isSeen }) => !isSeen && !dismissedIds.includes(id),
  );
  const badgeId = useIsFocused() ? badge?.id : undefined;

  useEffect(() => {
    if (badgeId) device.playHaptic('success');
  }, [device, badgeId]);
  if (!badgeId) return null;

  const dismiss = () => {
    setDismissedIds([...dismissedIds, badgeId]);
    dispatch(dismissBadge(badgeId));
  };
  return (
    <BottomSheet
      onClose={dismiss}
      actions={<Button label={nextBadge ? 'Next badge' : closeLabel} onPress={dismiss} />}
    >
      <Stack align="center" gap="lg" paddingVertical="md">
        <Appear key={badgeId} motion="reward">
          <Artwork name={`badge-${badgeId}`} width={144} />
        </Appear>
        <Stack align="center" gap="xs">
          <Text variant="labelMedium" color="textSecondary">
            Badge earned
          </Text>
          <Heading variant="titleLarge" align="center">
            {BADGE_RULES[badgeId].title}
          </Heading>
          <Text align="center" color="textSecondary">
            {BADGE_RULES[badgeId].message}
          </Text>
        </Stack>
      </Stack>
    </BottomSheet>
  );
}
