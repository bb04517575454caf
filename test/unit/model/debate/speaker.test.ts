import { parseAttribution } from '@/model/debate/speaker';

it.each([
  { input: 'Ann Lee (Tarn) (Lab/Co-op)', expected: ['Ann Lee', 'Tarn · Lab/Co-op'] },
  { input: 'Ann Lee (Richmond (Yorks)) (Con)', expected: ['Ann Lee', 'Richmond (Yorks) · Con'] },
  { input: 'Ann Lee (Tarn) (LD) [V]', expected: ['Ann Lee', 'Tarn · LD'] },
  { input: 'Sir Bob Roe (in the Chair)', expected: ['Sir Bob Roe', 'in the Chair'] },
  { input: 'The Minister for Care (Bob Roe)', expected: ['Bob Roe', 'The Minister for Care'] },
  { input: 'The Minister (Wales) (Bob Roe)', expected: ['Bob Roe', 'The Minister (Wales)'] },
  { input: 'Madam Deputy Speaker (Ann Lee)', expected: ['Ann Lee', 'Madam Deputy Speaker'] },
  { input: 'The Chair', expected: ['The Chair', null] },
])('parses $input', ({ input, expected: [name, detail] }) => {
  expect(parseAttribution(input)).toEqual({ name, detail });
});
