import {z} from 'zod';
import {
  CAMERA_MODES,
  REACTIONS,
  SESSION_STATUSES,
  SESSION_WHENS,
} from '../vocabulary';
import {idField, instantField, textField} from './fields';

const itemSchema = z.object({
  id: z.string(),
  duoId: z.string(),
  userId: z.string(),
  createdAt: z.string().describe('When the server stored it'),
  position: z
    .int()
    .describe('Order in the feed: higher is newer, and it never changes'),
  version: z
    .int()
    .describe(
      "The duo's change counter at this item's last change: the higher copy wins",
    ),
});

export const sessionSchema = itemSchema.extend({
  type: z.literal('session'),
  day: z.string().describe("The day it counts for, in the duo's zone"),
  sport: z.string(),
  cameraMode: z.enum([...CAMERA_MODES, 'none']),
  photoKey: z.string().nullable(),
  photoWidth: z.int().nullable(),
  photoHeight: z.int().nullable(),
  thumbHash: z.string().nullable().describe('Base64'),
  caption: z.string().nullable(),
  status: z.enum(SESSION_STATUSES),
  validatedBy: z.string().nullable(),
  loggedAt: z.string(),
  extra: z.boolean().describe('Another session already counts for that day'),
  late: z.boolean().describe('It arrived after its week had settled'),
  reactions: z.array(z.object({userId: z.string(), emoji: z.enum(REACTIONS)})),
});
export type Session = z.infer<typeof sessionSchema>;

/** The answer to repeating a write whose item has since been deleted. */
const deletedSchema = z.object({id: z.string(), deleted: z.literal(true)});

export const loggedSessionSchema = z.union([sessionSchema, deletedSchema]);
export type LoggedSession = z.infer<typeof loggedSessionSchema>;

const messageSchema = itemSchema.extend({
  type: z.literal('message'),
  text: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

export const postedMessageSchema = z.union([messageSchema, deletedSchema]);
export type PostedMessage = z.infer<typeof postedMessageSchema>;

const feedItemSchema = z.discriminatedUnion('type', [
  sessionSchema,
  messageSchema,
]);
export type FeedItem = z.infer<typeof feedItemSchema>;

const sessionDetailsSchema = z.object({
  duoId: idField,
  sport: textField('sport'),
  caption: textField('caption').nullish(),
  loggedAt: instantField,
  when: z.enum(SESSION_WHENS),
});

export const photoSessionSchema = sessionDetailsSchema.extend({
  cameraMode: z.enum(CAMERA_MODES),
  thumbHash: z
    .string()
    .regex(/^[\w+/=-]{1,64}$/, 'must be a ThumbHash in base64')
    .nullish(),
});
export type PhotoSession = z.input<typeof photoSessionSchema>;

export const honourSessionSchema = sessionDetailsSchema.extend({id: idField});
export type HonourSession = z.input<typeof honourSessionSchema>;

export const newMessageSchema = z.object({
  id: idField,
  duoId: idField,
  text: textField('message'),
});
export type NewMessage = z.input<typeof newMessageSchema>;

// Keyboards differ on whether the heart carries its variation selector.
const bare = (emoji: string): string => emoji.trim().replace('\ufe0f', '');

export const reactionChangeSchema = z.object({
  emoji: z.preprocess(
    typed =>
      REACTIONS.find(
        emoji => typeof typed === 'string' && bare(emoji) === bare(typed),
      ) ?? typed,
    z.enum(REACTIONS).nullable(),
  ),
});
export type ReactionChange = z.output<typeof reactionChangeSchema>;

export const feedQuerySchema = z
  .object({
    since: z.string().max(200),
    before: z.string().max(200),
    duoId: idField.describe('A former duo, for its read-only history'),
  })
  .partial()
  .refine(
    query => query.since === undefined || query.before === undefined,
    'give since or before, not both',
  );

export const feedPageSchema = z.object({
  items: z.array(feedItemSchema),
  cursor: z.string(),
  version: z.int().describe("The duo's change counter that `cursor` stands at"),
  older: z.string().nullable(),
  olderNeedsPro: z
    .boolean()
    .describe('The feed ends here only because the duo is on the free tier'),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const feedChangesSchema = z.object({
  items: z.array(feedItemSchema),
  removed: z.array(z.string()),
  cursor: z.string(),
  version: z.int().describe("The duo's change counter that `cursor` stands at"),
  more: z.boolean(),
});
export type FeedChanges = z.infer<typeof feedChangesSchema>;
