import { LabelLookupScreen } from '../../screens/shared/LabelLookupScreen';
import { LabelScannerScreen } from '../../screens/shared/LabelScannerScreen';
import { MainStack } from '../MainStack';

export const labelRoutes = (
  <>
    <MainStack.Screen name="LabelScanner" component={LabelScannerScreen} />
    <MainStack.Screen name="LabelLookup" component={LabelLookupScreen} />
  </>
);
