import { filterInterests, indexInterests } from '@/member/interests/interestFilter';
import { buildInterest } from './buildInterest';

function findMatches(interest, searchText) {
  const index = indexInterests([{ number: '1', name: 'Earnings', interests: [interest] }]);
  return filterInterests(index, searchText)[0].matches;
}

const GIFT = buildInterest({ DonorName: 'Siân O’Neill & Co (Eastmere F.C.)', Value: '£2,500.00' });

it.each([
  '',
  '  ',
  'sian',
  "o'neill",
  'ONEILL',
  'eastm',
  'fc eastmere',
  'and co',
  '£2,500',
  '2500',
  'the eastmere fc',
  'ｅａｓｔｍｅｒｅ',
  ' East\u200bmere\u00a0\n',
])('finds the entry for %j', (input) => {
  expect(findMatches(GIFT, input)).toHaveLength(1);
});

it.each(['mere', 'eastmere rovers', 'donorname', '250000', '🙂'])(
  'does not find the entry for %j',
  (input) => {
    expect(findMatches(GIFT, input)).toEqual([]);
  },
);

it('lists a payer with only the payments that match', () => {
  const payments = [
    buildInterest({ UltimatePayerName: 'Harbour Bank' }),
    buildInterest({ UltimatePayerName: 'Mill Press' }),
  ];
  const payer = buildInterest({ PayerName: 'Lectern Agency' }, { payments });

  expect(findMatches(payer, 'lectern harbour')).toEqual([
    { interest: payer, matchingPayments: [payments[0]] },
  ]);
});
