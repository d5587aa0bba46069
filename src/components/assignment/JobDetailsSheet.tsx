import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ComplaintSection } from './ComplaintSection';
import type { Assignment } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { formatEquipmentName } from '../../utils/equipment';
import { formatMobile } from '../../utils/mobile';
import { Button } from '../controls/Button';
import { CallButton } from '../controls/CallButton';
import { DirectionsButton } from '../controls/DirectionsButton';
import { AppText } from '../display/AppText';
import { Divider } from '../display/Card';
import { IconText } from '../display/IconText';
import { ListRow } from '../display/ListRow';
import { Sheet } from '../overlay/Sheet';
import { useDeferredAction } from '../overlay/useDeferredAction';
import { ProductPhoto } from '../product/ProductPhoto';

type Props = {
  assignment: Assignment;
  isVisible: boolean;
  onClose(): void;
  onDeleteDraft?(): void;
};

export function JobDetailsSheet({
  assignment,
  isVisible,
  onClose,
  onDeleteDraft,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { equipment, contacts, description, complaint } = assignment;
  // A job created from a query starts with the opening message as its description.
  const isDescriptionRepeated = description === complaint?.messages[0]?.body;
  const { closeAndRun, handleHidden } = useDeferredAction(onClose);

  return (
    <Sheet
      isVisible={isVisible}
      title={`Job ${assignment.number}`}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        onDeleteDraft && (
          <Button
            label="Delete draft"
            icon="trash-outline"
            variant="dangerSecondary"
            onPress={() => closeAndRun(onDeleteDraft)}
          />
        )
      }
    >
      <IconText icon="calendar-outline">{formatDateTime(assignment.scheduledAt)}</IconText>
      {!!description && !isDescriptionRepeated && <AppText>{description}</AppText>}
      {complaint && <ComplaintSection complaint={complaint} />}
      <View>
        <Divider />
        <ListRow
          title={`${equipment.customerName} · ${equipment.site.label}`}
          subtitle={equipment.site.address}
          trailing={<DirectionsButton site={equipment.site} />}
        />
        {contacts.map(({ id, name, role, mobile }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={[role, formatMobile(mobile)].filter(Boolean).join('\n')}
            trailing={<CallButton name={name} mobile={mobile} />}
          />
        ))}
        <Divider />
        <ListRow
          leading={<ProductPhoto photoUrl={equipment.product.photoUrl} height={48} />}
          title="Maintenance history"
          subtitle={formatEquipmentName(equipment)}
          onPress={() =>
            closeAndRun(() => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id }))
          }
        />
      </View>
    </Sheet>
  );
}
