import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReportEditor } from '../../context/reportEditorStore';
import { colors, fonts, radius, sizes, spacing, tones } from '../../theme';
import type { ParameterItem } from '../../types/api';
import { formatNumber, formatQuantity, isNumber, parseDecimalInput } from '../../utils/numbers';
import { formatRange, getRangeDeviation } from '../../utils/ranges';
import { validateReading } from '../../utils/reportValidation';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { IconText } from '../display/IconText';
import { useTextScale } from '../display/useTextScale';
import { FieldError, OptionalSuffix } from '../fields/Field';
import { NumberField } from '../fields/NumberField';
import { useChainedInput } from '../form/FocusChain';
import { ErrorScrollTarget } from '../layout/ScrollContent';
import { Column, Row } from '../layout/Stack';

// Blank text, or the start of a number such as "-" or ".".
const INCOMPLETE_NUMBER = /^\s*-?[.,]?$/;
const INPUT_WIDTH = 124;
const MIN_LABEL_WIDTH = 110;

type Props = { item: ParameterItem; previousValue: number | undefined };

export function ParameterField({ item, previousValue }: Props): ReactNode {
  const text = useReportEditor(({ draft }) => draft.content.parameters[item.key] ?? '');
  const isValidated = useReportEditor((state) => state.failedValidationCount > 0);
  const editContent = useReportEditor((state) => state.editContent);
  const chainProps = useChainedInput();
  const textScale = useTextScale();

  const setText = (nextText: string): void =>
    void editContent(({ parameters }) => ({ parameters: { ...parameters, [item.key]: nextText } }));
  const toggleSign = (): void => setText(text.startsWith('-') ? text.slice(1) : `-${text}`);

  const value = parseDecimalInput(text);
  const deviation = isNumber(value) ? getRangeDeviation(value, item) : 0;
  const violation =
    isValidated || !INCOMPLETE_NUMBER.test(text) ? validateReading(text, item.required) : null;
  const guidance =
    formatRange(item) +
    (previousValue === undefined ? '' : ` · last ${formatNumber(previousValue)}`);

  return (
    <ErrorScrollTarget isInvalid={violation !== null} style={styles.field}>
      <Row isWrapping>
        <Column gap={0} style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * textScale }]}>
          <AppText variant="bodyStrong">
            {item.label}
            {!item.required && <OptionalSuffix />}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {guidance}
          </AppText>
        </Column>
        <Row>
          {(item.min === null || item.min < 0) && (
            <Touchable
              aria-label={`Change sign of ${item.label}`}
              onPress={toggleSign}
              style={styles.signButton}
            >
              <AppText variant="title" color={colors.primary}>
                ±
              </AppText>
            </Touchable>
          )}
          <View style={{ width: INPUT_WIDTH * textScale }}>
            <NumberField
              {...chainProps}
              label={item.label}
              isLabelHidden
              accessibilityHint={guidance}
              suffix={item.unit}
              value={text}
              onChangeText={setText}
              hasWarning={deviation !== 0}
              isInvalid={violation !== null}
              style={[styles.value, deviation !== 0 && styles.warningValue]}
            />
          </View>
        </Row>
      </Row>
      {violation && <FieldError message={violation.message} />}
      {deviation !== 0 && (
        <View aria-live="polite" style={styles.warning}>
          <IconText icon="warning" variant="caption" color={tones.warning.text}>
            {`${formatQuantity(Math.abs(deviation), item.unit)} ${deviation > 0 ? 'above' : 'below'} range. You can still submit.`}
          </IconText>
        </View>
      )}
    </ErrorScrollTarget>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.md },
  label: { flexGrow: 1 },
  value: { textAlign: 'right', fontFamily: fonts.bold, fontSize: 20 },
  warningValue: { color: tones.warning.text },
  warning: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: tones.warning.tint,
  },
  signButton: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
});
