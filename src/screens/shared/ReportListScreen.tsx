import type { ReactNode } from 'react';

import { SearchBar } from '../../components/controls/SearchBar';
import { Card } from '../../components/display/Card';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { ReportRow } from '../../components/report/ReportRow';
import { useCurrentUser } from '../../context/UserContext';
import { useSearch } from '../../hooks/data/useSearch';
import { useReportList } from '../../hooks/report/useReports';
import type { ScreenProps } from '../../types/navigation';
import { formatDayHeading, formatPattern, formatWeek } from '../../utils/dates';

const NO_REPORTS: EmptyStateProps = {
  icon: 'document-text-outline',
  title: 'No reports yet',
  message: 'A report appears here once its engineer submits it.',
};

export function ReportListScreen({ navigation, route }: ScreenProps<'ReportList'>): ReactNode {
  const { weekStart } = route.params;
  const isCustomer = useCurrentUser().role === 'customer';
  const search = useSearch();
  const query = useReportList({ weekStart, search: search.term });

  const emptyWeek: EmptyStateProps = {
    ...NO_REPORTS,
    title: 'No reports in this week',
    action: {
      label: 'Show all reports',
      onPress: () => navigation.setParams({ weekStart: undefined }),
    },
  };

  return (
    <Screen
      header={
        <ListHeader title="Reports" overline={weekStart && formatWeek(weekStart)}>
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder={isCustomer ? 'Serial number or model' : 'Serial, model or customer'}
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={query}
        skeletonShape="media"
        getGroup={({ submittedAt }) => ({
          title: weekStart
            ? formatDayHeading(submittedAt)
            : formatPattern(submittedAt, 'MMMM YYYY'),
        })}
        renderItem={(report) => (
          <Card testID="report-card">
            <ReportRow report={report} />
          </Card>
        )}
        onClearFilters={search.term ? search.clearText : undefined}
        empty={
          weekStart
            ? emptyWeek
            : { ...NO_REPORTS, action: { label: 'Check again', onPress: query.refetch } }
        }
      />
    </Screen>
  );
}
