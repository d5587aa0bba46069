import { QueryFormScreen } from '../../screens/shared/QueryFormScreen';
import { QueryListScreen } from '../../screens/shared/QueryListScreen';
import { QueryThreadScreen } from '../../screens/shared/QueryThreadScreen';
import { MainStack } from '../MainStack';

export const queryRoutes = (
  <>
    <MainStack.Screen name="QueryList" component={QueryListScreen} />
    <MainStack.Screen name="QueryForm" component={QueryFormScreen} />
    {/* One screen per query, so that an unsent reply never moves to another thread. */}
    <MainStack.Screen
      name="QueryThread"
      component={QueryThreadScreen}
      getId={({ params }) => params.queryId}
    />
  </>
);
