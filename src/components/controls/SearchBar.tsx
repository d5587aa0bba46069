import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { colors, MAX_FONT_SCALE, radius, sizes, spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { useCompactFontScale } from '../display/useCompactFontScale';
import { BareInput } from '../fields/BareInput';
import { Row } from '../layout/Stack';

type Props = {
  value: string;
  onChange(text: string): void;
  placeholder: string;
  trailing?: ReactNode;
};

export function SearchBar({ value, onChange, placeholder, trailing }: Props): ReactNode {
  const isNarrow = useIsNarrowScreen();
  // A placeholder is clipped, whereas typed text scrolls.
  const maxPlaceholderScale = useCompactFontScale();
  return (
    <Row style={styles.bar}>
      <Icon name="search" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={value ? MAX_FONT_SCALE : maxPlaceholderScale}
        style={isNarrow && styles.narrowInput}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.textSecondary}
          onPress={() => onChange('')}
        />
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  narrowInput: { fontSize: 14 },
});
