import type { ColorToken } from './colors';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Disc } from './layout';
import type { Outcome } from '../domain/session';

interface MarkerColors {
  fill?: ColorToken;
  outline?: ColorToken;
  icon: ColorToken;
}

const ICON_NAMES: Record<Outcome, IconName> = {
  correct: 'check',
  wrong: 'x',
  timed_out: 'x',
  unanswered: 'minus',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  correct: 'Correct',
  wrong: 'Wrong',
  timed_out: 'Timed out',
  unanswered: 'Not answered, counted as wrong',
};

function getMarkerColors(outcome: Outcome, isOnEmphasis: boolean): MarkerColors {
  if (isOnEmphasis) {
    return outcome === 'correct'
      ? { fill: 'accent', icon: 'onAccent' }
      : { outline: 'onEmphasisSecondary', icon: 'onEmphasis' };
  }
  if (outcome === 'unanswered') return { outline: 'borderStrong', icon: 'textSecondary' };
  return { fill: outcome === 'correct' ? 'success' : 'error', icon: 'onStatus' };
}

interface OutcomeMarkerProps {
  outcome: Outcome;
  size?: number;
  isOnEmphasis?: boolean;
}

/** Shape carries the outcome as well as colour: a circle, a square or an outline. */
export function OutcomeMarker({ outcome, size = 28, isOnEmphasis = false }: OutcomeMarkerProps) {
  const { fill, outline, icon } = getMarkerColors(outcome, isOnEmphasis);
  const iconName = ICON_NAMES[outcome];
  return (
    <Disc size={size} background={fill} outline={outline} radius={iconName === 'x' ? 'sm' : 'full'}>
      <Icon name={iconName} color={icon} size={Math.round(size * 0.58)} strokeWidth={2.5} />
    </Disc>
  );
}
