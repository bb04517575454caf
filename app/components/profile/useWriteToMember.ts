import { useMutation } from '@tanstack/react-query';

import type { ActivityItem } from '@/model/activity/activity';
import { createDraftUrl, getPreferredEmail } from '@/model/member/emailDraft';
import type { Member } from '@/model/member/member';
import { createCachedQuery } from '@/queries/cache/cachedQuery';
import { openEmailApp } from '@/services/deviceActions';
import { useRuntime } from '@/services/runtime';
import { showToast } from '@/services/toast';

/** Opens an email draft, about `item` if one is given. */
export function useWriteToMember(
  member: Member,
  item?: ActivityItem,
): { writeToMember: () => void; isPreparing: boolean } {
  const { cache, queryClient, resources } = useRuntime();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: () =>
      queryClient.ensureQueryData({
        ...createCachedQuery(cache, resources.contactDetails(member.id)),
        networkMode: 'always',
      }),
    onSuccess: (details) => {
      const address = getPreferredEmail(details);
      if (address) openEmailApp(createDraftUrl(address, member, item), address);
      else showToast(`No email address is recorded for ${member.displayName}.`, 'info');
    },
    onError: () => showToast('The email address could not be loaded. Try again.', 'error'),
  });
  return { writeToMember: () => mutate(), isPreparing: isPending };
}
