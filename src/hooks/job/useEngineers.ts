import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchEngineerPage } from '../../services/jobs';
import { mapPage } from '../../services/pagination';
import type { OptionSource, SelectOption } from '../../types/list';
import { formatWorkload } from '../../utils/jobs';

/** Describes each engineer by their number of jobs on `day`, or else of open jobs. */
export function getEngineerOptions(day?: string): OptionSource {
  return {
    queryKey: ['jobs', 'engineers', day],
    searchPlaceholder: "Engineer's name",
    emptyMessage: 'Service engineers appear here once they are added in the back office.',
    fetchPage: async (params) =>
      mapPage(await fetchEngineerPage({ day, ...params }), ({ id, name, jobCount }) => ({
        id,
        label: name,
        description: formatWorkload(jobCount, day),
      })),
  };
}

/** Returns text such as `2 jobs on Mon 11 Jan`, once it is loaded. */
export function useEngineerWorkload(
  engineer: SelectOption | null,
  day: string,
): string | undefined {
  const source = getEngineerOptions(day);
  const { data } = useQuery({
    queryKey: [...source.queryKey, engineer?.label],
    queryFn: engineer ? () => source.fetchPage({ search: engineer.label }) : skipToken,
  });
  return data?.results.find(({ id }) => id === engineer?.id)?.description;
}
