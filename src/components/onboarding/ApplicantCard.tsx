import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkStatusBadge } from './LinkStatusBadge';
import { useLinkConfirmation } from '../../hooks/onboarding/useDecisions';
import { colors, spacing } from '../../theme';
import type { Applicant } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { formatMobile } from '../../utils/mobile';
import { getLinkStatus, getNumberToCall, getSuggestedCustomers } from '../../utils/onboarding';
import { Button } from '../controls/Button';
import { CallButton } from '../controls/CallButton';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { Card } from '../display/Card';
import { IconText } from '../display/IconText';
import { Column, Row, SplitRow } from '../layout/Stack';

export function ApplicantCard({ applicant }: { applicant: Applicant }): ReactNode {
  const navigation = useNavigation();
  const [confirmLink, isConfirming] = useLinkConfirmation(applicant);
  const { id, name, companyName, customerName } = applicant;
  const mobile = getNumberToCall(applicant);
  const [suggestion] = getSuggestedCustomers(applicant);
  return (
    <Card>
      <SplitRow>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatDateTime(applicant.requestedAt)}
        </AppText>
        <LinkStatusBadge status={getLinkStatus(applicant)} />
      </SplitRow>
      <Row gap={spacing.md}>
        <Avatar name={name} size={48} />
        <Column gap={0} isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
            {companyName}
          </AppText>
        </Column>
      </Row>
      <Column gap={spacing.xs}>
        <IconText icon="call-outline">{formatMobile(mobile)}</IconText>
        <IconText icon="mail-outline">{applicant.authSubject}</IconText>
        {customerName ? (
          <IconText
            icon="link"
            color={colors.primary}
          >{`Linked to ${customerName} by number only`}</IconText>
        ) : (
          suggestion && (
            <IconText
              icon="business-outline"
              color={colors.primary}
            >{`May be ${suggestion.label}`}</IconText>
          )
        )}
      </Column>
      <Row>
        <CallButton name={name} mobile={mobile} />
        <Button
          label="Review"
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate('ApplicantDetail', { userId: id })}
        />
        {!!customerName && (
          <Button label="Confirm" isFlexible isDisabled={isConfirming} onPress={confirmLink} />
        )}
      </Row>
    </Card>
  );
}
