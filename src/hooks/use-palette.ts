import { createContext, use } from 'react';

import { PALETTES, type Palette, type Scheme } from '@/theme/palette';

export const SchemeContext = createContext<Scheme>('light');

/** For what takes no class name: icons, drawings and native controls. */
export function usePalette(): Palette {
	return PALETTES[use(SchemeContext)];
}
