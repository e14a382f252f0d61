import { useState, type ReactNode } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { OrderItem } from './order-item';
import { useServices } from '../../../common/services-context';
import { isCompleteAnswer, type Draft } from '../../../domain/answer';
import { createRange, getItemAt } from '../../../domain/collections';
import { getOptionLetter, type OrderQuestion } from '../../../domain/content';
import { announceMessage } from '../../../ui/announce';
import { Content, Stack } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { BORDER_WIDTH, SPACING } from '../../../ui/tokens';

/** At rest the list's pan gesture must start later than native scrolling, which it would block. */
const ACTIVATION_DISTANCES = { resting: 20, dragging: 5 };

export function getShownOrder(question: OrderQuestion, draft: Draft | null): number[] {
  return isCompleteAnswer(draft) && Array.isArray(draft)
    ? draft
    : createRange(question.options.length);
}

export function formatOrder(order: number[]): string {
  return order.map(getOptionLetter).join(' – ');
}

function DropTarget() {
  const { colors } = useTheme();
  const outline = { borderWidth: BORDER_WIDTH.control, borderColor: colors.selected };
  return (
    <Content fill paddingVertical="xs">
      <Stack
        fill
        radius="md"
        background="selectedContainer"
        style={[outline, { borderStyle: 'dashed' }]}
      />
    </Content>
  );
}

interface OrderInputProps {
  question: OrderQuestion;
  draft: Draft | null;
  onChange: (order: number[]) => void;
  header: ReactNode;
  footer: ReactNode;
}

/** The only user of react-native-draggable-flatlist. It scrolls, with `header` and `footer`. */
export function OrderInput({ question, draft, onChange, header, footer }: OrderInputProps) {
  const { device } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  const order = getShownOrder(question, draft);

  const moveSentence = (sentenceIndex: number, targetPosition: number) => {
    const newOrder = order.filter((index) => index !== sentenceIndex);
    newOrder.splice(targetPosition, 0, sentenceIndex);
    onChange(newOrder);
    const letters = newOrder.map(getOptionLetter).join(', ');
    announceMessage(
      `${getOptionLetter(sentenceIndex)} is now number ${targetPosition + 1}. Order: ${letters}`,
    );
  };

  return (
    <DraggableFlatList
      // The library draws no drop target for a falsy item, such as the index 0.
      data={order.map((sentenceIndex) => ({ sentenceIndex }))}
      extraData={order}
      keyExtractor={({ sentenceIndex }) => getOptionLetter(sentenceIndex)}
      activationDistance={ACTIVATION_DISTANCES[isDragging ? 'dragging' : 'resting']}
      containerStyle={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: SPACING.lg }}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{footer}</>}
      onDragBegin={() => {
        setIsDragging(true);
        device.playHaptic('light');
      }}
      onRelease={() => setIsDragging(false)}
      onDragEnd={({ from, to }) => {
        device.playHaptic('light');
        if (from !== to) moveSentence(getItemAt(order, from), to);
      }}
      renderPlaceholder={() => <DropTarget />}
      renderItem={({ item: { sentenceIndex }, drag, isActive }) => (
        <Content paddingVertical="xs">
          <OrderItem
            sentenceIndex={sentenceIndex}
            text={getItemAt(question.options, sentenceIndex)}
            position={order.indexOf(sentenceIndex)}
            sentenceCount={order.length}
            isDragging={isActive}
            onDragStart={drag}
            onMove={(targetPosition) => moveSentence(sentenceIndex, targetPosition)}
          />
        </Content>
      )}
    />
  );
}
