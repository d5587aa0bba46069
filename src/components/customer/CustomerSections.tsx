import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import type { Customer } from '../../types/api';
import { formatMobile } from '../../utils/mobile';
import { Button } from '../controls/Button';
import { CallButton } from '../controls/CallButton';
import { AppText } from '../display/AppText';
import { Avatar } from '../display/Avatar';
import { RowCard } from '../display/Card';
import { IconTile } from '../display/IconTile';
import { ListRow } from '../display/ListRow';
import { Section } from '../layout/Section';
import { Column, Row } from '../layout/Stack';

type Props = { customer: Customer };

export function SitesSection({ customer }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Section
      title="Sites"
      trailing={
        <Button
          label="Add site"
          icon="add"
          variant="text"
          onPress={() => navigation.navigate('SiteForm', { customer })}
        />
      }
    >
      <RowCard>
        {customer.sites.length === 0 && <EmptyRow message="Add a site before you add equipment." />}
        {customer.sites.map((site) => (
          <ListRow
            key={site.id}
            leading={<IconTile icon="location" />}
            title={site.label}
            subtitle={site.address}
            onPress={() => navigation.navigate('SiteForm', { customer, site })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function ContactsSection({ customer }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Section
      title="Contacts"
      trailing={
        <Button
          label="Add contact"
          icon="add"
          variant="text"
          onPress={() => navigation.navigate('ContactForm', { customer })}
        />
      }
    >
      <RowCard>
        {customer.contacts.length === 0 && (
          <EmptyRow message="Add the people whom engineers can call on a visit." />
        )}
        {customer.contacts.map((contact) => (
          <Row key={contact.id} gap={spacing.md}>
            <CallButton name={contact.name} mobile={contact.mobile} />
            <Column isFlexible>
              <ListRow
                title={contact.name}
                subtitle={[contact.role, formatMobile(contact.mobile)].filter(Boolean).join('\n')}
                onPress={() => navigation.navigate('ContactForm', { customer, contact })}
              />
            </Column>
          </Row>
        ))}
      </RowCard>
    </Section>
  );
}

export function LinkedUsersSection({ customer }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Section title="Linked users">
      <RowCard>
        {customer.users.length === 0 && (
          <EmptyRow message="A contact appears here after signing in with their mobile number." />
        )}
        {customer.users.map(({ id, name, authSubject, isLinkConfirmed }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} size={44} />}
            title={name}
            subtitle={
              isLinkConfirmed ? authSubject : `${authSubject}\nWaiting for your confirmation`
            }
            onPress={() => navigation.navigate('ApplicantDetail', { userId: id })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function EmptyRow({ message }: { message: string }): ReactNode {
  return (
    <AppText variant="bodySmall" color={colors.textSecondary} style={styles.emptyRow}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  emptyRow: { paddingVertical: spacing.md },
});
