import { getOfficeNumbers, isTextNumber, parsePhoneNumbers } from '@/model/member/phoneNumbers';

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

it.each([
  { input: 'Text: 07700 900001', expected: true },
  { input: '07700 900001 (SMS only)', expected: true },
  { input: 'Text or call: 07700 900001', expected: false },
  { input: 'Textphone: 01632 960001', expected: false },
  { input: '07700 900001', expected: false },
])('reads $input as a text number: $expected', ({ input, expected }) => {
  expect(parsePhoneNumbers(input).map(isTextNumber)).toEqual([expected]);
});

it.each([
  { input: 'Text number only - 07700 900001', expected: ['01632960001', '07700900001'] },
  { input: 'Text the office for an appointment.', expected: ['01632960001'] },
  { input: 'Out of hours: 01632 960002', expected: ['01632960001'] },
])('gives $expected for an office with the note $input', ({ input, expected }) => {
  const numbers = getOfficeNumbers({ phones: parsePhoneNumbers('01632 960001'), notes: input });

  expect(numbers.map(({ dialString }) => dialString)).toEqual(expected);
});
