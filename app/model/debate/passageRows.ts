import { MAX_EXCERPT_LENGTH } from '@/model/text/excerpt';
import { getBlockText, parseMarkup } from '@/model/text/markup';
import { cutToExcerpt, type ReadableText } from '@/model/text/readableText';
import type { TextBlock } from '@/model/text/richText';
import type { Paragraph } from './paragraphs';
import type {
  Contribution,
  ContributionParagraph,
  Division,
  Heading,
  Passage,
  ProceduralText,
} from './passages';

export interface ContributionRow {
  kind: 'contribution';
  key: string;
  contribution: Contribution;
  /** One paragraph, or for a free user all that the excerpt is cut from. */
  paragraphs: ContributionParagraph[];
  isFirst: boolean;
  isLast: boolean;
}

export type PassageRow = ContributionRow | ProceduralText | Heading | Division;

/** A speech can run to 1,000 paragraphs, so each is a row of the virtualised list. */
export function createPassageRows(passages: Passage[], isUnlocked: boolean): PassageRow[] {
  return passages.flatMap((passage): PassageRow[] =>
    passage.kind === 'contribution' ? createContributionRows(passage, isUnlocked) : [passage],
  );
}

function createContributionRows(
  contribution: Contribution,
  isUnlocked: boolean,
): ContributionRow[] {
  const groups = isUnlocked
    ? contribution.paragraphs.map((paragraph) => [paragraph])
    : [getSpokenParagraphs(contribution)];
  return groups.map((paragraphs, index) => ({
    kind: 'contribution',
    key: `${contribution.key}/${index}`,
    contribution,
    paragraphs,
    isFirst: index === 0,
    isLast: index === groups.length - 1,
  }));
}

export function getSpokenParagraphs({ paragraphs }: Contribution): ContributionParagraph[] {
  return paragraphs.filter(({ isSpoken }) => isSpoken);
}

/** Returns what the user may read of `paragraphs`. An excerpt parses only those that it needs. */
export function readParagraphs(paragraphs: Paragraph[], isUnlocked: boolean): ReadableText {
  if (isUnlocked) {
    return { blocks: paragraphs.flatMap(({ markup }) => parseMarkup(markup)), isExcerpt: false };
  }
  return cutToExcerpt(parseLeadingParagraphs(paragraphs, MAX_EXCERPT_LENGTH).blocks);
}

/** Parses whole paragraphs until their text exceeds `textLength`. */
export function parseLeadingParagraphs(paragraphs: Paragraph[], textLength: number): ReadableText {
  const blocks: TextBlock[] = [];
  for (const { markup } of paragraphs) {
    if (blocks.map(getBlockText).join(' ').length > textLength) return { blocks, isExcerpt: true };
    blocks.push(...parseMarkup(markup));
  }
  return { blocks, isExcerpt: false };
}
