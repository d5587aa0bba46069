import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, SplitRow } from './Stack';
import { spacing } from '../../theme';
import { AppText } from '../display/AppText';

type Props = { title: string; trailing?: ReactNode; children?: ReactNode };

export function Section({ title, trailing, children }: Props): ReactNode {
  return (
    <Column style={styles.section}>
      <SplitRow>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </SplitRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  // A button's touch target extends into the gaps, so that every heading is equally spaced.
  trailing: { marginVertical: -spacing.md },
});
