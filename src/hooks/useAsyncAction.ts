import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  /** The last call's rejection, or null. */
  error: unknown;
  clearError: () => void;
}

/** Tracks the pending and failed states of a request that the member starts. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    await action(...actionArguments).catch(setError);
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run: runAction, isPending, error, clearError: () => setError(null) };
}
