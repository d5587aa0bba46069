import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { DueEquipment, DueSite } from '../../types/api';
import type { SelectOption } from '../../types/list';
import { formatEquipmentName } from '../../utils/equipment';
import { formatCount } from '../../utils/numbers';
import { includesItem } from '../../utils/selection';
import { Button } from '../controls/Button';
import { CheckboxRow } from '../controls/CheckboxRow';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { StatusBadge } from '../display/Badge';
import { RowCard } from '../display/Card';
import { IconText } from '../display/IconText';
import { ServiceLine } from '../equipment/ServiceLine';
import { Row } from '../layout/Stack';

// The list virtualises whole cards, so a large site renders its rows in steps.
const ROW_STEP = 10;

type Props = { site: DueSite; selection: SelectOption[]; onToggle(options: SelectOption[]): void };

/** A site's due equipment. The site's checkbox also covers the rows that are not shown yet. */
export function DueSiteCard({ site, selection, onToggle }: Props): ReactNode {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(ROW_STEP);
  const hiddenCount = site.equipment.length - rowCount;
  const selectedCount = site.equipment.filter((row) => includesItem(selection, row)).length;
  const partialState = selectedCount > 0 ? 'mixed' : false;

  const toOption = (equipment: DueEquipment): SelectOption => ({
    id: equipment.id,
    label: formatEquipmentName(equipment),
    description: `${site.customerName} · ${site.label}`,
  });

  return (
    <RowCard>
      <CheckboxRow
        checkedState={selectedCount === site.equipment.length || partialState}
        onPress={() => onToggle(site.equipment.map(toOption))}
      >
        <AppText variant="heading" numberOfLines={2}>
          {site.customerName}
        </AppText>
        <IconText icon="location-outline">
          {`${site.label} · ${formatCount(site.equipment.length, 'unit')}`}
        </IconText>
      </CheckboxRow>
      {site.equipment.slice(0, rowCount).map((equipment) => (
        <Row key={equipment.id} gap={0} style={styles.equipmentRow}>
          <CheckboxRow
            checkedState={includesItem(selection, equipment)}
            onPress={() => onToggle([toOption(equipment)])}
          >
            <AppText variant="label">{formatEquipmentName(equipment)}</AppText>
            <ServiceLine equipment={{ ...equipment, nextVisit: null }} />
            {equipment.status !== 'running' && (
              <Row>
                <StatusBadge status={equipment.status} />
              </Row>
            )}
          </CheckboxRow>
          <IconButton
            icon="information-circle-outline"
            label={`Open ${equipment.serialNo}`}
            onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: equipment.id })}
          />
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show ${Math.min(hiddenCount, ROW_STEP)} more`}
          trailingIcon="chevron-down"
          onPress={() => setRowCount(rowCount + ROW_STEP)}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  equipmentRow: { marginRight: -spacing.md },
});
