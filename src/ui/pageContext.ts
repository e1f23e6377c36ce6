import { createContext } from 'react';

/** False on a page that is only prepared, until it has been painted. What happens on sight waits for it. */
export const SeenContext = createContext(true);

/** Takes the key of the page that the control under a finger leads to, and nothing when it leaves. */
export const ExpectContext = createContext<(key?: string) => void>(() => {});
