import { createStubApi } from './stubApi';

function buildSection(title, items, childDebates = []) {
  return {
    Overview: { ExtId: title, Title: title, Date: '2027-01-07T00:00:00' },
    Items: items,
    ChildDebates: childDebates,
  };
}

const buildRow = (id) => ({ ItemType: 'Contribution', ExternalId: id, Value: 'Words.' });
const getDebate = (body) => createStubApi(() => body).api.getDebate('id');

it('lists the items of nested debates in order, each under its title', async () => {
  const body = buildSection(
    'Transport',
    [buildRow('1')],
    [
      buildSection('Buses', [buildRow('2')], [buildSection('Fares', [buildRow('3')])]),
      buildSection('Rail', [buildRow('4')]),
    ],
  );

  const { items } = await getDebate(body);

  expect(items.map(({ id }) => id)).toEqual(['1', 'Buses', '2', 'Fares', '3', 'Rail', '4']);
});

it('rejects a debate with a malformed item, whose neighbours would look adjacent', async () => {
  const body = buildSection('Buses', [buildRow('1'), { Value: 7 }, buildRow('3')]);

  await expect(getDebate(body)).rejects.toMatchObject({ failure: { kind: 'malformedBody' } });
});

it('reads a missing count of a division as null and not as zero', async () => {
  const { items } = await getDebate(
    buildSection('Buses', [{ ItemType: 'Division', Value: '12|19:00||' }]),
  );

  expect(items).toMatchObject([{ number: 12, ayeCount: null, noCount: null }]);
});

it('decodes an entity in the title', async () => {
  expect((await getDebate(buildSection('P&amp;O Ferries', []))).title).toBe('P&O Ferries');
});

it('keeps a debate id inside its path segment', async () => {
  const { api, urls } = createStubApi(() => buildSection('Buses', []));

  await api.getDebate('../a?b');

  expect(urls[0].pathname).toBe('/debates/debate/..%2Fa%3Fb.json');
});
