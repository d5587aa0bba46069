import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { TrendBadge } from './TrendBadge';
import { colors } from '../../theme';
import type { Trend } from '../../types/api';
import { formatLatestReading } from '../../utils/trends';
import { RadioRow } from '../controls/RadioRow';
import { AppText } from '../display/AppText';
import { Divider } from '../display/Card';
import { Sheet } from '../overlay/Sheet';

type Props = {
  isVisible: boolean;
  trends: Trend[];
  selectedKey: string;
  onSelect(key: string): void;
  onClose(): void;
};

export function ParameterSheet({
  isVisible,
  trends,
  selectedKey,
  onSelect,
  onClose,
}: Props): ReactNode {
  return (
    <Sheet isVisible={isVisible} title="Choose a parameter" onClose={onClose}>
      <View role="radiogroup" aria-label="Parameter">
        {trends.map((trend) => (
          <Fragment key={trend.key}>
            <RadioRow
              title={trend.label}
              subtitle={formatLatestReading(trend)}
              trailing={<TrendBadge trend={trend} />}
              isSelected={trend.key === selectedKey}
              onPress={() => {
                onSelect(trend.key);
                onClose();
              }}
            />
            <Divider />
          </Fragment>
        ))}
      </View>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        A parameter is Rising or Falling when its last three changes go one way and, at that rate,
        it leaves its range within two more visits.
      </AppText>
    </Sheet>
  );
}
