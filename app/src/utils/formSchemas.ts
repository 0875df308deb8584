import {
  DUO_CODE_LENGTH,
  GOAL,
  isDuoCode,
  textProblem,
} from '@workout-partner/domain';
import type {TextKind} from '@workout-partner/domain';
import {number, object, string} from 'yup';

/** A text field under the same rule that the server applies. */
export const textSchema = (kind: TextKind) =>
  string().test(kind, (text, {createError}) => {
    const message = textProblem(kind, text ?? '');
    return message === null || createError({message});
  });

export const profileSchema = object({
  displayName: textSchema('displayName'),
  weeklyGoal: number().required().integer().min(GOAL.min).max(GOAL.max),
});

export const joinSchema = object({
  code: string().test(
    'code',
    `A code has ${DUO_CODE_LENGTH} characters`,
    code => isDuoCode(code ?? ''),
  ),
});
