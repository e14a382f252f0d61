import type { ReactNode } from 'react';

import { Stack } from '../../ui/layout';
import { Caption, Heading } from '../../ui/text';

export function ProgressSection({
  title,
  caption,
  children,
}: {
  title: string;
  caption?: string;
  children?: ReactNode;
}) {
  return (
    <Stack gap="md">
      <Stack>
        <Heading>{title}</Heading>
        {caption && <Caption>{caption}</Caption>}
      </Stack>
      {children}
    </Stack>
  );
}
