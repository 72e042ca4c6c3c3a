import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { renderApp } from '../../../dev/testing/renderApp';
import { enterText, getInput, pressButton } from '../../../dev/testing/userActions';
import { checkFlight } from '../../lib/flight/flightStatus';

const helicopter = buildHelicopter();
const imperialHelicopter = buildHelicopter({
  id: 'other',
  registration: 'N350ZZ',
  units: 'imperial',
});
/** 1,200 kg empty, an 85 kg pilot and 300 kg of fuel: 1,585 kg, or 3,494 lb. */
const surveyFlight = checkFlight(helicopter, buildFlight());
const tourFlight = buildFlight({
  id: 'tour',
  name: 'Tromsø tour',
  date: '2026-12-14',
  helicopterId: 'other',
});

beforeEach(() => jest.setSystemTime(new Date(2027, 1, 1, 12)));

function launchWithFlights(storedData = {}) {
  return renderApp({
    helicopters: [helicopter, imperialHelicopter],
    flights: [surveyFlight, tourFlight],
    ...storedData,
  });
}

async function openFlights(storedData = {}) {
  const services = await launchWithFlights(storedData);
  await pressButton(/^Flights,/);
  return services;
}

async function chooseAction(flightName, label) {
  await pressButton(`Actions for ${flightName}`);
  await pressButton(label);
}

/** Opens the active flight, enters the pilot's weight and returns to the list without saving. */
async function editPilot(text) {
  await pressButton(/^Glacier survey,/);
  await enterText('Pilot', text);
  await pressButton('Back');
}

function getRowLabel(flightName) {
  return screen
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel)
    .find(label => label?.startsWith(`${flightName},`));
}

function getListedNames() {
  return screen
    .queryAllByLabelText(/^Actions for /)
    .map(button => button.props.accessibilityLabel.replace('Actions for ', ''));
}

describe('the list', () => {
  test.each([
    ['Glacier survey', /LN-OZZ, take-off 1,585.kg, checked, active/],
    ['Tromsø tour', /N350ZZ, take-off 3,494.lb, draft$/],
  ])('the row of %s matches %s', async (flightName, expectedPattern) => {
    await openFlights();

    expect(getRowLabel(flightName)).toMatch(expectedPattern);
  });

  test('has one heading for each date, newest first', async () => {
    await openFlights({ flights: [tourFlight, surveyFlight, buildFlight({ id: 'same-day' })] });

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
    expect(headings).toEqual(['Flights', '4 Jan 2027', '14 Dec 2026']);
  });

  test('shows a flight as a draft once its helicopter has changed', async () => {
    await openFlights({ helicopters: [{ ...helicopter, updatedAt: '2027-01-05T08:00:00.000Z' }] });

    expect(getRowLabel('Glacier survey')).toContain('draft');
  });

  test('renders only the first rows of 1,000 flights', async () => {
    await openFlights({ flights: range(1000).map(index => buildFlight({ id: String(index) })) });

    expect(screen.getByText(/^1,000.flights$/)).toBeOnTheScreen();
    expect(getListedNames().length).toBeLessThan(30);
  });

  test('is filtered by the search', async () => {
    await openFlights();

    await enterText('Search flights', 'TROMSO 14 dec');

    expect(getListedNames()).toEqual(['Tromsø tour']);
  });

  test('offers to clear a search without a match', async () => {
    await openFlights();
    await enterText('Search flights', 'heliski');
    expect(screen.getByText('No flight matches')).toBeOnTheScreen();

    await pressButton('Clear search');

    expect(getListedNames()).toHaveLength(2);
  });

  test('offers New flight while it is empty', async () => {
    await openFlights({ flights: [] });
    expect(screen.getByText('No flights yet')).toBeOnTheScreen();

    await pressButton('New flight');
    await pressButton('Back');

    expect(getListedNames()).toEqual(['Flight 12:00']);
  });

  test('shows a saved edit after going back, and reads only that flight again', async () => {
    const { storage } = await openFlights();
    await pressButton(/^Glacier survey,/);
    await enterText('Pilot', '100');
    await pressButton('Save');
    storage.readKeys = [];

    await pressButton('Back');

    expect(getRowLabel('Glacier survey')).toContain('1,600');
    expect(storage.readKeys).toEqual(['flight:flight-1']);
  });

  test('reads no record when it is opened a second time', async () => {
    const { storage } = await openFlights();
    await pressButton('Back');
    storage.readKeys = [];

    await pressButton(/^Flights,/);

    expect(getListedNames()).toHaveLength(2);
    expect(storage.readKeys).toEqual([]);
  });

  test.each([
    ['100', /Unsaved edits, take-off 1,600.kg, draft/],
    ['1oo', /Unsaved edits, draft, active, Warning: An entry needs attention/],
  ])('shows the unsaved entry %s on the active flight', async (text, expectedPattern) => {
    await openFlights();

    await editPilot(text);

    expect(getRowLabel('Glacier survey')).toMatch(expectedPattern);
  });
});

describe('actions', () => {
  test('opening a flight makes its helicopter active', async () => {
    await openFlights();

    await pressButton(/^Tromsø tour,/);

    expect(screen.getByText('N350ZZ · Tromsø tour')).toBeOnTheScreen();
  });

  test('opening the active flight keeps its unsaved edits', async () => {
    await openFlights();
    await editPilot('100');

    await chooseAction('Glacier survey', 'Open');

    expect(getInput('Pilot')).toHaveDisplayValue('100');
  });

  test('opening another flight asks about unsaved edits', async () => {
    await openFlights();
    await editPilot('100');

    await pressButton(/^Tromsø tour,/);

    expect(screen.getByText('Save your edits first?')).toBeOnTheScreen();
  });

  test('a duplicate is a draft dated today', async () => {
    await openFlights({ flights: [surveyFlight, { ...tourFlight, status: 'sent' }] });

    await chooseAction('Tromsø tour', 'Duplicate');
    await pressButton('Back');

    expect(screen.getByText('Today · 1 Feb 2027')).toBeOnTheScreen();
    expect(getRowLabel('Tromsø tour (2)')).toContain('draft, active');
  });

  test('a duplicate includes the edits that are saved on the way', async () => {
    await openFlights();
    await editPilot('100');

    await chooseAction('Glacier survey', 'Duplicate');
    await pressButton('Save');

    expect(getInput('Pilot')).toHaveDisplayValue('100');
  });

  test('a new name shows at once', async () => {
    await openFlights();
    await chooseAction('Tromsø tour', 'Change name or date');
    await enterText('Flight name', 'Fjord tour');

    await pressButton('Save');

    expect(getListedNames()).toEqual(['Glacier survey', 'Fjord tour']);
  });

  test('the delete confirmation names the sent manifests', async () => {
    await openFlights();

    await chooseAction('Glacier survey', 'Delete');

    expect(screen.getByText(/and its sent manifests/)).toBeOnTheScreen();
  });

  test.each([
    ['Delete', ['Tromsø tour']],
    ['Cancel', ['Glacier survey', 'Tromsø tour']],
  ])('answering %s to the confirmation leaves %j', async (answer, expectedNames) => {
    await openFlights();
    await chooseAction('Glacier survey', 'Delete');

    await pressButton(answer);

    expect(getListedNames()).toEqual(expectedNames);
  });

  test('a failed delete is reported and keeps the row', async () => {
    const { storage } = await openFlights();
    await chooseAction('Glacier survey', 'Delete');
    storage.behavior = 'failWrites';

    await pressButton('Delete');
    await pressButton('Not now');

    expect(getListedNames()).toContain('Glacier survey');
  });

  test('Send by email opens the composer for that flight', async () => {
    const { mail } = await openFlights();
    await chooseAction('Tromsø tour', 'Send by email');

    await pressButton(/^CSV,/);

    expect(mail.calls).toMatchObject([{ subject: expect.stringContaining('Tromsø tour') }]);
  });
});

describe('faults', () => {
  test.each(['failKeyList', 'failReads'])(
    'a read with behavior=%s can be retried',
    async behavior => {
      const { storage } = await launchWithFlights();
      storage.behavior = behavior;
      await pressButton(/^Flights,/);
      storage.behavior = 'succeed';

      await pressButton('Try again');

      expect(getListedNames()).toHaveLength(2);
      expect(screen.queryByText(/could not be read/)).toBeNull();
    },
  );

  test('an unreadable flight is reported beside the readable ones', async () => {
    await openFlights({ rawEntries: { 'flight:damaged': '{' } });

    expect(screen.getByText(/^1.record could not be read/)).toBeOnTheScreen();
    expect(getListedNames()).toHaveLength(2);
  });

  test('a flight whose helicopter is unreadable says why it does not open', async () => {
    const { storage } = await openFlights({ rawEntries: { 'helicopter:other': '{' } });

    await pressButton(/^Tromsø tour, Helicopter unreadable/);

    expect(screen.getByText(/its helicopter could not be read/)).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });
});
