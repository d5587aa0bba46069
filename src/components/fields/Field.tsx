import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { IconText } from '../display/IconText';
import { ErrorScrollTarget } from '../layout/ScrollContent';
import { Row } from '../layout/Stack';

export type FieldProps = {
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
};

/** The label, hint and error around an input. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <ErrorScrollTarget isInvalid={!!error} style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label">
          {label}
          {isOptional && <OptionalSuffix />}
        </AppText>
      )}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        !!hint && (
          <AppText variant="caption" color={colors.textSecondary}>
            {hint}
          </AppText>
        )
      )}
    </ErrorScrollTarget>
  );
}

export function OptionalSuffix(): ReactNode {
  return (
    <AppText variant="bodySmall" color={colors.textSecondary}>
      {' (optional)'}
    </AppText>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" aria-live="polite">
      <IconText icon="alert-circle" variant="caption" color={colors.danger}>
        {message}
      </IconText>
    </View>
  );
}

type FrameProps = {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
  hasWarning?: boolean;
};

export function InputFrame({ children, isFocused, isInvalid, hasWarning }: FrameProps): ReactNode {
  const isEmphasized = isFocused || isInvalid || hasWarning;
  return (
    <Row
      style={[
        styles.frame,
        isEmphasized && styles.emphasized,
        hasWarning && styles.warning,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  emphasized: {
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
  invalid: { borderColor: colors.danger },
});
