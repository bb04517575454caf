import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import {
  createOptionalRowsSchema,
  optionalFlag,
  optionalNumber,
  optionalRawText,
  optionalText,
} from '@/api/http/schemas';
import type { Amendment, AmendmentLine, AmendmentLocator } from '@/model/subject/amendment';
import { getPlainText } from '@/model/text/markup';
import { fetchList } from './fetchList';

const listRowSchema = v.object({
  amendmentId: v.number(),
  billId: v.number(),
  billStageId: v.number(),
  marshalledListText: optionalText,
});

const lineSchema = v.object({
  text: optionalRawText,
  indentation: optionalNumber,
  hangingIndentation: optionalText,
  isImage: optionalFlag,
});

// Any malformed line fails the response, because a text that lacks a line has another meaning.
const amendmentSchema = v.object({
  amendmentLines: v.array(lineSchema).assert((rows) => rows.length > 0),
  explanatoryText: optionalRawText,
  sponsors: createOptionalRowsSchema(v.object({ name: optionalText, isLead: optionalFlag })),
});

function getListPath(billId: number, stageId: number): string {
  return `/api/v1/Bills/${billId}/Stages/${stageId}/Amendments`;
}

/** The source's filter is loose, so the device matches `marshalledNumber` exactly. */
export async function findAmendments(
  client: Client,
  billId: number,
  stageId: number,
  marshalledNumber: string,
): Promise<AmendmentLocator[]> {
  const rows = await fetchList(client, getListPath(billId, stageId), listRowSchema, {
    AmendmentNumber: marshalledNumber,
  });
  return removeDuplicates(rows, (row) => row.amendmentId)
    .filter((row) => row.billId === billId && row.billStageId === stageId)
    .filter((row) => row.marshalledListText === marshalledNumber)
    .map(({ amendmentId }) => ({ billId, stageId, amendmentId }));
}

export async function getAmendment(
  client: Client,
  { billId, stageId, amendmentId }: AmendmentLocator,
): Promise<Amendment> {
  const amendment = await client.fetchJson({
    host: HOSTS.bills,
    path: `${getListPath(billId, stageId)}/${amendmentId}`,
    schema: amendmentSchema,
  });
  return {
    lines: amendment.amendmentLines.map(toAmendmentLine).filter(({ text }) => text !== ''),
    explanatoryText: getPlainText(amendment.explanatoryText ?? '') || null,
    leadSponsorName: amendment.sponsors.find(({ isLead }) => isLead)?.name ?? null,
  };
}

function toAmendmentLine(line: v.Infer<typeof lineSchema>): AmendmentLine {
  const markup = line.text?.trim() ?? '';
  const text = [line.hangingIndentation, getPlainText(markup)].filter(Boolean).join(' ');
  return {
    text: line.isImage ? null : text,
    depth: line.indentation ?? 0,
    isHeading: /^“?<b>((?!<\/b>).)*<\/b>$/.test(markup),
  };
}
