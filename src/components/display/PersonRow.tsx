import type { ReactNode } from 'react';

import { Avatar } from './Avatar';
import { ListRow } from './ListRow';
import { useIsNarrowScreen } from '../../hooks/layout/useIsNarrowScreen';
import { CallButton } from '../controls/CallButton';

type Props = { name: string; subtitle: string; mobile?: string | null };

export function PersonRow({ name, subtitle, mobile }: Props): ReactNode {
  // Between an avatar and a call button, a narrow screen would break a long name mid-word.
  const hasAvatar = !useIsNarrowScreen() || !mobile;
  return (
    <ListRow
      leading={hasAvatar && <Avatar name={name} size={48} />}
      title={name}
      subtitle={subtitle}
      trailing={!!mobile && <CallButton name={name} mobile={mobile} />}
    />
  );
}
