import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconTile } from '../display/IconTile';

export function CoordinatorShortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Shortcut
        icon="business"
        label="Customers"
        onPress={() => navigation.navigate('CustomerList')}
      />
      <Shortcut
        icon="cube"
        label="Equipment"
        onPress={() => navigation.navigate('EquipmentList', {})}
      />
      <Shortcut icon="grid" label="Products" onPress={() => navigation.navigate('ProductList')} />
    </Card>
  );
}

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      <IconTile icon={icon} />
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
});
