import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { colors, type IconName } from '../../theme';

type Props = { name: IconName; size?: number; color?: string };

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = colors.textSecondary }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
