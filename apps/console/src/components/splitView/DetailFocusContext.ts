import { createContext } from 'react';

/** Moves focus to the detail pane. A control calls it when its action unmounts it. */
export const DetailFocusContext = createContext<() => void>(() => undefined);
