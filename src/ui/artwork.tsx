import { View, type DimensionValue } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

import ARTWORK from './artwork.json';

export type ArtworkName = keyof typeof ARTWORK;

const parsedArtwork = new Map<ArtworkName, JsxAST | null>();

function getParsedArtwork(name: ArtworkName): JsxAST | null {
  if (!parsedArtwork.has(name)) parsedArtwork.set(name, parse(ARTWORK[name]));
  return parsedArtwork.get(name) ?? null;
}

interface ArtworkProps {
  name: ArtworkName;
  /** The height follows from the artwork's aspect ratio. */
  width: DimensionValue;
  radius?: number;
}

export function Artwork({ name, width, radius }: ArtworkProps) {
  const ast = getParsedArtwork(name);
  const [, , viewWidth, viewHeight] = String(ast?.props.viewBox).split(' ');
  const aspectRatio = Number(viewWidth) / Number(viewHeight);
  return (
    <View aria-hidden style={{ width, aspectRatio, borderRadius: radius, overflow: 'hidden' }}>
      <SvgAst ast={ast} override={{ width: '100%', height: '100%' }} />
    </View>
  );
}

/** Square artwork with rounded corners. */
export function Tile({ name, size }: { name: ArtworkName; size: number }) {
  return <Artwork name={name} width={size} radius={size / 4} />;
}
