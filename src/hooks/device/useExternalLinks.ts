import { Platform } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { showToast } from '../../context/toastStore';
import type { Site } from '../../types/api';

type ExternalLinks = { callNumber(mobile: string): void; openDirections(site: Site): void };

function buildDirectionsUrl({ lat, lng, address }: Site): string {
  const destination = encodeURIComponent(lat !== null && lng !== null ? `${lat},${lng}` : address);
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}

export function useExternalLinks(): ExternalLinks {
  const { externalApps } = useDevice();
  const openUrl = (url: string, failureMessage: string): void =>
    void externalApps.openUrl(url).catch(() => showToast(failureMessage, 'error'));
  return {
    callNumber: (mobile) => openUrl(`tel:${mobile}`, "The call wasn't started."),
    openDirections: (site) =>
      openUrl(buildDirectionsUrl(site), 'No maps app is installed on this phone.'),
  };
}
