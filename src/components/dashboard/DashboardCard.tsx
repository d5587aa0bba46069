import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/Stack';

type Props = { title: string; caption?: string; onViewAll?(): void; children?: ReactNode };

export function DashboardCard({ title, caption, onViewAll, children }: Props): ReactNode {
  return (
    <Card>
      <Row style={styles.header}>
        <Column gap={2} isFlexible style={styles.titles}>
          <AppText variant="bodyStrong" role="heading">
            {title}
          </AppText>
          {!!caption && (
            <AppText variant="caption" color={colors.textSecondary}>
              {caption}
            </AppText>
          )}
        </Column>
        {onViewAll && (
          <Touchable aria-label={`View all: ${title}`} onPress={onViewAll} style={styles.link}>
            <AppText variant="label" color={colors.primary}>
              View all
            </AppText>
          </Touchable>
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The link's touch target extends into the card's padding, which aligns it with the title.
  header: { alignItems: 'flex-start', marginTop: -spacing.md },
  titles: { marginTop: spacing.md },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
