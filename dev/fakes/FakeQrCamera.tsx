import type { CSSProperties, ReactNode } from 'react';

import { Icon } from '../../src/components/display/Icon';
import { useEquipmentList } from '../../src/hooks/equipment/useEquipment';
import { colors, fonts, radius, spacing, tones } from '../../src/theme';
import type { QrCameraProps } from '../../src/types/device';

const UNKNOWN_EQUIPMENT_ID = '00000000-0000-4000-8000-000000000000';

/** A menu of codes stands in for pointing the camera at one. */
export function FakeQrCamera({ isTorchOn, onScan }: QrCameraProps): ReactNode {
  const { items = [] } = useEquipmentList({});
  return (
    <div
      style={{ ...sceneStyle, background: isTorchOn ? colors.inputBorder : tones.neutral.solid }}
    >
      <div style={labelStyle}>
        <Icon name="qr-code" size={104} color={colors.textPrimary} />
        <select
          aria-label="Code in view"
          value=""
          onChange={({ target }) => onScan(target.value)}
          style={{ width: 124, height: 28, font: `13px ${fonts.medium}` }}
        >
          <option value="">Choose a code</option>
          {items.map(({ id, serialNo }) => (
            <option key={id} value={`plenum://equipment/${id}`}>
              {serialNo}
            </option>
          ))}
          <option value={`plenum://equipment/${UNKNOWN_EQUIPMENT_ID}`}>Unknown unit</option>
          <option value="https://shop.example/offer">Foreign code</option>
        </select>
      </div>
    </div>
  );
}

const sceneStyle: CSSProperties = { position: 'absolute', inset: 0 };

const labelStyle: CSSProperties = {
  position: 'absolute',
  top: '43.5%',
  left: '50%',
  // Above the viewfinder, so that the menu receives clicks.
  zIndex: 1,
  display: 'grid',
  justifyItems: 'center',
  gap: spacing.xs,
  padding: spacing.md,
  borderRadius: radius.control,
  background: colors.surface,
  transform: 'translate(-50%, -50%)',
};
