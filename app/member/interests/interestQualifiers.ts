import { formatLongDate } from '@/model/dates/formatDate';
import {
  findDate,
  findFlag,
  findText,
  type Interest,
  type InterestField,
} from '@/model/member/interest';

const PAYMENT_PERIODS: Record<string, string> = {
  Weekly: 'Per week',
  Monthly: 'Per month',
  Quarterly: 'Per quarter',
  Yearly: 'Per year',
};

// The register has no field for a returned gift, a loan, instalments or a share passed on.
const QUALIFYING_WORDS =
  /\b(returned|repaid|refunded|reimbursed|loans?|instalments?|(a|per) (month|year)|passed on|proportion|in lieu)\b/i;

/** Returns the MP's own words about a payment where they change what its amount means. */
export function getQualifyingQuotes(fields: InterestField[]): string[] {
  return ['PaymentDescription', 'DonateeDetails']
    .flatMap((name) => findText(fields, name) ?? [])
    .filter((text) => QUALIFYING_WORDS.test(text))
    .map((text) => `“${text}”`);
}

/** Returns what must stay beside the amount of `interest` while it is collapsed. */
export function getQualifiers({ fields, rectification }: Interest): string[] {
  const regularity = findText(fields, 'RegularityOfPayment');
  const endDate = findDate(fields, 'EndDate');
  const ultimatePayerName = findText(fields, 'UltimatePayerName') ?? 'not named';
  return [
    regularity && (PAYMENT_PERIODS[regularity] ?? regularity),
    findFlag(fields, 'PaymentReceived') === false && 'Expected when registered',
    findText(fields, 'PaymentType') === 'In kind' && 'In kind',
    findFlag(fields, 'IsPaymentDonated') && 'Donated onward',
    findFlag(fields, 'IsSoleBeneficiary') === false && 'Not the sole beneficiary',
    findText(fields, 'DonationSource')?.startsWith('(a)') &&
      'Received by or through a party organisation',
    findFlag(fields, 'IsUltimatePayerDifferent') && `Ultimate payer: ${ultimatePayerName}`,
    endDate && `Until ${formatLongDate(endDate)}`,
    rectification && 'Rectified',
  ].filter((qualifier) => typeof qualifier === 'string');
}
