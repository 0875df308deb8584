import {z} from 'zod';
import {GOAL, PLACES} from '../limits';
import {
  PUSH_ENVIRONMENTS,
  PUSH_TYPES,
  SUBSCRIPTION_STATES,
} from '../vocabulary';
import {TROPHY_KINDS} from '../trophies';
import {textField, zoneField} from './fields';

const notificationTogglesSchema = z.object({
  session: z.boolean(),
  nudge: z.boolean(),
  sunday: z.boolean(),
  place: z.boolean(),
});
export type NotificationToggles = z.infer<typeof notificationTogglesSchema>;

export const personSchema = z.object({
  id: z.string(),
  displayName: z
    .string()
    .describe('Empty before onboarding and after account deletion'),
  avatarKey: z.string().nullable().describe('A photo key'),
  avatarUrl: z.string().nullable().describe('The path that serves avatarKey'),
});
export type Person = z.infer<typeof personSchema>;

export const userSchema = personSchema.extend({
  weeklyGoal: z.int(),
  pendingGoal: z
    .int()
    .nullable()
    .describe('Replaces weeklyGoal when the week closes'),
  timezone: z.string(),
  notifications: notificationTogglesSchema,
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const signInSchema = z.object({
  identityToken: z.string().min(1),
  nonce: z
    .string()
    .nullish()
    .describe('The raw nonce; the token holds its SHA-256'),
  authorizationCode: z.string().nullish(),
});
export type SignIn = z.input<typeof signInSchema>;

export const signedInSchema = z.object({token: z.string(), user: userSchema});
export type SignedIn = z.infer<typeof signedInSchema>;

export const profileChangeSchema = z
  .object({
    displayName: textField('displayName'),
    weeklyGoal: z.int().min(GOAL.min).max(GOAL.max),
    timezone: zoneField,
    notifications: notificationTogglesSchema.partial(),
  })
  .partial();
export type ProfileChange = z.input<typeof profileChangeSchema>;

export const accountDeletedSchema = z.object({
  appleRevoked: z
    .boolean()
    .describe(
      'False when the member has to stop using Apple ID with the app in Settings',
    ),
});
export type AccountDeleted = z.infer<typeof accountDeletedSchema>;

export const pushDeviceSchema = z.object({
  token: z
    .string()
    .regex(/^[0-9a-f]{16,200}$/i, 'must be a hex APNs token')
    .toLowerCase(),
  environment: z.enum(PUSH_ENVIRONMENTS),
});
export type PushDevice = z.input<typeof pushDeviceSchema>;

export const pushPayloadSchema = z.object({
  type: z.enum(PUSH_TYPES),
  title: z.string(),
  body: z.string(),
  sessionId: z.string().optional(),
  expiresAt: z
    .string()
    .optional()
    .describe('Not worth delivering after this time'),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const placeChangeSchema = z.object({
  label: textField('placeLabel'),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type PlaceChange = z.input<typeof placeChangeSchema>;

export const placeSchema = z.object({
  id: z.string(),
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.literal(PLACES.radiusM),
});
export type Place = z.infer<typeof placeSchema>;

export const placesSchema = z.object({places: z.array(placeSchema)});
export type Places = z.infer<typeof placesSchema>;

export const trophySchema = z.object({
  userId: z.string(),
  kind: z.enum(TROPHY_KINDS),
  earnedAt: z.string(),
});
export type Trophy = z.infer<typeof trophySchema>;

export const trophiesSchema = z.object({
  trophies: z.array(trophySchema).describe('Those that the caller has earned'),
});
export type Trophies = z.infer<typeof trophiesSchema>;

export const purchaseSchema = z.object({transaction: z.string().min(1)});
export type Purchase = z.input<typeof purchaseSchema>;

export const subscriptionSchema = z.object({
  payerUserId: z.string(),
  productId: z.string(),
  state: z.enum(SUBSCRIPTION_STATES),
  expiresAt: z.string(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
