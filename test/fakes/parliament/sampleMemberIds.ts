/** The featured members of the sample dataset. docs/sample-data.md describes each one. */
export const SAMPLE_MEMBER_IDS = {
  main: 900001,
  veteran: 900002,
  sittingSmith: 900003,
  formerSmith: 900004,
  peerSmith: 900005,
  speaker: 900006,
  deputySpeaker: 900007,
  teller: 900008,
  noInterests: 900009,
  noPhoto: 900010,
  quiet: 900011,
  longName: 900012,
  accented: 900013,
  saintSeat: 900014,
  prefixSeat: 900015,
  former: 900016,
  lastOfVacantSeat: 900017,
  peerFormerMp: 900018,
  peerNeverMp: 900019,
  newMember: 900020,
};

/** Returns the id of the seat that a featured member, minister or whip holds or held. */
export function getSampleSeatId(memberId: number): number {
  return memberId + 10_000;
}

/** The members who answer written questions. */
export const MINISTER_IDS = {
  health: 900031,
  transport: 900032,
  environment: 900033,
  education: 900034,
  communities: 900035,
};

/** The members who act as tellers, besides `SAMPLE_MEMBER_IDS.teller`. */
export const WHIP_IDS = {
  civicChief: 900041,
  civicJunior: 900042,
  unionChief: 900043,
  unionJunior: 900044,
};
