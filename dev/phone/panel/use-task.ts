import { useState } from 'react';

export interface Task {
  busy: boolean;
  /** What the last task said, or why it failed. */
  outcome: string;
  run(task: () => Promise<string>): void;
}

export function useTask(): Task {
  const [state, setState] = useState({ busy: false, outcome: '' });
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
