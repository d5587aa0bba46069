import { DueSoonScreen } from '../../screens/coordinator/DueSoonScreen';
import { JobBatchFormScreen } from '../../screens/coordinator/JobBatchFormScreen';
import { NeedsAttentionScreen } from '../../screens/coordinator/NeedsAttentionScreen';
import { MainStack } from '../MainStack';

export const planningRoutes = (
  <>
    <MainStack.Screen name="DueSoon" component={DueSoonScreen} />
    <MainStack.Screen name="JobBatchForm" component={JobBatchFormScreen} />
    <MainStack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
  </>
);
