import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import { RichTextBlock } from '@/components/recordText/RichTextBlock';
import { createCitation, formatReference } from '@/model/debate/citation';
import type { Paragraph } from '@/model/debate/paragraphs';
import { readParagraphs } from '@/model/debate/passageRows';
import { getBlockText } from '@/model/text/markup';
import { SPACING } from '@/theme/metrics';
import { CitationBar } from './CitationBar';
import type { PassageDisplay } from './passageDisplay';

interface Props {
  rowKey: string;
  paragraphs: Paragraph[];
  /** Null for text that nobody spoke. */
  speakerName: string | null;
  itemId: string | null;
  variant: 'reading' | 'quote';
  display: PassageDisplay;
}

/** Text of the record that opens Copy and Share when it is tapped. Both quote only what is shown. */
export function CitableText({
  rowKey,
  paragraphs,
  speakerName,
  itemId,
  variant,
  display,
}: Props): ReactNode {
  const { debate, isUnlocked, patterns, selectedKey, onSelect } = display;
  const { blocks } = readParagraphs(paragraphs, isUnlocked);
  const isSelected = rowKey === selectedKey;
  const column = paragraphs[0]?.column ?? null;
  const getCitation = (): string =>
    createCitation(debate, {
      text: blocks.map(getBlockText).join('\n'),
      speakerName,
      column,
      itemId,
    });
  const content = blocks.map((block, index) => (
    <RichTextBlock
      key={index}
      block={block}
      patterns={patterns}
      variant={variant}
      isProcedural={speakerName === null}
    />
  ));

  // A control is one element for a screen reader, which would hide the cells of a table.
  if (blocks.some(({ kind }) => kind === 'table'))
    return <Stack style={styles.text}>{content}</Stack>;

  return (
    <>
      <Touchable
        aria-expanded={isSelected}
        accessibilityHint="Shows Copy and Share"
        style={styles.text}
        onPress={() => onSelect(isSelected ? null : rowKey)}
      >
        {content}
      </Touchable>
      {isSelected && (
        <CitationBar reference={formatReference(debate.volume, column)} getCitation={getCitation} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.card, paddingBottom: SPACING.card } });
