import { screen } from '@testing-library/react-native';
import { difference } from 'es-toolkit';
import licenses from '../../../assets/licenses.json';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { dependencies, version } from '../../../package.json';

async function openAbout() {
  await renderApp({});
  await pressButton('Settings');
  await pressButton(/^About/);
}

test.each([`Version ${version}`, /accepts no liability/, /RN7/, /OpenStreetMap/, /WMM2025/])(
  'shows %s',
  async expectedText => {
    await openAbout();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('opens the text of the font’s licence', async () => {
  await openAbout();

  await pressButton(/IBM Plex Sans/);

  expect(screen.getByText(/Reserved Font Name "Plex"/)).toBeOnTheScreen();
});

test('assets/licenses.json, which `npm run licenses` writes, lists every dependency', () => {
  const names = licenses.flatMap(({ notices }) => notices.flatMap(notice => notice.names));

  expect(difference(Object.keys(dependencies), names)).toEqual([]);
});
