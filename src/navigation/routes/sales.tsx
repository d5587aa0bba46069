import { EnquiryDetailScreen } from '../../screens/sales/EnquiryDetailScreen';
import { EnquiryFormScreen } from '../../screens/sales/EnquiryFormScreen';
import { EnquiryListScreen } from '../../screens/sales/EnquiryListScreen';
import { EnquiryStatusFormScreen } from '../../screens/sales/EnquiryStatusFormScreen';
import { MeetingDetailScreen } from '../../screens/sales/MeetingDetailScreen';
import { MeetingFormScreen } from '../../screens/sales/MeetingFormScreen';
import { MainStack } from '../MainStack';

export const salesRoutes = (
  <>
    <MainStack.Screen name="MeetingDetail" component={MeetingDetailScreen} />
    <MainStack.Screen name="MeetingForm" component={MeetingFormScreen} />
    <MainStack.Screen name="EnquiryList" component={EnquiryListScreen} />
    <MainStack.Screen name="EnquiryDetail" component={EnquiryDetailScreen} />
    <MainStack.Screen name="EnquiryForm" component={EnquiryFormScreen} />
    <MainStack.Screen name="EnquiryStatusForm" component={EnquiryStatusFormScreen} />
  </>
);
