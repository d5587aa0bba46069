import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCachedCustomerNames } from '../../hooks/meeting/useSalesCatalog';
import { colors, radius, spacing } from '../../theme';
import type { MeetingValues } from '../../utils/meetingForm';
import { matchesSearch } from '../../utils/textSearch';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { FormTextField } from '../form/FormFields';

const MAX_SUGGESTION_COUNT = 3;

/** Takes any company name, and links the customer that is chosen or whose name is typed in full. */
export function CompanyField(): ReactNode {
  const { values, setValues } = useFormikContext<MeetingValues>();
  const customers = useCachedCustomerNames() ?? [];
  const isProspect = !values.customerId && values.companyName.trim() !== '';
  const suggestions = isProspect
    ? customers.filter(({ companyName }) => matchesSearch([companyName], values.companyName))
    : [];

  const setCompany = (companyName: string, customerId: string | null): void =>
    void setValues({ ...values, companyName, customerId });

  const handleChangeText = (text: string): void => {
    const name = text.trim().toLowerCase();
    const [match, otherMatch] = customers.filter((row) => row.companyName.toLowerCase() === name);
    setCompany(text, match && !otherMatch ? match.id : null);
  };

  const getHint = (): string => {
    if (values.customerId) return 'Existing customer';
    if (suggestions.length > 0) return 'Choose a customer, or keep typing';
    return isProspect ? 'New prospect' : 'A customer or a new prospect';
  };

  return (
    <>
      <FormTextField
        name="companyName"
        label="Company"
        icon={values.customerId ? 'checkmark-circle' : 'business-outline'}
        hint={getHint()}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={200}
        onChangeText={handleChangeText}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ id, companyName }) => (
            <ListRow
              key={id}
              title={companyName}
              leading={<Icon name="business" color={colors.primary} />}
              trailing={null}
              onPress={() => setCompany(companyName, id)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
});
