import { Fragment, type ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { EmailChoices } from '@/components/profile/EmailChoices';
import { useWriteToMember } from '@/components/profile/useWriteToMember';
import { EmptyGroupCard } from '@/member/EmptyGroupCard';
import { getEmailChoices } from '@/model/member/emailDraft';
import type { Member } from '@/model/member/member';
import type { ContactDetails } from '@/model/member/profile';
import { openWebPage } from '@/services/deviceActions';
import { OfficeCard } from './OfficeCard';

const STANDARD_OFFICES = [
  { kind: 'parliamentary', title: 'Parliamentary office' },
  { kind: 'constituency', title: 'Constituency office' },
] as const;

export function ContactSections({
  member,
  details,
}: {
  member: Member;
  details: ContactDetails;
}): ReactNode {
  const { writeToMember, choices } = useWriteToMember(member);
  const sections = [
    ...STANDARD_OFFICES.map(({ kind, title }) => ({
      title,
      offices: details.offices.filter((office) => office.kind === kind),
    })),
    ...details.offices
      .filter(({ kind }) => kind === 'other')
      .map((office) => ({ title: office.name, offices: [office] })),
  ];

  return (
    <>
      {getEmailChoices(details).length > 0 && (
        <Button
          icon="create-outline"
          label={`Write to ${member.displayName}`}
          onPress={writeToMember}
        />
      )}
      {choices && <EmailChoices {...choices} />}
      {sections.map(({ title, offices }, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <SectionHeading title={title} />
          {offices.length === 0 && <EmptyGroupCard />}
          {offices.map((office, index) => (
            <OfficeCard key={index} office={office} />
          ))}
        </Fragment>
      ))}
      {details.websites.length > 0 && (
        <>
          <SectionHeading title="Websites" />
          <ListCard>
            {details.websites.map(({ name, url }, index) => (
              <ListRow
                key={index}
                icon="globe-outline"
                title={url.replace(/^https?:\/\/(www\.)?|\/$/gi, '')}
                subtitle={name}
                destination="link"
                onPress={() => openWebPage(url)}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
