import { createContext } from 'react';

/** The names of the enclosing Form's fields that are on the screen and can show an error. */
export const MountedFieldsContext = createContext(new Set<string>());
