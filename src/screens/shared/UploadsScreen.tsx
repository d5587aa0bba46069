import type { ReactNode } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { PlainHeader } from '../../components/header/PlainHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { MeetingUploadCard } from '../../components/upload/MeetingUploadCard';
import { ReportUploadCard } from '../../components/upload/ReportUploadCard';
import { useIsOnline } from '../../context/connectivityStore';
import { useUploads } from '../../hooks/sync/useUploads';
import type { ScreenProps } from '../../types/navigation';

export function UploadsScreen({ navigation }: ScreenProps<'Uploads'>): ReactNode {
  const query = useUploads();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={<PlainHeader title="Uploads" subtitle="Everything here is saved on this phone" />}
    >
      <ListLayout
        query={query}
        skeletonShape="media"
        renderItem={(upload) =>
          'draft' in upload ? (
            <ReportUploadCard upload={upload} />
          ) : (
            <MeetingUploadCard upload={upload} />
          )
        }
        banner={
          !isOnline && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message="Offline. Sending resumes when you reconnect."
            />
          )
        }
        empty={{
          icon: 'cloud-done-outline',
          tone: 'success',
          title: 'Everything is sent',
          message: 'Work that you finish offline waits here until it reaches the office.',
          action: { label: 'Done', onPress: () => navigation.goBack() },
        }}
      />
    </Screen>
  );
}
