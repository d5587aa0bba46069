import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { formatNumber } from '../../utils/numbers';
import {
  countCharacters,
  MAX_MESSAGE_LENGTH,
  MIN_OPENING_MESSAGE_LENGTH,
} from '../../utils/queries';
import { AppText } from '../display/AppText';
import { FormTextField, useFieldBinding } from '../form/FormFields';

/** The opening message of a query, with a character counter beside its label. */
export function MessageField({
  name,
  isReadOnly,
}: {
  name: string;
  isReadOnly: boolean;
}): ReactNode {
  const characterCount = countCharacters(useFieldBinding<string>(name).value);
  return (
    <View>
      <FormTextField
        multiline
        name={name}
        label="Message"
        placeholder="Tell us what you need"
        hint={
          characterCount < MIN_OPENING_MESSAGE_LENGTH
            ? `At least ${MIN_OPENING_MESSAGE_LENGTH} characters`
            : undefined
        }
        readOnly={isReadOnly}
        style={styles.input}
      />
      <AppText
        variant="caption"
        color={characterCount > MAX_MESSAGE_LENGTH ? colors.danger : colors.textSecondary}
        style={styles.counter}
      >
        {`${formatNumber(characterCount)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120, maxHeight: 200 },
  counter: { position: 'absolute', top: 1, right: 0 },
});
