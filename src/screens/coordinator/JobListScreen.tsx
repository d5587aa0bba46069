import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/controls/Button';
import { Chip, ChipRow } from '../../components/controls/Chip';
import { FilterChip } from '../../components/controls/FilterChip';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchBar } from '../../components/controls/SearchBar';
import { AppText } from '../../components/display/AppText';
import { Banner } from '../../components/feedback/Banner';
import { ListHeader } from '../../components/header/ListHeader';
import { JobCard } from '../../components/job/JobCard';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { SplitRow } from '../../components/layout/Stack';
import { useSearch } from '../../hooks/data/useSearch';
import { getEngineerOptions } from '../../hooks/job/useEngineers';
import { useJobGroupCounts, useJobList } from '../../hooks/job/useJobs';
import { colors, statuses } from '../../theme';
import type { JobGroup, JobListItem } from '../../types/api';
import type { SelectOption } from '../../types/list';
import type { MainStackParams, TabParams } from '../../types/navigation';
import { formatDayHeading } from '../../utils/dates';
import { isClosedGroup, isJobOverdue } from '../../utils/jobs';
import { formatCount } from '../../utils/numbers';

const GROUP_ORDER: JobGroup[] = [
  'open',
  'unassigned',
  'assigned',
  'in_progress',
  'submitted',
  'cancelled',
];

const TEXT_BY_GROUP: Record<JobGroup, { title: string; emptyMessage: string }> = {
  open: { title: 'Open jobs', emptyMessage: 'Create a job to send an engineer to a unit.' },
  unassigned: { title: 'Unassigned jobs', emptyMessage: 'Every open job has an engineer.' },
  assigned: { title: 'Assigned jobs', emptyMessage: 'Jobs wait here until their engineer starts.' },
  in_progress: {
    title: 'Jobs in progress',
    emptyMessage: 'A job appears here once its report is started.',
  },
  submitted: {
    title: 'Submitted jobs',
    emptyMessage: 'A job appears here once its report arrives.',
  },
  cancelled: {
    title: 'Cancelled jobs',
    emptyMessage: 'Jobs that you cancel can be reopened here.',
  },
};

function getDayGroup(job: JobListItem): { title: string; color?: string } {
  return isJobOverdue(job)
    ? { title: 'Overdue', color: colors.danger }
    : { title: formatDayHeading(job.scheduledAt) };
}

/** The Jobs tab, which offers every group, and the pushed list of one group. */
export function JobListScreen(): ReactNode {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<MainStackParams & TabParams, 'JobList' | 'JobsTab'>>();
  const search = useSearch();
  const [selectedGroup, setSelectedGroup] = useState<JobGroup>('open');
  const [engineer, setEngineer] = useState<SelectOption | null>(null);
  const [includesOlder, setIncludesOlder] = useState(false);
  const group = params?.group ?? selectedGroup;
  const scope = { search: search.term, engineerId: engineer?.id };
  const isRecent = isClosedGroup(group) && !includesOlder ? true : undefined;
  const query = useJobList({ ...scope, group, isRecent });
  const counts = useJobGroupCounts(scope);
  const { title, emptyMessage } = TEXT_BY_GROUP[group];

  const clearFilters = (): void => {
    search.clearText();
    setEngineer(null);
  };
  const openJobForm = (): void => navigation.navigate('JobForm', {});

  const filters = (
    <ChipRow>
      <FilterChip
        title="Engineer"
        noneLabel="Everyone"
        source={getEngineerOptions()}
        value={engineer}
        onChange={setEngineer}
      />
      {(params ? [group] : GROUP_ORDER).map((option) => (
        <Chip
          key={option}
          label={statuses[option].label}
          count={
            includesOlder && isClosedGroup(option)
              ? undefined
              : counts?.find((row) => row.jobGroup === option)?.count
          }
          isSelected={option === group}
          onPress={() => setSelectedGroup(option)}
        />
      ))}
    </ChipRow>
  );

  // The chips of the closed groups can be scrolled out of view during a search.
  const closedMatchLinks = counts
    ?.filter(({ jobGroup, count }) => isClosedGroup(jobGroup) && count > 0)
    .map(({ jobGroup, count }) => (
      <Banner
        key={jobGroup}
        tone="info"
        icon="search-outline"
        message={`${formatCount(count, 'match', 'matches')} in ${statuses[jobGroup].label}`}
        onPress={() => setSelectedGroup(jobGroup)}
      />
    ));

  const periodToggle = (
    <SplitRow>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {includesOlder ? 'All dates' : 'Closed in the last 30 days'}
      </AppText>
      <Button
        variant="text"
        label={includesOlder ? 'Hide older' : 'Show older'}
        onPress={() => setIncludesOlder(!includesOlder)}
      />
    </SplitRow>
  );

  return (
    <Screen
      header={
        <ListHeader title={params ? title : 'Jobs'}>
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder="Job, serial or customer"
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={query}
        filters={filters}
        header={isClosedGroup(group) ? periodToggle : !params && !!search.term && closedMatchLinks}
        hasFloatingButton
        getGroup={getDayGroup}
        renderItem={(job) => <JobCard job={job} />}
        onClearFilters={search.term || engineer ? clearFilters : undefined}
        empty={{
          icon: 'construct-outline',
          title: `No ${title.toLowerCase()}`,
          message: emptyMessage,
          action: { label: 'Create a job', onPress: openJobForm },
        }}
      />
      <FloatingButton label="New job" onPress={openJobForm} />
    </Screen>
  );
}
