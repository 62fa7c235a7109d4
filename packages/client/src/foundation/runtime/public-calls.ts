import { FarmerError } from '../../api/farmer-error';
import type { ReportError } from './lifetime';

type Calls = Record<string, (...inputs: never[]) => unknown>;

/** The async methods of `Api`, written as functions that may also return at once or throw anything. */
type CallsOf<Api> = {
  [
    Name in keyof Api as Api[Name] extends (...inputs: never[]) => Promise<unknown> ? Name : never
  ]: Api[Name] extends (...inputs: infer Inputs) => Promise<infer Result>
    ? (...inputs: Inputs) => Result | Promise<Result>
    : never;
};

/** Makes each call async, and lets it fail only with a `FarmerError`. The phone's own faults are reported. */
export function publicCalls<Api>(
  report: ReportError,
  calls: CallsOf<Api>,
): Pick<Api, keyof CallsOf<Api> & keyof Api> {
  const wrapped = Object.entries(calls as Calls).map(([name, call]) => [
    name,
    async (...inputs: never[]) => {
      try {
        return await call(...inputs);
      } catch (cause) {
        const isExpected = cause instanceof FarmerError;
        if (!isExpected || cause.code === 'storage_full') report('call', cause);
        throw isExpected ? cause : new FarmerError('unexpected', { cause });
      }
    },
  ]);
  return Object.fromEntries(wrapped);
}
