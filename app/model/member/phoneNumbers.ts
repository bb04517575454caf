import { collapseWhitespace } from '@/model/text/whitespace';
import type { ContactPoint, PhoneNumber } from './profile';

const NUMBER_PATTERN = /(\+|\((?=\d+\)))?\d[\d ()-]{5,}\d/;
const DIAL_STRING_PATTERN = /^(0\d{9,10}|\+\d{10,14})$/;
const TEXT_LABEL_PATTERN = /^(text|sms)\b(?!.*\b(call|phone|relay))/i;

/** Parses a free-text field such as "01632 960001 (casework); Text: 07700 900001". */
export function parsePhoneNumbers(text: string): PhoneNumber[] {
  return text
    .split(/[;\r\n]|(?:[/,]|\bor\b)(?=\s*[+0]\d{2})/)
    .map(collapseWhitespace)
    .filter(Boolean)
    .map(parsePhoneNumber);
}

/** True where the record labels the number as one for text messages. */
export function isTextNumber({ label }: PhoneNumber): boolean {
  return TEXT_LABEL_PATTERN.test(label ?? '');
}

/** Returns the office's numbers, with any that its notes give for text messages. */
export function getOfficeNumbers({ phones, notes }: ContactPoint): PhoneNumber[] {
  const textNumbers = parsePhoneNumbers(notes ?? '').filter(
    (phone) => phone.dialString && isTextNumber(phone),
  );
  const otherNumbers = phones.filter(({ dialString }) =>
    textNumbers.every((textNumber) => textNumber.dialString !== dialString),
  );
  return [...otherNumbers, ...textNumbers];
}

function parsePhoneNumber(text: string): PhoneNumber {
  const number = NUMBER_PATTERN.exec(text)?.[0];
  if (!number) return { number: text, label: null, dialString: null };

  const label = collapseWhitespace(text.replace(number, ' ').replace(/[()]|:(?!\d)/g, ' '));
  // In "+44 (0)20", the 0 is dialled only without the country code.
  const digits = number.replace('(0)', number.startsWith('+') ? '' : '0').replace(/[^\d+]/g, '');
  return {
    number,
    label: label || null,
    dialString: DIAL_STRING_PATTERN.test(digits) ? digits : null,
  };
}
