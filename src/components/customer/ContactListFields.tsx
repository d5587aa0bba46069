import { FieldArray } from 'formik';
import type { ReactNode } from 'react';

import { ContactFields, type ContactValues, EMPTY_CONTACT } from './ContactFields';
import { colors } from '../../theme';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Card } from '../display/Card';
import { Section } from '../layout/Section';

/** Edits the `contacts` array of the enclosing Form. */
export function ContactListFields({ contacts }: { contacts: ContactValues[] }): ReactNode {
  return (
    <FieldArray name="contacts">
      {({ push, remove }) => (
        <>
          {contacts.map((_contact, index) => (
            <Section
              key={index}
              title={contacts.length > 1 ? `Contact ${index + 1}` : 'Contact'}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`Remove contact ${index + 1}`}
                  color={colors.danger}
                  onPress={() => remove(index)}
                />
              }
            >
              <Card>
                <ContactFields prefix={`contacts.${index}.`} />
              </Card>
            </Section>
          ))}
          <Button
            label="Add a contact"
            icon="add"
            variant="secondary"
            onPress={() => push(EMPTY_CONTACT)}
          />
        </>
      )}
    </FieldArray>
  );
}
