import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ServiceReport } from '../../types/api';
import { formatDate, formatTime } from '../../utils/dates';
import { formatLocation } from '../../utils/location';
import { AttachmentImage } from '../attachment/AttachmentImage';
import { Card, Divider } from '../display/Card';
import { IconText } from '../display/IconText';
import { Banner } from '../feedback/Banner';
import { Section } from '../layout/Section';

export function ReportSignOff({ report }: { report: ServiceReport }): ReactNode {
  const { signatureFileId, customerRepName, submittedAt } = report;
  return (
    <Section title="Sign-off">
      <Card>
        {!!signatureFileId && (
          <AttachmentImage
            image={{ id: signatureFileId }}
            label="Customer's signature"
            style={styles.signature}
          />
        )}
        <Divider />
        <IconText icon="person-outline">{`Signed by ${customerRepName || 'the customer'}`}</IconText>
        {!!submittedAt && (
          <IconText icon="time-outline">{`${formatDate(submittedAt)}, ${formatTime(submittedAt)}`}</IconText>
        )}
        <IconText icon="location-outline">{formatLocation(report)}</IconText>
        {report.isCorrectedAfterSigning && (
          <Banner
            tone="warning"
            icon="create-outline"
            message="This report was corrected after signing."
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  signature: { height: 120 },
});
