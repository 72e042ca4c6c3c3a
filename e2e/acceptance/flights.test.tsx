import { buildHelicopter } from '../../dev/samples/buildRecords';
import { relaunchApp, renderApp } from '../../dev/testing/renderApp';
import { enterText, getInput, pressButton } from '../../dev/testing/userActions';

const ENTRIES = Object.entries({ Pilot: '84.5', 'Take-off fuel': '320.5', 'Planned burn': '115' });

test('check 10: a saved flight is listed with the same values after a relaunch', async () => {
  const services = await renderApp({ helicopters: [buildHelicopter()] });
  await pressButton('New flight');
  for (const [label, text] of ENTRIES) {
    await enterText(label, text);
  }
  await pressButton('Save');

  await relaunchApp(services);
  await pressButton(/^Flights,/);
  await pressButton(/^Flight \d\d:\d\d, LN-OZZ, take-off 1,605.kg/);

  for (const [label, text] of ENTRIES) {
    expect(getInput(label)).toHaveDisplayValue(text);
  }
});
