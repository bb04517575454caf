import { addCalendarDays } from '@/model/dates/calendarDate';
import { findHansardDivision } from '@/model/subject/hansardDivision';
import { createFakeParliament } from '../../../fakes/parliament/createFakeParliament';
import { createSampleDataset } from '../../../fakes/parliament/createSampleDataset';
import { vacateAllSeats } from '../../../fakes/parliament/membership';
import {
  getSampleSeatId,
  SAMPLE_MEMBER_IDS as IDS,
} from '../../../fakes/parliament/sampleMemberIds';
import { MEMBER_POSTCODES, SAMPLE_POSTCODES } from '../../../fakes/parliament/samplePostcodes';

// Seven consecutive days cover each weekday, and the Christmas recess at its longest overlap.
const TODAY_DATES = [0, 1, 2, 3, 4, 5, 6, 230].map((dayCount) =>
  addCalendarDays('2027-01-06', dayCount),
);

afterEach(() => {
  jest.useRealTimers();
});

it('builds equal records for the same date', () => {
  expect(createSampleDataset('2027-01-10')).toEqual(createSampleDataset('2027-01-10'));
});

it('gives every member a distinct name', () => {
  const { members } = createSampleDataset();

  expect(new Set(members.map(({ displayName }) => displayName)).size).toBe(members.length);
});

describe('seats and profiles', () => {
  const { api } = createFakeParliament();

  it.each(Object.entries(MEMBER_POSTCODES))('finds the %s member at %s', async (role, postcode) => {
    expect(await api.searchSeats(postcode)).toMatchObject([{ member: { id: IDS[role] } }]);
  });

  it.each([
    { input: SAMPLE_POSTCODES.boundary, expected: 2 },
    { input: SAMPLE_POSTCODES.outwardCode, expected: 3 },
    { input: SAMPLE_POSTCODES.unknown, expected: 0 },
    { input: 'M1 1AE', expected: 1 },
  ])('finds $expected seats at $input', async ({ input, expected }) => {
    expect(await api.searchSeats(input)).toHaveLength(expected);
  });

  it('has one vacant seat', async () => {
    const seats = await api.getAllSeats();

    expect(seats.filter(({ member }) => member === null)).toMatchObject([{ name: 'Ouse Bridge' }]);
  });

  it('names the last member of the vacant seat', async () => {
    const member = await api.getLastMemberOfSeat(getSampleSeatId(IDS.lastOfVacantSeat));

    expect(member).toMatchObject({ id: IDS.lastOfVacantSeat, status: 'former' });
  });

  it('finds five Smiths who are not peers', async () => {
    expect(await api.searchMembers('Smith')).toHaveLength(5);
  });

  it('records the break in the service of the veteran', async () => {
    expect(await api.getServicePeriods(IDS.veteran)).toEqual([
      { startDate: '2019-12-12', endDate: null },
      { startDate: '1983-06-09', endDate: '2017-05-03' },
    ]);
  });

  it('gives the main member a chairship', async () => {
    expect((await api.getBiography(IDS.main)).roles).toContainEqual(
      expect.objectContaining({ detail: 'Chair', end: null }),
    );
  });

  it('nests payments under their payer', async () => {
    const [employment] = await api.getInterests(IDS.main);

    expect(employment.interests.map(({ payments }) => payments.length).sort()).toEqual([1, 3]);
  });

  it('holds two labelled numbers in one phone field', async () => {
    const { offices } = await api.getContactDetails(IDS.main);

    expect(offices[1].phones.map(({ label }) => label)).toEqual(['casework', 'diary']);
  });

  it('lists the type of each sample bill', async () => {
    const typeIds = (await api.getBillTypes()).map(({ id }) => id);

    expect(typeIds).toEqual(
      expect.arrayContaining(createSampleDataset().bills.map(({ typeId }) => typeId)),
    );
  });
});

it('reflects a mutation in the next response', async () => {
  const { api, dataset } = createFakeParliament();

  vacateAllSeats(dataset, dataset.lastSittingDate);

  expect(await api.searchSeats(SAMPLE_POSTCODES.main)).toMatchObject([{ member: null }]);
});

describe.each(TODAY_DATES)('activity of the main member on %s', (today) => {
  const { api } = createFakeParliament({ dataset: createSampleDataset(today) });

  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(`${today}T12:00:00Z`) });
  });

  async function fetchItems(type) {
    const member = await api.getMember(IDS.main);
    return (await api.getActivityPage({ member, type, month: null })).items;
  }

  it.each([
    { type: 'vote', title: 'Bus Services Bill: Third Reading', dayCount: -3 },
    { type: 'speech', title: 'Rural Bus Services', dayCount: -3 },
    { type: 'question', title: 'Dentistry: Northwold', dayCount: -5 },
  ])('starts with the $type "$title"', async ({ type, title, dayCount }) => {
    const [item] = await fetchItems(type);

    expect(item).toMatchObject({ title, date: addCalendarDays(today, dayCount) });
  });

  it('has every kind of vote on the first page', async () => {
    const votes = new Set((await fetchItems('vote')).map(({ memberVote }) => memberVote));

    expect(votes).toEqual(new Set(['aye', 'no', 'ayeTeller', 'both', 'notRecorded']));
  });

  it('has every question state on the first page', async () => {
    const states = new Set((await fetchItems('question')).map(({ state }) => state));

    expect(states).toEqual(
      new Set(['awaiting', 'holding', 'answered', 'prorogued', 'corrected', 'withdrawn']),
    );
  });

  it('lists every sitting MP as a voter', async () => {
    const [{ divisionId }] = await fetchItems('vote');

    expect(await api.getVoters(divisionId)).toHaveLength(649);
  });

  it('has the result wording of the newest vote', async () => {
    const [vote] = await fetchItems('vote');

    const division = findHansardDivision(await api.getHansardDivisions(vote.date), vote);

    expect(division.resultText).toBe('Question accordingly agreed to.');
  });

  it('answers the newest question with a table', async () => {
    const [{ questionId }] = await fetchItems('question');

    expect((await api.getQuestionDetail(questionId)).answer).toMatchObject({
      ministerName: 'Tom Ellery',
      fullText: expect.stringContaining('<table>'),
    });
  });

  it('has a long title for the newest bill', async () => {
    const [{ billId }] = await fetchItems('bill');

    expect((await api.getBillDetail(billId)).longTitle).toContain('licensing of minibuses');
  });

  it('has two future sittings of the newest bill', async () => {
    const [{ billId }] = await fetchItems('bill');

    const dates = (await api.getBillStages(billId)).flatMap(({ sittingDates }) => sittingDates);

    expect(dates.filter((date) => date > today)).toHaveLength(2);
  });

  it('last sat on the date of the newest vote', async () => {
    expect(await api.getLastSittingDate()).toBe(addCalendarDays(today, -3));
  });
});
