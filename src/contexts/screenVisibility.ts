import { createContext } from 'react';

/** False while another tab or an opaque screen covers this screen. */
export const ScreenVisibilityContext = createContext(true);
