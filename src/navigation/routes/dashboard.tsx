import { ReportListScreen } from '../../screens/shared/ReportListScreen';
import { MainStack } from '../MainStack';

export const dashboardRoutes = <MainStack.Screen name="ReportList" component={ReportListScreen} />;
