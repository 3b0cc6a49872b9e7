import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Lets what is above it reach the screen before its children are worked out. */
export function AfterFirstPaint({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
