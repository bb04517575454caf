import { parsePhoneNumbers } from '@/model/member/phoneNumbers';

it.each([
  { input: '01632 960 001 ', expected: '01632960001' },
  { input: '(01632) 960001', expected: '01632960001' },
  { input: '+44 (0)1632 960001', expected: '+441632960001' },
  { input: '01632 960001 ext. 12', expected: '01632960001' },
  { input: '960 0012', expected: null },
  { input: 'By appointment', expected: null },
])('dials $expected for $input', ({ input, expected }) => {
  expect(parsePhoneNumbers(input).map((phone) => phone.dialString)).toEqual([expected]);
});

it.each([
  { input: '01632 960001 (casework); 01632 960002 (general)', labels: ['casework', 'general'] },
  { input: 'Call: 01632 960001; Text: 01632 960002', labels: ['Call', 'Text'] },
  { input: '01632 960001 / 01632 960002', labels: [null, null] },
])('splits $input into two numbers', ({ input, labels }) => {
  expect(parsePhoneNumbers(input)).toMatchObject([
    { number: '01632 960001', label: labels[0] },
    { number: '01632 960002', label: labels[1] },
  ]);
});
