import { useRef, useState } from 'react';
import { problemCodeOf } from './problem-code';
import { useDevice } from './use-ports';
import { useProblemText } from './use-problem-text';

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run(...args: Args): void;
  busy: boolean;
  /** The last failure in the farmer's words. */
  error: string | null;
  code: string | null;
  reset(): void;
}

export function useAction<Args extends unknown[]>(work: (...args: Args) => unknown): Action<Args> {
  const device = useDevice();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [code, setCode] = useState<string | null>(null);

  async function attempt(args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setCode(null);
    try {
      await work(...args);
    } catch (error) {
      setCode(problemCodeOf(error, device));
    }
    running.current = false;
    setBusy(false);
  }

  return {
    run: (...args) => void attempt(args),
    busy,
    code,
    error: useProblemText(code),
    reset: () => setCode(null),
  };
}
