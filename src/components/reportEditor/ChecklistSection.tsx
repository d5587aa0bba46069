import type { ReactNode } from 'react';

import { ChecklistItemCard } from './ChecklistItemCard';
import { useReportEditor } from '../../context/reportEditorStore';
import type { Assignment } from '../../types/api';
import { selectFindings } from '../../utils/trends';
import { ProgressBar } from '../display/ProgressBar';
import { EmptyState } from '../feedback/EmptyState';

export function ChecklistSection({ assignment }: { assignment: Assignment }): ReactNode {
  const { items } = assignment.checklistTemplate;
  const previousFindings = selectFindings(assignment.previousReport?.checklist ?? []);
  if (items.length === 0)
    return (
      <EmptyState
        icon="checkbox-outline"
        title="Nothing to check"
        message="This model has no checklist."
      />
    );
  return (
    <>
      <ChecklistProgress totalCount={items.length} />
      {items.map((item) => (
        <ChecklistItemCard
          key={item.key}
          item={item}
          previousFinding={previousFindings.find(({ key }) => key === item.key)}
        />
      ))}
    </>
  );
}

function ChecklistProgress({ totalCount }: { totalCount: number }): ReactNode {
  const checkedCount = useReportEditor(
    ({ draft }) => Object.values(draft.content.checklist).filter(({ result }) => result).length,
  );
  return (
    <ProgressBar
      value={checkedCount}
      max={totalCount}
      label={`${checkedCount} of ${totalCount} checked`}
    />
  );
}
