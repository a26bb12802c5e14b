import type { ComponentProps, ReactNode } from 'react';
import { IconButton } from '../design/IconButton';
import { usePalette } from '../design/theme';

export function MapButton(props: Omit<ComponentProps<typeof IconButton>, 'style'>): ReactNode {
  const { ground, rule } = usePalette();
  return (
    <IconButton {...props} style={{ backgroundColor: ground, borderWidth: 1, borderColor: rule }} />
  );
}
