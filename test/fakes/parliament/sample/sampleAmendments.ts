import type { AmendmentRecord } from '../records/bill';
import { SAMPLE_MEMBER_IDS as IDS } from '../sampleMemberIds';

/** What the Bills API holds, by the title of the division on it. */
export const SAMPLE_AMENDMENTS: Record<string, AmendmentRecord> = {
  'Bus Services Bill Report Stage: New Clause 4': {
    marshalledNumber: 'NC4',
    heading: 'Evening services in rural areas',
    lines: [
      '(1) Each local transport authority must, within 12 months of the passing of this Act, assess the need for local bus services after 7pm in each settlement in its area that has fewer than 5,000 residents.',
      '(2) An assessment under subsection (1) must have regard to—',
      '(a) journeys to and from work, education and hospital, and',
      '(b) the views of parish councils and community transport operators.',
      '(3) The authority must publish the assessment, and repeat it every three years.”',
    ],
    explanatoryText:
      'This new clause would require local transport authorities to assess the need for bus services after 7pm in places with fewer than 5,000 residents.',
    sponsorId: IDS.sittingSmith,
  },
  'Bus Services Bill Report Stage: New Clause 2': {
    marshalledNumber: 'NC2',
    heading: 'Review of the fare cap',
    lines: [
      'The Secretary of State must, within six months of the passing of this Act, lay before Parliament a review of the effect of the fare cap on passenger numbers.”',
    ],
    explanatoryText:
      'This new clause would require a review of the effect of the fare cap on passenger numbers.',
    sponsorId: IDS.veteran,
  },
  'Social Care Workforce Bill Committee: Amendment 17': {
    marshalledNumber: '17',
    lines: [
      'Clause 6, page 4, line 12, at end insert—',
      '“(3A) Time spent travelling between visits is working time for the purposes of this section.”',
    ],
    explanatoryText:
      'This amendment would count the time that care workers spend travelling between visits as working time.',
    sponsorId: IDS.accented,
  },
  'Public Libraries Bill Report Stage: New Clause 2': {
    marshalledNumber: 'NC2',
    heading:
      'Duty to consult before closing a mobile library service or reducing its hours in a rural or island community',
    lines: [
      '(1) A library authority must consult residents for at least 12 weeks before it closes a mobile library service or reduces its hours.',
      '(2) The authority must publish the responses, and its reasons for the decision.”',
    ],
    sponsorId: IDS.longName,
  },
  'Finance Bill Report Stage: Amendment 31': {
    marshalledNumber: '31',
    lines: ['Page 18, line 3, leave out Clause 22'],
    sponsorId: IDS.veteran,
  },
  'Finance Bill Report Stage: New Clause 7': {
    marshalledNumber: 'NC7',
    heading: 'Effect of duty changes on small cider makers',
    lines: [
      'The Chancellor of the Exchequer must publish an assessment of the effect of section 41 on small cider makers.”',
    ],
    explanatoryText:
      'This new clause would require an assessment of the effect of alcohol duty changes on small cider makers.',
    sponsorId: IDS.saintSeat,
  },
  'Courts (Remote Hearings) Bill Committee: New Schedule 1': {
    marshalledNumber: 'NS1',
    heading: 'Hearings that must be held in person',
    lines: ['(1) A trial before a jury.', '(2) A hearing at which a party has no legal adviser.”'],
    explanatoryText: 'This new schedule lists the hearings that could not be held remotely.',
    sponsorId: IDS.noInterests,
  },
};
