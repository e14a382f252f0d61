import { useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SectionLabel, useSection } from '../../common/section-label';
import type { ReviewEntry } from '../../db/review';
import { Icon } from '../../ui/icon';
import { Content, Divider, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const REMOVE_ACTION_WIDTH = 96;

function describeWrongCount(wrongCount: number): string {
  return `Wrong ${['once', 'twice'][wrongCount - 1] ?? `${wrongCount} times`}`;
}

interface ReviewRowProps {
  entry: ReviewEntry;
  onOpen: () => void;
  onRemove: () => void;
}

export function ReviewRow({
  entry: { sectionId, preview, wrongCount },
  onOpen,
  onRemove,
}: ReviewRowProps) {
  const { colors } = useTheme();
  const { title } = useSection(sectionId);
  const detail = wrongCount === null ? undefined : describeWrongCount(wrongCount);
  // A press that is part of a swipe, or that closes the row, must not open or remove it.
  const isSwiped = useRef(false);
  const renderRemoveAction = () => (
    // A screen reader uses the row's own Remove action instead.
    <Touchable
      aria-hidden
      onPress={onRemove}
      style={{ width: REMOVE_ACTION_WIDTH, backgroundColor: colors.error }}
    >
      <Stack align="center" gap="xs">
        <Icon name="trash-2" color="onStatus" />
        <Text variant="labelSmall" color="onStatus">
          Remove
        </Text>
      </Stack>
    </Touchable>
  );

  return (
    <>
      <Swipeable
        onSwipeableOpenStartDrag={() => {
          isSwiped.current = true;
        }}
        onSwipeableClose={() => {
          isSwiped.current = false;
        }}
        overshootRight={false}
        rightThreshold={REMOVE_ACTION_WIDTH / 2}
        renderRightActions={renderRemoveAction}
      >
        <Stack background="background">
          <Touchable
            aria-label={[title, detail, preview].filter(Boolean).join(', ')}
            accessibilityActions={[{ name: 'remove', label: 'Remove' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'remove' && onRemove()
            }
            onPress={() => isSwiped.current || onOpen()}
            onLongPress={() => isSwiped.current || onRemove()}
          >
            <Content gap="sm" paddingVertical="md">
              <SectionLabel isSpread sectionId={sectionId} detail={detail} />
              <Text variant="readingMedium" numberOfLines={2}>
                {preview}
              </Text>
            </Content>
          </Touchable>
        </Stack>
      </Swipeable>
      <Divider />
    </>
  );
}
