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
import { useDeferredAction } from '../overlay/useDeferredAction';

type Props = { equipment: Equipment };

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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);
  const { closeAndRun, handleHidden } = useDeferredAction(closeMenu);
  const openHoursCorrection = (): void =>
    navigation.navigate('HoursCorrection', { equipmentId: equipment.id });

  return (
    <>
      <Button
        label="Manage"
        variant="secondary"
        isFlexible
        isLoading={isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <Sheet title="Manage unit" isVisible={isMenuOpen} onClose={closeMenu} onHidden={handleHidden}>
        <View>
          <ListRow
            leading={<IconTile icon="speedometer" />}
            title="Correct running hours"
            subtitle="After a typing mistake or a new meter"
            onPress={() => closeAndRun(openHoursCorrection)}
          />
          <Divider />
          <ListRow
            leading={<IconTile icon="archive" tone="danger" />}
            title="Decommission"
            subtitle="Stop servicing it and keep its history"
            onPress={() => closeAndRun(decommissionEquipment)}
          />
        </View>
      </Sheet>
    </>
  );
}
