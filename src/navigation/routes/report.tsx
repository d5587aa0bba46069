import { ReportCompletionScreen } from '../../screens/engineer/ReportCompletionScreen';
import { ReportEditorScreen } from '../../screens/engineer/ReportEditorScreen';
import { ReportDetailScreen } from '../../screens/shared/ReportDetailScreen';
import { UploadsScreen } from '../../screens/shared/UploadsScreen';
import { MainStack } from '../MainStack';

export const reportRoutes = (
  <>
    {/* One editor per job, so that two stores never write the same draft. */}
    <MainStack.Screen
      name="ReportEditor"
      component={ReportEditorScreen}
      getId={({ params }) => params.jobId}
    />
    <MainStack.Screen name="ReportCompletion" component={ReportCompletionScreen} />
    <MainStack.Screen name="ReportDetail" component={ReportDetailScreen} />
    <MainStack.Screen name="Uploads" component={UploadsScreen} />
  </>
);
