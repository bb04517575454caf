import { getCyclicItem } from '../hash';
import type { DebateItemRecord, SpeechRecord } from '../records/speech';
import { MINISTER_IDS, SAMPLE_MEMBER_IDS as IDS, WHIP_IDS } from '../sampleMemberIds';
import type { DebateContext } from './featuredDebates';

const MINISTERS_BY_TOPIC: [topic: RegExp, memberId: number][] = [
  [/bus|rail|road|transport|travel/i, MINISTER_IDS.transport],
  [/dent|health|care|hosp|pharmac|GP/i, MINISTER_IDS.health],
  [/flood|river|drain|water|grid/i, MINISTER_IDS.environment],
  [/educat|apprentice|college|career/i, MINISTER_IDS.education],
];

const OPENINGS = [
  'I suspect that every Member here has had letters on this subject. The details differ from one town to the next, but the complaint is the same: decisions are taken a long way off, and nobody can say by whom.',
  'We have debated this before, and we were promised a review. The review has now reported, and I should like to hear from colleagues whether anything has changed where they live.',
  'I shall be brief, because many colleagues wish to speak from their own experience. All that I ask is that the Department listens to them before it settles next year’s budget.',
];

const REPLIES = [
  'I am grateful for that account, which matches what I have heard on my own visits. My officials are looking at the point now, and I will write with the details before the House rises.',
  'That is a fair challenge. I cannot announce new money today, but I should be glad to meet and go through the local figures.',
  'I join in those thanks to the people doing this work. We will publish our plan in the spring, and I will make sure that this example is considered as part of it.',
];

const ORAL_ANSWER =
  'We have asked every local area for a plan, and we will publish the results this year. I recognise that progress has been slower outside the cities, and the next round of funding will reflect that.';

function createContext(speech: SpeechRecord, isFirstInDebate: boolean): DebateContext {
  const { id, title, memberId, text } = speech;
  const topicMinisterId =
    MINISTERS_BY_TOPIC.find(([topic]) => topic.test(title))?.[1] ?? MINISTER_IDS.communities;
  const ministerId = topicMinisterId === memberId ? WHIP_IDS.civicChief : topicMinisterId;
  if (text.startsWith('<Question'))
    return { itemsAfter: [{ memberId: ministerId, text: ORAL_ANSWER }] };

  const opening: DebateItemRecord = {
    memberId: memberId === IDS.veteran ? WHIP_IDS.unionChief : IDS.veteran,
    text: getCyclicItem(OPENINGS, id),
  };
  const isChair = memberId === IDS.speaker || memberId === IDS.deputySpeaker;
  return {
    itemsBefore: isFirstInDebate ? [opening] : [],
    itemsAfter: isChair ? [] : [{ memberId: ministerId, text: getCyclicItem(REPLIES, id) }],
  };
}

/** Gives other speakers to each of `speeches`, which are newest first, unless it has its own. */
export function addDebateContext(speeches: SpeechRecord[]): SpeechRecord[] {
  const getKey = ({ date, venue, title }: SpeechRecord): string => `${date} ${venue} ${title}`;
  const firstSpeechesByDebate = new Map(speeches.map((speech) => [getKey(speech), speech]));
  return speeches.map((speech) =>
    speech.itemsAfter
      ? speech
      : {
          ...speech,
          ...createContext(speech, firstSpeechesByDebate.get(getKey(speech)) === speech),
        },
  );
}
