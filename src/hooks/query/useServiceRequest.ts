import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { showDialog } from '../../context/dialogStore';
import { showToast } from '../../context/toastStore';
import { raiseQuery } from '../../services/queries';
import type { EquipmentSummary } from '../../types/api';
import { formatEquipmentName } from '../../utils/equipment';
import { type Action, useAction } from '../data/useAction';

const CONDITION_TEXTS = { down: 'is down', needsService: 'needs service' };

type Condition = keyof typeof CONDITION_TEXTS;

function createRequestIds(): Record<Condition, string> {
  return { down: randomUUID(), needsService: randomUUID() };
}

/** Asks for the equipment's condition, raises a query about it and opens the thread. */
export function useServiceRequest(equipment: EquipmentSummary): Action {
  const navigation = useNavigation();
  const { mutateAsync: sendRequest, isPending } = useMutation({ mutationFn: raiseQuery });
  // A retry repeats its id. Another condition must not replay the first one's query.
  const [requestIds, setRequestIds] = useState(createRequestIds);

  const [requestService] = useAction(async () => {
    const { product, serialNo, site } = equipment;
    const condition = await showDialog<Condition>({
      title: 'Request service',
      message: `${formatEquipmentName(equipment)}\nWe'll tell your coordinator now. You can add details and photos next.`,
      icon: 'construct',
      tone: 'info',
      actions: [
        { label: "It's down", value: 'down', variant: 'danger' },
        { label: 'It needs service', value: 'needsService', variant: 'primary' },
      ],
    });
    if (!condition) return;
    const query = await sendRequest({
      id: requestIds[condition],
      subject: `${serialNo} ${CONDITION_TEXTS[condition]}`,
      message: `Our ${product.model} at ${site.label} ${CONDITION_TEXTS[condition]}. Please send an engineer.`,
      equipmentId: equipment.id,
      isEquipmentDown: condition === 'down',
    });
    setRequestIds(createRequestIds());
    navigation.navigate('QueryThread', { queryId: query.id });
    showToast('Service request sent');
  });
  return [requestService, isPending];
}
