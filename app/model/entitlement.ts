export interface Entitlement {
  level: 'free' | 'oneOff' | 'annual';
  /** Milliseconds since the epoch. Null when the level never expires or the store gives no date. */
  expiresAt: number | null;
  source: 'store' | 'restored';
}

export const FREE_ENTITLEMENT: Entitlement = { level: 'free', expiresAt: null, source: 'store' };

export const ENTITLEMENT_LABELS: Record<Entitlement['level'], string> = {
  free: 'You are on the free version',
  oneOff: 'You own the one-off purchase',
  annual: 'You have the annual membership',
};

export function hasExpired({ expiresAt }: { expiresAt: number | null }, now: number): boolean {
  return expiresAt !== null && expiresAt <= now;
}
