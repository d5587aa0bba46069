import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import type { Site } from '../../types/api';

export function DirectionsButton({ site }: { site: Site }): ReactNode {
  const { openDirections } = useExternalLinks();
  return (
    <IconButton isTinted icon="navigate" label="Directions" onPress={() => openDirections(site)} />
  );
}
