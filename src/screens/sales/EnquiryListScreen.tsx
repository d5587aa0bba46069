import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ChipRow } from '../../components/controls/Chip';
import { SearchBar } from '../../components/controls/SearchBar';
import { StatusChips } from '../../components/controls/StatusChips';
import { EnquiryCard } from '../../components/enquiry/EnquiryCard';
import { PipelineCard } from '../../components/enquiry/PipelineCard';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { useCurrentUser } from '../../context/UserContext';
import { useSearch } from '../../hooks/data/useSearch';
import { useEnquiryList, useEnquiryStatusCounts } from '../../hooks/enquiry/useEnquiries';
import { statuses } from '../../theme';
import type { EnquiryStatus } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { getEnquiryTotals } from '../../utils/counts';
import {
  ENQUIRY_STATUSES,
  FINAL_ENQUIRY_STATUSES,
  formatInterest,
  OPEN_ENQUIRY_STATUSES,
} from '../../utils/enquiries';

/** Returns the title of the total above the list, and the statuses that it adds up. */
function describeTotal(
  status: EnquiryStatus | undefined,
  isRecentlyClosed: boolean | undefined,
): { title: string; statuses: EnquiryStatus[] } {
  if (status) return { title: `${statuses[status].label} value`, statuses: [status] };
  return isRecentlyClosed
    ? { title: 'Closed value', statuses: FINAL_ENQUIRY_STATUSES }
    : { title: 'Open pipeline', statuses: OPEN_ENQUIRY_STATUSES };
}

/** Serves both the Enquiries tab, which has no parameters, and the pushed EnquiryList route. */
export function EnquiryListScreen(): ReactNode {
  const navigation = useNavigation();
  const { params } = useRoute<ScreenProps<'EnquiryList'>['route']>();
  const isRecentlyClosed = params?.isRecentlyClosed;
  const isCoordinator = useCurrentUser().role === 'coordinator';
  const search = useSearch();
  const [status, setStatus] = useState(params?.status);
  const scope = { search: search.term, isRecentlyClosed };
  const query = useEnquiryList({ ...scope, status });
  const counts = useEnquiryStatusCounts(scope);

  const total = describeTotal(status, isRecentlyClosed);
  const hasItems = !!query.items?.length;
  const isFiltered = Boolean(search.term || status);
  const clearFilters = (): void => {
    search.clearText();
    setStatus(undefined);
  };

  const chips = (
    <ChipRow>
      <StatusChips
        options={isRecentlyClosed ? FINAL_ENQUIRY_STATUSES : ENQUIRY_STATUSES}
        counts={counts}
        value={status}
        onChange={setStatus}
      />
    </ChipRow>
  );

  return (
    <Screen
      header={
        <ListHeader
          title="Enquiries"
          overline={isRecentlyClosed ? 'Closed in the last 90 days' : undefined}
        >
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder={isCoordinator ? 'Company, model or engineer' : 'Company, contact or model'}
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={query}
        skeletonShape="media"
        filters={(isFiltered || hasItems) && chips}
        header={
          hasItems &&
          counts && (
            <PipelineCard
              title={total.title}
              counts={total.statuses.map((option) => getEnquiryTotals(counts, option))}
            />
          )
        }
        renderItem={(enquiry) => (
          <EnquiryCard
            enquiry={enquiry}
            title={enquiry.meeting.companyName}
            subtitle={formatInterest(enquiry)}
            engineerName={isCoordinator ? enquiry.meeting.salesEngineerName : undefined}
          />
        )}
        onClearFilters={isFiltered ? clearFilters : undefined}
        empty={{
          icon: 'pricetags-outline',
          title: isRecentlyClosed ? 'Nothing closed recently' : 'No enquiries yet',
          message: isRecentlyClosed
            ? 'Enquiries appear here for 90 days after they are won or lost.'
            : 'An enquiry that is added to a meeting appears here, from new to won.',
          action:
            isCoordinator || isRecentlyClosed
              ? { label: 'Check again', onPress: query.refetch }
              : { label: 'Record a meeting', onPress: () => navigation.navigate('MeetingForm') },
        }}
      />
    </Screen>
  );
}
