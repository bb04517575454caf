import * as v from '@badrap/valita';

import { type Client, HOSTS } from '@/api/http/client';
import {
  addDefault,
  optionalNumber,
  optionalText,
  requiredDate,
  requiredText,
} from '@/api/http/schemas';
import { optionalTitle } from '@/api/http/titleSchema';
import { findColumns } from '@/model/debate/columns';
import type { Attribution, Debate, DebateItem, DivisionItem } from '@/model/debate/debate';
import { NOT_RECORDED } from '@/model/text/messages';
import { collapseWhitespace } from '@/model/text/whitespace';

const itemSchema = v.object({
  ItemType: v.string(),
  ExternalId: v.string().nullable().optional(),
  HRSTag: v.string().nullable().optional(),
  MemberId: v.number().nullable().optional(),
  AttributedTo: v.string().nullable().optional(),
  Value: addDefault(v.string(), ''),
});

const overviewSchema = v.object({
  ExtId: requiredText,
  Title: optionalTitle,
  Date: requiredDate,
  Location: optionalText,
  VolumeNo: optionalNumber,
});

type ItemRow = v.Infer<typeof itemSchema>;

interface Section {
  Overview: v.Infer<typeof overviewSchema>;
  Items: ItemRow[];
  ChildDebates: Section[];
}

// One malformed item fails the debate: dropping it would make its neighbours look adjacent.
const sectionSchema: v.Type<Section> = v.object({
  Overview: overviewSchema,
  Items: addDefault(v.array(itemSchema), []),
  ChildDebates: addDefault(v.array(v.lazy(() => sectionSchema)), []),
});

export async function getDebate(client: Client, debateId: string): Promise<Debate> {
  const section = await client.fetchJson({
    host: HOSTS.hansard,
    path: `/debates/debate/${encodeURIComponent(debateId)}.json`,
    schema: sectionSchema,
  });
  const { ExtId, Title, Date: date, Location, VolumeNo } = section.Overview;
  return {
    id: ExtId,
    title: Title ?? NOT_RECORDED,
    date,
    venue: Location,
    volume: VolumeNo || null,
    items: listItems(client, section),
  };
}

function listItems(client: Client, root: Section): DebateItem[] {
  const items: DebateItem[] = [];
  let column: string | null = null;

  function addSection({ Items, ChildDebates }: Section): void {
    for (const row of Items) {
      const item = toDebateItem(client, row, column);
      if (item) items.push(item);
      column = findColumns(row.Value).at(-1) ?? column;
    }
    for (const child of ChildDebates) {
      const { ExtId, Title } = child.Overview;
      items.push({ kind: 'section', id: ExtId, title: Title ?? NOT_RECORDED });
      addSection(child);
    }
  }

  addSection(root);
  return items;
}

function toDebateItem(client: Client, row: ItemRow, column: string | null): DebateItem | null {
  if (row.ItemType === 'Division') return toDivisionItem(row);
  if (row.ItemType === 'Timestamp') {
    const time = /\d\d:\d\d/.exec(row.Value)?.[0];
    return time ? { kind: 'time', id: null, time } : null;
  }
  if (row.HRSTag === 'hs_ColumnNumber') return null;

  return {
    kind: 'text',
    id: row.ExternalId || null,
    tag: row.HRSTag || null,
    markup: row.Value,
    attribution: toAttribution(client, row),
    column,
  };
}

function toAttribution(client: Client, { MemberId, AttributedTo }: ItemRow): Attribution | null {
  const text = collapseWhitespace(AttributedTo ?? '');
  if (MemberId) return { memberId: MemberId, text, portraitUrl: client.getPortraitUrl(MemberId) };
  return text === '' ? null : { memberId: null, text, portraitUrl: null };
}

/** `Value` is `number|time|ayes|noes|text before|text after|…`. */
function toDivisionItem(row: ItemRow): DivisionItem {
  const [number, , ayeCount, noCount, , resultMarkup = ''] = row.Value.split('|');
  return {
    kind: 'division',
    id: row.ExternalId || null,
    number: parseWholeNumber(number),
    ayeCount: parseWholeNumber(ayeCount),
    noCount: parseWholeNumber(noCount),
    resultMarkup,
  };
}

function parseWholeNumber(text = ''): number | null {
  return /^\d+$/.test(text.trim()) ? Number(text) : null;
}
