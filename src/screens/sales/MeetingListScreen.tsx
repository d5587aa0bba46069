import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchBar } from '../../components/controls/SearchBar';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { MeetingCard } from '../../components/meeting/MeetingCard';
import { SyncBanner } from '../../components/upload/SyncBanner';
import { useSearch } from '../../hooks/data/useSearch';
import { useMeetingList } from '../../hooks/meeting/useMeetings';
import { useSalesCatalogPrefetch } from '../../hooks/meeting/useSalesCatalog';
import { formatDayHeading } from '../../utils/dates';

export function MeetingListScreen(): ReactNode {
  const navigation = useNavigation();
  const search = useSearch();
  const { query, uploads } = useMeetingList(search.term);
  useSalesCatalogPrefetch();

  const openForm = (): void => navigation.navigate('MeetingForm');
  const queueRows = uploads.map(({ currentRow }) => currentRow);
  return (
    <Screen
      header={
        <ListHeader title="Meetings">
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder="Company or contact"
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={query}
        skeletonShape="media"
        hasFloatingButton
        banner={queueRows.length > 0 ? <SyncBanner rows={queueRows} noun="meeting" /> : undefined}
        getGroup={({ at }) => ({ title: formatDayHeading(at) })}
        renderItem={(meeting) => <MeetingCard meeting={meeting} />}
        onClearFilters={search.term ? search.clearText : undefined}
        empty={{
          icon: 'people-outline',
          title: 'No meetings yet',
          message: 'Record each visit to a prospect or customer. It works without a signal too.',
          action: { label: 'Record a meeting', onPress: openForm },
        }}
      />
      <FloatingButton label="New meeting" onPress={openForm} />
    </Screen>
  );
}
