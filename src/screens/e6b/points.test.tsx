import { screen } from '@testing-library/react-native';
import { buildLeg } from '../../../dev/samples/buildRecords';
import { dragMap, renderE6b, tapMap } from '../../../dev/testing/mapActions';
import { enterText, pressButton } from '../../../dev/testing/userActions';

const CENTER = { x: 200, y: 200 };
const flight = { leg: buildLeg() };

async function enterCoordinates(endLabel, text) {
  await pressButton(new RegExp(`^${endLabel},`));
  await enterText('Coordinates', text);
  await pressButton('Set point');
}

test('the first tap sets the departure and asks for the destination', async () => {
  await renderE6b();

  await tapMap({ x: 150, y: 200 });

  expect(screen.getByLabelText("Departure, N00°00.00' W000°30.00'")).toBeOnTheScreen();
  expect(screen.getByText('Tap the map to set the destination')).toBeOnTheScreen();
});

test('a double tap does not put the destination on the departure', async () => {
  await renderE6b();

  await tapMap(CENTER);
  await tapMap({ x: 203, y: 198 });

  expect(screen.getByLabelText('Destination, not set')).toBeOnTheScreen();
});

test('a tap does not change a complete leg', async () => {
  await renderE6b({ flight });

  await tapMap({ x: 30, y: 120 });

  expect(screen.getByText(/^Drag a point to move it/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Discard edits')).toBeNull();
});

test('a tap beside an airfield takes its identifier', async () => {
  const mapViewport = { latitudeDeg: 27.6869, longitudeDeg: 86.7297, zoom: 11 };
  await renderE6b({ settings: { mapViewport } });

  await tapMap({ x: 192, y: 208 });

  expect(screen.getByLabelText('Departure, VNLK')).toBeOnTheScreen();
});

test('a drag moves a point by the distance that the finger moved', async () => {
  await renderE6b();
  await tapMap(CENTER);
  await tapMap({ x: 300, y: 200 });

  await dragMap({ x: 310, y: 205 }, { x: 360, y: 205 });

  expect(screen.getByLabelText("Destination, N00°00.00' E001°30.00'")).toBeOnTheScreen();
});

test('Reverse swaps the points with their names', async () => {
  await renderE6b({ flight });

  await pressButton('Reverse the leg');

  expect(screen.getByLabelText('Departure, ENSG')).toBeOnTheScreen();
  expect(screen.getByLabelText('Destination, ENBR')).toBeOnTheScreen();
});

test('Clear removes both points', async () => {
  await renderE6b({ flight });

  await pressButton('Clear the leg');

  expect(screen.getAllByRole('button', { name: /, not set$/ })).toHaveLength(2);
});

test('Undo restores a cleared leg with its wind', async () => {
  await renderE6b({ flight });
  await pressButton('Clear the leg');

  await pressButton('Undo');

  expect(screen.getByLabelText('Magnetic heading, 034°')).toBeOnTheScreen();
});

test('Undo is not offered after the edits are discarded', async () => {
  await renderE6b({ flight });
  await pressButton('Reverse the leg');

  await pressButton('Discard edits');
  await pressButton('Discard');

  expect(screen.queryByText('Undo')).toBeNull();
});

test('typed coordinates take the short way over the 180° meridian', async () => {
  await renderE6b();

  await enterCoordinates('Departure', '0, 179.5');
  await enterCoordinates('Destination', '000000N 1793000W');

  expect(screen.getByLabelText('Distance, 60.0 NM')).toBeOnTheScreen();
  expect(screen.getByLabelText('True track, 090° T')).toBeOnTheScreen();
});

test('the destination can be entered first', async () => {
  await renderE6b();

  await enterCoordinates('Destination', '0, 1');

  expect(screen.getByText('Tap the map to set the departure')).toBeOnTheScreen();
  expect(screen.getByLabelText("Destination, N00°00.00' E001°00.00'")).toBeOnTheScreen();
});

test('invalid coordinates are refused with a reason', async () => {
  await renderE6b();

  await enterCoordinates('Departure', "N46°73.15' E007°19.61'");

  expect(screen.getByText(/minutes and seconds under 60/)).toBeOnTheScreen();
});

test("new coordinates drop the airfield's identifier", async () => {
  await renderE6b({ flight });

  await enterCoordinates('Destination', '61, 7');

  expect(screen.getByLabelText("Destination, N61°00.00' E007°00.00'")).toBeOnTheScreen();
});

test('a point can be renamed', async () => {
  await renderE6b({ flight });

  await pressButton(/^Destination,/);
  await enterText('Name (optional)', ' Base camp ');
  await pressButton('Set point');

  expect(screen.getByLabelText('Destination, Base camp')).toBeOnTheScreen();
});

test('identical points give a message', async () => {
  await renderE6b({ flight });

  await enterCoordinates('Destination', '60.2934, 5.2181');

  expect(screen.getByText(/^No track/)).toBeOnTheScreen();
});
