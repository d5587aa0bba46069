import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

type Props = { isOn: boolean; onChange(isOn: boolean): void };

export function TorchSwitch({ isOn, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label="Torch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.control}
    >
      <View style={[styles.circle, isOn && styles.activeCircle]}>
        <Icon
          name={isOn ? 'flashlight' : 'flashlight-outline'}
          size={26}
          color={isOn ? colors.primary : colors.textInverse}
        />
      </View>
      <AppText variant="label" color={colors.textInverse}>
        Torch
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.sm },
  circle: {
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.round,
  },
  activeCircle: { backgroundColor: colors.surface },
});
