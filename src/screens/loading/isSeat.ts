import type { Station } from '../../lib/aircraft/stations';

export function isSeat({ kind }: Station): boolean {
  return kind === 'pilot' || kind === 'seat';
}
