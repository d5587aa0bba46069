import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDevice } from '../../context/DeviceContext';
import { useReportEditor } from '../../context/reportEditorStore';
import { colors, jobTypes, radius, spacing, statuses } from '../../theme';
import type { Assignment } from '../../types/api';
import { formatEquipmentName } from '../../utils/equipment';
import { formatQuantity, parseDecimalInput } from '../../utils/numbers';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { Column, Row } from '../layout/Stack';
import { Overlay } from '../overlay/Overlay';

const SUMMARIZED_RESULTS = ['ok', 'attention', 'failed'] as const;

type Props = { assignment: Assignment; onClose(): void; onSave(dataUri: string): void };

/** Full screen and without a scroll view, which would take over the pad's drag gestures. */
export function SignatureModal({ isVisible, ...props }: Props & { isVisible: boolean }): ReactNode {
  return (
    <Overlay
      label="Customer signature"
      placement="fullScreen"
      isVisible={isVisible}
      onClose={props.onClose}
    >
      <SignatureForm {...props} />
    </Overlay>
  );
}

function SignatureForm({ assignment, onClose, onSave }: Props): ReactNode {
  const { SignaturePad } = useDevice();
  const insets = useSafeAreaInsets();
  const content = useReportEditor(({ draft }) => draft.content);
  const [dataUri, setDataUri] = useState<string | null>(null);
  const [padKey, setPadKey] = useState(0);

  const clearPad = (): void => {
    setDataUri(null);
    setPadKey(padKey + 1);
  };

  return (
    <Column
      isFlexible
      style={[
        styles.form,
        { paddingTop: insets.top + spacing.sm, paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <Row style={styles.header}>
        <Column gap={0} isFlexible>
          <AppText variant="heading" role="heading">
            Customer signature
          </AppText>
          <AppText
            variant="caption"
            color={colors.textSecondary}
          >{`${jobTypes[assignment.type].label} · ${formatEquipmentName(assignment.equipment)}`}</AppText>
        </Column>
        <IconButton icon="close" label="Close" color={colors.textSecondary} onPress={onClose} />
      </Row>
      <Row gap={spacing.xs} isWrapping>
        <Badge
          icon="time"
          tone="info"
          label={formatQuantity(parseDecimalInput(content.runningHours) ?? 0, 'h')}
        />
        {SUMMARIZED_RESULTS.map((result) => {
          const count = Object.values(content.checklist).filter(
            (answer) => answer.result === result,
          ).length;
          return (
            count > 0 && (
              <Badge
                key={result}
                {...statuses[result]}
                label={`${count} ${statuses[result].label}`}
              />
            )
          );
        })}
      </Row>
      {!!content.workDone && (
        <AppText variant="bodySmall" numberOfLines={3}>
          {content.workDone}
        </AppText>
      )}
      <Column isFlexible style={styles.padArea}>
        <View style={styles.pad}>
          <SignaturePad key={padKey} onChange={setDataUri} />
        </View>
        <AppText variant="bodySmall" color={colors.textSecondary} style={styles.statement}>
          {content.customerRepName
            ? `${content.customerRepName}, sign above to confirm this report.`
            : 'Sign above to confirm this report.'}
        </AppText>
      </Column>
      <Row gap={spacing.md}>
        <Button label="Clear" variant="secondary" onPress={clearPad} />
        <Button
          label="Save signature"
          isFlexible
          isDisabled={!dataUri}
          onPress={() => dataUri && onSave(dataUri)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.gutter, backgroundColor: colors.background },
  header: { marginRight: -spacing.md },
  padArea: { justifyContent: 'center' },
  pad: {
    flex: 1,
    maxHeight: 280,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  statement: { textAlign: 'center' },
});
