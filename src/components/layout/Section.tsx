import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
        {trailing}
      </SplitRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
});
