import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  buildEquipmentItem,
  buildFlight,
  buildHelicopter,
} from '../../../dev/samples/buildRecords';
import { relaunchStore } from '../../../dev/testing/launchStore';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';
import { enterText, getInput, pressButton, pressElement } from '../../../dev/testing/userActions';
import { checkFlight } from '../../lib/flight/flightStatus';

async function openNewForm(settings = {}) {
  const services = await renderApp({ settings });
  await pressButton('Create helicopter');
  return services;
}

async function openFilledForm(overrides = {}) {
  const helicopter = buildHelicopter(overrides);
  const services = await renderApp({
    helicopters: [helicopter],
    flights: [checkFlight(helicopter, buildFlight())],
  });
  await pressButton(/^Helicopters,/);
  await pressButton('Edit LN-OZZ');
  return services;
}

async function enterTexts(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

async function saveAndRead({ storage }) {
  await pressButton('Save');
  return (await relaunchStore(storage)).getState().helicopters[0];
}

const REQUIRED_TEXTS = {
  Registration: ' LN-OZZ ',
  'Basic empty weight': '1.310',
  'Empty longitudinal arm': '3,475',
};

afterEach(() => jest.restoreAllMocks());

describe('a new helicopter', () => {
  test('is saved from the four required inputs, as people type them', async () => {
    const services = await openNewForm();
    await enterTexts(REQUIRED_TEXTS);
    await pressElement('radio', 'Sand filter');

    expect(await saveAndRead(services)).toMatchObject({
      registration: 'LN-OZZ',
      basicEmptyWeightKg: 1310,
      basicEmptyArmLongM: 3.475,
      airIntake: 'sandFilter',
      hasIncreasedGrossWeight: false,
    });
  });

  test('leads to Loading in one tap after Save, with Home beneath it', async () => {
    await openNewForm();
    await enterTexts(REQUIRED_TEXTS);
    await pressElement('radio', 'Sand filter');
    await pressButton('Save');

    await pressButton('New flight');
    expect(screen.getByRole('heading', { name: 'Loading' })).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Hoverline' })).toBeOnTheScreen();
  });

  test('is not saved without an air intake', async () => {
    const services = await openNewForm();
    await enterTexts(REQUIRED_TEXTS);

    expect(await saveAndRead(services)).toBeUndefined();
    expect(screen.getByText('Choose the air intake')).toBeOnTheScreen();
  });

  test('starts with the units and the fuel density of Settings', async () => {
    await openNewForm({ units: 'imperial', fuelDensityKgPerL: 0.8 });

    expect(getInput('Fuel density')).toHaveDisplayValue('6.676');
  });
});

describe('validation', () => {
  test.each([
    ['Registration', 'LN-OZZ-0001', 'Use at most 10 characters'],
    ['Basic empty weight', '3001', 'Enter 0 to 3,000 kg'],
    ['Basic empty weight', '2890', /^Empty weight 2,890.kg is unusual/],
    ['Empty longitudinal arm', '0.356', /^Empty arm 0.356.m is unusual/],
  ])('%s comments on %j before Save', async (label, text, expectedMessage) => {
    await openNewForm();

    await enterText(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('invalid text in an optional field refuses Save', async () => {
    const { storage } = await openFilledForm();
    await enterText('Hover reserve', '5o');

    await pressButton('Save');

    expect(screen.getByText('This is not a number')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('a cargo hook needs its arm', async () => {
    await openFilledForm();
    await pressElement('radio', 'Swing');

    await pressButton('Save');

    expect(screen.getByText('Enter the hook arm')).toBeOnTheScreen();
  });

  test('an invalid hook arm does not refuse Save once the hook is removed', async () => {
    const services = await openFilledForm({ cargoHook: 'swing', cargoHookArmLongM: 3.38 });
    await enterText('Hook arm', '3..4');
    await pressElement('radio', 'None');

    expect(await saveAndRead(services)).toMatchObject({
      cargoHook: 'none',
      cargoHookArmLongM: null,
    });
  });
});

describe('a unit switch', () => {
  test('changes no stored value', async () => {
    const services = await openFilledForm();
    await pressElement('radio', /^lb/);

    expect(await saveAndRead(services)).toEqual(
      buildHelicopter({ units: 'imperial', updatedAt: expect.any(String) }),
    );
  });

  test('converts the text of the focused field', async () => {
    await openNewForm();
    fireEvent(getInput('Basic empty weight'), 'focus');
    fireEvent.changeText(getInput('Basic empty weight'), '1200');

    await pressElement('radio', /^lb/);

    expect(getInput('Basic empty weight')).toHaveDisplayValue('2645.55');
  });

  test('reads text that was out of range in the new unit', async () => {
    const services = await openFilledForm();
    await enterText('Empty longitudinal arm', '140');

    await pressElement('radio', /^lb/);

    expect((await saveAndRead(services)).basicEmptyArmLongM).toBeCloseTo(3.556, 9);
  });
});

describe('Save', () => {
  test('stores every optional field', async () => {
    const services = await openFilledForm();
    for (const option of [/^2,370/, 'Dual', 'Three', 'Sling']) {
      await pressElement('radio', option);
    }
    await enterTexts({
      'Empty lateral arm': '0.008',
      'Hook arm': '3.4',
      'Fuel density': '0,81',
      'Hover reserve': '30',
    });
    await pressButton(/^Change side of Empty lateral arm/);

    expect(await saveAndRead(services)).toMatchObject({
      basicEmptyArmLatM: -0.008,
      hasIncreasedGrossWeight: true,
      frontSeatLayout: 'dual',
      rearSeatLayout: 'three',
      cargoHook: 'sling',
      cargoHookArmLongM: 3.4,
      fuelDensityKgPerL: 0.81,
      hoverReserveKg: 30,
    });
  });

  test('removes a cleared weighing date', async () => {
    const services = await openFilledForm({ weighingDate: '2026-03-12' });
    await pressButton('Clear Weighing date');

    expect(await saveAndRead(services)).not.toHaveProperty('weighingDate');
  });

  test.each([
    [{}, 'Checked'],
    [{ Registration: 'LN-OZZ ' }, 'Checked'],
    [{ 'Basic empty weight': '1201' }, 'Draft'],
  ])('after entering %j leaves a checked flight %s', async (texts, expectedStatus) => {
    await openFilledForm();
    await enterTexts(texts);

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('returns to the list when a failed write is retried', async () => {
    const { storage } = await openFilledForm();
    await enterText('Basic empty weight', '1291');
    storage.behavior = 'failWrites';
    await pressButton('Save');
    storage.behavior = 'succeed';

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^LN-OZZ, active, Empty 1,291/ })).toBeOnTheScreen();
  });
});

describe('equipment and stations', () => {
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

    expect((await saveAndRead(services)).equipment).toMatchObject([
      { weightKg: 14.62, armLongM: 2.38, armLatM: -0.9, fitted: true, isInEmptyWeight: true },
    ]);
  });

  test('an edited item keeps its id, which flights refer to', async () => {
    const services = await openFilledForm({ equipment: [buildEquipmentItem()] });
    await pressButton('Edit Skis');
    await enterText('Weight', '27,125');
    await pressButton('Done');

    expect((await saveAndRead(services)).equipment).toEqual([
      buildEquipmentItem({ weightKg: 27.125 }),
    ]);
  });

  test('the switch of a row sets whether the item is fitted', async () => {
    const services = await openFilledForm({ equipment: [buildEquipmentItem()] });
    await pressElement('switch', 'Skis');

    expect((await saveAndRead(services)).equipment).toEqual([
      buildEquipmentItem({ fitted: false }),
    ]);
  });

  test('an item can be deleted', async () => {
    const services = await openFilledForm({ equipment: [buildEquipmentItem()] });
    await pressButton('Edit Skis');
    await pressButton('Delete equipment');

    expect((await saveAndRead(services)).equipment).toEqual([]);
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

    expect((await saveAndRead(services)).customStations).toMatchObject([
      { label: 'Basket', armLongM: 3.2, armLatM: 1.3, maxWeightKg },
    ]);
  });
});

describe('leaving', () => {
  /** Returns a function that presses Android's back button: the newest listener comes first. */
  function mockHardwareBack() {
    const listeners = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    return async () => {
      act(() => {
        [...listeners].reverse().some(listener => listener());
      });
      await advanceTime();
    };
  }

  test('Back closes an unchanged form without asking', async () => {
    await openFilledForm();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Helicopters' })).toBeOnTheScreen();
  });

  test('Keep editing keeps the changes', async () => {
    await openFilledForm();
    await enterText('Basic empty weight', '1291');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(getInput('Basic empty weight')).toHaveDisplayValue('1291');
  });

  test('Discard returns to the unchanged list', async () => {
    await openFilledForm();
    await enterText('Basic empty weight', '1291');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: /^LN-OZZ, active, Empty 1,200/ })).toBeOnTheScreen();
  });

  test('the hardware back button asks before it discards the form', async () => {
    const pressHardwareBack = mockHardwareBack();
    await openNewForm();
    await enterText('Registration', 'LN');

    await pressHardwareBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the hardware back button asks before it discards a station', async () => {
    const pressHardwareBack = mockHardwareBack();
    await openNewForm();
    await pressButton('Add station');
    await enterText('Name', 'Basket');

    await pressHardwareBack();
    await pressButton('Keep editing');

    expect(getInput('Name')).toHaveDisplayValue('Basket');
  });
});
