import { findColumns } from '@/model/debate/columns';
import type { Dataset } from '../dataset';
import { findMember, getSeatOnDate } from '../membership';
import type { DivisionRecord } from '../records/division';
import type { DebateItemRecord, SpeechRecord } from '../records/speech';
import { createColumnMarker } from '../sample/speechText';
import { getDivisionDebate, listDivisionProceedings } from './divisionProceedings';
import { createDebateId, createGuid, type DebateKey } from './hansardRoute';
import {
  createJsonResponse,
  type FakeResponse,
  type JsonObject,
  type Route,
  type RouteRequest,
  toTimestamp,
} from './route';

const VOLUME = 790;
const DEFAULT_FIRST_COLUMN = 101;
// Seeds below this one give the ids of speeches, debates and divisions.
const FIRST_CONTEXT_SEED = 10;

type TextRow = DebateItemRecord & { externalId: string };
type DebateRow = TextRow | { division: DivisionRecord };

function addExternalIds(items: DebateItemRecord[], recordId: number): TextRow[] {
  return items.map((item, index) => ({
    ...item,
    externalId: createGuid(recordId, FIRST_CONTEXT_SEED + index),
  }));
}

function surroundRow(
  row: DebateRow,
  recordId: number,
  { itemsBefore = [], itemsAfter = [] }: Pick<SpeechRecord, 'itemsBefore' | 'itemsAfter'>,
): DebateRow[] {
  const rows = addExternalIds([...itemsBefore, ...itemsAfter], recordId);
  return [...rows.slice(0, itemsBefore.length), row, ...rows.slice(itemsBefore.length)];
}

function listRows(
  dataset: Dataset,
  speeches: SpeechRecord[],
  divisions: DivisionRecord[],
): DebateRow[] {
  return [
    ...speeches.flatMap((speech) => {
      const { id, memberId, text } = speech;
      return surroundRow({ externalId: createGuid(id, 0), memberId, text }, id, speech);
    }),
    ...divisions.flatMap((division) =>
      surroundRow({ division }, division.id, listDivisionProceedings(dataset, division)),
    ),
  ];
}

function getAttribution(
  dataset: Dataset,
  { date }: DebateKey,
  memberId: number,
  isFirstMention: boolean,
): string | null {
  const member = findMember(dataset, memberId);
  if (!member || !isFirstMention) return member?.displayName ?? null;
  const post = member.roles.find(
    (role) => role.kind === 'government' && role.detail && role.startDate <= date && !role.endDate,
  );
  if (post) return `The ${post.name}, ${post.detail} (${member.displayName})`;
  const details = [getSeatOnDate(member, date)?.name, member.party?.abbreviation];
  return [member.displayName, ...details.flatMap((detail) => (detail ? `(${detail})` : []))].join(
    ' ',
  );
}

function toDivisionJson({ id, number, ayeCount, noCount, resultText }: DivisionRecord): JsonObject {
  const textBefore = '<em><em>The House divided:</em></em>';
  return {
    ItemType: 'Division',
    MemberId: null,
    AttributedTo: '',
    Value: [number, '19:00', ayeCount, noCount, textBefore, resultText, '', 0, 0].join('|'),
    ExternalId: createGuid(id, 2),
    HRSTag: null,
  };
}

/** The debate opens in the column before its first inline marker. */
function createOpeningColumnJson(rows: DebateRow[]): JsonObject {
  const [firstColumn] = rows.flatMap((row) => ('text' in row ? findColumns(row.text) : []));
  return {
    ItemType: 'Contribution',
    MemberId: null,
    AttributedTo: null,
    Value: createColumnMarker(firstColumn ? Number(firstColumn) - 1 : DEFAULT_FIRST_COLUMN),
    ExternalId: null,
    HRSTag: 'hs_ColumnNumber',
  };
}

function toItemsJson(dataset: Dataset, debate: DebateKey, rows: DebateRow[]): JsonObject[] {
  const mentionedMemberIds = new Set<number>();
  const items = rows.flatMap<JsonObject>((row) => {
    if ('division' in row) return toDivisionJson(row.division);
    const { memberId, attributedTo } = row;
    const defaultAttribution = memberId
      ? getAttribution(dataset, debate, memberId, !mentionedMemberIds.has(memberId))
      : null;
    if (memberId) mentionedMemberIds.add(memberId);
    const item = {
      ItemType: 'Contribution',
      MemberId: memberId ?? null,
      AttributedTo: attributedTo ?? defaultAttribution,
      Value: row.text,
      ExternalId: row.externalId,
      HRSTag: row.tag ?? (row.text.startsWith('<Question') ? 'Question' : 'hs_Para'),
    };
    return row.time ? [{ ItemType: 'Timestamp', Value: `${row.time}:00` }, item] : item;
  });
  return [createOpeningColumnJson(rows), ...items].map((item, index) => ({
    ...item,
    OrderInSection: index,
  }));
}

/** A debate holds its speeches in id order, then its divisions in number order. */
function getDebate({ dataset, pathParameter }: RouteRequest): FakeResponse {
  const debateId = pathParameter.toUpperCase();
  const isRequested = (key: DebateKey | null): key is DebateKey =>
    key !== null && createDebateId(key) === debateId;
  const speeches = dataset.speeches
    .filter(isRequested)
    .sort((first, second) => first.id - second.id);
  const divisions = dataset.divisions
    .filter((division) => isRequested(getDivisionDebate(division)))
    .sort((first, second) => first.number - second.number);
  const debate = speeches[0] ?? divisions.map(getDivisionDebate)[0];
  if (!debate) return { status: 404, body: '' };

  return createJsonResponse({
    Overview: {
      ExtId: debateId,
      Title: ` ${debate.title}`,
      Date: toTimestamp(debate.date),
      Location: debate.venue,
      House: 'Commons',
      VolumeNo: VOLUME,
    },
    Navigator: [],
    Items: toItemsJson(dataset, debate, listRows(dataset, speeches, divisions)),
    ChildDebates: [],
  });
}

export const HANSARD_DEBATE_ROUTES: Route[] = [
  { path: /^\/debates\/debate\/([^/]+)\.json$/, handle: getDebate },
];
