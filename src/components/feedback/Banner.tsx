import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fonts, type IconName, radius, sizes, spacing, type Tone, tones } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Stack';

type Props = { tone: Tone; icon: IconName; message: string; onPress?(): unknown };

export function Banner({ tone, icon, message, onPress }: Props): ReactNode {
  const { text, tint } = tones[tone];
  const content = (
    <Row gap={spacing.md} aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} color={text} />
      <AppText variant="bodySmall" color={text} style={styles.message}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} color={text} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, padding: spacing.md, borderRadius: radius.control },
  message: { flex: 1, fontFamily: fonts.medium },
});
