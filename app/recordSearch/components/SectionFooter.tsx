import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatTypeNames } from '@/components/feed/formatTypeNames';
import { Button } from '@/components/primitives/Button';
import { Note } from '@/components/primitives/Note';
import { Skeleton } from '@/components/states/Skeleton';
import type { LoadStatus } from '@/queries/useResource';
import { PREVIEW_ROW_COUNT } from '@/recordSearch/searchRows';
import type { SearchSection } from '@/recordSearch/searchSection';
import { layoutStyles } from '@/theme/layoutStyles';

interface Props {
  section: SearchSection;
  /** Undefined when no bills are being looked for. */
  suggestionStatus: LoadStatus | undefined;
  /** Whether the section shows only its first results. */
  isPreview: boolean;
  onShowMore: () => void;
}

/** What follows a section's results: its progress, a way to more, or the state of the suggestions. */
export function SectionFooter(props: Props): ReactNode {
  const { section, suggestionStatus, isPreview, onShowMore } = props;
  const { status, results, hasMore } = section;
  const typeName = formatTypeNames([section]);
  const isCut = isPreview && results.length > PREVIEW_ROW_COUNT;

  function renderContent(): ReactNode {
    if (status === 'loading' && !isCut) {
      return <Skeleton label={`Searching ${typeName}`} cardCount={1} />;
    }
    if (isCut || (hasMore && status === 'ready')) {
      return <Button variant="tinted" label={`Show more ${typeName}`} onPress={onShowMore} />;
    }
    if (suggestionStatus === 'loading') {
      return <Skeleton label="Looking for bills" cardCount={1} />;
    }
    if (suggestionStatus === 'offline') {
      return (
        <Note icon="cloud-offline-outline" text="Connect to the internet to see suggested bills." />
      );
    }
    return null;
  }

  const content = renderContent();
  return content ? <View style={layoutStyles.listItem}>{content}</View> : null;
}
