import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable';
import { colors, sizes, spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Stack';

const BOX_SIZE = 24;

type Props = { checkedState: boolean | 'mixed'; onPress(): void; children: ReactNode };

/** A checkbox that fills its row. `children` are its label. */
export function CheckboxRow({ checkedState, onPress, children }: Props): ReactNode {
  const isMarked = checkedState !== false;
  return (
    <Touchable role="checkbox" aria-checked={checkedState} onPress={onPress} style={styles.row}>
      <View style={[styles.box, isMarked && styles.markedBox]}>
        {isMarked && (
          <Icon
            name={checkedState === 'mixed' ? 'remove' : 'checkmark'}
            size={18}
            color={colors.textInverse}
          />
        )}
      </View>
      <Column gap={2} isFlexible>
        {children}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeTouchTarget,
    paddingVertical: spacing.md,
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: BOX_SIZE / 4,
  },
  markedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
});
