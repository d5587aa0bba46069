import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLabelLinkStore } from '../../context/labelLinkStore';
import type { IncomingLinks } from '../../types/device';
import { parseLabelLink } from '../../utils/labelLink';

/** Stores each label link that another app opens, whether or not a user is signed in. */
export function useLabelLinkListener(incomingLinks: IncomingLinks): void {
  useEffect(() => {
    const storeLink = (url: string | null): void => {
      const equipmentId = url && parseLabelLink(url);
      if (equipmentId) useLabelLinkStore.setState({ equipmentId });
    };
    void incomingLinks.getLaunchUrl().then(storeLink);
    return incomingLinks.addListener(storeLink);
  }, [incomingLinks]);
}

/** Opens the stored label link once. */
export function useLabelLinkNavigation(): void {
  const navigation = useNavigation();
  const equipmentId = useLabelLinkStore((state) => state.equipmentId);

  useEffect(() => {
    if (!equipmentId) return;
    useLabelLinkStore.setState({ equipmentId: null });
    navigation.navigate('LabelLookup', { equipmentId });
  }, [equipmentId, navigation]);
}
