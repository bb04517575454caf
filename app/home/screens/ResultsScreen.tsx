import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { getStatusBadges, MemberCard } from '@/components/profile/MemberRow';
import { MessageCard } from '@/components/states/MessageCard';
import type { Lookup, LookupMatch } from '@/model/member/lookup';
import { formatCount } from '@/model/text/formatText';
import { useOpenMember } from '@/queries/useOpenMember';
import { useAnnouncement } from '@/services/useAnnouncement';
import { type ScreenProps, useAppNavigation } from '@/services/useAppNavigation';
import { layoutStyles } from '@/theme/layoutStyles';

const NO_MATCH = 'No MP found for that search.';

function MatchCard({ match: { member, vacantSeatName } }: { match: LookupMatch }): ReactNode {
  const openMember = useOpenMember();
  if (!member) {
    return (
      <Card>
        <AppText variant="cardTitle">{vacantSeatName}</AppText>
        <AppText variant="secondary">This seat is vacant. No earlier member is recorded.</AppText>
      </Card>
    );
  }
  return (
    <MemberCard
      person={vacantSeatName ? { ...member, constituencyName: vacantSeatName } : member}
      badges={vacantSeatName ? ['Seat vacant', 'Last member'] : getStatusBadges(member)}
      onPress={() => openMember(member, vacantSeatName)}
    />
  );
}

function NoMatchCard({ lookup }: { lookup: Lookup }): ReactNode {
  const navigation = useAppNavigation();
  const searchKind = lookup.kind === 'postcode' ? 'constituency' : 'postcode';
  const detail =
    lookup.kind === 'postcode'
      ? `Parliament does not list ${lookup.query}. A new postcode can take time to appear, and the Channel Islands and the Isle of Man have no MP.`
      : `Check the spelling of “${lookup.query}”, or try part of the name.`;
  return (
    <MessageCard icon="search-outline" title={NO_MATCH} detail={detail}>
      <Button
        label={`Search by ${searchKind}`}
        onPress={() => navigation.popTo('Home', { searchKind })}
      />
    </MessageCard>
  );
}

export function ResultsScreen({ route }: ScreenProps<'Results'>): ReactNode {
  const { lookup, matches } = route.params;
  const heading = `${formatCount(matches.length, 'match', 'matches')} for “${lookup.query}”`;
  useAnnouncement(matches.length === 0 ? NO_MATCH : heading);

  if (matches.length === 0) {
    return (
      <ScrollScreen>
        <NoMatchCard lookup={lookup} />
      </ScrollScreen>
    );
  }
  return (
    <ListScreen
      data={matches}
      renderItem={({ item }) => (
        <View style={layoutStyles.listItem}>
          <MatchCard match={item} />
        </View>
      )}
      header={
        <>
          <SectionHeading title={heading} />
          {lookup.kind === 'postcode' && matches.length > 1 && (
            <Note text="This postcode covers more than one constituency. Choose yours: it is on your poll card." />
          )}
        </>
      }
    />
  );
}
