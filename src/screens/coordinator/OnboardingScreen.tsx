import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Chip, ChipRow } from '../../components/controls/Chip';
import { SearchBar } from '../../components/controls/SearchBar';
import { ListHeader } from '../../components/header/ListHeader';
import { ListLayout } from '../../components/layout/ListLayout';
import { Screen } from '../../components/layout/Screen';
import { ApplicantCard } from '../../components/onboarding/ApplicantCard';
import { useSearch } from '../../hooks/data/useSearch';
import { useApplicantCounts, useApplicantList } from '../../hooks/onboarding/useApplicants';

export function OnboardingScreen(): ReactNode {
  const navigation = useNavigation();
  const search = useSearch();
  const [isLinked, setIsLinked] = useState<boolean>();
  const query = useApplicantList({ search: search.term, isLinked });
  const counts = useApplicantCounts(search.term);

  const isFiltered = !!search.term || isLinked !== undefined;
  const clearFilters = (): void => {
    search.clearText();
    setIsLinked(undefined);
  };

  const filters = (
    <ChipRow>
      <Chip
        label="All"
        count={counts && counts.approvalCount + counts.confirmationCount}
        isSelected={isLinked === undefined}
        onPress={() => setIsLinked(undefined)}
      />
      <Chip
        label="Pending"
        count={counts?.approvalCount}
        isSelected={isLinked === false}
        onPress={() => setIsLinked(false)}
      />
      <Chip
        label="To confirm"
        count={counts?.confirmationCount}
        isSelected={isLinked === true}
        onPress={() => setIsLinked(true)}
      />
    </ChipRow>
  );

  return (
    <Screen
      header={
        <ListHeader title="Onboarding">
          <SearchBar
            value={search.text}
            onChange={search.setText}
            placeholder="Name, company or mobile"
          />
        </ListHeader>
      }
    >
      <ListLayout
        query={query}
        skeletonShape="media"
        filters={(isFiltered || !!query.items?.length) && filters}
        renderItem={(applicant) => <ApplicantCard applicant={applicant} />}
        onClearFilters={isFiltered ? clearFilters : undefined}
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: 'No one is waiting',
          message:
            "New sign-ups appear here. Add a customer's contacts ahead of time to link them automatically.",
          action: { label: 'View customers', onPress: () => navigation.navigate('CustomerList') },
        }}
      />
    </Screen>
  );
}
