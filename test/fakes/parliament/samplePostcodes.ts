/** The postcode of each featured sitting member, by role. */
export const MEMBER_POSTCODES = {
  main: 'NW9 4ZZ',
  veteran: 'TA4 2ZZ',
  sittingSmith: 'LE7 3ZZ',
  speaker: 'WR6 1ZZ',
  deputySpeaker: 'SY8 5ZZ',
  teller: 'DH7 6ZZ',
  noInterests: 'GL6 7ZZ',
  noPhoto: 'CA9 8ZZ',
  quiet: 'LN8 9ZZ',
  longName: 'IV27 1ZZ',
  accented: 'LL65 2ZZ',
  saintSeat: 'TR9 3ZZ',
  prefixSeat: 'LA9 4ZZ',
  newMember: 'ME9 5ZZ',
};

export const SAMPLE_POSTCODES = {
  ...MEMBER_POSTCODES,
  vacantSeat: 'YO8 6ZZ',
  /** A full postcode in the seats of `main` and `sittingSmith`. */
  boundary: 'PE8 7ZZ',
  /** An outward code in the seats of `main`, `sittingSmith` and `quiet`. */
  outwardCode: 'PE8',
  unknown: 'JE3 7DW',
};
