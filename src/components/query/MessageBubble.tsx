import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../context/UserContext';
import { colors, radius, shadows, spacing } from '../../theme';
import type { QueryMessage } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { PhotoGrid } from '../attachment/PhotoGrid';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Stack';

export function MessageBubble({ message }: { message: QueryMessage }): ReactNode {
  const { authorId, authorName, body, photoIds, createdAt } = message;
  const isOwn = authorId === useCurrentUser().id;
  const hasPhotos = photoIds.length > 0;
  return (
    <Column gap={spacing.xs} style={isOwn ? styles.ownMessage : styles.otherMessage}>
      <Column
        gap={spacing.sm}
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          hasPhotos && styles.wideBubble,
        ]}
      >
        <AppText selectable color={isOwn ? colors.textInverse : colors.textPrimary}>
          {body}
        </AppText>
        {hasPhotos && <PhotoGrid images={photoIds.map((id) => ({ id }))} />}
      </Column>
      <AppText variant="caption" color={colors.textSecondary}>
        {`${isOwn ? 'You' : authorName} · ${formatTime(createdAt)}`}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  ownMessage: { alignItems: 'flex-end', marginLeft: '15%' },
  otherMessage: { alignItems: 'flex-start', marginRight: '15%' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  otherBubble: {
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  wideBubble: { alignSelf: 'stretch' },
});
