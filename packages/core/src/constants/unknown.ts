/** Stands for a stage, status or kind that only a newer server knows. */
export const UNKNOWN = 'unknown';
export type Unknown = typeof UNKNOWN;
