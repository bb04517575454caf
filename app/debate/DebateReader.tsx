import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ContributionSegment } from '@/components/debate/ContributionSegment';
import type { PassageDisplay } from '@/components/debate/passageDisplay';
import { ProceduralParagraph } from '@/components/debate/ProceduralParagraph';
import { AppText } from '@/components/primitives/AppText';
import { ChipBar } from '@/components/primitives/ChipGroup';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Banner, Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { MessageCard } from '@/components/states/MessageCard';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { toCitedDebate } from '@/model/debate/citation';
import type { Debate } from '@/model/debate/debate';
import { createPassageRows, type PassageRow } from '@/model/debate/passageRows';
import { getDebatePassages, isContributionBy } from '@/model/debate/passages';
import type { Member } from '@/model/member/member';
import { NOTHING_RECORDED } from '@/model/text/messages';
import { SPACING } from '@/theme/metrics';
import { useContentInsets } from '@/theme/useContentInsets';
import {
  type DebateFilter,
  filterPassages,
  findOpeningIndex,
  listFilterOptions,
} from './debateFilter';
import { DebateHeading } from './DebateHeading';
import { DivisionCard } from './DivisionCard';
import { SpeakerLink } from './SpeakerLink';

interface Props {
  debate: Debate;
  member: Member;
  /** The contribution or division at which the reader opens. */
  itemId: string | undefined;
  isUnlocked: boolean;
  /** False lets the title scroll away with the text. */
  isTitleFixed: boolean;
  fetchedAt: number | null;
  /** The state of a refresh, shown above the text. */
  status: ReactNode;
}

export function DebateReader(props: Props): ReactNode {
  const { debate, member, itemId, isUnlocked, isTitleFixed, fetchedAt, status } = props;
  const { paddingHorizontal } = useContentInsets();
  const [filter, setFilter] = useState<DebateFilter>('everyone');
  const [selectedKey, setSelectedKey] = useState<string | null>(null);

  const passages = getDebatePassages(debate);
  const filterOptions = listFilterOptions(passages, member);
  const rows = createPassageRows(filterPassages(passages, filter, member.id), isUnlocked);
  const openingIndex = filter === 'everyone' && itemId ? findOpeningIndex(rows, itemId) : 0;
  const display: PassageDisplay = {
    debate: toCitedDebate(debate),
    isUnlocked,
    patterns: [],
    selectedKey,
    onSelect: setSelectedKey,
  };

  function renderRow(row: PassageRow): ReactElement {
    switch (row.kind) {
      case 'contribution':
        return (
          <ContributionSegment
            row={row}
            byline={<SpeakerLink contribution={row.contribution} />}
            isEmphasized={isContributionBy(row.contribution, member.id)}
            display={display}
          />
        );
      case 'procedure':
        return <ProceduralParagraph passage={row} display={display} />;
      case 'heading':
        return (
          <AppText
            role="heading"
            variant={row.isSectionTitle ? 'cardTitle' : 'section'}
            style={styles.heading}
          >
            {row.text}
          </AppText>
        );
      case 'division':
        return (
          <DivisionCard
            division={row.division}
            debate={debate}
            member={member}
            hasTitle={filter === 'votes'}
          />
        );
    }
  }

  return (
    <>
      <Stack gap="xs" style={[styles.fixedHeader, { paddingHorizontal }]}>
        <OfflineBanner fetchedAt={fetchedAt} />
        {isTitleFixed && <DebateHeading debate={debate} isUnlocked={isUnlocked} />}
        {filterOptions.length > 1 && (
          <ChipBar options={filterOptions} selectedValue={filter} onSelect={setFilter} />
        )}
      </Stack>
      <ListScreen
        key={filter}
        data={rows}
        initialScrollIndex={openingIndex > 0 ? openingIndex : undefined}
        // Rows above the opening one are measured as the user scrolls up.
        maintainVisibleContentPosition={{ disabled: false }}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) => renderRow(row)}
        header={
          <>
            {!isTitleFixed && <DebateHeading debate={debate} isUnlocked={isUnlocked} />}
            {status}
            {openingIndex === -1 && (
              <Banner text="What you opened was not found in Hansard’s latest text, so the debate opens at its start." />
            )}
            <Note
              icon="copy-outline"
              text="Tap a paragraph to copy or share it with its citation."
            />
          </>
        }
        ListEmptyComponent={<MessageCard icon="chatbubbles-outline" title={NOTHING_RECORDED} />}
        footer={!isUnlocked && <UnlockBanner title="Read every contribution in full" />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fixedHeader: { paddingVertical: SPACING.xs },
  heading: { paddingHorizontal: SPACING.card, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
