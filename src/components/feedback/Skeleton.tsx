import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radius, spacing, tones } from '../../theme';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/Stack';

/** `media`: cards with a leading image. `text`: cards with lines only. */
export type SkeletonShape = 'media' | 'text';

const CARD_OPACITIES = [1, 0.8, 0.55, 0.3];
const LINE_WIDTHS: DimensionValue[] = ['45%', '85%', '65%'];

export function Skeleton({ shape = 'text' }: { shape?: SkeletonShape }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap={spacing.md} style={styles.content}>
            {shape === 'media' && <View style={[styles.block, styles.image]} />}
            <Column isFlexible>
              {LINE_WIDTHS.map((width, index) => (
                <View key={index} style={[styles.block, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  block: { height: 14, borderRadius: radius.control, backgroundColor: tones.neutral.tint },
  image: { width: 64, height: 64 },
});
