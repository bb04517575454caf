import { useMutation } from '@tanstack/react-query';

import type { ActivityItem } from '@/model/activity/activity';
import { createDraftUrl, getPreferredEmail } from '@/model/member/emailDraft';
import type { Member } from '@/model/member/member';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { createResourceQuery } from '@/queries/resource';
import { defineContactDetails } from '@/queries/useContactDetails';
import { openEmailApp } from '@/services/deviceActions';
import { showToast } from '@/services/toast';

/** Opens an email draft, about `item` if one is given. */
export function useWriteToMember(
  member: Member,
  item?: ActivityItem,
): { writeToMember: () => void; isPreparing: boolean } {
  const runtime = useQueryRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      runtime.queryClient.ensureQueryData(
        createResourceQuery(runtime, defineContactDetails(member.id)),
      ),
    onSuccess: (details) => {
      const address = getPreferredEmail(details);
      if (address) openEmailApp(createDraftUrl(address, member, item), address);
      else showToast(`No email address is recorded for ${member.displayName}.`, 'info');
    },
    onError: () => showToast('The email address could not be loaded. Try again.', 'error'),
  });
  return { writeToMember: () => mutate(), isPreparing: isPending };
}
