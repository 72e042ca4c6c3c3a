import type { ColorToken } from '../lib/theme/colors';
import { AppText } from './AppText';

interface FigureProps {
  text: string;
  unit?: string;
  /** A qualifier before the value, such as "at least". */
  prefix?: string;
  preset?: 'display' | 'result' | 'value';
  color?: ColorToken;
}

/** A large value with a small unit. */
export function Figure({ text, unit, prefix, preset = 'result', color }: FigureProps) {
  return (
    <AppText preset={preset} color={color}>
      {prefix !== undefined && (
        <AppText preset="unit" color="textSecondary">{`${prefix} `}</AppText>
      )}
      {text}
      {unit !== undefined && <AppText preset="unit" color="textSecondary">{` ${unit}`}</AppText>}
    </AppText>
  );
}
