import { addCalendarDays, type CalendarDate } from '@/model/dates/calendarDate';
import type { MemberRecord, MembershipRecord } from '../records/member';
import { getSampleSeatId, SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';
import { createParliamentaryOffice, type MemberFactory, type MemberFields } from './createMember';
import { createMainInterests, createVeteranInterests } from './interests';
import { PARTIES } from './parties';
import { createMainRoles, createRoles, createVeteranRoles } from './roles';

type Period = [startDate: CalendarDate, endDate?: CalendarDate];

/** Places the member in a seat of their own, whose id derives from `id`. */
export function createService(
  id: number,
  seatName: string,
  ...periods: Period[]
): Pick<MemberRecord, 'id' | 'memberships'> {
  const seat = { id: getSampleSeatId(id), name: seatName };
  return {
    id,
    memberships: periods.map(([startDate, endDate = null]) => ({ seat, startDate, endDate })),
  };
}

function createPeerage(startDate: CalendarDate): MembershipRecord {
  return { seat: null, startDate, endDate: null };
}

function createMainFields(today: CalendarDate): MemberFields {
  return {
    ...createService(IDS.main, 'Northwold and Eastmere', ['2019-12-12']),
    firstName: 'Priya',
    surname: 'Ashworth',
    party: PARTIES.civic,
    roles: createMainRoles(),
    interests: createMainInterests(today),
    offices: [
      createParliamentaryOffice('020 7946 0142', 'priya.ashworth@example.org'),
      {
        type: 'Constituency office',
        addressLines: ['4 Corn Street', 'Northwold'],
        phone: '01632 960 118 (casework) / 01632 960 119 (diary)',
        notes: 'Open Monday to Friday, 10am to 3pm. Advice surgeries are by appointment.',
      },
    ],
    websites: [
      { type: 'Website', address: 'https://priya-ashworth.example.org/' },
      { type: 'Newsletter', address: 'www.example.org/northwold-news' },
    ],
  };
}

function createSittingMemberFields(today: CalendarDate): MemberFields[] {
  return [
    createMainFields(today),
    {
      ...createService(IDS.veteran, 'Wexcombe Vale', ['1983-06-09', '2017-05-03'], ['2019-12-12']),
      title: 'Sir',
      firstName: 'Alistair',
      surname: 'Penhallow',
      party: PARTIES.union,
      earlierParty: { party: PARTIES.coastal, endDate: '1987-03-12' },
      roles: createVeteranRoles(),
      offices: [
        createParliamentaryOffice('020 7946 0002', 'alistair.penhallow@example.org'),
        {
          type: 'Constituency office',
          addressLines: ['3 Station Road', 'Wexcombe'],
          phone: 'Call: 01632 960 002; Text: 07700 900 002',
          email: 'alistair.penhallow.casework@example.org',
          notes:
            'If you live in Wexcombe Vale, please use the constituency office contact details.',
        },
      ],
      interests: createVeteranInterests(today),
    },
    {
      ...createService(IDS.sittingSmith, 'Harrowdene', ['2017-06-08']),
      firstName: 'Marguerite',
      surname: 'Smith',
      party: PARTIES.union,
    },
    {
      ...createService(IDS.speaker, 'Abberley Cross', ['2001-06-07']),
      title: 'Dame',
      firstName: 'Rosalind',
      surname: 'Achebe',
      party: PARTIES.speaker,
      isVoting: false,
      roles: createRoles('other', [['Speaker of the House of Commons', '2015-05-18']]),
    },
    {
      ...createService(IDS.deputySpeaker, 'Teme and Corvedale', ['2005-05-05']),
      firstName: 'Gethin',
      surname: 'Pryce',
      party: PARTIES.union,
      isVoting: false,
      roles: createRoles('other', [
        ['Deputy Speaker and Chairman of Ways and Means', '2015-06-03'],
      ]),
    },
    {
      ...createService(IDS.teller, 'Deerness Valley', ['2015-05-07']),
      firstName: 'Owen',
      surname: 'Tranter',
      party: PARTIES.civic,
      roles: createRoles('government', [
        ['Assistant Whip', '2024-07-10', undefined, 'HM Treasury'],
      ]),
    },
    {
      ...createService(IDS.noInterests, 'Frome Edge', ['2024-07-04']),
      firstName: 'Imogen',
      surname: 'Varley',
      party: PARTIES.commonweal,
      interests: [],
    },
    {
      ...createService(IDS.noPhoto, 'High Nent', ['2024-07-04']),
      firstName: 'Douglas',
      surname: 'Kerrigan',
      party: PARTIES.independent,
      hasPhoto: false,
      offices: [createParliamentaryOffice('020 7946 0010', 'douglas.kerrigan@example.org')],
    },
    {
      ...createService(IDS.quiet, 'Rasen Wolds', ['2024-07-04']),
      firstName: 'Leonard',
      surname: 'Whitlow',
      party: PARTIES.union,
      roles: [],
    },
    {
      ...createService(
        IDS.longName,
        'Inverlochry, Strathcairn, Glenmorran and the Outer Skerries of Ardnish',
        ['2015-05-07'],
      ),
      title: 'Dame',
      firstName: 'Alexandra',
      surname: 'Featherstonehaugh-Montgomery of Glenmorran',
      party: PARTIES.highlands,
    },
    {
      ...createService(IDS.accented, 'Caer Môn', ['2019-12-12']),
      firstName: 'Siân',
      surname: "O'Rourke",
      party: PARTIES.coastal,
    },
    {
      ...createService(IDS.saintSeat, 'St Aldric', ['2017-06-08']),
      title: 'Dr',
      firstName: 'Matteo',
      surname: 'Trevanion',
      party: PARTIES.coastal,
    },
    {
      ...createService(IDS.prefixSeat, 'Tarn', ['2024-07-04']),
      firstName: 'Grace',
      surname: 'Odukoya',
      party: PARTIES.civic,
    },
    {
      ...createService(IDS.newMember, 'Swale Marshes', [addCalendarDays(today, -40)]),
      firstName: 'Zainab',
      surname: 'Corrigan',
      party: PARTIES.coastal,
      roles: [],
    },
  ];
}

function createFormerMemberFields(today: CalendarDate): MemberFields[] {
  const peerService = createService(IDS.peerFormerMp, 'Thornleigh Forest', [
    '2001-06-07',
    '2019-11-06',
  ]);
  return [
    {
      id: IDS.formerSmith,
      memberships: [
        {
          seat: { id: getSampleSeatId(IDS.formerSmith), name: 'Cinderhill' },
          startDate: '2005-05-05',
          endDate: '2024-05-30',
          seatEndDate: '2024-05-30',
        },
      ],
      firstName: 'Desmond',
      surname: 'Smith',
      party: PARTIES.civic,
    },
    {
      ...createService(IDS.former, 'Ashby Levels', ['2005-05-05', '2019-11-06']),
      firstName: 'Judith',
      surname: 'Carmody',
      party: PARTIES.union,
    },
    {
      ...createService(IDS.lastOfVacantSeat, 'Ouse Bridge', [
        '2015-05-07',
        addCalendarDays(today, -24),
      ]),
      firstName: 'Graham',
      surname: 'Pellew',
      party: PARTIES.civic,
      // The real API keeps the contact details of some former MPs.
      offices: [createParliamentaryOffice('020 7946 0017', 'graham.pellew@example.org')],
    },
    {
      id: IDS.peerFormerMp,
      memberships: [...peerService.memberships, createPeerage('2020-09-08')],
      title: 'Lord',
      surname: 'Garrow of Thornleigh',
      party: PARTIES.civic,
    },
    {
      id: IDS.peerSmith,
      memberships: [createPeerage('2013-09-12')],
      title: 'Baroness',
      surname: 'Smith of Quenhurst',
      party: PARTIES.union,
    },
    {
      id: IDS.peerNeverMp,
      memberships: [createPeerage('2018-06-20')],
      title: 'Baroness',
      surname: 'Quill of Ambersley',
      party: PARTIES.crossbench,
    },
  ];
}

export function createFeaturedMembers(
  today: CalendarDate,
  createMember: MemberFactory,
): MemberRecord[] {
  return [...createSittingMemberFields(today), ...createFormerMemberFields(today)].map(
    createMember,
  );
}
