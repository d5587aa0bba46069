import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useCurrentUser } from '../../context/UserContext';
import { fetchMeeting, fetchMeetingPage } from '../../services/meetings';
import { selectMeetingUploads } from '../../sync/meetingQueue';
import type { Meeting } from '../../types/api';
import type { ListQuery, Page } from '../../types/list';
import type { MeetingUpload } from '../../types/sync';
import { hasErrorKind } from '../../utils/apiError';
import { toMeeting } from '../../utils/meetings';
import { matchesSearch } from '../../utils/textSearch';
import { useLocalQuery } from '../data/useLocalQuery';
import { usePagedQuery } from '../data/usePagedQuery';
import type { RecordQuery } from '../data/useRecordQuery';

/** `upload` is set until the server has acknowledged the meeting. */
export type MeetingItem = Meeting & { upload?: MeetingUpload };

type MeetingPages = InfiniteData<Page<Meeting>>;

const LIST_KEY = ['sales', 'meetings', 'list'];
const UNFILTERED_LIST_KEY = [...LIST_KEY, {}];

function useQueuedMeetings(): MeetingItem[] | undefined {
  const user = useCurrentUser();
  return useLocalQuery(selectMeetingUploads)?.map((upload) => ({
    ...toMeeting(upload, user),
    upload,
  }));
}

function getCachedMeetings(queryClient: QueryClient): Meeting[] {
  const data = queryClient.getQueryData<MeetingPages>(UNFILTERED_LIST_KEY);
  return data?.pages.flatMap(({ results }) => results) ?? [];
}

/** Lists stored and queued meetings, newest first. Offline, `search` runs on the cached list. */
export function useMeetingList(search: string | undefined): {
  query: ListQuery<MeetingItem>;
  uploads: MeetingUpload[];
} {
  const queryClient = useQueryClient();
  const query = usePagedQuery([...LIST_KEY, { search }], (cursor) =>
    fetchMeetingPage({ search, cursor }),
  );
  const queuedMeetings = useQueuedMeetings() ?? [];

  const isMatch = ({ companyName, contactName, contactMobile }: Meeting): boolean =>
    matchesSearch([companyName, contactName, contactMobile], search);
  const storedMeetings = query.items ?? getCachedMeetings(queryClient).filter(isMatch);
  // After a lost response, a meeting is both stored and queued.
  const meetingsById = new Map(
    [...queuedMeetings.filter(isMatch).reverse(), ...storedMeetings].map((row) => [row.id, row]),
  );
  const items = [...meetingsById.values()].sort(
    (first, second) => Date.parse(second.at) - Date.parse(first.at),
  );
  return {
    query: { ...query, items: items.length > 0 ? items : query.items },
    uploads: queuedMeetings.flatMap(({ upload }) => upload ?? []),
  };
}

export function useMeeting(meetingId: string): RecordQuery<MeetingItem> {
  const queryClient = useQueryClient();
  const queuedMeetings = useQueuedMeetings();
  const queuedMeeting = queuedMeetings?.find(({ id }) => id === meetingId);
  const { data, error, refetch } = useQuery({
    queryKey: ['sales', 'meetings', meetingId],
    queryFn: () => fetchMeeting(meetingId),
    enabled: !!queuedMeetings && !queuedMeeting,
  });
  if (queuedMeeting) return { data: queuedMeeting, error: null, refetch };
  const storedMeeting = data ?? getCachedMeetings(queryClient).find(({ id }) => id === meetingId);
  return { data: hasErrorKind(error, 'rejected') ? undefined : storedMeeting, error, refetch };
}

/** Keeps an acknowledged meeting in the list, even if the connection drops before the refetch. */
export function addCachedMeeting(queryClient: QueryClient, meeting: Meeting): void {
  queryClient.setQueryData<MeetingPages>(UNFILTERED_LIST_KEY, (data) => {
    const [firstPage = { results: [], next: null }, ...laterPages] = data?.pages ?? [];
    return {
      pages: [{ ...firstPage, results: [meeting, ...firstPage.results] }, ...laterPages],
      pageParams: data?.pageParams ?? [''],
    };
  });
}
