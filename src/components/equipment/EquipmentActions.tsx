import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useDecommissioning, useRecommissioning } from '../../hooks/equipment/useEquipmentChanges';
import type { Equipment } from '../../types/api';
import { toEquipmentOption } from '../../utils/selectOptions';
import { Button } from '../controls/Button';
import { Divider } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Sheet } from '../overlay/Sheet';

type Props = { equipment: Equipment };

/** The menu is open, or was closed with or without a selection. */
type MenuState = 'open' | 'closed' | 'correctHours' | 'decommission';

/** A coordinator's pinned buttons on the equipment screen. */
export function EquipmentActions({ equipment }: Props): ReactNode {
  const navigation = useNavigation();
  const [recommissionEquipment, isPending] = useRecommissioning(equipment);
  if (equipment.status === 'decommissioned')
    return (
      <Button
        label="Return to service"
        variant="secondary"
        isFlexible
        isLoading={isPending}
        onPress={recommissionEquipment}
      />
    );
  return (
    <>
      <ManageButton equipment={equipment} />
      <Button
        label="New job"
        icon="add"
        isFlexible
        onPress={() =>
          navigation.navigate('JobForm', {
            equipment: toEquipmentOption(equipment),
            type: equipment.status === 'down' ? 'breakdown' : 'preventive',
          })
        }
      />
    </>
  );
}

function ManageButton({ equipment }: Props): ReactNode {
  const navigation = useNavigation();
  const [decommissionEquipment, isPending] = useDecommissioning(equipment);
  const [menuState, setMenuState] = useState<MenuState>('closed');

  // iOS presents a dialog only after the sheet is hidden.
  const runSelection = (): void => {
    if (menuState === 'decommission') void decommissionEquipment();
    if (menuState === 'correctHours')
      navigation.navigate('HoursCorrection', { equipmentId: equipment.id });
  };

  return (
    <>
      <Button
        label="Manage"
        variant="secondary"
        isFlexible
        isLoading={isPending}
        onPress={() => setMenuState('open')}
      />
      <Sheet
        title="Manage unit"
        isVisible={menuState === 'open'}
        onClose={() => setMenuState('closed')}
        onHidden={runSelection}
      >
        <View>
          <ListRow
            leading={<IconTile icon="speedometer" />}
            title="Correct running hours"
            subtitle="After a typing mistake or a new meter"
            onPress={() => setMenuState('correctHours')}
          />
          <Divider />
          <ListRow
            leading={<IconTile icon="archive" tone="danger" />}
            title="Decommission"
            subtitle="Stop servicing it and keep its history"
            onPress={() => setMenuState('decommission')}
          />
        </View>
      </Sheet>
    </>
  );
}
