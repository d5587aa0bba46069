import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useCurrentUser } from '../../context/UserContext';
import { useEmailSetting } from '../../hooks/notification/useEmailSetting';
import { colors, spacing } from '../../theme';
import { RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';

const TRACK_COLORS = { false: colors.inputBorder, true: colors.chartSeriesMuted };

export function EmailSettingCard(): ReactNode {
  const { role } = useCurrentUser();
  const { isEnabled, setEnabled } = useEmailSetting();
  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="mail" />}
        title="Email notifications"
        subtitle={role === 'customer' ? 'Updates and report PDFs' : 'Sent to your sign-in email'}
        trailing={
          <Switch
            accessible
            aria-label="Email notifications"
            aria-checked={isEnabled}
            value={isEnabled}
            onValueChange={setEnabled}
            trackColor={TRACK_COLORS}
            thumbColor={isEnabled ? colors.primary : colors.surface}
            ios_backgroundColor={TRACK_COLORS.false}
            hitSlop={spacing.md}
          />
        }
      />
    </RowCard>
  );
}
