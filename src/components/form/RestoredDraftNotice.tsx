import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { confirmAction } from '../../context/dialogStore';
import { radius, spacing, tones } from '../../theme';
import { Button } from '../controls/Button';
import { IconText } from '../display/IconText';
import { SplitRow } from '../layout/Stack';

type Props = { isDisabled: boolean; onDiscard(): void };

export function RestoredDraftNotice({ isDisabled, onDiscard }: Props): ReactNode {
  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: 'Discard this draft?',
      message: 'What you entered earlier will be removed.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  };

  return (
    <SplitRow style={styles.notice}>
      <IconText icon="document-text-outline" color={tones.info.text}>
        Draft restored
      </IconText>
      <Button label="Start again" variant="text" isDisabled={isDisabled} onPress={confirmDiscard} />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: tones.info.tint,
  },
});
