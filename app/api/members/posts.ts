import * as v from '@badrap/valita';

import { type Client, HOSTS } from '@/api/http/client';
import {
  createEnvelopeSchema,
  createOptionalRowsSchema,
  createRowsSchema,
  optionalDate,
  requiredText,
} from '@/api/http/schemas';
import type { Post } from '@/model/member/lookup';
import { NOT_RECORDED } from '@/model/text/messages';
import { isLastInCommons, memberSchema, toMember } from './members';

const holderSchema = v.object({ member: memberSchema, endDate: optionalDate });

const postListSchema = createRowsSchema(
  createEnvelopeSchema(
    v.object({ name: requiredText, postHolders: createOptionalRowsSchema(holderSchema) }),
  ),
);

/** Without a `departmentId`, these list only the Cabinet and its shadows. */
const POST_LIST_PATHS = ['/api/Posts/GovernmentPosts', '/api/Posts/OppositionPosts'];

export async function getCabinetPosts(client: Client): Promise<Post[]> {
  const postLists = await Promise.all(
    POST_LIST_PATHS.map((path) =>
      client.fetchJson({ host: HOSTS.members, path, schema: postListSchema }),
    ),
  );
  return postLists
    .flat()
    .flatMap(({ name, postHolders }) =>
      postHolders
        .filter(({ endDate }) => endDate === null)
        .map(({ member }) => ({ name, holder: toHolder(client, member) })),
    );
}

function toHolder(client: Client, row: v.Infer<typeof memberSchema>): Post['holder'] {
  return isLastInCommons(row)
    ? { house: 'commons', member: toMember(client, row) }
    : { house: 'lords', displayName: row.nameDisplayAs ?? NOT_RECORDED };
}
