import { useEffect, useState } from 'react';
import { problemCodeOf } from './problem-code';
import { useDevice } from './use-ports';
import { useProblemText } from './use-problem-text';

export interface Loaded<Value> {
  /** Undefined while loading and after a failure. */
  value: Value | undefined;
  /** The failure in the farmer's words. */
  error: string | null;
  code: string | null;
  reload(): void;
}

interface Outcome<Value> {
  load: () => Promise<Value>;
  attempt: number;
  value?: Value;
  code?: string;
}

/** Runs `load` whenever it changes, so wrap it in `useCallback`. An earlier load's answer is never shown. */
export function useLoad<Value>(load: () => Promise<Value>): Loaded<Value> {
  const device = useDevice();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    let wanted = true;
    load().then(
      (value) => wanted && setOutcome({ load, attempt, value }),
      (error: unknown) => wanted && setOutcome({ load, attempt, code: problemCodeOf(error, device) }),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt, device]);

  const latest = outcome?.load === load && outcome.attempt === attempt ? outcome : undefined;
  const code = latest?.code ?? null;
  return {
    value: latest?.value,
    code,
    error: useProblemText(code),
    reload: () => setAttempt(attempt + 1),
  };
}
