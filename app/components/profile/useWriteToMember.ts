import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ActivityItem } from '@/model/activity/activity';
import { createDraftUrl, getEmailChoices } from '@/model/member/emailDraft';
import type { Member } from '@/model/member/member';
import type { ContactDetails } from '@/model/member/profile';
import { useContactDetailsLoader } from '@/queries/useContactDetails';
import { openEmailApp } from '@/services/deviceActions';
import { showToast } from '@/services/toast';
import type { EmailChoicesProps } from './EmailChoices';

interface WriteToMember {
  /** Opens a draft, or offers `choices` when the record has several addresses. */
  writeToMember: () => void;
  isPreparing: boolean;
  choices: EmailChoicesProps | null;
}

/** Opens an email draft, about `item` if one is given. */
export function useWriteToMember(member: Member, item?: ActivityItem): WriteToMember {
  const loadContactDetails = useContactDetailsLoader(member.id);
  const [offeredDetails, setOfferedDetails] = useState<ContactDetails | null>(null);
  const closeChoices = (): void => setOfferedDetails(null);

  function openDraft(address: string): void {
    closeChoices();
    openEmailApp(createDraftUrl(address, member, item), address);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: loadContactDetails,
    onSuccess: (details) => {
      const [firstChoice, secondChoice] = getEmailChoices(details);
      if (secondChoice) setOfferedDetails(details);
      else if (firstChoice) openDraft(firstChoice.address);
      else showToast(`No email address is recorded for ${member.displayName}.`, 'info');
    },
    onError: () => showToast('The email address could not be loaded. Try again.', 'error'),
  });

  return {
    writeToMember: offeredDetails ? closeChoices : () => mutate(),
    isPreparing: isPending,
    choices: offeredDetails && {
      details: offeredDetails,
      onSelect: openDraft,
      onCancel: closeChoices,
    },
  };
}
