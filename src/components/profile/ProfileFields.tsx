import type { ReactNode } from 'react';
import { type AnySchema, object, string } from 'yup';

import type { User } from '../../types/api';
import { buildMobileSchema, emailSchema } from '../../utils/contactSchemas';
import { formatMobile } from '../../utils/mobile';
import { Card } from '../display/Card';
import { FormTextField } from '../form/FormFields';

export type ProfileValues = Pick<User, 'name' | 'mobile' | 'companyName' | 'email'>;

export function getProfileValues(user: User): ProfileValues {
  return {
    name: user.name,
    mobile: formatMobile(user.mobile),
    companyName: user.companyName || (user.customerName ?? ''),
    email: user.email,
  };
}

export function buildProfileSchema(user: User): AnySchema {
  return object({
    name: string().trim().required('Enter your name.'),
    mobile: buildMobileSchema(user.phoneRegion),
    companyName: string().trim().required("Enter your company's name."),
    email: emailSchema,
  });
}

export function ProfileFields({ user }: { user: User }): ReactNode {
  return (
    <Card>
      <FormTextField
        name="name"
        label="Full name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={120}
      />
      <FormTextField
        name="mobile"
        label="Mobile number"
        icon="call-outline"
        hint={
          user.role === 'visitor'
            ? 'Already a customer? Use the number your dealer has for you.'
            : undefined
        }
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
      />
      {!user.customerId && (
        <FormTextField
          name="companyName"
          label="Company name"
          icon="business-outline"
          textContentType="organizationName"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={200}
        />
      )}
      <FormTextField
        name="email"
        label="Contact email"
        icon="mail-outline"
        isOptional
        hint={`You always sign in with ${user.authSubject}.`}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={254}
      />
    </Card>
  );
}
