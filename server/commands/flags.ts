import {parseArgs} from 'node:util';
import {z} from 'zod';

export const LOOPBACK = '127.0.0.1';

export const portFlag = z
  .string()
  .refine(
    text => /^\d+$/.test(text) && Number(text) < 2 ** 16,
    'must be a number from 0 to 65535',
  )
  .transform(Number)
  .default(3000);

export const textFlag = z.string('is required').min(1, 'cannot be empty');
export const switchFlag = z.boolean().default(false);

/** Throws one error that names every input at fault. */
export const parseOrExplain = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  prefix = '',
): z.output<Schema> => {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${prefix}${issue.path.join('.')} ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
};

export const parseFlags = <Shape extends z.ZodRawShape>(
  args: string[],
  shape: Shape,
) => {
  const options = Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [
      name,
      {type: field === switchFlag ? 'boolean' : 'string'} as const,
    ]),
  );
  return parseOrExplain(
    z.object(shape),
    {...parseArgs({args, options}).values},
    '--',
  );
};
