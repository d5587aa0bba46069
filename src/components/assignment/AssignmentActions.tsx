import type { ReactNode } from 'react';

import { WithdrawnBanner } from './WithdrawnBanner';
import { useReportDiscard } from '../../hooks/report/useReportDiscard';
import { colors } from '../../theme';
import type { AgendaItem } from '../../utils/agenda';
import { calculateProgress } from '../../utils/reportContent';
import { Button } from '../controls/Button';
import { CallButton } from '../controls/CallButton';
import { DirectionsButton } from '../controls/DirectionsButton';
import { AppText } from '../display/AppText';
import { StatusBadge } from '../display/Badge';
import { Divider } from '../display/Card';
import { ProgressBar } from '../display/ProgressBar';
import { Row, SplitRow } from '../layout/Stack';

type Props = { item: AgendaItem; onOpen(): void };

export function AssignmentActions({
  item: { assignment, draft, upload, isWithdrawn },
  onOpen,
}: Props): ReactNode {
  const discardReport = useReportDiscard();

  if (upload) {
    return (
      <>
        <Divider />
        <SplitRow>
          <AppText variant="caption" color={colors.textSecondary}>
            Signed and saved on this phone
          </AppText>
          <StatusBadge status={upload.currentRow.status} />
        </SplitRow>
      </>
    );
  }

  if (isWithdrawn && draft) {
    return (
      <>
        <WithdrawnBanner />
        <Button
          label="Delete draft"
          variant="dangerSecondary"
          onPress={() => discardReport(draft)}
        />
      </>
    );
  }

  const [contact] = assignment.contacts;
  const progress = draft && calculateProgress(draft.content, assignment);
  return (
    <>
      {progress && (
        <>
          <Divider />
          <ProgressBar
            value={progress.completedCount}
            max={progress.totalCount}
            label={`In progress · ${progress.completedCount} of ${progress.totalCount}`}
          />
        </>
      )}
      <Row>
        <Button
          label={draft ? 'Resume report' : 'Start report'}
          variant={draft ? 'primary' : 'secondary'}
          isFlexible
          onPress={onOpen}
        />
        {contact && <CallButton name={contact.name} mobile={contact.mobile} />}
        <DirectionsButton site={assignment.equipment.site} />
      </Row>
    </>
  );
}
