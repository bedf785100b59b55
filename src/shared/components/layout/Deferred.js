import { useDeferredValue } from 'react';

/** Draws its children, and later their changes, just after what is in view. */
export const Deferred = ({ children }) => useDeferredValue(children, null);
