import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';

export function BackButton({ color }: { color?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.button}>
      <IconButton
        icon="chevron-back"
        label="Go back"
        color={color}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, not the touch target, with the gutter.
  button: { marginLeft: -spacing.lg },
});
