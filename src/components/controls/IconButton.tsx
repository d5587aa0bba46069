import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { colors, type IconName, radius, sizes } from '../../theme';
import { Icon } from '../display/Icon';

type Props = {
  icon: IconName;
  label: string;
  onPress(): unknown;
  color?: string;
  isTinted?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.primary,
  isTinted,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isTinted && styles.tinted]}
    >
      <Icon name={icon} size={isTinted ? 20 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
});
