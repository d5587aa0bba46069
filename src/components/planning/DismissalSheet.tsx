import type { ReactNode } from 'react';

import { showToast } from '../../context/toastStore';
import { useDismissFindings } from '../../hooks/planning/usePlanning';
import type { Findings } from '../../types/api';
import { ReasonSheet } from '../form/ReasonSheet';

const PRESETS = [
  { label: 'Fixed on site', reason: 'The engineer fixed this during the visit.' },
  { label: 'Next service', reason: 'This can wait until the next service.' },
  { label: 'Customer declined', reason: 'The customer declined a visit.' },
  { label: 'Wrong reading', reason: 'The reading was entered incorrectly.' },
];

type Props = { dismissalId: string; findings: Findings; isVisible: boolean; onClose(): void };

export function DismissalSheet({ dismissalId, findings, ...sheetProps }: Props): ReactNode {
  const dismissFindings = useDismissFindings();
  const { equipment, reportId, downSince } = findings;
  return (
    <ReasonSheet
      {...sheetProps}
      title={`Dismiss ${equipment.serialNo}`}
      field={{
        name: 'note',
        label: 'Note',
        hint: 'The unit returns if a later report finds something or it goes down again.',
        requiredMessage: 'Choose or write a note.',
      }}
      presets={PRESETS}
      submitButton={{ label: 'Dismiss with note' }}
      onSubmit={(note) =>
        dismissFindings({ id: dismissalId, equipmentId: equipment.id, reportId, downSince, note })
      }
      onCompleted={() => showToast(`${equipment.serialNo} dismissed`)}
    />
  );
}
