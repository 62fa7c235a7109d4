import { SECOND_MS } from '@crop-pool/core';
import { useEffect, useState } from 'react';

const IDLE = { busy: false, outcome: '' };
const OUTCOME_SHOWN_MS = 15 * SECOND_MS;

export interface Task {
  busy: boolean;
  /** What the last task said, or why it failed. */
  outcome: string;
  run(task: () => Promise<string>): void;
}

export function useTask(): Task {
  const [state, setState] = useState(IDLE);
  useEffect(() => {
    if (state.busy || !state.outcome) return;
    const timer = setTimeout(() => setState(IDLE), OUTCOME_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [state]);

  return {
    ...state,
    run(task) {
      setState({ busy: true, outcome: 'Working…' });
      void task()
        .catch((error: Error) => error.message)
        .then((outcome) => setState({ busy: false, outcome }));
    },
  };
}
