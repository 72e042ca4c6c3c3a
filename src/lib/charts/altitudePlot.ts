import { formatNumber } from '../units/format';
import type { Size } from './geometry';
import { createPlot, createTicks, type Domain, type Plot, type Tick } from './plot';

/** The top and bottom margins hold the axis titles. */
const MARGIN = { left: 22, top: 20, right: 8, bottom: 34 };
const MIN_TICK_SPACING = 32;
/** The hover charts end at 23,000 ft. The rest of the axis holds labels. */
const MAX_ALTITUDE_FT = 24500;

/** Returns a plot whose y axis is the pressure altitude in ft. */
export function createAltitudePlot(size: Size, xDomain: Domain, minAltitudeFt: number): Plot {
  return createPlot({ size, margin: MARGIN, xDomain, yDomain: [minAltitudeFt, MAX_ALTITUDE_FT] });
}

/** Returns ticks labelled in thousands of feet. */
export function createAltitudeTicks({ yScale }: Plot): Tick[] {
  return createTicks(yScale, MIN_TICK_SPACING, altitudeFt => formatNumber(altitudeFt / 1000));
}
