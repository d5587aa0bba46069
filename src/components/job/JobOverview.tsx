import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Job } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { isJobOverdue } from '../../utils/jobs';
import { AppText } from '../display/AppText';
import { Card, RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { PersonRow } from '../display/PersonRow';
import { EquipmentRow } from '../equipment/EquipmentRow';
import { Section } from '../layout/Section';

export function JobOverview({ job }: { job: Job }): ReactNode {
  const { equipment, description } = job;
  return (
    <>
      <RowCard>
        <ListRow
          leading={<IconTile icon="calendar" tone={isJobOverdue(job) ? 'danger' : 'info'} />}
          title={formatDateTime(job.scheduledAt)}
          subtitle={isJobOverdue(job) ? 'Overdue' : 'Scheduled visit'}
        />
        <EngineerRow job={job} />
      </RowCard>
      {!!description && (
        <Section title="Description">
          <Card>
            <AppText selectable>{description}</AppText>
          </Card>
        </Section>
      )}
      <OriginLinks job={job} />
      <Section title="Equipment">
        <RowCard>
          <EquipmentRow equipment={equipment} />
          <ListRow
            leading={<IconTile icon="business" size={48} />}
            title={equipment.customerName}
            subtitle={equipment.site.address}
          />
        </RowCard>
      </Section>
    </>
  );
}

function EngineerRow({ job: { engineerName, engineerMobile } }: { job: Job }): ReactNode {
  if (!engineerName)
    return (
      <ListRow
        leading={<IconTile icon="person-outline" tone="neutral" isRound />}
        title="No engineer"
      />
    );
  return <PersonRow name={engineerName} subtitle="Service engineer" mobile={engineerMobile} />;
}

function OriginLinks({ job: { sourceQueryId, followUpReportId } }: { job: Job }): ReactNode {
  const navigation = useNavigation();
  if (!sourceQueryId && !followUpReportId) return null;
  return (
    <RowCard>
      {sourceQueryId !== null && (
        <ListRow
          leading={<IconTile icon="chatbubbles" />}
          title="Source query"
          subtitle="Messages and photos"
          onPress={() => navigation.navigate('QueryThread', { queryId: sourceQueryId })}
        />
      )}
      {followUpReportId !== null && (
        <ListRow
          leading={<IconTile icon="document-text" />}
          title="Earlier report"
          subtitle="This job follows it up"
          onPress={() => navigation.navigate('ReportDetail', { reportId: followUpReportId })}
        />
      )}
    </RowCard>
  );
}
