/** A row of a catalog file that is reported and skipped. Any other error stops the load. */
export class InvalidRowError extends Error {
  name = 'InvalidRowError';
}
