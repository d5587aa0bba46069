import type { ReactNode } from 'react';

import { ChecklistSection } from './ChecklistSection';
import { LastVisitCard } from './LastVisitCard';
import { MediaSection } from './MediaSection';
import { ParametersSection } from './ParametersSection';
import { SummarySection } from './SummarySection';
import { useReportEditor } from '../../context/reportEditorStore';
import type { Assignment } from '../../types/api';
import { WithdrawnBanner } from '../assignment/WithdrawnBanner';
import { Banner } from '../feedback/Banner';
import { ScrollContent } from '../layout/ScrollContent';

type Props = { assignment: Assignment; isWithdrawn: boolean };

export function EditorBody({ assignment, isWithdrawn }: Props): ReactNode {
  const section = useReportEditor((state) => state.section);
  const failedValidationCount = useReportEditor((state) => state.failedValidationCount);
  const hasSaveFailed = useReportEditor((state) => state.saveStatus === 'failed');
  const isCorrecting = useReportEditor((state) => state.draft.state === 'correcting');
  const storeContent = useReportEditor((state) => state.storeContent);
  return (
    <ScrollContent key={section} failedValidationCount={failedValidationCount}>
      {hasSaveFailed && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message="Your latest changes aren't saved. Free up storage on this phone, then tap here."
          onPress={() => storeContent({})}
        />
      )}
      {isWithdrawn && <WithdrawnBanner />}
      {isCorrecting && (
        <Banner
          tone="info"
          icon="create-outline"
          message="The signature is kept. If you change anything, the report will say that it was corrected after signing."
        />
      )}
      {section === 'Parameters' && assignment.previousReport && (
        <LastVisitCard report={assignment.previousReport} />
      )}
      {section === 'Parameters' && <ParametersSection assignment={assignment} />}
      {section === 'Checklist' && <ChecklistSection assignment={assignment} />}
      {section === 'Media' && <MediaSection />}
      {section === 'Summary' && <SummarySection assignment={assignment} />}
    </ScrollContent>
  );
}
