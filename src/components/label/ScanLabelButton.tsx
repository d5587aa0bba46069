import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '../controls/IconButton';

export function ScanLabelButton({ color }: { color?: string }): ReactNode {
  const navigation = useNavigation();
  const openScanner = (): void => {
    Keyboard.dismiss();
    navigation.navigate('LabelScanner');
  };
  return (
    <IconButton icon="qr-code-outline" label="Scan label" color={color} onPress={openScanner} />
  );
}
