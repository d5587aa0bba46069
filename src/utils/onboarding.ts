import type { Applicant, ContactMatch, User } from '../types/api';
import type { SelectOption } from '../types/list';

export type LinkStatus = 'pending' | 'rejected' | 'unconfirmed' | 'confirmed';

/** Returns null for staff, who are never linked to a customer. */
export function getLinkStatus(user: User): LinkStatus | null {
  if (user.role === 'visitor') return user.onboardingStatus === 'rejected' ? 'rejected' : 'pending';
  if (user.role === 'customer') return user.isLinkConfirmed ? 'confirmed' : 'unconfirmed';
  return null;
}

export function isAwaitingReview(user: User): boolean {
  const status = getLinkStatus(user);
  return status === 'pending' || status === 'unconfirmed';
}

/** An account created in the back office has a name and needs no number. */
export function needsProfileSetup(user: User): boolean {
  return !user.name || (user.role === 'visitor' && !user.mobile);
}

/** Returns text for the user if they have gained access to a customer's records. */
export function describeLinkChange(previousUser: User, user: User): string | null {
  if (!user.customerId) return null;
  if (user.customerId !== previousUser.customerId) return `Linked to ${user.customerName}`;
  return user.isLinkConfirmed && !previousUser.isLinkConfirmed ? 'Your account is confirmed' : null;
}

/** An impostor could link with a contact's number, then put their own number in the profile. */
export function getNumberToCall({ contact, mobile, isLinkConfirmed }: Applicant): string {
  return contact && !isLinkConfirmed ? contact.mobile : mobile;
}

/** Lists each likely customer once, contact matches first, with the reason as its description. */
export function getSuggestedCustomers(applicant: Applicant): SelectOption[] {
  const suggestions = [
    ...applicant.contactMatches.map((match) => ({
      id: match.customerId,
      label: match.companyName,
      description: describeContactMatch(match, applicant),
    })),
    ...applicant.similarCustomers.map(({ id, companyName }) => ({
      id,
      label: companyName,
      description: 'Similar company name',
    })),
  ];
  return suggestions.filter(
    ({ id }, index) => suggestions.findIndex((other) => other.id === id) === index,
  );
}

function describeContactMatch(match: ContactMatch, applicant: Applicant): string {
  if (match.mobile !== applicant.mobile) return `Same email as ${match.name}, but another number`;
  if (match.isClaimed) return `Same number as ${match.name}, who already has an account`;
  if (match.email && match.email !== applicant.authSubject)
    return `Same number as ${match.name}, but another email`;
  return `Same number as ${match.name}`;
}
