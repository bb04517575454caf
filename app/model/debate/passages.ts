import { getPlainText } from '@/model/text/markup';
import type { Debate, DebateItem, DivisionItem, TextItem } from './debate';
import { getParagraphRole, type Paragraph, splitParagraphs } from './paragraphs';
import { createSpeakerResolver, type Speaker } from './speaker';

interface PassageFields {
  /** Unique in a debate, and the same when the passage's item is read by itself. */
  key: string;
  /** The item in which the passage starts. */
  itemId: string | null;
}

export interface ContributionParagraph extends Paragraph {
  /** False for text that the record prints within a speech, such as an explanatory statement. */
  isSpoken: boolean;
}

export interface Contribution extends PassageFields {
  kind: 'contribution';
  speaker: Speaker;
  /** `HH:mm`, when the record prints a time directly above the contribution. */
  time: string | null;
  paragraphs: ContributionParagraph[];
}

/** One paragraph that the record gives to no speaker. */
export interface ProceduralText extends PassageFields {
  kind: 'procedure';
  paragraph: Paragraph;
}

export interface Heading extends PassageFields {
  kind: 'heading';
  text: string;
  /** True for the title of a nested debate. */
  isSectionTitle: boolean;
}

export interface Division extends PassageFields {
  kind: 'division';
  division: DivisionItem;
}

/** Hansard's items cut across speakers. A passage has one speaker, or none. */
export type Passage = Contribution | ProceduralText | Heading | Division;

const HEADING_TAG = /Hdg$|Heading$|Title$|^hs_8Clause$/;
/** The tags under which an item without an attribution continues the speech before it. */
const CONTINUATION_TAG = /^hs_(Para|brev|AmendmentLevel)/;
/** For example "<em>rose—</em>" or "<em>indicated assent.</em>". */
const GESTURE = /^<em>[a-z]/;

class PassageBuilder {
  readonly passages: Passage[] = [];
  private readonly resolveSpeaker = createSpeakerResolver();
  /** Whose words the next paragraph holds. Null after anything that interrupts a speech. */
  private speaker: Speaker | null = null;
  private time: string | null = null;
  private itemId: string | null = null;
  private itemPassageCount = 0;

  addItem(item: DebateItem): void {
    if (item.kind === 'time') {
      this.time = item.time;
      return;
    }
    this.itemId = item.id;
    this.itemPassageCount = 0;
    if (item.kind === 'text' && !HEADING_TAG.test(item.tag ?? '')) {
      this.addText(item);
    } else {
      this.speaker = null;
      this.passages.push(this.createBoundary(item));
    }
    this.time = null;
  }

  private createBoundary(item: Exclude<DebateItem, { kind: 'time' }>): Heading | Division {
    const fields = this.createFields();
    if (item.kind === 'division') return { ...fields, kind: 'division', division: item };
    const text = item.kind === 'section' ? item.title : getPlainText(item.markup);
    return { ...fields, kind: 'heading', text, isSectionTitle: item.kind === 'section' };
  }

  private addText({ tag, markup, attribution, column }: TextItem): void {
    const paragraphs = splitParagraphs(markup, column);
    if (attribution) {
      // A copy, because each attribution starts a contribution even when the speaker is the same.
      this.speaker = { ...this.resolveSpeaker(attribution) };
      const [first = { markup: '', column }, ...others] = paragraphs;
      if (first.markup === '' || isGesture(first.markup)) {
        this.addProcedure({ ...first, markup: `${this.speaker.name} ${first.markup}` });
        others.forEach((paragraph) => this.addProcedure(paragraph));
        return;
      }
    } else if (!this.canContinueSpeech(tag)) {
      this.speaker = null;
    }
    paragraphs.forEach((paragraph) => this.addParagraph(paragraph));
  }

  /** Italic text can be a formula that `getParagraphRole` does not know, so it ends the speech. */
  private canContinueSpeech(tag: string | null): boolean {
    const last = this.passages.at(-1);
    const isSpeaking = last?.kind === 'contribution' && last.paragraphs.at(-1)?.isSpoken === true;
    return isSpeaking && CONTINUATION_TAG.test(tag ?? '');
  }

  private addParagraph(paragraph: Paragraph): void {
    const role = getParagraphRole(paragraph.markup);
    if (role.kind === 'answer') {
      this.speaker = { memberId: null, name: role.speakerName, detail: null, portraitUrl: null };
      this.addSpeech(this.speaker, { ...paragraph, markup: role.markup, isSpoken: true });
    } else if (role.kind === 'procedure' || !this.speaker) {
      this.addProcedure(paragraph);
    } else {
      this.addSpeech(this.speaker, { ...paragraph, isSpoken: role.kind === 'speech' });
    }
  }

  private addSpeech(speaker: Speaker, paragraph: ContributionParagraph): void {
    const last = this.passages.at(-1);
    if (last?.kind === 'contribution' && last.speaker === speaker) {
      last.paragraphs.push(paragraph);
    } else if (paragraph.isSpoken) {
      const time = this.itemPassageCount === 0 ? this.time : null;
      this.passages.push({
        ...this.createFields(),
        kind: 'contribution',
        speaker,
        time,
        paragraphs: [paragraph],
      });
    } else {
      this.passages.push({ ...this.createFields(), kind: 'procedure', paragraph });
    }
  }

  private addProcedure(paragraph: Paragraph): void {
    this.speaker = null;
    this.passages.push({ ...this.createFields(), kind: 'procedure', paragraph });
  }

  private createFields(): PassageFields {
    const itemKey = this.itemId?.toUpperCase() ?? this.passages.length;
    return { key: `${itemKey}/${this.itemPassageCount++}`, itemId: this.itemId };
  }
}

function isGesture(markup: string): boolean {
  return GESTURE.test(markup) && getParagraphRole(markup).kind === 'aside';
}

export function createPassages(items: DebateItem[]): Passage[] {
  const builder = new PassageBuilder();
  items.forEach((item) => builder.addItem(item));
  return builder.passages;
}

const passagesByDebate = new WeakMap<Debate, Passage[]>();

/** Cached, because a speech and the reader above it both read the same debate. */
export function getDebatePassages(debate: Debate): Passage[] {
  const passages = passagesByDebate.get(debate) ?? createPassages(debate.items);
  passagesByDebate.set(debate, passages);
  return passages;
}

export function isContributionBy(passage: Passage, memberId: number): boolean {
  return passage.kind === 'contribution' && passage.speaker.memberId === memberId;
}

/** With `memberId`, counts that member's contributions only. */
export function countContributions(passages: Passage[], memberId?: number): number {
  return passages.filter((passage) =>
    memberId === undefined ? passage.kind === 'contribution' : isContributionBy(passage, memberId),
  ).length;
}

/**
 * Returns the paragraphs of one speech's `markup` that its speaker said, without the witnesses'
 * answers and the procedural text that Hansard files in the same item.
 */
export function getSpokenMarkup(markup: string): string {
  const spokenParagraphs: string[] = [];
  for (const paragraph of splitParagraphs(markup, null)) {
    const { kind } = getParagraphRole(paragraph.markup);
    if (kind === 'answer' || kind === 'procedure') break;
    if (kind === 'speech') spokenParagraphs.push(paragraph.markup);
  }
  return spokenParagraphs.join('\n');
}
