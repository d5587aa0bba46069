import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { customerOptions } from '../../hooks/data/optionSources';
import type { Applicant } from '../../types/api';
import type { SelectOption } from '../../types/list';
import { getSuggestedCustomers } from '../../utils/onboarding';
import { RadioRow } from '../controls/RadioRow';
import { RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { SelectSheet } from '../overlay/SelectSheet';

type Props = {
  applicant: Applicant;
  value: SelectOption | null;
  onChange(customer: SelectOption | null): void;
};

export function CustomerChoice({ applicant, value, onChange }: Props): ReactNode {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestions = getSuggestedCustomers(applicant);
  const isSuggested = suggestions.some(({ id }) => id === value?.id);
  const options = value && !isSuggested ? [...suggestions, value] : suggestions;

  const renderOption = (option: SelectOption): ReactNode => (
    <RadioRow
      key={option.id}
      title={option.label}
      subtitle={option.description}
      isSelected={option.id === value?.id}
      onPress={() => onChange(option)}
    />
  );

  return (
    <>
      {options.length > 0 && <RowCard>{options.map(renderOption)}</RowCard>}
      <RowCard>
        <ListRow
          leading={<IconTile icon="search" />}
          title="Find a customer"
          subtitle="Search all companies"
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          leading={<IconTile icon="add" />}
          title="New customer"
          subtitle="Start from this profile"
          onPress={() => navigation.navigate('CustomerForm', { applicant })}
        />
      </RowCard>
      <SelectSheet
        isVisible={isSheetOpen}
        title="Customer"
        source={customerOptions}
        selectedId={value?.id}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
