import type {IconName} from '../../components';

const ICONS = new Map<string, IconName>([
  ['Gym', 'dumbbell'],
  ['Running', 'run'],
  ['Cycling', 'bike'],
  ['Swimming', 'swim'],
  ['Yoga', 'yoga'],
  ['Team sport', 'account-group'],
  ['Walking', 'walk'],
  ['Hiking', 'hiking'],
  ['Football', 'soccer'],
  ['Basketball', 'basketball'],
  ['Tennis', 'tennis'],
  ['Climbing', 'carabiner'],
  ['Dancing', 'dance-ballroom'],
  ['Boxing', 'boxing-glove'],
  ['Rowing', 'rowing'],
]);

export const sportIcon = (sport: string): IconName =>
  ICONS.get(sport) ?? 'arm-flex';

/** The member's recent sports, then the rest of the list. It is never empty. */
export const sportsInOrder = (recent: readonly string[]): string[] => [
  ...new Set([...recent, ...ICONS.keys()]),
];

/** A typed sport takes the spelling of a known one, so that "gym" does not become a second Gym. */
export const knownSpelling = (
  typed: string,
  known: readonly string[],
): string =>
  known.find(sport => sport.toLowerCase() === typed.trim().toLowerCase()) ??
  typed.trim();
