import { ACTIVITY_TYPES } from '@/model/activity/activity';
import { addCalendarDays } from '@/model/dates/calendarDate';
import { buildSpeech } from '../../fakes/parliament/builders';
import { createFakeParliament } from '../../fakes/parliament/createFakeParliament';
import { SAMPLE_MEMBER_IDS } from '../../fakes/parliament/sampleMemberIds';
import { installFixedClock } from './fixedClock';
import { readHistory } from './readHistory';

async function setUp(memberId) {
  const fake = createFakeParliament();
  return { ...fake, member: await fake.api.getMember(memberId) };
}

installFixedClock();

it.each([
  { type: 'vote', records: 'divisions', idField: 'divisionId' },
  { type: 'question', records: 'questions', idField: 'questionId' },
  { type: 'bill', records: 'bills', idField: 'billId' },
])(
  "finds each $type in a long-serving member's history exactly once",
  async ({ type, records, idField }) => {
    const { api, dataset, member } = await setUp(SAMPLE_MEMBER_IDS.veteran);
    const expected = dataset[records].filter(
      (record) => type === 'vote' || record.memberId === member.id,
    );

    const items = await readHistory(api, { member, type });

    expect(expected.length).toBeGreaterThan(0);
    expect(items.map((item) => item[idField]).sort()).toEqual(expected.map(({ id }) => id).sort());
  },
);

it("finds each speech in a long-serving member's history exactly once", async () => {
  const { api, dataset, member } = await setUp(SAMPLE_MEMBER_IDS.veteran);
  // Several speeches a day, so that responses end inside a day.
  for (let index = 0; index < 300; index += 1) {
    const date = addCalendarDays('2026-12-01', -Math.floor(index / 7) * 4);
    dataset.speeches.push(buildSpeech({ memberId: member.id, date, text: `Speech ${index}.` }));
  }
  const expected = dataset.speeches.filter((speech) => speech.memberId === member.id);

  const items = await readHistory(api, { member, type: 'speech' });

  expect(items.map(({ date, fullText }) => date + fullText).sort()).toEqual(
    expected.map(({ date, text }) => date + text).sort(),
  );
});

it('loads the newest page of all four sources in five requests', async () => {
  const { api, requests, member } = await setUp(SAMPLE_MEMBER_IDS.main);
  const previousCount = requests.length;

  await Promise.all(ACTIVITY_TYPES.map((type) => api.getActivityPage({ member, type })));

  expect(requests.length - previousCount).toBe(5);
});

it("has nothing from a peer's time in the Lords", async () => {
  const { api, member } = await setUp(SAMPLE_MEMBER_IDS.peerFormerMp);

  const items = (
    await Promise.all(ACTIVITY_TYPES.map((type) => readHistory(api, { member, type })))
  ).flat();

  expect(items).not.toEqual([]);
  expect(items.filter((item) => item.date >= member.peerSince)).toEqual([]);
});
