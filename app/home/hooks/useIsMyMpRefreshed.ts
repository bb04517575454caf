import { useEffect, useEffectEvent, useState } from 'react';

import type { Member } from '@/model/member/member';
import { useQueryRuntime } from '@/queries/queryRuntime';

/** False while Home is hidden, and from each time that it appears until My MP's requests have ended. */
export function useIsMyMpRefreshed(member: Member | undefined, isHomeVisible: boolean): boolean {
  const { feeds } = useQueryRuntime();
  const [isRefreshed, setIsRefreshed] = useState(false);

  const refreshMyMp = useEffectEvent(async () => {
    if (member?.status !== 'current') return;
    feeds.prefetchNewestPages(member);
    await feeds.getFeed(member).waitUntilIdle();
  });

  useEffect(() => {
    if (!isHomeVisible) return;
    let isCancelled = false;
    void refreshMyMp().then(() => {
      if (!isCancelled) setIsRefreshed(true);
    });
    return () => {
      isCancelled = true;
      setIsRefreshed(false);
    };
  }, [isHomeVisible]);

  return isRefreshed;
}
