import type { Href } from 'expo-router';

/** The `mode` parameter of /session, and the `session` parameter of /upgrade. */
export type SessionMode = 'all' | 'reviews';

export function parseSessionMode(parameter: string | undefined): SessionMode {
  return parameter === 'reviews' ? 'reviews' : 'all';
}

export function getSessionHref(mode: SessionMode): Href {
  return { pathname: '/session', params: { mode } };
}

/** Opens Upgrade so that a purchase continues into the session. */
export function getUpgradeHref(mode: SessionMode): Href {
  return { pathname: '/upgrade', params: { session: mode } };
}
