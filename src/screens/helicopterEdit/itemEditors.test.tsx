import { buildEquipmentItem } from '../../../dev/samples/buildRecords';
import {
  enterTexts,
  openFilledForm,
  saveAndReadHelicopter,
} from '../../../dev/testing/helicopterForm';
import { enterText, getInput, pressButton, pressElement } from '../../../dev/testing/userActions';

test('a preset asks for its lateral arm', async () => {
  await openFilledForm();
  await pressButton('Add equipment');
  await pressButton(/^Left doors,/);

  await pressButton('Done');

  expect(getInput('Lateral arm')).toHaveProp('accessibilityHint', 'Enter a number');
});

test('a preset is stored with the figures of the flight manual', async () => {
  const services = await openFilledForm();
  await pressButton('Add equipment');
  await pressButton(/^Left doors,/);
  await enterText('Lateral arm', '-0.9');
  await pressButton('Done');

  expect((await saveAndReadHelicopter(services)).equipment).toMatchObject([
    { weightKg: 14.62, armLongM: 2.38, armLatM: -0.9, fitted: true, isInEmptyWeight: true },
  ]);
});

test('an edited item keeps its id, which flights refer to', async () => {
  const services = await openFilledForm({ equipment: [buildEquipmentItem()] });
  await pressButton('Edit Skis');
  await enterText('Weight', '27,125');
  await pressButton('Done');

  expect((await saveAndReadHelicopter(services)).equipment).toEqual([
    buildEquipmentItem({ weightKg: 27.125 }),
  ]);
});

test('the switch of a row sets whether the item is fitted', async () => {
  const services = await openFilledForm({ equipment: [buildEquipmentItem()] });
  await pressElement('switch', 'Skis');

  expect((await saveAndReadHelicopter(services)).equipment).toEqual([
    buildEquipmentItem({ fitted: false }),
  ]);
});

test('an item can be deleted', async () => {
  const services = await openFilledForm({ equipment: [buildEquipmentItem()] });
  await pressButton('Edit Skis');
  await pressButton('Delete equipment');

  expect((await saveAndReadHelicopter(services)).equipment).toEqual([]);
});

test.each([
  ['', null],
  ['90', 90],
])('a station with the maximum load %j is stored with %j', async (text, maxWeightKg) => {
  const services = await openFilledForm();
  await pressButton('Add station');
  await enterTexts({
    Name: 'Basket',
    'Longitudinal arm': '3.2',
    'Lateral arm': '1.3',
    'Maximum load': text,
  });
  await pressButton('Done');

  expect((await saveAndReadHelicopter(services)).customStations).toMatchObject([
    { label: 'Basket', armLongM: 3.2, armLatM: 1.3, maxWeightKg },
  ]);
});
