import { createContext } from 'react';

/** Multiplies the size of all text below it, in addition to the system's font scale. */
export const TextScaleContext = createContext(1);
