import * as yup from 'yup';

import { parseMoneyInput } from './money';
import { parseDecimalInput } from './numbers';
import type { EnquiryInputRequest, EnquiryStatus, ProductSummary } from '../types/api';

const MAX_QUANTITY = 999;
const BUDGET_LIMIT = 10_000_000_000;

export type EnquiryValues = {
  product: ProductSummary | null;
  quantity: string;
  budget: string;
  expectedClose: string;
  status: EnquiryStatus;
};

export const EMPTY_ENQUIRY_VALUES: EnquiryValues = {
  product: null,
  quantity: '1',
  budget: '',
  expectedClose: '',
  status: 'new',
};

function isValidQuantity(text = ''): boolean {
  const quantity = parseDecimalInput(text) ?? 0;
  return Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY;
}

function parseBudget(text = ''): number {
  return parseMoneyInput(text) ?? 0;
}

export const enquirySchema = yup.object({
  quantity: yup
    .string()
    .test('quantity', `Enter a whole number from 1 to ${MAX_QUANTITY}.`, isValidQuantity),
  budget: yup
    .string()
    .test(
      'amount',
      'Enter an amount in rupees, such as 12,50,000.',
      (text) => parseBudget(text) >= 0,
    )
    .test(
      'limit',
      'Enter less than ₹1,000 crore.',
      (text) => (parseBudget(text) || 0) < BUDGET_LIMIT,
    ),
});

/** `values` must have passed enquirySchema. */
export function buildEnquiryRequest(id: string, values: EnquiryValues): EnquiryInputRequest {
  return {
    id,
    productId: values.product?.id ?? null,
    quantity: Number(parseDecimalInput(values.quantity)),
    budget: parseMoneyInput(values.budget),
    expectedClose: values.expectedClose || null,
    status: values.status,
  };
}

export function toEnquiryValues(
  enquiry: EnquiryInputRequest,
  product: ProductSummary | null,
): EnquiryValues {
  return {
    product,
    quantity: String(enquiry.quantity),
    budget: String(enquiry.budget ?? ''),
    expectedClose: enquiry.expectedClose ?? '',
    status: enquiry.status,
  };
}
