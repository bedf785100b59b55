import { useDeferredValue } from 'react';

/** Draws its children, and later their changes, one frame after the rest of the screen. */
export const Deferred = ({ children }) => useDeferredValue(children, null);
