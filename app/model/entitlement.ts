export interface Entitlement {
  level: 'free' | 'oneOff' | 'annual';
  /** Milliseconds since the epoch. Null when the level never expires or the store gives no date. */
  expiresAt: number | null;
  source: 'store' | 'restored';
}

export const FREE_ENTITLEMENT: Entitlement = { level: 'free', expiresAt: null, source: 'store' };
