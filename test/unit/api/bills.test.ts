import { installFixedClock } from './fixedClock';
import { createStubApi, MEMBER } from './stubApi';

function buildBill(billId, fields = {}) {
  return { billId, shortTitle: 'Ferries Bill', lastUpdate: '2020-03-01T10:00:00', ...fields };
}

/** Returns two rows a response, whatever `Take` requests. */
function createApi(rows) {
  return createStubApi((url) => {
    const skip = Number(url.searchParams.get('Skip'));
    return { items: rows.slice(skip, skip + 2), totalResults: rows.length };
  }).api;
}

function getPage(bills, member = MEMBER) {
  return createApi(bills).getActivityPage({ member, type: 'bill' });
}

installFixedClock();

it('pages by the returned row count, including malformed rows', async () => {
  const page = await getPage([buildBill(1), {}, buildBill(2), buildBill(3), buildBill(4)]);

  expect(page.items.map((item) => item.billId)).toEqual([4, 3, 2, 1]);
  expect(page.startDate).toBeNull();
});

it.each([
  ['act', { isAct: true }],
  ['defeated', { isDefeated: true }],
  ['withdrawn', { billWithdrawn: '2020-02-01T00:00:00' }],
  ['unfinished', {}],
])('reports the status %s', async (expected, fields) => {
  expect((await getPage([buildBill(1, fields)])).items[0].status).toBe(expected);
});

it('leaves out bills updated since the member joined the Lords', async () => {
  const bills = [buildBill(1), buildBill(2, { lastUpdate: '2020-02-29T23:00:00' })];

  const page = await getPage(bills, { ...MEMBER, peerSince: '2020-03-01' });

  expect(page.items.map((item) => item.billId)).toEqual([2]);
});

it('orders stages by procedure and sittings by date', async () => {
  const stageSittings = [
    { date: '2020-02-04T00:00:00' },
    { date: null },
    { date: '2020-02-03T00:00:00' },
  ];
  const api = createApi([
    { id: 1, sortOrder: 2, description: 'Royal Assent', house: 'Unassigned', stageSittings: null },
    { id: 2, sortOrder: 1, description: 'Report stage', house: 'Commons', stageSittings },
  ]);

  expect(await api.getBillStages(1)).toEqual([
    { id: 2, name: 'Report stage', house: 'Commons', sittingDates: ['2020-02-03', '2020-02-04'] },
    { id: 1, name: 'Royal Assent', house: null, sittingDates: [] },
  ]);
});
