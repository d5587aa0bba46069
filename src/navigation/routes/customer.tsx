import { ApplicantDetailScreen } from '../../screens/coordinator/ApplicantDetailScreen';
import { ContactFormScreen } from '../../screens/coordinator/ContactFormScreen';
import { CustomerDetailScreen } from '../../screens/coordinator/CustomerDetailScreen';
import { CustomerFormScreen } from '../../screens/coordinator/CustomerFormScreen';
import { CustomerListScreen } from '../../screens/coordinator/CustomerListScreen';
import { SiteFormScreen } from '../../screens/coordinator/SiteFormScreen';
import { MainStack } from '../MainStack';

export const customerRoutes = (
  <>
    <MainStack.Screen name="ApplicantDetail" component={ApplicantDetailScreen} />
    <MainStack.Screen name="CustomerList" component={CustomerListScreen} />
    <MainStack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <MainStack.Screen name="CustomerForm" component={CustomerFormScreen} />
    <MainStack.Screen name="ContactForm" component={ContactFormScreen} />
    <MainStack.Screen name="SiteForm" component={SiteFormScreen} />
  </>
);
