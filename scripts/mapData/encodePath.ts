import { CUT_COMMAND } from '../../src/lib/map/mapData';

export type TilePoint = [x: number, y: number];
export type CutTest = (start: TilePoint, end: TilePoint) => boolean;

/** A minus sign separates two numbers without a space. */
function formatFollowingNumber(value: number): string {
  return value < 0 ? String(value) : ` ${value}`;
}

/** Returns relative SVG path data that starts from (0, 0), with CUT_COMMAND wherever isCut holds. */
export function encodePath(lines: TilePoint[][], isCut: CutTest): string {
  let pathData = '';
  let previous: TilePoint = [0, 0];
  let previousCommand = '';

  const appendSegment = (command: string, point: TilePoint): void => {
    const offsetX = point[0] - previous[0];
    const isImplicit = command === 'l' && previousCommand === 'l';
    pathData += isImplicit ? formatFollowingNumber(offsetX) : `${command}${offsetX}`;
    pathData += formatFollowingNumber(point[1] - previous[1]);
    previous = point;
    previousCommand = command;
  };

  for (const line of lines) {
    line.forEach((point, index) => {
      if (index === 0) {
        appendSegment('m', point);
      } else if (point[0] !== previous[0] || point[1] !== previous[1]) {
        appendSegment(isCut(previous, point) ? CUT_COMMAND : 'l', point);
      }
    });
  }
  return pathData;
}
