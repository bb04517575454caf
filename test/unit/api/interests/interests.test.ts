import { createStubApi } from '../stubApi';

const MALFORMED = { failure: { kind: 'malformedBody' } };

const buildRow = (id, overrides = {}) => ({
  id,
  summary: `Entry ${id}`,
  category: { number: '3', name: 'Gifts' },
  member: { id: 7 },
  ...overrides,
});

const buildRows = (rowCount) => Array.from({ length: rowCount }, (_, id) => buildRow(id));

function getInterests(rows, changePage = (page, _skip) => page) {
  return createStubApi((url) => {
    const skip = Number(url.searchParams.get('Skip'));
    return changePage({ items: rows.slice(skip, skip + 20), totalResults: rows.length }, skip);
  }).api.getInterests(7);
}

describe('paging', () => {
  it('returns the rows of every page', async () => {
    const [category] = await getInterests(buildRows(45));

    expect(category.interests).toHaveLength(45);
  });

  it.each([
    { input: 'fails', change: () => new Response('', { status: 500 }), expected: 'httpStatus' },
    { input: 'is empty', change: (page) => ({ ...page, items: [] }), expected: 'malformedBody' },
    {
      input: 'repeats a row',
      change: (page) => ({ ...page, items: [buildRow(0), ...page.items.slice(1)] }),
      expected: 'malformedBody',
    },
    {
      input: 'has a new total',
      change: (page) => ({ ...page, totalResults: 46 }),
      expected: 'malformedBody',
    },
  ])('rejects when a later page $input', async ({ change, expected }) => {
    const result = getInterests(buildRows(45), (page, skip) => (skip === 20 ? change(page) : page));

    await expect(result).rejects.toMatchObject({ failure: { kind: expected } });
  });

  it('rejects when one row is malformed', async () => {
    await expect(
      getInterests([buildRow(1), buildRow(2, { category: null })]),
    ).rejects.toMatchObject(MALFORMED);
  });

  it('rejects the rows of another member', async () => {
    await expect(getInterests([buildRow(1, { member: { id: 8 } })])).rejects.toMatchObject(
      MALFORMED,
    );
  });
});

describe('grouping', () => {
  it('orders categories numerically', async () => {
    const categories = await getInterests(
      ['10', '2', '1'].map((number, id) => buildRow(id, { category: { number, name: number } })),
    );

    expect(categories.map(({ number }) => number)).toEqual(['1', '2', '10']);
  });

  it('folds a payment under a payer on another page', async () => {
    const [{ interests }] = await getInterests([
      buildRow(99, { parentInterestId: 24 }),
      ...buildRows(25),
    ]);

    expect(interests.filter(({ payments }) => payments.length > 0)).toMatchObject([
      { summary: 'Entry 24', payments: [{ summary: 'Entry 99' }] },
    ]);
  });

  it('keeps a payment whose payer is absent', async () => {
    expect(await getInterests([buildRow(1, { parentInterestId: 2 })])).toMatchObject([
      { interests: [{ summary: 'Entry 1' }] },
    ]);
  });

  it('orders entries newest first, and a payer by its latest payment', async () => {
    const [{ interests }] = await getInterests([
      buildRow(1, { registrationDate: '2026-03-01' }),
      buildRow(2, { registrationDate: null, publishedDate: '2026-04-01' }),
      buildRow(3, { registrationDate: '2020-01-01' }),
      buildRow(4, { registrationDate: '2026-05-01', parentInterestId: 3 }),
    ]);

    expect(interests.map(({ summary }) => summary)).toEqual(['Entry 3', 'Entry 2', 'Entry 1']);
  });
});

it.each([
  {
    input: { value: '1234567.50', typeInfo: { currencyCode: 'GBP' } },
    expected: ['£1,234,567.50'],
  },
  { input: { value: '900.00', typeInfo: { currencyCode: 'USD' } }, expected: ['USD 900.00'] },
  { input: { value: '1200.00', type: 'Decimal' }, expected: ['1200.00'] },
  { input: { value: '1 High St \r\n London' }, expected: ['1 High St\nLondon'] },
  { input: { value: false }, expected: [false] },
  { input: { value: '' }, expected: [] },
  { input: { value: null }, expected: [] },
])('reads the field $input as $expected', async ({ input, expected }) => {
  const [{ interests }] = await getInterests([
    buildRow(1, { fields: [{ name: 'Value', ...input }] }),
  ]);

  expect(interests[0].fields.map(({ value }) => value)).toEqual(expected);
});
