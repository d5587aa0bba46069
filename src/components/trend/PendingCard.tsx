import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordQuery } from '../../hooks/data/useRecordQuery';
import { colors, radius, tones } from '../../theme';
import { hasErrorKind } from '../../utils/apiError';
import { AppText } from '../display/AppText';
import { Card, RowCard } from '../display/Card';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';

type Props = { title: string; query: RecordQuery<unknown>; contentHeight: number };

/** The loading and error states of a card whose data has not arrived. */
export function PendingCard({ title, query, contentHeight }: Props): ReactNode {
  if (query.error)
    return (
      <RowCard>
        <ListRow
          title={title}
          subtitle={
            hasErrorKind(query.error, 'offline')
              ? "Not saved on this phone yet. Loads when you're back online."
              : "Couldn't be loaded. Tap to try again."
          }
          trailing={<Icon name="refresh" color={colors.primary} />}
          onPress={() => void query.refetch()}
        />
      </RowCard>
    );
  return (
    <Card>
      <AppText variant="bodyStrong">{title}</AppText>
      <View
        accessible
        role="progressbar"
        aria-label={`Loading ${title.toLowerCase()}`}
        style={[styles.skeleton, { height: contentHeight }]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { borderRadius: radius.control, backgroundColor: tones.neutral.tint },
});
