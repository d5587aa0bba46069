import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';

export function CallButton({ name, mobile }: { name: string; mobile: string }): ReactNode {
  const { callNumber } = useExternalLinks();
  return (
    <IconButton isTinted icon="call" label={`Call ${name}`} onPress={() => callNumber(mobile)} />
  );
}
