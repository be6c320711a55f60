import { useState } from 'react';

/** Returns `value`, or the last defined one while `value` is undefined. */
export function useRetainedValue<Value extends object>(
  value: Value | undefined,
): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
