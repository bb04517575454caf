import type { ReactNode } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { getUkDate } from '../model/calendarDate';
import { formatLongDate } from '../model/formatDate';
import { Banner } from './Note';

/** `fetchedAt` is null when nothing saved is on screen. */
export function OfflineBanner({ fetchedAt }: { fetchedAt: number | null }): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline || fetchedAt === null) return null;
  const date = formatLongDate(getUkDate(fetchedAt));
  return <Banner icon="cloud-offline-outline" text={`Offline — showing saved data from ${date}`} />;
}
