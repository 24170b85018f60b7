import { useState } from 'react';

/** Returns the latest non-null `value`, so that a screen keeps its content while it closes after a delete. */
export function useLastPresentValue<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
