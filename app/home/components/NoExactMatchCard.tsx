import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { MessageCard } from '@/components/states/MessageCard';
import { isPostQuery } from '@/home/lookup/findPosts';
import type { Lookup, LookupResult } from '@/model/member/lookup';
import type { RootStackParams } from '@/model/routes';
import { useAppNavigation } from '@/services/useAppNavigation';

const NO_MATCH = 'No MP found for that search.';

export function describeInexactResult({ kind, query }: Lookup, result: LookupResult): string {
  if (result.similarMatches.length === 0) return NO_MATCH;
  if (result.isIncomplete) return `Nothing found so far matches “${query}” exactly.`;
  return kind === 'constituency'
    ? `No constituency is called “${query}”.`
    : `Nothing matches “${query}” exactly.`;
}

function getAdvice({ kind, query }: Lookup): string {
  if (kind === 'postcode') {
    return `Parliament does not list ${query}. A new postcode can take time to appear, and the Channel Islands and the Isle of Man have no MP.`;
  }
  if (kind === 'constituency') {
    return 'Many seats changed in 2024. Your postcode is the surest way to find yours.';
  }
  return isPostQuery(query)
    ? 'Only posts in the Cabinet and the Shadow Cabinet are searched. Try the holder’s name.'
    : 'Check the spelling, or try the surname alone. MPs who joined the House of Lords are left out.';
}

export function NoExactMatchCard({ lookup, result }: RootStackParams['Results']): ReactNode {
  const navigation = useAppNavigation();
  const title = describeInexactResult(lookup, result);
  const searchKind = lookup.kind === 'postcode' ? 'constituency' : 'postcode';
  const buttonProps = {
    label: `Search by ${searchKind}`,
    onPress: () => navigation.popTo('Home', { searchKind }),
  };

  if (result.similarMatches.length === 0) {
    return (
      <MessageCard icon="search-outline" title={title} detail={getAdvice(lookup)}>
        <Button {...buttonProps} />
      </MessageCard>
    );
  }
  return (
    <Card>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText color="textSecondary">{getAdvice(lookup)}</AppText>
      {lookup.kind === 'constituency' && <Button variant="tinted" {...buttonProps} />}
    </Card>
  );
}
