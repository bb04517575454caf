import { createDraftUrl, createMailtoUrl, getEmailChoices } from '@/model/member/emailDraft';

const MEMBER = { displayName: 'Priya Ashworth' };
const ITEM = {
  type: 'speech',
  date: '2027-01-07',
  sourceUrl: 'https://hansard.parliament.uk/a?b=1#c',
};

it('keeps a title from adding a header', () => {
  const url = new URL(
    createDraftUrl('mp@example.org', MEMBER, { ...ITEM, title: 'A&bcc=x@example.org\r\nCc: y' }),
  );

  expect([...url.searchParams.keys()]).toEqual(['subject', 'body']);
  expect(url.searchParams.get('subject')).toBe('A&bcc=x@example.org Cc: y');
});

it('keeps an address from adding a recipient or a header', () => {
  expect(createMailtoUrl('mp@example.org,x@example.org?cc=y')).toBe(
    'mailto:mp@example.org%2Cx%40example.org%3Fcc%3Dy',
  );
});

it('keeps the whole link in the body', () => {
  const url = new URL(createDraftUrl('mp@example.org', MEMBER, { ...ITEM, title: 'Buses' }));

  expect(url.searchParams.get('body')).toContain(ITEM.sourceUrl);
});

it('offers an address once when two offices share it', () => {
  const offices = [{ emails: ['MP@example.org'] }, { emails: ['mp@example.org'] }];

  expect(getEmailChoices({ offices })).toEqual([{ address: 'MP@example.org', offices }]);
});
