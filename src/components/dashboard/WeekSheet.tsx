import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '../../theme';
import type { WeekCount } from '../../types/api';
import { formatWeek } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/numbers';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Divider } from '../display/Card';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { Row } from '../layout/Stack';
import { Sheet } from '../overlay/Sheet';

type Props = {
  isVisible: boolean;
  weeks: WeekCount[];
  onSelect(weekStart: string): void;
  onClose(): void;
};

/** The weekly chart as rows, newest first. */
export function WeekSheet({ isVisible, weeks, onSelect, onClose }: Props): ReactNode {
  return (
    <Sheet isVisible={isVisible} title="Choose a week" onClose={onClose}>
      <View>
        {[...weeks].reverse().map(({ weekStart, count }, index) => (
          <Fragment key={weekStart}>
            {index > 0 && <Divider />}
            <Touchable
              aria-label={`${formatWeek(weekStart)}: ${formatCount(count, 'report')}`}
              onPress={() => {
                onSelect(weekStart);
                onClose();
              }}
            >
              <ListRow
                title={formatWeek(weekStart)}
                trailing={
                  <Row>
                    <AppText variant="label" color={colors.textSecondary}>
                      {formatNumber(count)}
                    </AppText>
                    <Icon name="chevron-forward" size={18} />
                  </Row>
                }
              />
            </Touchable>
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
