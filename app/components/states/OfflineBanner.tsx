import type { ReactNode } from 'react';

import { Banner } from '@/components/primitives/Note';
import { getUkDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import { useIsOnline } from '@/services/useIsOnline';

/** `fetchedAt` is null when nothing saved is on screen. */
export function OfflineBanner({ fetchedAt }: { fetchedAt: number | null }): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline || fetchedAt === null) return null;
  const date = formatLongDate(getUkDate(fetchedAt));
  return <Banner icon="cloud-offline-outline" text={`Offline — showing saved data from ${date}`} />;
}
