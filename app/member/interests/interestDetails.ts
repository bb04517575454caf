import { formatLongDate } from '@/model/dates/formatDate';
import { findFlag, findText, type Interest, type InterestField } from '@/model/member/interest';
import { NOT_RECORDED } from '@/model/text/messages';

export interface DetailLine {
  label: string;
  value: string;
}

export interface DetailGroup {
  /** Null for the entry's own fields. */
  title: string | null;
  lines: DetailLine[];
}

/** What an entry adds when it is expanded. */
export interface InterestDetails {
  /** What was given, or why, in the MP's words. */
  description: string | null;
  groups: DetailGroup[];
}

const DESCRIPTION_NAMES = ['PaymentDescription', 'Purpose'];

// Every other label is the field's name, split into words.
const LABELS: Record<string, string> = {
  Appg: 'All-party parliamentary group',
  DonateeDetails: 'Details of the recipient',
  DonateePaidBy: 'How it was donated',
  DonateeType: 'Donated to',
  DonorCompanyIdentifier: 'Company number',
  DonorCompanyIdentifierSource: 'Company number from',
  DonorCompanyUrl: 'Company website',
  Donors: 'Donor',
  FamilyMemberRelationshipLevel: 'How they are related',
  FamilyRelationType: 'Relationship',
  HasSoughtAcobaAdvice: 'Consulted the Advisory Committee on Business Appointments',
  IsLand: 'Land, not a building',
  IsUltimatePayerDifferent: 'Different ultimate payer',
  JobTitle: 'Role, work or services',
  MiscellaneousInterestType: 'Type of interest',
  PayerNatureOfBusiness: 'Payer’s business',
  ReceivedDate: 'Date received',
  ReceivedEndDate: 'Received until',
  VisitLocations: 'Destination',
};

/** "IsSoleBeneficiary" gives "Sole beneficiary". */
function getLabel(name: string): string {
  const words = name.replace(/^Is(?=[A-Z])/, '').replace(/([a-z])([A-Z])/g, '$1 $2');
  return LABELS[name] ?? words.charAt(0) + words.slice(1).toLowerCase();
}

function toLines(fields: InterestField[]): DetailLine[] {
  const isDue = findFlag(fields, 'PaymentReceived') === false;
  return fields.flatMap(({ name, type, value }) => {
    const label = isDue && name === 'ReceivedDate' ? 'Date of the services' : getLabel(name);
    switch (type) {
      case 'text':
        return [{ label, value }];
      case 'date':
        return [{ label, value: formatLongDate(value) }];
      case 'flag':
        return [{ label, value: value ? 'Yes' : 'No' }];
      case 'groups':
        return [];
    }
  });
}

function toNestedGroups({ name, type, value }: InterestField): DetailGroup[] {
  if (type !== 'groups') return [];
  return value.map((fields, index) => ({
    title: value.length > 1 ? `${getLabel(name)} ${index + 1}` : getLabel(name),
    lines: toLines(fields),
  }));
}

function toRegistrationLines(interest: Interest): DetailLine[] {
  const { registeredDate, publishedDate, updatedDates, rectification } = interest;
  return [
    { label: 'Registered', value: registeredDate ? formatLongDate(registeredDate) : NOT_RECORDED },
    { label: 'Published', value: publishedDate ? formatLongDate(publishedDate) : '' },
    { label: 'Updated', value: updatedDates.map(formatLongDate).join(', ') },
    { label: 'Rectified', value: rectification ? (rectification.details ?? 'Yes') : '' },
  ].filter(({ value }) => value !== '');
}

/** Holds every field of `interest` that has a value. */
export function createInterestDetails(interest: Interest): InterestDetails {
  const descriptionName = DESCRIPTION_NAMES.find((name) => findText(interest.fields, name));
  // The summary of a miscellaneous entry is its Description field.
  const fields = interest.fields.filter(
    ({ name, value }) => name !== descriptionName && value !== interest.summary,
  );
  return {
    description: descriptionName ? findText(interest.fields, descriptionName) : null,
    groups: [
      { title: null, lines: [...toLines(fields), ...toRegistrationLines(interest)] },
      ...fields.flatMap(toNestedGroups),
    ],
  };
}
