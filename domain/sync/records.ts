import {bboxSchema} from '@skyperch/domain/geo/coordinates';
import {isoTimeSchema} from '@skyperch/domain/time';
import {viewerStateSchema} from '@skyperch/domain/viewerState';
import * as z from 'zod';

const MOST_NAME_CHARACTERS = 40;
const MOST_NAME_CODE_UNITS = 16 * MOST_NAME_CHARACTERS;

// What a reader counts as one character: a flag, or a letter or emoji with all that attaches to it. Hermes has no Intl.Segmenter.
const CHARACTER = /\p{Regional_Indicator}{2}|\P{M}(?:\p{M}|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic}|\p{Cf})*/gu;

export const nameSchema = z
  .string('Enter a name')
  .overwrite(text => text.replace(/[\t\r\n]+/g, ' ').trim())
  .regex(/[^\s\p{Cf}]/u, 'Enter a name')
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'A name cannot hold control characters')
  .refine(name => name.length <= MOST_NAME_CODE_UNITS && (name.match(CHARACTER) ?? []).length <= MOST_NAME_CHARACTERS, `Use ${MOST_NAME_CHARACTERS} characters or fewer`);

/** Cuts a suggested name down to one that can be saved. */
export function shortenName(name: string): string {
  return (name.match(CHARACTER) ?? []).slice(0, MOST_NAME_CHARACTERS).join('').trim();
}

export const recordIdSchema = z.guid('expected a UUID').toLowerCase();

const recordSchema = z.object({
  id: recordIdSchema,
  /** Set by the server to the caller, whatever was sent. */
  userId: z.string().nullish(),
  name: nameSchema,
  updatedAt: isoTimeSchema,
  deleted: z.boolean().default(false),
});
export type SyncedRecord = z.infer<typeof recordSchema>;

export const favoriteSchema = viewerStateSchema.extend({
  ...recordSchema.shape,
  /** If true, the camera fits the view, and `center` and `zoom` are ignored. */
  fitted: z.boolean().optional(),
  position: z.int(),
  /** Orders favorites that share a position. */
  rank: z
    .string()
    .regex(/^[0-9a-f]{1,500}$/, 'expected hexadecimal digits')
    .optional(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const regionSchema = recordSchema.extend({bbox: bboxSchema});
export type CustomRegion = z.infer<typeof regionSchema>;

export interface RecordTypes {
  favorites: Favorite;
  regions: CustomRegion;
}
export type RecordKind = keyof RecordTypes;

export const RECORD_KINDS: RecordKind[] = ['favorites', 'regions'];
export const RECORD_SCHEMAS: {[Kind in RecordKind]: z.ZodType<RecordTypes[Kind]>} = {favorites: favoriteSchema, regions: regionSchema};

export const changesSchema = z.object({favorites: z.array(favoriteSchema), regions: z.array(regionSchema), syncedAt: isoTimeSchema, serverTime: isoTimeSchema});
export type Changes = z.infer<typeof changesSchema>;
