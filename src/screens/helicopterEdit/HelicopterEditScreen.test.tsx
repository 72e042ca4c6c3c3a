import { fireEvent, screen } from '@testing-library/react-native';
import { buildHelicopter } from '../../../dev/samples/buildRecords';
import {
  enterTexts,
  openFilledForm,
  openNewForm,
  saveAndReadHelicopter,
} from '../../../dev/testing/helicopterForm';
import { enterText, getInput, pressButton, pressElement } from '../../../dev/testing/userActions';

const REQUIRED_TEXTS = {
  Registration: ' LN-OZZ ',
  'Basic empty weight': '1.310',
  'Empty longitudinal arm': '3,475',
};

describe('a new helicopter', () => {
  test('is saved from the four required inputs, as people type them', async () => {
    const services = await openNewForm();
    await enterTexts(REQUIRED_TEXTS);
    await pressElement('radio', 'Sand filter');

    expect(await saveAndReadHelicopter(services)).toMatchObject({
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

    expect(await saveAndReadHelicopter(services)).toBeUndefined();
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

    expect(await saveAndReadHelicopter(services)).toMatchObject({
      cargoHook: 'none',
      cargoHookArmLongM: null,
    });
  });
});

describe('a unit switch', () => {
  test('changes no stored value', async () => {
    const services = await openFilledForm();
    await pressElement('radio', /^lb/);

    expect(await saveAndReadHelicopter(services)).toEqual(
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

    expect((await saveAndReadHelicopter(services)).basicEmptyArmLongM).toBeCloseTo(3.556, 9);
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

    expect(await saveAndReadHelicopter(services)).toMatchObject({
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

    expect(await saveAndReadHelicopter(services)).not.toHaveProperty('weighingDate');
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
