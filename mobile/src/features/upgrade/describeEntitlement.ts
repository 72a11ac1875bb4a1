import {
  getEntitlementStatus,
  GRACE_PERIOD_MS,
  type Entitlement,
} from '@/domain/entitlement/entitlement';
import type { Moment } from '@/domain/time/studyDay';

import { formatTimestamp } from '../formatting/formatDates';

export interface EntitlementDescription {
  title: string;
  detail: string;
}

export function describeEntitlement(
  entitlement: Entitlement,
  now: Moment,
  locale: string,
): EntitlementDescription {
  const planName = entitlement.product === 'monthly' ? 'Monthly plan' : 'Yearly plan';
  const expiresAt = entitlement.expiresAt ?? now.timestamp;
  const formatDate = (timestamp: number): string =>
    formatTimestamp(timestamp, now.timeZone, 'date', locale);

  switch (getEntitlementStatus(entitlement, now.timestamp)) {
    case 'free':
      return { title: 'Free plan', detail: 'The alphabet course and one vocabulary session.' };
    case 'lifetime':
      return { title: 'Lifetime plan', detail: 'Every level is yours. Nothing more to pay.' };
    case 'active':
      return { title: planName, detail: `Paid until ${formatDate(expiresAt)}.` };
    case 'grace':
      return {
        title: planName,
        detail: `We couldn’t confirm your renewal. Go online by ${formatDate(expiresAt + GRACE_PERIOD_MS)} to keep studying.`,
      };
    case 'expired':
      return { title: `${planName} ended`, detail: 'Your words and progress are all still here.' };
  }
}
