import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement/entitlement';
import { createEmptyProgress, getMoment } from '@/domain/progress/progress';
import { DAY_MS } from '@/domain/time/studyDay';

import { FakeClock } from '../../../test/fakes/FakeClock';
import { describeEntitlement } from './describeEntitlement';

const clock = new FakeClock();
const now = getMoment(createEmptyProgress(), clock.getTime(), clock.timeZone);

function expireInDays(dayCount: number) {
  return { active: true, expiresAt: now.timestamp + dayCount * DAY_MS };
}

it.each<[string, Partial<Entitlement>, string, string]>([
  ['no plan', {}, 'Free plan', 'one vocabulary session'],
  [
    'a subscription',
    { product: 'yearly', ...expireInDays(9) },
    'Yearly plan',
    'until Mar 10, 2027',
  ],
  ['grace', { product: 'monthly', ...expireInDays(-1) }, 'Monthly plan', 'online by Mar 3, 2027'],
  ['an expiry', { product: 'monthly', ...expireInDays(-4) }, 'Monthly plan ended', 'still here'],
  ['lifetime', { product: 'lifetime', active: true }, 'Lifetime plan', 'Nothing more to pay'],
])('describes %s', (_name, fields, title, detail) => {
  expect(describeEntitlement({ ...NO_ENTITLEMENT, ...fields }, now, 'en-US')).toEqual({
    title,
    detail: expect.stringContaining(detail),
  });
});
