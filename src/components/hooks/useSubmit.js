import { useState } from 'react';

/** Runs a dialog's action once at a time. It closes on success, and keeps a failure's words. */
export function useSubmit(action, onClose) {
  const [state, setState] = useState({ busy: false, problem: null });

  async function submit() {
    if (state.busy) return;
    setState({ busy: true, problem: null });
    try {
      await action();
      onClose();
    } catch (error) {
      setState({ busy: false, problem: error });
    }
  }

  return { ...state, submit, clearProblem: () => setState({ ...state, problem: null }) };
}
