import type { ReactNode } from 'react';

import { SignatureField } from './SignatureField';
import { useReportEditor } from '../../context/reportEditorStore';
import type { Assignment } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatLocation } from '../../utils/location';
import { formatQuantity } from '../../utils/numbers';
import { validateRunningHours } from '../../utils/reportValidation';
import { Button } from '../controls/Button';
import { Card } from '../display/Card';
import { IconText } from '../display/IconText';
import { NumberField } from '../fields/NumberField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { useChainedInput } from '../form/FocusChain';
import { SplitRow } from '../layout/Stack';

export function SummarySection({ assignment }: { assignment: Assignment }): ReactNode {
  return (
    <>
      <Card>
        <RunningHoursField equipment={assignment.equipment} />
        <DraftTextField
          name="workDone"
          label="Work done"
          placeholder="What did you do on this visit?"
          multiline
          maxLength={5000}
        />
        <DraftTextField
          name="partsReplaced"
          label="Parts replaced"
          placeholder="Leave blank if none"
          multiline
          maxLength={2000}
        />
      </Card>
      <Card>
        <DraftTextField
          name="customerRepName"
          label="Customer representative"
          placeholder="Who is signing?"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          maxLength={120}
        />
        <SignatureField assignment={assignment} />
      </Card>
      <LocationNote />
    </>
  );
}

type DraftTextFieldProps = TextFieldProps & {
  name: 'workDone' | 'partsReplaced' | 'customerRepName';
};

function DraftTextField({ name, ...fieldProps }: DraftTextFieldProps): ReactNode {
  const value = useReportEditor(({ draft }) => draft.content[name]);
  const editContent = useReportEditor((state) => state.editContent);
  const chainProps = useChainedInput(fieldProps.multiline);
  return (
    <TextField
      {...chainProps}
      {...fieldProps}
      value={value}
      onChangeText={(text) => editContent(() => ({ [name]: text }))}
    />
  );
}

function RunningHoursField({ equipment }: Pick<Assignment, 'equipment'>): ReactNode {
  const text = useReportEditor(({ draft }) => draft.content.runningHours);
  const isValidated = useReportEditor((state) => state.failedValidationCount > 0);
  const editContent = useReportEditor((state) => state.editContent);
  const chainProps = useChainedInput();
  return (
    <NumberField
      {...chainProps}
      label="Running hours"
      suffix="h"
      hint={`Last reading ${formatQuantity(equipment.runningHours, 'h')} on ${formatDate(equipment.hoursRecordedAt)}`}
      error={isValidated ? validateRunningHours(text, equipment.runningHours)?.message : undefined}
      value={text}
      onChangeText={(runningHours) => editContent(() => ({ runningHours }))}
    />
  );
}

function LocationNote(): ReactNode {
  const coordinates = useReportEditor(({ draft }) => draft.content.coordinates);
  const isLocating = useReportEditor((state) => state.isLocating);
  const captureLocation = useReportEditor((state) => state.captureLocation);
  return (
    <SplitRow>
      <IconText icon="location-outline">
        {isLocating ? 'Finding your location…' : formatLocation(coordinates)}
      </IconText>
      {!coordinates && !isLocating && (
        <Button label="Try again" variant="text" onPress={captureLocation} />
      )}
    </SplitRow>
  );
}
