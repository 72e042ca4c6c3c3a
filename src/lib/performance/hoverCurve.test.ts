import { range } from 'es-toolkit';
import { PERFORMANCE_TABLES } from '../aircraft/performanceTables';
import { getDensityAltitudeFt, getIsaDeviationC } from './atmosphere';
import { sampleHoverCurve } from './hoverCurve';

const HOVER_TABLES = Object.values(PERFORMANCE_TABLES).flatMap(({ ige, oge }) => [ige, oge]);

describe.each(HOVER_TABLES)('$id', table => {
  const curves = range(-40, 60, 10).map(oatC => sampleHoverCurve(table, oatC));

  test('no sample is a support node', () => {
    const supportNodes = curves
      .flat()
      .filter(
        sample =>
          sample.weightKg > table.maxValue ||
          getIsaDeviationC(sample) > 35 ||
          getDensityAltitudeFt(sample) > 23700,
      );

    expect(supportNodes).toEqual([]);
  });

  test('no curve runs along the end of the weight axis', () => {
    const axisEndCounts = curves.map(
      curve => curve.filter(sample => sample.weightKg === table.maxValue).length,
    );

    expect(Math.max(...axisEndCounts)).toBe(1);
  });
});
