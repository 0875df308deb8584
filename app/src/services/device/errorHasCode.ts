/** Native modules reject with an error whose `code` says why. */
export const errorHasCode = (error: unknown, code: string): boolean =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  error.code === code;
