import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListScreen } from '@/components/primitives/ListScreen';
import { Note } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { RetryCard } from '@/components/states/RetryCard';
import { MatchCard, PostCard } from '@/home/components/MatchCard';
import { describeInexactResult, NoExactMatchCard } from '@/home/components/NoExactMatchCard';
import type { LookupMatch, LookupResult, Post } from '@/model/member/lookup';
import { formatCount } from '@/model/text/formatText';
import { useAnnouncement } from '@/services/useAnnouncement';
import type { ScreenProps } from '@/services/useAppNavigation';
import { layoutStyles } from '@/theme/layoutStyles';

type ResultRow =
  | { type: 'heading'; title: string }
  | { type: 'match'; match: LookupMatch }
  | { type: 'post'; post: Post };

function listRows({ posts, exactMatches, similarMatches }: LookupResult): ResultRow[] {
  const toRow = (match: LookupMatch): ResultRow => ({ type: 'match', match });
  const similarRows: ResultRow[] = [
    { type: 'heading', title: 'Similar names' },
    ...similarMatches.map(toRow),
  ];
  return [
    ...posts.map((post): ResultRow => ({ type: 'post', post })),
    ...exactMatches.map(toRow),
    ...(similarMatches.length > 0 ? similarRows : []),
  ];
}

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>): ReactNode {
  const { lookup, result } = route.params;
  const exactCount = result.exactMatches.length + result.posts.length;
  const heading = `${formatCount(exactCount, 'match', 'matches')} for “${lookup.query}”`;
  useAnnouncement(exactCount > 0 ? heading : describeInexactResult(lookup, result));

  return (
    <ListScreen
      data={listRows(result)}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => (
        <View style={layoutStyles.listItem}>
          {row.type === 'heading' && <SectionHeading title={row.title} />}
          {row.type === 'match' && <MatchCard match={row.match} isSeat={lookup.kind !== 'name'} />}
          {row.type === 'post' && <PostCard post={row.post} />}
        </View>
      )}
      header={
        <>
          {exactCount > 0 ? (
            <SectionHeading title={heading} />
          ) : (
            <NoExactMatchCard lookup={lookup} result={result} />
          )}
          {result.isIncomplete && (
            <RetryCard
              subject="Other names"
              error={null}
              onRetry={() => navigation.popTo('Home', { lookup })}
            />
          )}
          {lookup.kind === 'postcode' && exactCount > 1 && (
            <Note text="This postcode covers more than one constituency. Choose yours: it is on your poll card." />
          )}
        </>
      }
    />
  );
}
