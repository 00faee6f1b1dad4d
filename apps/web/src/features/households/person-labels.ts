import type { Member } from '@foyer/contracts/households';
import { formatPhone } from '../../components/text-format';

/** A community's first manager has no name until they sign in. */
export function getPersonName({ displayName }: Pick<Member, 'displayName'>): string {
  return displayName || 'No name yet';
}

export function formatContact({ email, phone }: Pick<Member, 'email' | 'phone'>): string {
  return [email, formatPhone(phone)].filter(Boolean).join(' · ') || 'No email or phone';
}
