import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../context/connectivityStore';
import type { QueueRow } from '../../types/sync';
import { formatCount } from '../../utils/numbers';
import { isBlocked } from '../../utils/queue';
import { Banner } from '../feedback/Banner';

type Props = {
  /** The current row of each unsent record. */
  rows: QueueRow[];
  noun: string;
};

/** Summarises unsent work and opens Uploads. */
export function SyncBanner({ rows, noun }: Props): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openUploads = (): void => navigation.navigate('Uploads');
  const blockedCount = rows.filter(isBlocked).length;
  const countText = formatCount(rows.length, noun);

  if (blockedCount > 0) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={`${formatCount(blockedCount, noun)} couldn't be sent. Tap to see why.`}
        onPress={openUploads}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={`Offline. ${countText} will send when you reconnect.`}
        onPress={openUploads}
      />
    );
  }
  return (
    <Banner
      tone="info"
      icon="cloud-upload-outline"
      message={`Sending ${countText}…`}
      onPress={openUploads}
    />
  );
}
