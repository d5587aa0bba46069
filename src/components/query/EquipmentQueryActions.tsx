import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useServiceRequest } from '../../hooks/query/useServiceRequest';
import type { Equipment } from '../../types/api';
import { toEquipmentOption } from '../../utils/selectOptions';
import { Button } from '../controls/Button';

/** A customer's pinned buttons on the equipment screen. */
export function EquipmentQueryActions({ equipment }: { equipment: Equipment }): ReactNode {
  const navigation = useNavigation();
  const [requestService, isRequesting] = useServiceRequest(equipment);
  return (
    <>
      <Button
        label="Raise query"
        variant="secondary"
        isFlexible
        onPress={() =>
          navigation.navigate('QueryForm', { equipment: toEquipmentOption(equipment) })
        }
      />
      {equipment.status !== 'decommissioned' && (
        <Button
          label="Request service"
          isFlexible
          isLoading={isRequesting}
          onPress={requestService}
        />
      )}
    </>
  );
}
