import type { ReactNode } from 'react';
import { type AnyObjectSchema, object, string } from 'yup';

import { buildMobileSchema, emailSchema } from '../../utils/contactSchemas';
import { FormTextField } from '../form/FormFields';

export const EMPTY_CONTACT = { name: '', mobile: '', role: '', email: '' };

export type ContactValues = typeof EMPTY_CONTACT;

export function buildContactSchema(phoneRegion: string): AnyObjectSchema {
  return object({
    name: string().trim().required("Enter the contact's name."),
    mobile: buildMobileSchema(phoneRegion),
    email: emailSchema,
  });
}

/** Autofill is off, because it would offer the coordinator's own details. */
export function ContactFields({ prefix = '' }: { prefix?: string }): ReactNode {
  return (
    <>
      <FormTextField
        name={`${prefix}name`}
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={120}
      />
      <FormTextField
        name={`${prefix}mobile`}
        label="Mobile number"
        hint="Links this person to the company when they sign up."
        inputMode="tel"
        autoComplete="off"
        maxLength={40}
      />
      <FormTextField name={`${prefix}role`} label="Job title" isOptional maxLength={80} />
      <FormTextField
        name={`${prefix}email`}
        label="Email"
        isOptional
        hint="If they sign in with this email, reports open at once. Without one, you confirm them first."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={254}
      />
    </>
  );
}
