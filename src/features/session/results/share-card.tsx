import { ScoreBlock } from './score-block';
import { getPercentage } from '../../../domain/accuracy';
import { countCorrect, getTimeUsedMs, type Session } from '../../../domain/session';
import { MODE_TITLES } from '../../../domain/session-modes';
import { Artwork, Tile } from '../../../ui/artwork';
import { formatDate, formatDuration } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

export const SHARE_CARD_SIZE = { width: 360, height: 450 };

export function ShareCard({ session, streak }: { session: Session; streak: number }) {
  const percentage = getPercentage(countCorrect(session.items), session.items.length);
  const isTall = session.items.length > 25;
  const accuracy = (
    <Text variant="titleMedium" color="onEmphasis">
      {percentage}% correct
    </Text>
  );
  const duration = (
    <Text color="onEmphasisSecondary">in {formatDuration(getTimeUsedMs(session))}</Text>
  );
  return (
    <Stack background="background" style={SHARE_CARD_SIZE}>
      <Stack
        fill
        background="surfaceEmphasis"
        style={{ paddingHorizontal: SPACING.xxl, paddingTop: SPACING.xl }}
      >
        <Row justify="space-between">
          <Text variant="labelLarge" color="onEmphasis">
            {MODE_TITLES[session.mode]}
          </Text>
          <Text color="onEmphasisSecondary">{formatDate(session.startedDate, 'long')}</Text>
        </Row>
        <Stack fill justify="center" style={{ paddingBottom: SPACING.sm }}>
          <ScoreBlock session={session} wideCellSize={isTall ? 19 : 26} isAnimated={false}>
            {isTall ? (
              <Row gap="sm" align="baseline">
                {accuracy}
                {duration}
              </Row>
            ) : (
              <>
                {accuracy}
                {duration}
              </>
            )}
          </ScoreBlock>
        </Stack>
      </Stack>
      <Artwork name="group-strip" width={SHARE_CARD_SIZE.width} />
      <Row gap="md" style={{ height: isTall ? 64 : 74, paddingHorizontal: SPACING.xxl }}>
        <Tile name="app-icon" size={36} />
        <Stack>
          <Text variant="titleSmall">Verbal Reasoning Practice</Text>
          {streak > 0 && <Caption>{streak}-day streak</Caption>}
        </Stack>
      </Row>
    </Stack>
  );
}
