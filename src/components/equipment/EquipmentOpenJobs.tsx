import type { ReactNode } from 'react';

import { useJobList } from '../../hooks/job/useJobs';
import { JobRows } from '../job/JobRows';

export function EquipmentOpenJobs({ equipmentId }: { equipmentId: string }): ReactNode {
  const { items } = useJobList({ equipmentId, group: 'open' });
  return <JobRows title="Open jobs" jobs={items} />;
}
