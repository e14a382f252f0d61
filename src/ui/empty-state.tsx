import { Artwork, type ArtworkName } from './artwork';
import { Content, Stack } from './layout';
import { Heading, Text } from './text';

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message: string;
}

export function EmptyState({ artwork, title, message }: EmptyStateProps) {
  return (
    <Content align="center" justify="center" gap="xxl" paddingVertical="xxl" style={{ flexGrow: 1 }}>
      <Artwork name={artwork} width={220} />
      <Stack gap="sm" style={{ maxWidth: 320 }}>
        <Heading align="center">{title}</Heading>
        <Text align="center" color="textSecondary">
          {message}
        </Text>
      </Stack>
    </Content>
  );
}
