import { type ReactElement, type ReactNode, useState } from 'react';

import { ContributionSegment } from '@/components/debate/ContributionSegment';
import type { PassageDisplay } from '@/components/debate/passageDisplay';
import { ProceduralParagraph } from '@/components/debate/ProceduralParagraph';
import { SpeakerByline } from '@/components/debate/SpeakerByline';
import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Note } from '@/components/primitives/Note';
import { Byline } from '@/components/recordText/Byline';
import { CurrentMatchContext } from '@/components/recordText/currentMatchContext';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import { MatchBar } from '@/itemDetail/search/MatchBar';
import { useSpeechMatches } from '@/itemDetail/search/useSpeechMatches';
import type { SpeechItem } from '@/model/activity/speech';
import { formatLongDate } from '@/model/dates/formatDate';
import {
  createPassageRows,
  getSpokenParagraphs,
  type PassageRow,
  readParagraphs,
} from '@/model/debate/passageRows';
import { formatCount, joinDetails } from '@/model/text/formatText';
import { useAppNavigation } from '@/services/useAppNavigation';
import { FollowingContribution } from './FollowingContribution';
import { PrecedingContribution } from './PrecedingContribution';
import { useSpeechContext } from './useSpeechContext';

/** Virtualised, because a speech can run to hundreds of paragraphs. */
export function SpeechDetailView(props: ItemDetailProps<SpeechItem>): ReactNode {
  const { item, member, isUnlocked, fetchedAt, patterns } = props;
  const navigation = useAppNavigation();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const context = useSpeechContext(item, member);
  const { status, passages, debate } = context;

  const speech = passages.find((passage) => passage.kind === 'contribution');
  const isExcerpt =
    (item.fullText === null && status !== 'ready' && item.excerpt.endsWith('…')) ||
    (!!speech && !isUnlocked && readParagraphs(getSpokenParagraphs(speech), false).isExcerpt);
  const caption = isExcerpt ? 'Excerpt, in their own words' : 'In their own words';
  const rows = createPassageRows(isUnlocked || !speech ? passages : [speech], isUnlocked);
  const matches = useSpeechMatches(rows, props);
  const { markedMatch } = matches.navigation;
  const display: PassageDisplay = {
    debate: {
      ...item,
      volume: status === 'ready' ? (debate?.volume ?? null) : null,
      getUrl: () => item.sourceUrl,
    },
    isUnlocked,
    patterns,
    selectedKey,
    onSelect: setSelectedKey,
  };

  function openDebate(itemId: string | null): void {
    if (item.debateId === null) return;
    navigation.push('Debate', { member, debateId: item.debateId, itemId: itemId ?? undefined });
  }

  function renderRow(row: PassageRow): ReactElement | null {
    if (row.kind === 'procedure') return <ProceduralParagraph passage={row} display={display} />;
    if (row.kind !== 'contribution') return null;
    const { speaker } = row.contribution;
    const isOwn = speaker.memberId === member.id;
    const byline = isOwn ? (
      <Byline member={member} title={member.displayName} subtitle={caption} />
    ) : (
      <SpeakerByline speaker={speaker} subtitle={speaker.detail} />
    );
    return <ContributionSegment row={row} byline={byline} isEmphasized={isOwn} display={display} />;
  }

  return (
    <>
      <ListScreen
        key={matches.listKey}
        {...matches.listProps}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row, index }) => (
          <CurrentMatchContext value={index === markedMatch?.listIndex ? markedMatch : null}>
            {renderRow(row)}
          </CurrentMatchContext>
        )}
        header={
          <>
            <OfflineBanner fetchedAt={fetchedAt} />
            <ItemHeading
              item={item}
              patterns={patterns}
              details={joinDetails([formatLongDate(item.date), item.venue])}
            />
            {item.debateId !== null && (
              <PrecedingContribution
                status={status}
                contribution={context.before}
                isUnlocked={isUnlocked}
                onOpen={openDebate}
                onRetry={context.refetch}
              />
            )}
          </>
        }
        footer={
          <>
            {!isUnlocked && (
              <UnlockBanner
                title={isExcerpt ? 'Read the whole speech here' : 'Get the complete record'}
              />
            )}
            {context.after && (
              <FollowingContribution
                contribution={context.after}
                isUnlocked={isUnlocked}
                onOpen={openDebate}
              />
            )}
            {debate && (
              <>
                <ListCard>
                  <ListRow
                    icon="chatbubbles-outline"
                    title="Read the whole debate"
                    subtitle={formatCount(context.contributionCount, 'contribution')}
                    destination="screen"
                    onPress={() => openDebate(item.contributionId)}
                  />
                </ListCard>
                <Note
                  icon="copy-outline"
                  text="Tap a paragraph to copy or share it with its citation."
                />
              </>
            )}
          </>
        }
      />
      <MatchBar navigation={matches.navigation} />
    </>
  );
}
