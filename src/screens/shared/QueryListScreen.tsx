import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ChipRow } from '../../components/controls/Chip';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchBar } from '../../components/controls/SearchBar';
import { StatusChips } from '../../components/controls/StatusChips';
import { Banner } from '../../components/feedback/Banner';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { QueryCard } from '../../components/query/QueryCard';
import { useCurrentUser } from '../../context/UserContext';
import { useSearch } from '../../hooks/data/useSearch';
import { useQueryList, useQueryStatusCounts } from '../../hooks/query/useQueryThreads';
import type { QueryStatus } from '../../types/api';
import type { QueryRoutes } from '../../types/routes/query';
import { canRaiseQuery } from '../../utils/queries';

const STATUS_ORDER: QueryStatus[] = ['open', 'answered', 'closed'];

/** The Queries tab has no params. */
type Props = { route?: { params?: QueryRoutes['QueryList'] } };

export function QueryListScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const search = useSearch();
  const [status, setStatus] = useState(route?.params?.status);
  const list = useQueryList({ search: search.term, status });
  const counts = useQueryStatusCounts({ search: search.term });

  const isFiltered = Boolean(search.term || status);
  const clearFilters = (): void => {
    search.clearText();
    setStatus(undefined);
  };
  const openQueryForm = (): void => navigation.navigate('QueryForm', {});

  const statusChips = (
    <ChipRow>
      <StatusChips options={STATUS_ORDER} counts={counts} value={status} onChange={setStatus} />
    </ChipRow>
  );

  const emptyGuidance: Pick<EmptyStateProps, 'message' | 'action'> = canRaiseQuery(user)
    ? {
        message: 'Ask us about a product, a price or a service. Our replies appear here.',
        action: { label: 'Raise a query', onPress: openQueryForm },
      }
    : {
        message: 'Questions and service requests from visitors and customers appear here.',
        action: { label: 'Check again', onPress: list.refetch },
      };

  return (
    <Screen
      header={
        <ListHeader title="Queries">
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder={
              user.role === 'coordinator' ? 'Subject, company or serial' : 'Subject or model'
            }
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={list}
        hasFloatingButton={canRaiseQuery(user)}
        filters={(isFiltered || !!list.items?.length) && statusChips}
        header={
          user.role === 'customer' &&
          !user.isLinkConfirmed && (
            <Banner
              tone="info"
              icon="hourglass-outline"
              message="Booked visits and your colleagues' queries appear once your coordinator confirms your account."
            />
          )
        }
        renderItem={(query) => <QueryCard query={query} />}
        onClearFilters={isFiltered ? clearFilters : undefined}
        empty={{ icon: 'chatbubbles-outline', title: 'No queries yet', ...emptyGuidance }}
      />
      {canRaiseQuery(user) && <FloatingButton label="Raise query" onPress={openQueryForm} />}
    </Screen>
  );
}
