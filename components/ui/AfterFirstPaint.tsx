import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

type Props = PropsWithChildren<{ meanwhile?: ReactNode }>;

/** Lets what is around it reach the screen first; its children are then drawn in slices that block no touch. */
export function AfterFirstPaint({ meanwhile = null, children }: Props): ReactNode {
  return useDeferredValue(true, false) ? children : meanwhile;
}
