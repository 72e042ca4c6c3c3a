import { evaluateCase, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { listMomentRows } from './momentTable';

function listRows(flightCase) {
  return listMomentRows(evaluateCase(flightCase).weightBalance).map(row => [
    row.label,
    row.weightKg,
    Number(row.momentLongKgM.toFixed(2)),
  ]);
}

test('each total follows the items that it adds', () => {
  expect(listRows({ loadsKg: { pilot: 80 }, fuelTakeoffKg: 300, fuelBurnKg: 100 })).toEqual([
    ['Basic empty weight', 1200, 4272],
    ['Pilot', 80, 124],
    ['Zero fuel', 1280, 4396],
    ['Fuel', 300, 1042.5],
    ['Take-off', 1580, 5438.5],
    ['Burn', -100, -347.5],
    ['Landing', 1480, 5091],
  ]);
});

test('the burn is at most the fuel on board', () => {
  expect(listRows({ fuelTakeoffKg: 100, fuelBurnKg: 150 })).toContainEqual(['Burn', -100, -347.5]);
});

test('a hook load adds the attached totals', () => {
  const rows = listRows({
    helicopter: SWING_HOOK,
    loadsKg: { pilot: 80 },
    hookLoadKg: 500,
    fuelTakeoffKg: 300,
    fuelBurnKg: 100,
  });

  expect(rows.slice(-4)).toEqual([
    ['Landing, released', 1480, 5091],
    ['Hook load', 500, 1690],
    ['Take-off, attached', 2080, 7128.5],
    ['Landing, attached', 1980, 6781],
  ]);
});
