import type { DeckId } from '../../domain/content';
import type { ArtworkName } from '../../ui/artwork';
import type { ColorToken } from '../../ui/colors';

export const DECK_STYLES: Record<
  DeckId,
  { artwork: ArtworkName; tile: ColorToken; onTile: ColorToken }
> = {
  tone: { artwork: 'deck-tone', tile: 'tilePink', onTile: 'onAccent' },
  signal: { artwork: 'deck-signal', tile: 'tileYellow', onTile: 'onAccent' },
  reasoning_terms: { artwork: 'deck-reasoning-terms', tile: 'tileBlue', onTile: 'onEmphasis' },
  relationships: { artwork: 'deck-relationships', tile: 'tileLightTeal', onTile: 'onAccent' },
  qualifiers: { artwork: 'deck-qualifiers', tile: 'tileOrange', onTile: 'onAccent' },
};
