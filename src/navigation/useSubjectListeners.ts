import { useReadReceipts } from '../hooks/notification/useNotifications';
import type { MainStackParams } from '../types/navigation';

const SUBJECT_PARAM_BY_ROUTE: Partial<Record<keyof MainStackParams, string>> = {
  ApplicantDetail: 'userId',
  JobDetail: 'jobId',
  QueryThread: 'queryId',
  ReportDetail: 'reportId',
  ReportEditor: 'jobId',
};

type Route = { name: keyof MainStackParams; params?: Record<string, unknown> };
type Listeners = { focus?(): void; beforeRemove?(): void };

/** Returns `screenListeners` that mark a subject's notifications as read on entering and leaving. */
export function useSubjectListeners(): (props: { route: Route }) => Listeners {
  const { markSubjectRead } = useReadReceipts();
  return ({ route }) => {
    const paramName = SUBJECT_PARAM_BY_ROUTE[route.name];
    if (!paramName) return {};
    const markRead = (): void => markSubjectRead(String(route.params?.[paramName]));
    return { focus: markRead, beforeRemove: markRead };
  };
}
