import { z } from 'zod';
import { CODE_ALPHABET, FRIEND_CODE_LENGTH } from './accounts.ts';
import { idSchema, pageNearPointQuerySchema, timestampSchema } from './common.ts';

export const MAX_FRIEND_COUNT = 1000;
const MAX_INVITATION_LENGTH = 1000;

const LINK_PREFIX = 'pinecap://friends/';
const LINK_PATTERN = new RegExp(`${LINK_PREFIX}([a-z0-9-]+)`, 'i');
const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${FRIEND_CODE_LENGTH}}$`);
const HALF_CODE = `[${CODE_ALPHABET}]{${FRIEND_CODE_LENGTH / 2}}`;
const UPPER_CASE_CODE = `${HALF_CODE}[ -]?${HALF_CODE}`;
/** Requires a digit, so that no word of a sentence is taken for a code. */
const LOWER_CASE_CODE = `(?=[a-z-]*\\d)${HALF_CODE}-?${HALF_CODE}`.toLowerCase();
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b(${UPPER_CASE_CODE}|${LOWER_CASE_CODE})\\b`, 'g');
/** White space, dashes, and the invisible marks that messaging apps add to copied text. */
const SEPARATOR_PATTERN = /[\s\u00AD\u200B-\u2015\u202A-\u202E\u2060-\u2069\u2212-]/g;
/** Letters that no code contains, with the code character that each resembles. */
const CODE_CHARACTER_BY_HOMOGLYPH: Record<string, string> = {
  B: '8',
  G: '6',
  S: '5',
  U: 'V',
  Z: '2',
};

function normalizeCode(text: string): string | undefined {
  const code = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  if (!CODE_PATTERN.test(code)) return undefined;
  return code.replace(/./g, (character) => CODE_CHARACTER_BY_HOMOGLYPH[character] ?? character);
}

export function createInvitationLink(friendCode: string): string {
  return LINK_PREFIX + friendCode;
}

export function parseInvitationLink(text: string): string | undefined {
  return normalizeCode(LINK_PATTERN.exec(text)?.[1] ?? '');
}

function parseEmbeddedCode(text: string): string | undefined {
  const codes = [...new Set(text.match(EMBEDDED_CODE_PATTERN)?.map(normalizeCode))];
  return codes.length === 1 ? codes[0] : undefined;
}

/** Extracts the code from typed input, an invitation link or a pasted message. */
export function parseFriendCode(text: string): string | undefined {
  return parseInvitationLink(text) ?? normalizeCode(text) ?? parseEmbeddedCode(text);
}

export const friendCodeRequestSchema = z.object({
  friendCode: z
    .string()
    .max(MAX_INVITATION_LENGTH)
    .describe('A code in any case, with spaces or dashes, or an invitation that contains one')
    .transform(parseFriendCode)
    .pipe(z.string(`must contain a code of ${FRIEND_CODE_LENGTH} letters and digits`)),
});

/** All that one account learns about another. It must never contain `friendCode`. */
export const publicProfileSchema = z.object({ id: idSchema, name: z.string() });
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const addedFriendSchema = publicProfileSchema.extend({ wasAlreadyFriend: z.boolean() });
export type AddedFriend = z.infer<typeof addedFriendSchema>;

export const friendSchema = publicProfileSchema.extend({
  isNew: z.boolean().describe('The friend added the caller, who has not seen that yet'),
  sharedSpotCount: z.number(),
  findCount: z.number().describe('Counts only the finds that the caller may see'),
  createdAt: timestampSchema,
});
export type Friend = z.infer<typeof friendSchema>;

export const seenFriendsSchema = z.object({ ids: z.array(idSchema).min(1).max(MAX_FRIEND_COUNT) });

export const ownFriendCodeSchema = z.object({ friendCode: z.string() });
export type OwnFriendCode = z.infer<typeof ownFriendCodeSchema>;

/** A spot as a friend or a reader of the wall receives it. */
export const sharedSpotSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  ownerName: z.string(),
  name: z.string(),
  note: z.string(),
  lat: z.number(),
  lon: z.number(),
  sharedFriends: z.boolean(),
  onWall: z.boolean(),
  createdAt: timestampSchema,
});
export type SharedSpot = z.infer<typeof sharedSpotSchema>;

export const wallQuerySchema = pageNearPointQuerySchema;
export type WallQuery = z.infer<typeof wallQuerySchema>;
