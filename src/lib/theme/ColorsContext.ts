import { createContext, useContext } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

export function useIsDark(): boolean {
  return useColors() === DARK_COLORS;
}
