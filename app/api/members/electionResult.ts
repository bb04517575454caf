import * as v from '@badrap/valita';

import { sortDescending } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import {
  addDefault,
  createEnvelopeSchema,
  optionalColor,
  optionalFlag,
  optionalNumber,
  optionalText,
  requiredDate,
  requiredText,
} from '@/api/http/schemas';
import type { ElectionResult } from '@/model/member/profile';
import { RequestError } from '@/model/requestError';

const candidateSchema = v.object({
  name: requiredText,
  party: v.object({ name: optionalText, backgroundColour: optionalColor }).nullable().optional(),
  votes: v.number(),
  voteShare: optionalNumber,
});

const resultSchema = createEnvelopeSchema(
  v
    .object({
      isNotional: optionalFlag,
      electionTitle: optionalText,
      electionDate: requiredDate,
      constituencyName: optionalText,
      majority: optionalNumber,
      turnout: optionalNumber,
      electorate: optionalNumber,
      // Validated strictly: without the winner's row, the runner-up would read as the winner.
      candidates: addDefault(v.array(candidateSchema), []),
    })
    .nullable(),
);

type ResultRow = v.Infer<typeof resultSchema>;

async function fetchResultRow(client: Client, seatId: number): Promise<ResultRow> {
  try {
    const path = `/api/Location/Constituency/${seatId}/ElectionResult/Latest`;
    return await client.fetchJson({ host: HOSTS.members, path, schema: resultSchema });
  } catch (error) {
    const failure = error instanceof RequestError ? error.failure : null;
    if (failure?.kind === 'httpStatus' && failure.status === 404) return null;
    throw error;
  }
}

export async function getElectionResult(
  client: Client,
  seatId: number,
): Promise<ElectionResult | null> {
  const row = await fetchResultRow(client, seatId);
  // A notional result is an estimate for new boundaries, and nobody voted in it.
  if (!row || row.isNotional) return null;
  return {
    title: row.electionTitle,
    date: row.electionDate,
    seatName: row.constituencyName,
    majority: row.majority,
    turnout: row.turnout,
    electorate: row.electorate,
    candidates: sortDescending(row.candidates, ({ votes }) => [votes]).map(
      ({ name, party, votes, voteShare }) => ({
        name,
        party: party?.name ?? null,
        partyColor: party?.backgroundColour ?? null,
        voteCount: votes,
        voteShare,
      }),
    ),
  };
}
