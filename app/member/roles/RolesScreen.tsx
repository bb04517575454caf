import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ExternalLink } from '@/components/primitives/ExternalLink';
import { Note } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Stack } from '@/components/primitives/Stack';
import { ProfileList } from '@/components/profile/ProfileList';
import { useProfile } from '@/components/profile/useProfile';
import { Skeleton } from '@/components/states/Skeleton';
import { EmptyGroupCard } from '@/member/EmptyGroupCard';
import { TabStatus } from '@/member/TabStatus';
import { getRolePeriod, type RolePeriod } from '@/model/member/rolePeriod';
import { getMemberPageUrl } from '@/model/recordUrls';
import { useBiography } from '@/queries/useBiography';
import { useElectionResult } from '@/queries/useElectionResult';
import { useToday } from '@/services/useToday';
import { layoutStyles } from '@/theme/layoutStyles';
import { CareerSections } from './CareerSections';
import { ElectionSection } from './ElectionSection';
import { RoleGroupCard } from './RoleGroupCard';
import { groupRoles, type RoleGroup } from './roleGroups';

const PERIODS: { period: RolePeriod; title: string }[] = [
  { period: 'current', title: 'Current' },
  { period: 'noEndDate', title: 'No end date recorded' },
  { period: 'past', title: 'Past' },
];

interface PeriodSection {
  period: RolePeriod;
  title: string;
  groups: RoleGroup[];
}

function RoleSection({ period, title, groups }: PeriodSection): ReactNode {
  return (
    <Stack gap="md" style={layoutStyles.listItem}>
      <SectionHeading title={title} />
      {period === 'noEndDate' && (
        <Note text="Parliament gives no end date for these. They may have finished." />
      )}
      {groups.length === 0 && <EmptyGroupCard />}
      {groups.map((group) => (
        <RoleGroupCard key={group.kind} group={group} period={period} />
      ))}
    </Stack>
  );
}

export function RolesScreen(): ReactNode {
  const { member } = useProfile();
  const today = useToday();
  const state = useBiography(member.id);
  const electionState = useElectionResult(member, { isFetchEnabled: useIsFocused() });
  const sections = PERIODS.map(({ period, title }) => ({
    period,
    title,
    groups: groupRoles(
      (state.data?.roles ?? []).filter((role) => getRolePeriod(role, member, today) === period),
    ),
  })).filter(({ period, groups }) => period !== 'noEndDate' || groups.length > 0);

  return (
    <ProfileList
      data={state.data ? sections : []}
      keyExtractor={({ period }) => period}
      // A type of its own keeps one section's expanded state from being recycled into another.
      getItemType={({ period }) => period}
      renderItem={({ item }) => <RoleSection {...item} />}
      fetchedAt={state.fetchedAt}
      onRefresh={() => Promise.all([state.refetch(), electionState?.refetch()])}
      header={
        <TabStatus
          state={state}
          subject="Roles and committees"
          skeleton={<Skeleton label="Loading roles" />}
        />
      }
      footer={
        state.data && (
          <>
            {state.data.career && <CareerSections career={state.data.career} member={member} />}
            {electionState && <ElectionSection state={electionState} />}
            <ExternalLink
              label="View original record"
              url={getMemberPageUrl(member.id, 'career')}
            />
          </>
        )
      }
    />
  );
}
