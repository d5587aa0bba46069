import { useNavigation } from '@react-navigation/native';

import { useReadReceipts } from './useNotifications';
import { useCurrentUser } from '../../context/UserContext';
import type { Notification } from '../../types/api';

/** Returns a function that marks a notification as read and shows its subject. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const isEngineer = useCurrentUser().role === 'service_engineer';
  const { markRead } = useReadReceipts();

  const openJobList = (): void => {
    if (isEngineer) navigation.navigate('Tabs', { screen: 'MyJobsTab' }, { pop: true });
    else navigation.navigate('JobList', { group: 'unassigned' });
  };

  const openSubject = ({ subjectType, subjectId }: Notification): void => {
    if (subjectType === 'account') return navigation.navigate('Profile');
    if (subjectId === null) return openJobList();
    switch (subjectType) {
      case 'job':
        return isEngineer
          ? navigation.navigate('ReportEditor', { jobId: subjectId })
          : navigation.navigate('JobDetail', { jobId: subjectId });
      case 'onboarding':
        return navigation.navigate('ApplicantDetail', { userId: subjectId });
      case 'query':
        return navigation.navigate('QueryThread', { queryId: subjectId });
      case 'report':
        return navigation.navigate('ReportDetail', { reportId: subjectId });
    }
  };

  return (notification) => {
    markRead(notification);
    openSubject(notification);
  };
}
