export const CAMERA_MODES = ['back', 'front', 'both'] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

export const SESSION_STATUSES = [
  'counted',
  'awaiting_validation',
  'rejected',
] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const SESSION_WHENS = ['today', 'yesterday'] as const;
export type SessionWhen = (typeof SESSION_WHENS)[number];

export const REACTIONS = ['💪', '🔥', '👏', '❤️', '😂'] as const;
export type ReactionEmoji = (typeof REACTIONS)[number];

export const DUO_STATUSES = ['waiting', 'active', 'dissolved'] as const;
export type DuoStatus = (typeof DUO_STATUSES)[number];

export const FORFEIT_STATUSES = ['proposed', 'agreed', 'superseded'] as const;
export type ForfeitStatus = (typeof FORFEIT_STATUSES)[number];

export const SUBSCRIPTION_STATES = [
  'trial',
  'active',
  'grace',
  'expired',
] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export const PUSH_TYPES = ['session', 'nudge', 'sunday'] as const;
export type PushType = (typeof PUSH_TYPES)[number];

export const PUSH_ENVIRONMENTS = ['sandbox', 'production'] as const;
export type PushEnvironment = (typeof PUSH_ENVIRONMENTS)[number];

/** App Store product ids, the same in the app and on the server. */
export const PRODUCT_IDS = {
  annual: 'pro.annual',
  monthly: 'pro.monthly',
} as const;
export type Plan = keyof typeof PRODUCT_IDS;

/** A browser cannot set headers on a socket, so it offers `[LIVE_SUBPROTOCOL, token]`. */
export const LIVE_SUBPROTOCOL = 'bearer';
