import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { TypeBadge } from '@/components/activity/TypeBadge';
import { AppText } from '@/components/primitives/AppText';
import { Divider, TouchableCard } from '@/components/primitives/Card';
import { Icon, IconBox } from '@/components/primitives/Icon';
import { Row, Stack } from '@/components/primitives/Stack';
import { HighlightedText } from '@/components/recordText/HighlightedText';
import { formatLongDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import type { BillSuggestion } from '@/model/search/billSuggestions';
import { joinSentences } from '@/model/text/formatText';
import { createPhrasePatterns } from '@/model/text/searchPatterns';
import { findMatchRanges, type SearchPatterns } from '@/model/text/textSearch';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useAccess } from '@/store/useAccess';
import { layoutStyles } from '@/theme/layoutStyles';
import { useTheme } from '@/theme/theme';

interface Props {
  suggestion: BillSuggestion;
  /** Whether the count is a lower bound. */
  isSample: boolean;
  member: Member;
  searchText: string;
}

/** Leaves out the words around the phrase, which lie beyond the excerpt that a free user may read. */
function cutToMatch(snippet: string, patterns: SearchPatterns): string {
  const [range] = findMatchRanges(snippet, patterns);
  return `…${range ? snippet.slice(range.startIndex, range.endIndex) : ''}…`;
}

/** A bill in whose debates the phrase was used. It opens the member's votes on that bill. */
export function BillSuggestionCard({ suggestion, isSample, member, searchText }: Props): ReactNode {
  const { billId, title, mentionCount, evidence } = suggestion;
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { isUnlocked } = useAccess();

  const patterns = createPhrasePatterns(searchText);
  const usage = `Used in ${isSample ? 'at least ' : ''}${mentionCount} speeches`;
  const quotation = isUnlocked
    ? evidence.snippet
    : (evidence.excerptSnippet ?? cutToMatch(evidence.snippet, patterns));
  const source = [evidence.speakerName, formatLongDate(evidence.date)].filter(Boolean).join(', ');
  const action = `How ${member.displayName} voted`;

  return (
    <View style={layoutStyles.listItem}>
      <TouchableCard
        edgeColor={colors.bill}
        label={joinSentences(['Suggested bill', title, usage, `${source}: ${quotation}`, action])}
        onPress={() => navigation.navigate('Bill', { member, billId, title })}
      >
        <Row isSpaceBetween canWrap>
          <TypeBadge type="bill" />
          <AppText variant="secondary">{usage}</AppText>
        </Row>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="quote">
          <HighlightedText text={quotation} patterns={patterns} />
        </AppText>
        <AppText variant="secondary">{source}</AppText>
        <Divider />
        <Row gap="md">
          <IconBox name={ACTIVITY_STYLES.vote.icon} color="brand" />
          <Stack isFlexible>
            <AppText variant="strong">{action}</AppText>
            <AppText variant="secondary">Votes on this bill </AppText>
          </Stack>
          <Icon name="chevron-forward" color="textSecondary" size={18} />
        </Row>
      </TouchableCard>
    </View>
  );
}
