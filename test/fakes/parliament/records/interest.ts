import type { CalendarDate } from '@/model/dates/calendarDate';
import { formatLongDate } from '@/model/dates/formatDate';
import { getCyclicItem } from '../hash';

/** By the API's field names. A number is an amount in pounds, and `YYYY-MM-DD` is a date. */
export interface InterestFields {
  [name: string]: string | number | boolean | null | InterestFields[];
}

export interface InterestRecord {
  categoryNumber: string;
  summary: string;
  /** The date of registration and of publication. */
  date: CalendarDate;
  updatedDate?: CalendarDate;
  rectifiedDetails?: string;
  fields: InterestFields;
  payments?: InterestRecord[];
}

function formatPounds(value: number): string {
  return `£${value.toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

/** A donation (category 2) or a gift (3 or 5). */
export function buildDonation(
  categoryNumber: string,
  donorName: string,
  value: number,
  date: CalendarDate,
  fields: InterestFields = {},
): InterestRecord {
  return {
    categoryNumber,
    summary: `${donorName} - ${formatPounds(value)}`,
    date,
    fields: {
      PaymentType: 'Monetary',
      PaymentDescription: null,
      Value: value,
      ReceivedDate: date,
      IsSoleBeneficiary: true,
      DonorName: donorName,
      DonorPublicAddress: null,
      DonorStatus: 'Company',
      ...fields,
    },
  };
}

export function buildPayment(
  value: number,
  date: CalendarDate,
  fields: InterestFields = {},
): InterestRecord {
  return {
    categoryNumber: '1.1',
    summary: `Payment received on ${formatLongDate(date)} - ${formatPounds(value)}`,
    date,
    fields: {
      PaymentReceived: true,
      ReceivedDate: date,
      PaymentType: 'Monetary',
      Value: value,
      ...fields,
    },
  };
}

/** `payments` are newest first. The payer is registered with the oldest. */
export function buildPayer(
  work: string,
  name: string,
  address: string,
  payments: InterestRecord[],
): InterestRecord {
  return {
    categoryNumber: '1',
    summary: `${work} - ${name}`,
    date: getCyclicItem(payments, payments.length - 1).date,
    fields: { JobTitle: work, StartDate: null, PayerName: name, PayerPublicAddress: address },
    payments,
  };
}
