import { createContext } from "react";

/** Only the highlighted texts read the terms, so a keystroke does not render a whole row again. */
export const SearchTermsContext = createContext<string[]>([]);
