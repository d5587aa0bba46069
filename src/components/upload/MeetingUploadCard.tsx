import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { UploadCard } from './UploadCard';
import { useCurrentUser } from '../../context/UserContext';
import { useMeetingDeletion, useMeetingRetry } from '../../hooks/meeting/useMeetingActions';
import { colors } from '../../theme';
import type { MeetingUpload } from '../../types/sync';
import { formatDateTime } from '../../utils/dates';
import { toMeeting } from '../../utils/meetings';
import { isBlocked } from '../../utils/queue';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Divider } from '../display/Card';
import { Row } from '../layout/Stack';

export function MeetingUploadCard({ upload }: { upload: MeetingUpload }): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [retryMeeting] = useMeetingRetry(upload);
  const [deleteMeeting] = useMeetingDeletion({ ...toMeeting(upload, user), upload });
  const { body, currentRow } = upload;
  return (
    <UploadCard
      icon="people"
      title={body.companyName}
      subtitle={`Meeting · ${formatDateTime(body.at)}`}
      row={currentRow}
    >
      {isBlocked(currentRow) && (
        <>
          <Divider />
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {currentRow.error?.message}
          </AppText>
          <Row isWrapping>
            <Button
              label="Edit meeting"
              variant="secondary"
              isFlexible
              onPress={() => navigation.navigate('MeetingForm', { rejectedUpload: upload })}
            />
            <Button label="Retry" icon="refresh" isFlexible onPress={retryMeeting} />
          </Row>
          <Button label="Delete meeting" variant="dangerText" onPress={deleteMeeting} />
        </>
      )}
    </UploadCard>
  );
}
