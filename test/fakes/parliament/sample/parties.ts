import type { PartyRecord } from '../records/member';

export const PARTIES = {
  civic: { id: 9001, name: 'Civic Party', abbreviation: 'Civ', color: '0f9488' },
  union: { id: 9002, name: 'Union Party', abbreviation: 'UP', color: '7c5cf0' },
  coastal: { id: 9003, name: 'Coastal Alliance', abbreviation: 'CA', color: 'e08a12' },
  commonweal: { id: 9004, name: 'Commonweal Party', abbreviation: 'CwP', color: 'c2457f' },
  highlands: {
    id: 9005,
    name: 'Highlands, Islands and Border Communities Co-operative Alliance',
    abbreviation: 'HIBCCA',
    color: '5b7f2b',
  },
  independent: { id: 9006, name: 'Independent', abbreviation: 'Ind', color: null },
  speaker: { id: 9007, name: 'Speaker', abbreviation: 'Spk', color: '666666' },
  crossbench: { id: 9008, name: 'Crossbench', abbreviation: 'XB', color: 'c0c0c0' },
} satisfies Record<string, PartyRecord>;
