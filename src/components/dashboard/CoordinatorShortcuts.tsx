import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { type IconName, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';

export function CoordinatorShortcuts(): ReactNode {
  const navigation = useNavigation();
  return (
    <RowCard>
      <View style={styles.shortcuts}>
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
        <Shortcut icon="calendar" label="Due soon" onPress={() => navigation.navigate('DueSoon')} />
        <Shortcut icon="grid" label="Products" onPress={() => navigation.navigate('ProductList')} />
      </View>
      <ListRow
        leading={<IconTile icon="pulse" tone="warning" size={36} isRound />}
        title="Needs attention"
        subtitle="Units to follow up"
        onPress={() => navigation.navigate('NeedsAttention')}
      />
    </RowCard>
  );
}

type ShortcutProps = { icon: IconName; label: string; onPress(): void };

function Shortcut({ icon, label, onPress }: ShortcutProps): ReactNode {
  const width = useIsNarrowScreen() ? '50%' : '25%';
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.shortcut, { width }]}>
      <IconTile icon={icon} />
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.md,
  },
  shortcut: { alignItems: 'center', gap: spacing.xs },
});
