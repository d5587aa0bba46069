import type { ReactNode } from 'react';

import type { MeetingItem } from '../../hooks/meeting/useMeetings';
import { formatLocation } from '../../utils/location';
import { IconText } from '../display/IconText';

type Props = { meeting: Pick<MeetingItem, 'lat' | 'lng' | 'upload'> };

export function MeetingLocation({ meeting }: Props): ReactNode {
  return (
    <IconText icon="location-outline">
      {meeting.upload?.isLocating ? 'Finding location…' : formatLocation(meeting)}
    </IconText>
  );
}
