import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import {
  createEnvelopeSchema,
  createRowsSchema,
  optionalFlag,
  optionalMultilineText,
  optionalText,
} from '@/api/http/schemas';
import { parsePhoneNumbers } from '@/model/member/phoneNumbers';
import type { ContactDetails, ContactPoint, Website } from '@/model/member/profile';
import { isWebUrl } from '@/model/recordUrls';
import { NOT_RECORDED } from '@/model/text/messages';

const contactRowSchema = v.object({
  type: optionalText,
  typeId: v.number(),
  isWebAddress: optionalFlag,
  notes: optionalMultilineText,
  line1: optionalText,
  line2: optionalText,
  line3: optionalText,
  line4: optionalText,
  line5: optionalText,
  postcode: optionalText,
  phone: optionalMultilineText,
  email: optionalText,
  website: optionalText,
});

const contactSchema = createEnvelopeSchema(createRowsSchema(contactRowSchema));

type ContactRow = v.Infer<typeof contactRowSchema>;

const OFFICE_KINDS_BY_TYPE_ID: Record<number, ContactPoint['kind']> = {
  1: 'parliamentary',
  4: 'constituency',
};

const PLACEHOLDER_LINE = /^(constituency|ministerial|parliamentary) office$/i;
const SCHEMELESS_URL = /^([a-z\d-]+\.)+[a-z]{2,}([/?#]|$)/i;

export async function getContactDetails(client: Client, memberId: number): Promise<ContactDetails> {
  const path = `/api/Members/${memberId}/Contact`;
  const rows = await client.fetchJson({ host: HOSTS.members, path, schema: contactSchema });
  const websites = rows.flatMap((row) => toWebsite(row) ?? []);
  return {
    offices: rows.filter((row) => !row.isWebAddress).map(toOffice),
    websites: removeDuplicates(websites, (website) => website.url),
  };
}

function toOffice(row: ContactRow): ContactPoint {
  const addressLines = [row.line1, row.line2, row.line3, row.line4, row.line5, row.postcode].filter(
    (line) => line !== null && !PLACEHOLDER_LINE.test(line),
  );
  return {
    kind: OFFICE_KINDS_BY_TYPE_ID[row.typeId] ?? 'other',
    name: row.type ?? NOT_RECORDED,
    emails: (row.email ?? '').split(/[\s;,]+/).filter((word) => word.includes('@')),
    phones: parsePhoneNumbers(row.phone ?? ''),
    address: addressLines.join('\n') || null,
    notes: row.notes,
  };
}

// An office row can name a site too, such as its enquiry form.
function toWebsite(row: ContactRow): Website | null {
  const address = (row.isWebAddress ? row.line1 : row.website) ?? '';
  const url = SCHEMELESS_URL.test(address) ? `https://${address}` : address;
  return isWebUrl(url) ? { name: row.type ?? NOT_RECORDED, url } : null;
}
