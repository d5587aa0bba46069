import type { ReactNode } from 'react';

import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { IconButton } from '../controls/IconButton';

export function CallButton({ name, mobile }: { name: string; mobile: string }): ReactNode {
  const { callNumber } = useExternalLinks();
  return (
    <IconButton isTinted icon="call" label={`Call ${name}`} onPress={() => callNumber(mobile)} />
  );
}
