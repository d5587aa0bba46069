import type { ReactNode } from 'react';

import { ParameterField } from './ParameterField';
import { useReportEditor } from '../../context/reportEditorStore';
import type { Assignment } from '../../types/api';
import { formatCount, isNumber, parseDecimalInput } from '../../utils/numbers';
import { RowCard } from '../display/Card';
import { ProgressBar } from '../display/ProgressBar';
import { EmptyState } from '../feedback/EmptyState';

export function ParametersSection({ assignment }: { assignment: Assignment }): ReactNode {
  const { items } = assignment.parameterTemplate;
  const previousReadings = assignment.previousReport?.parameters ?? [];
  if (items.length === 0)
    return (
      <EmptyState
        icon="speedometer-outline"
        title="No readings needed"
        message="This model has no parameters to record."
      />
    );
  return (
    <>
      <ReadingProgress totalCount={items.length} />
      <RowCard>
        {items.map((item) => (
          <ParameterField
            key={item.key}
            item={item}
            previousValue={
              previousReadings.find(({ key, unit }) => key === item.key && unit === item.unit)
                ?.value
            }
          />
        ))}
      </RowCard>
    </>
  );
}

function ReadingProgress({ totalCount }: { totalCount: number }): ReactNode {
  const enteredCount = useReportEditor(
    ({ draft }) =>
      Object.values(draft.content.parameters).map(parseDecimalInput).filter(isNumber).length,
  );
  return (
    <ProgressBar
      value={enteredCount}
      max={totalCount}
      label={`${enteredCount} of ${formatCount(totalCount, 'reading')}`}
    />
  );
}
