import { useState, type ReactNode } from 'react';

interface Task {
  busy: boolean;
  /** Shows the sentence that the work resolves to, or its error. */
  run(work: () => Promise<string>): void;
  outcome: ReactNode;
}

export function useTask(): Task {
  const [state, setState] = useState<{ busy?: boolean; said?: string; failure?: string }>({});
  const busy = state.busy ?? false;
  return {
    busy,
    run(work) {
      setState({ busy: true, said: 'Working…' });
      work().then(
        (said) => setState({ said }),
        (error: Error) => setState({ failure: error.message }),
      );
    },
    outcome: state.failure ? (
      <p role="alert">{state.failure}</p>
    ) : (
      <p role="status" className="muted" aria-busy={busy} hidden={!state.said}>
        {state.said}
      </p>
    ),
  };
}
