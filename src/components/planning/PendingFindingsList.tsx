import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { DismissalSheet } from './DismissalSheet';
import { FindingsCard } from './FindingsCard';
import { useFindingsList } from '../../hooks/planning/usePlanning';
import { colors } from '../../theme';
import type { Findings } from '../../types/api';
import { buildFollowUpParams } from '../../utils/findings';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { ListLayout } from '../layout/ListLayout';
import { Row } from '../layout/Stack';

export type FindingsListProps = {
  searchTerm: string | undefined;
  filters: ReactNode;
  onClearFilters?(): void;
};

export function PendingFindingsList({ searchTerm, ...layoutProps }: FindingsListProps): ReactNode {
  const navigation = useNavigation();
  const query = useFindingsList(searchTerm);
  // Outlives the row, which a refetch removes while the sheet is still closing.
  const [target, setTarget] = useState<{ dismissalId: string; findings: Findings }>();
  const [isDismissing, setIsDismissing] = useState(false);

  const openDismissalSheet = (findings: Findings): void => {
    // Reopening the sheet for unchanged findings keeps its note.
    if (target?.findings !== findings) setTarget({ dismissalId: randomUUID(), findings });
    setIsDismissing(true);
  };

  const renderCard = (findings: Findings): ReactNode => (
    <FindingsCard findings={findings}>
      <Row isWrapping>
        <Button variant="secondary" label="Dismiss" onPress={() => openDismissalSheet(findings)} />
        <Button
          label="Follow up"
          isFlexible
          onPress={() => navigation.navigate('JobForm', buildFollowUpParams(findings))}
        />
      </Row>
    </FindingsCard>
  );

  return (
    <>
      <ListLayout
        {...layoutProps}
        query={query}
        header={
          !!query.items?.length && (
            <AppText variant="bodySmall" color={colors.textSecondary}>
              Units with no open job that are down, or whose latest report has a failed item, an
              out-of-range reading or a drift.
            </AppText>
          )
        }
        renderItem={renderCard}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: 'Nothing needs attention',
          message:
            'A unit with no open job appears here when it goes down or a report finds a problem.',
          action: { label: 'View services due', onPress: () => navigation.navigate('DueSoon') },
        }}
      />
      {target && (
        <DismissalSheet
          key={target.dismissalId}
          {...target}
          isVisible={isDismissing}
          onClose={() => setIsDismissing(false)}
        />
      )}
    </>
  );
}
