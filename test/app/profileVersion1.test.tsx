import { screen } from '@testing-library/react-native';

import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, queryControls } from '../support/actions';
import { device } from '../support/testDevice';
import { HOUR_MS } from '../support/time';

const { main } = SAMPLE_MEMBER_IDS;

function saveVersion1Entry(scope, data) {
  const key = `${scope}/${main}`;
  const entry = { key, json: JSON.stringify(data), fetchedAt: Date.now() - HOUR_MS, ttlHours: 24 };
  device.storage.rows.set(`cache/v1/${key}`, JSON.stringify(entry));
}

beforeEach(async () => {
  saveVersion1Entry('member', await device.parliament.api.getMember(main));
  saveVersion1Entry('roles', [
    {
      id: 'a',
      kind: 'committee',
      name: 'Ferries Committee',
      detail: null,
      start: '2024-09-11',
      end: null,
      sourceUrl: '',
    },
  ]);
  saveVersion1Entry('contact', {
    offices: [
      {
        kind: 'constituency',
        name: 'Constituency office',
        emails: [],
        phones: [{ number: '07700 900 001', label: 'Text', dialString: '07700900001' }],
        address: null,
        notes: null,
      },
    ],
    websites: [],
  });
  const payment = {
    id: 'c',
    description: 'Payment: £5\nDonated',
    registeredDate: '2026-03-02',
    payments: [],
  };
  saveVersion1Entry('interests', [
    {
      name: '1. Employment and earnings',
      interests: [
        { id: 'b', description: 'Payer: Quay Ltd', registeredDate: null, payments: [payment] },
      ],
    },
  ]);
});

it.each([
  { input: ['Roles & Committees'], expected: /^Ferries Committee/ },
  { input: ['Contact'], expected: 'Text 07700 900 001' },
  { input: ['Interests', /^Payer: Quay Ltd/], expected: /^Payment: £5\sDonated/ },
])('opens $input.0 offline from cache format 1', async ({ input, expected }) => {
  await device.setIsOnline(false);
  await device.launchProfile();

  await pressControl(...input);

  expect(queryControls(expected)).toHaveLength(1);
});

it('fetches the career that cache format 1 lacks, however recent its roles', async () => {
  await device.launchProfile();

  await pressControl('Roles & Committees');

  expect(screen.getByRole('heading', { name: 'Party history' })).toBeOnTheScreen();
});
