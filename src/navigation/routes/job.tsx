import { JobDetailScreen } from '../../screens/coordinator/JobDetailScreen';
import { JobFormScreen } from '../../screens/coordinator/JobFormScreen';
import { JobListScreen } from '../../screens/coordinator/JobListScreen';
import { JobRescheduleScreen } from '../../screens/coordinator/JobRescheduleScreen';
import { MainStack } from '../MainStack';

export const jobRoutes = (
  <>
    <MainStack.Screen name="JobList" component={JobListScreen} />
    <MainStack.Screen name="JobDetail" component={JobDetailScreen} />
    <MainStack.Screen name="JobForm" component={JobFormScreen} />
    <MainStack.Screen name="JobReschedule" component={JobRescheduleScreen} />
  </>
);
