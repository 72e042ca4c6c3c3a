import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  fireSliderEvent,
  getResultCard,
  moveSlider,
  openPerformance,
} from '../../dev/testing/performanceActions';
import { RESULT_LABELS } from '../../src/lib/flight/describeResults';

/** 2,200 kg at take-off. No result stays on the gross weight limit up to 8,000 ft. */
const HOT_AND_HEAVY = {
  helicopter: { basicEmptyWeightKg: 1815, basicEmptyArmLongM: 3.4, hasIncreasedGrossWeight: true },
  flight: { fuelBurnKg: 150, timeToHoverMin: 30, oatC: 30 },
};

function readFigure(title) {
  const [figureText] = getResultCard(title).props.accessibilityLabel.match(/\d[\d,]*/);
  return Number(figureText.replace(',', ''));
}

test('check 5: all six results change while the altitude is dragged from 0 to 8,000 ft', async () => {
  await openPerformance(HOT_AND_HEAVY);
  const titles = Object.values(RESULT_LABELS);
  const initialFigures = titles.map(readFigure);

  await fireSliderEvent('Pressure altitude', 'slidingStart', 0);
  await fireSliderEvent('Pressure altitude', 'valueChange', 8000);

  const changedTitles = titles.filter(
    (title, index) => readFigure(title) !== initialFigures[index],
  );
  expect(changedTitles).toHaveLength(6);
});

test.each(['IGE max weight', 'OGE max weight'])(
  'check 5: %s does not increase with altitude',
  async title => {
    await openPerformance(HOT_AND_HEAVY);
    const weightsKg = [];

    await fireSliderEvent('Pressure altitude', 'slidingStart', 0);
    for (const altitudeFt of range(0, 9000, 1000)) {
      await fireSliderEvent('Pressure altitude', 'valueChange', altitudeFt);
      weightsKg.push(readFigure(title));
    }

    expect(weightsKg).toEqual([...weightsKg].sort((first, second) => second - first));
  },
);

test('check 6: an OAT beyond the tables shows "Out of chart" and its reason on every result', async () => {
  await openPerformance({ flight: { pressureAltitudeFt: 8000 } });

  await moveSlider('OAT', 35);

  expect(screen.getAllByText('Out of chart')).toHaveLength(6);
  expect(screen.getAllByText('Hotter than ISA +35: the limit at 8,000 ft is +34 °C')).toHaveLength(
    6,
  );
});
