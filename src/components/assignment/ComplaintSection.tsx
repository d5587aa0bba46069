import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useComplaintPhotos } from '../../hooks/assignment/useComplaintPhotos';
import { colors, radius, spacing } from '../../theme';
import type { Complaint, QueryMessage } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { PhotoGrid } from '../attachment/PhotoGrid';
import { AppText } from '../display/AppText';
import { Column, SplitRow } from '../layout/Stack';
import { UrgentBadge } from '../query/UrgentBadge';

export function ComplaintSection({ complaint }: { complaint: Complaint }): ReactNode {
  return (
    <Column style={styles.section}>
      <Column gap={0}>
        <SplitRow>
          <AppText variant="caption" color={colors.primary}>
            Customer’s complaint
          </AppText>
          {complaint.isUrgent && <UrgentBadge />}
        </SplitRow>
        <AppText variant="bodyStrong">{complaint.subject}</AppText>
      </Column>
      {complaint.messages.map((message) => (
        <ComplaintMessage key={message.id} message={message} />
      ))}
    </Column>
  );
}

function ComplaintMessage({ message }: { message: QueryMessage }): ReactNode {
  const photos = useComplaintPhotos(message.photoIds);
  return (
    <Column gap={spacing.xs}>
      <AppText variant="caption" color={colors.textSecondary}>
        {`${message.authorName} · ${formatDateTime(message.createdAt)}`}
      </AppText>
      <AppText selectable>{message.body}</AppText>
      {photos.length > 0 && <PhotoGrid images={photos} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.background },
});
