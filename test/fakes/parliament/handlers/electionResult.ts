import { getCyclicItem, getHash } from '../hash';
import { getLatestMembership } from '../membership';
import { PARTIES } from '../sample/parties';
import {
  createJsonResponse,
  createNotFoundResponse,
  type FakeResponse,
  type RouteRequest,
  toTimestamp,
  wrapValue,
} from './route';

const GENERAL_ELECTION_DATE = '2024-07-04';
const RIVAL_PARTIES = [PARTIES.civic, PARTIES.union, PARTIES.coastal, PARTIES.commonweal];
const RIVAL_NAMES = ['Corin Applegarth', 'Maud Fennimore', 'Tobias Wrenfield', 'Ilse Carrowmore'];

/** An invented result, which the seat's sitting MP won. */
export function getLatestElectionResult({ dataset, id }: RouteRequest): FakeResponse {
  const winner = dataset.members.find((member) => {
    const { seat, endDate } = getLatestMembership(member);
    return seat?.id === id && endDate === null;
  });
  if (!winner) return createNotFoundResponse(id);

  const { seat, startDate } = getLatestMembership(winner);
  const isByElection = startDate > GENERAL_ELECTION_DATE;
  const rivals = RIVAL_PARTIES.filter((party) => party.id !== winner.party?.id).map(
    (party, index) => ({
      name: getCyclicItem(RIVAL_NAMES, index),
      party,
      votes: Math.round(15_000 / (index + 1) ** 1.5) + (getHash(id, index) % 900),
    }),
  );
  const majority = 1200 + (getHash(id, 9) % 7000);
  const winningVotes = getCyclicItem(rivals, 0).votes + majority;
  // As in the real API, the candidates are not in order of votes.
  const candidates = [
    ...rivals,
    { name: winner.displayName, party: winner.party, votes: winningVotes },
  ];
  const turnout = candidates.reduce((total, { votes }) => total + votes, 0);

  return createJsonResponse(
    wrapValue({
      isNotional: false,
      electorate: 70_000 + (getHash(id, 10) % 6000),
      turnout,
      majority,
      electionTitle: isByElection ? `${seat?.name} by-election` : '2024 General Election',
      electionDate: toTimestamp(isByElection ? startDate : GENERAL_ELECTION_DATE),
      constituencyName: seat?.name,
      candidates: candidates.map(({ name, party, votes }) => ({
        memberId: null,
        name,
        party: party && { name: party.name, backgroundColour: party.color },
        votes,
        voteShare: votes / turnout,
      })),
    }),
  );
}
