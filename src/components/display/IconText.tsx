import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { colors, type IconName, type TextVariant } from '../../theme';
import { Row } from '../layout/Stack';

type Props = { icon: IconName; children: ReactNode; color?: string; variant?: TextVariant };

export function IconText({
  icon,
  children,
  color = colors.textSecondary,
  variant = 'bodySmall',
}: Props): ReactNode {
  return (
    <Row style={styles.shrinking}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant={variant} color={color} style={styles.shrinking}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1, minWidth: 0 },
});
