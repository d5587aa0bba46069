import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fonts, radius, spacing, statuses, tones } from '../../theme';
import type { EnquiryStatus } from '../../types/api';
import { isFinalStatus, OPEN_ENQUIRY_STATUSES } from '../../utils/enquiries';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { useCompactFontScale } from '../display/useCompactFontScale';
import { Column } from '../layout/Stack';

/** Shows the position of `status` in the pipeline. */
export function EnquiryStages({ status }: { status: EnquiryStatus }): ReactNode {
  const maxFontScale = useCompactFontScale();
  const { label, tone } = statuses[status];
  const isFinal = isFinalStatus(status);
  const stages = [
    ...OPEN_ENQUIRY_STATUSES.map((stage) => statuses[stage].label),
    isFinal ? label : 'Won / lost',
  ];
  const currentIndex = stages.indexOf(label);
  const { solid, text } = tones[isFinal ? tone : 'info'];
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`Stage ${currentIndex + 1} of ${stages.length}: ${label}`}
        style={styles.stages}
      >
        {stages.map((stage, index) => (
          <Column key={stage} gap={spacing.sm} style={styles.stage}>
            <View style={[styles.bar, index <= currentIndex && { backgroundColor: solid }]} />
            <AppText
              variant="caption"
              color={index === currentIndex ? text : colors.textSecondary}
              maxFontSizeMultiplier={maxFontScale}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={index === currentIndex && styles.currentLabel}
            >
              {stage}
            </AppText>
          </Column>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: spacing.xs },
  stage: { flexGrow: 1, flexShrink: 1 },
  bar: { height: 6, borderRadius: radius.round, backgroundColor: colors.divider },
  currentLabel: { fontFamily: fonts.bold },
});
