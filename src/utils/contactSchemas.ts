import { string, type StringSchema } from 'yup';

import { isValidMobile } from './mobile';

export const emailSchema = string()
  .trim()
  .matches(/^\s*([^\s@]+@[^\s@]+\.[^\s@]+)?\s*$/, 'Enter an email address like name@company.com.');

export function buildMobileSchema(region: string): StringSchema {
  return string()
    .trim()
    .required('Enter a mobile number.')
    .test(
      'mobile',
      'Enter one valid mobile number.',
      (text) => !text || isValidMobile(text, region),
    );
}
