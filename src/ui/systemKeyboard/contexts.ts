import { createContext } from 'react';

/** The height of the screen's footer, which stays between its content and the system keyboard. */
export const FooterHeightContext = createContext(0);

/** False in a dialog whose window cannot open the system keyboard yet. */
export const IsWindowFocusedContext = createContext(true);
