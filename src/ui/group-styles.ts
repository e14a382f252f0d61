import type { ArtworkName } from './artwork';
import type { ColorToken } from './colors';
import type { SectionGroup } from '../domain/content';

interface GroupStyle {
  title: string;
  artwork: ArtworkName;
  color: ColorToken;
  tile: ColorToken;
  onTile: ColorToken;
}

export const GROUP_STYLES: Record<SectionGroup, GroupStyle> = {
  critical: {
    title: 'Critical reasoning',
    artwork: 'group-critical',
    color: 'groupCritical',
    tile: 'tileBlue',
    onTile: 'onEmphasis',
  },
  statement: {
    title: 'Statement reasoning',
    artwork: 'group-statement',
    color: 'groupStatement',
    tile: 'tileOrange',
    onTile: 'onAccent',
  },
  sentences_reading: {
    title: 'Sentences and reading',
    artwork: 'group-reading',
    color: 'groupReading',
    tile: 'tileTeal',
    onTile: 'onEmphasis',
  },
  words: {
    title: 'Words',
    artwork: 'group-words',
    color: 'groupWords',
    tile: 'tilePink',
    onTile: 'onAccent',
  },
};
