import {z} from 'zod';
import {tidyDuoCode} from '../duoCode';
import {DUO_STATUSES, FORFEIT_STATUSES} from '../vocabulary';
import {
  personSchema,
  subscriptionSchema,
  trophySchema,
  userSchema,
} from './account';
import {sessionSchema} from './feed';
import {textField} from './fields';

export const duoSchema = z.object({
  id: z.string(),
  code: z.string().nullable(),
  status: z.enum(DUO_STATUSES),
  memberIds: z.array(z.string()),
  timezone: z.string(),
  streakWeeks: z.int(),
  bestStreak: z.int(),
  pro: z.boolean(),
  proUntil: z.string().nullable(),
  proPayerId: z.string().nullable(),
  rewardText: z
    .string()
    .nullable()
    .describe('Null while the duo is free; the text is kept'),
  activatedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Duo = z.infer<typeof duoSchema>;

export const joinSchema = z.object({
  code: z.string().max(64).overwrite(tidyDuoCode).min(1, 'is required'),
});
export const rewardChangeSchema = z.object({text: textField('reward')});
export const proposalSchema = z.object({text: textField('forfeit')});

export const memberSchema = personSchema.extend({
  goal: z.int(),
  pendingGoal: z.int().nullable(),
  done: z.int(),
  days: z.array(z.string()).describe('The days counted this week'),
});
export type Member = z.infer<typeof memberSchema>;

const forfeitSchema = z.object({
  id: z.string(),
  text: z.string(),
  proposedBy: z.string(),
  status: z.enum(FORFEIT_STATUSES),
  effectiveWeek: z
    .string()
    .describe('For a proposal, the week it would start if accepted now'),
});
export type Forfeit = z.infer<typeof forfeitSchema>;

export const forfeitsSchema = z.object({
  current: forfeitSchema.nullable().describe('At stake this week'),
  next: forfeitSchema.nullable().describe('Agreed, and starting next week'),
  proposal: forfeitSchema.nullable(),
});
export type Forfeits = z.infer<typeof forfeitsSchema>;

const weekSchema = z.object({
  isoWeek: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
});
export type Week = z.infer<typeof weekSchema>;

export const homeSchema = z.object({
  now: z.string(),
  me: userSchema,
  duo: duoSchema.nullable(),
  version: z
    .int()
    .describe(
      "The duo's change counter that this answer reflects; 0 without a duo",
    ),
  week: weekSchema.nullable().describe('Null until the duo is active'),
  members: z.array(memberSchema),
  forfeits: forfeitsSchema,
  lastClosedWeek: z.string().nullable(),
  partnerPhoto: sessionSchema
    .nullable()
    .describe("The partner's latest session with a photo"),
  subscriptions: z
    .array(subscriptionSchema)
    .describe("The caller's and the partner's, expired ones too"),
});
export type Home = z.infer<typeof homeSchema>;

export const weekSummarySchema = z.object({
  isoWeek: z.string(),
  settled: z.boolean(),
  settlesAt: z.string(),
  forfeit: z.object({id: z.string(), text: z.string()}).nullable(),
  streakBefore: z.int(),
  streakWeeks: z.int(),
  results: z.array(
    z.object({
      userId: z.string(),
      displayName: z.string(),
      goal: z.int(),
      done: z.int(),
      met: z.boolean(),
      forfeitId: z.string().nullable().describe('Set when this member owes it'),
      forfeitDone: z.boolean(),
    }),
  ),
  trophies: z
    .array(trophySchema)
    .describe('Earned that week by either member; empty for a free duo'),
  previousWeek: z.string().nullable(),
});
export type WeekSummary = z.infer<typeof weekSummarySchema>;

export const pastDuosSchema = z.object({
  duos: z.array(
    z.object({
      id: z.string(),
      timezone: z.string(),
      members: z.array(personSchema),
      bestStreak: z.int(),
      lastClosedWeek: z.string().nullable(),
      activatedAt: z.string(),
      dissolvedAt: z.string(),
    }),
  ),
});
export type PastDuos = z.infer<typeof pastDuosSchema>;
export type PastDuo = PastDuos['duos'][number];
