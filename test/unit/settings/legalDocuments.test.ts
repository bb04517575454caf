import { createLegalDocuments } from '@/settings/legalDocuments';

function findPublisherText(publisher, documentName = 'privacy') {
  const { sections } = createLegalDocuments(publisher)[documentName];
  return sections.find(({ heading }) => heading === 'Who we are')?.text;
}

it.each([
  {
    input: { name: 'Example Ltd', contact: 'privacy@example.org' },
    expected: 'Backbench is published by Example Ltd.\nContact: privacy@example.org',
  },
  {
    input: { name: 'Example Ltd.', contact: '' },
    expected: 'Backbench is published by Example Ltd.',
  },
  {
    input: { name: '', contact: ' privacy@example.org' },
    expected: 'Contact: privacy@example.org',
  },
])('shows the publisher fields that are set in $input', ({ input, expected }) => {
  expect(findPublisherText(input)).toBe(expected);
});

it('has no publisher section while both fields are blank', () => {
  expect(findPublisherText({ name: ' ', contact: '' })).toBeUndefined();
});

it('names the publisher in the terms of use too', () => {
  expect(findPublisherText({ name: 'Example Ltd', contact: '' }, 'terms')).toContain('Example Ltd');
});
