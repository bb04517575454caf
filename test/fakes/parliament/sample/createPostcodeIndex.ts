import type { Dataset } from '../dataset';
import { getSampleSeatId, SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';
import { MEMBER_POSTCODES, SAMPLE_POSTCODES } from '../samplePostcodes';

// Members with an ordinary profile and activity of their own.
const FALLBACK_MEMBER_IDS = [
  IDS.main,
  IDS.veteran,
  IDS.sittingSmith,
  IDS.accented,
  IDS.saintSeat,
  IDS.prefixSeat,
];

export function createPostcodeIndex(): Pick<Dataset, 'seatIdsByPostcode' | 'fallbackSeatIds'> {
  const seatIdsByPostcode: Record<string, number[]> = {
    'SW1A 1AA': [getSampleSeatId(IDS.main)],
    [SAMPLE_POSTCODES.vacantSeat]: [getSampleSeatId(IDS.lastOfVacantSeat)],
    [SAMPLE_POSTCODES.boundary]: [IDS.main, IDS.sittingSmith].map(getSampleSeatId),
    [SAMPLE_POSTCODES.outwardCode]: [IDS.main, IDS.sittingSmith, IDS.quiet].map(getSampleSeatId),
    [SAMPLE_POSTCODES.unknown]: [],
  };
  const postcodesByRole: Record<string, string> = MEMBER_POSTCODES;
  for (const [role, memberId] of Object.entries(IDS)) {
    const postcode = postcodesByRole[role];
    if (postcode) seatIdsByPostcode[postcode] = [getSampleSeatId(memberId)];
  }
  return { seatIdsByPostcode, fallbackSeatIds: FALLBACK_MEMBER_IDS.map(getSampleSeatId) };
}
