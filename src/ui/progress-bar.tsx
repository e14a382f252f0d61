import type { ColorToken } from './colors';
import { Stack } from './layout';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  color?: ColorToken;
  track?: ColorToken;
  height?: number;
}

/** Decorative: the text beside it gives the value. */
export function ProgressBar({
  share,
  color = 'primary',
  track = 'border',
  height = 4,
}: ProgressBarProps) {
  return (
    <Stack aria-hidden background={track} radius="full" style={{ height, overflow: 'hidden' }}>
      <Stack
        background={color}
        radius="full"
        style={{ height, width: `${Math.min(share, 1) * 100}%` }}
      />
    </Stack>
  );
}
