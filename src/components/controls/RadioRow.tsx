import type { ReactNode } from 'react';

import { Touchable } from './Touchable';
import { colors } from '../../theme';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';

type Props = {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress(): void;
};

export function RadioRow({ isSelected, onPress, ...rowProps }: Props): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        {...rowProps}
        leading={
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={24}
            color={isSelected ? colors.primary : colors.inputBorder}
          />
        }
      />
    </Touchable>
  );
}
