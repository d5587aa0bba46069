import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { TrendBadge } from './TrendBadge';
import { colors } from '../../theme';
import type { Trend } from '../../types/api';
import { formatLatestReading } from '../../utils/trends';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Divider } from '../display/Card';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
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
            <Touchable
              role="radio"
              aria-checked={trend.key === selectedKey}
              onPress={() => {
                onSelect(trend.key);
                onClose();
              }}
            >
              <ListRow
                leading={
                  <Icon
                    name={trend.key === selectedKey ? 'radio-button-on' : 'radio-button-off'}
                    size={22}
                    color={colors.primary}
                  />
                }
                title={trend.label}
                subtitle={formatLatestReading(trend)}
                trailing={<TrendBadge trend={trend} />}
              />
            </Touchable>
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
