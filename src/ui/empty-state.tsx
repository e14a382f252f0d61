import { Artwork, type ArtworkName } from './artwork';
import { Content, Stack } from './layout';
import { Heading, Text } from './text';
import { useTheme } from './theme';

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message: string;
}

export function EmptyState({ artwork, title, message }: EmptyStateProps) {
  const { fontScale } = useTheme();
  return (
    <Content
      align="center"
      justify="center"
      gap="xxl"
      paddingVertical="xxl"
      style={{ flexGrow: 1 }}
    >
      <Artwork name={artwork} width={220} />
      <Stack gap="sm" align="center" style={{ maxWidth: 320 }}>
        <Stack style={{ maxWidth: 230 * fontScale }}>
          <Heading align="center">{title}</Heading>
        </Stack>
        <Text align="center" color="textSecondary">
          {message}
        </Text>
      </Stack>
    </Content>
  );
}
