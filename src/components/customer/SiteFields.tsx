import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { FormTextField } from '../form/FormFields';

export type SiteValues = { label: string; address: string };

export const siteSchema = object({
  label: string().trim().required("Enter the site's name."),
  address: string().trim().required("Enter the site's address."),
});

/** `prefix` is the path of the site in the form's values, such as `sites.0.`. */
export function SiteFields({ prefix = '' }: { prefix?: string }): ReactNode {
  return (
    <>
      <FormTextField
        name={`${prefix}label`}
        label="Site name"
        hint="Such as Main plant or Unit 2."
        maxLength={120}
      />
      <FormTextField
        name={`${prefix}address`}
        label="Address"
        hint="Engineers get directions to this address."
        autoCapitalize="words"
        multiline
        maxLength={500}
      />
    </>
  );
}
