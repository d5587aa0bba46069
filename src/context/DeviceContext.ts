import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { DeviceAdapters } from '../types/device';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
