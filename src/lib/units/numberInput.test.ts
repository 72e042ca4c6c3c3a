import fc from 'fast-check';
import { getArmFormat, getLateralArmFormat, getLoadFormat, getWeightFormat } from './numberFormats';
import { formatNumberInput, parseNumberInput } from './numberInput';

test('converts lb to kg', () => {
  expect(parseNumberInput('185', getWeightFormat('imperial'))).toBeCloseTo(83.9146, 4);
});

test('shows a weight in lb as it was typed after a round trip through JSON', () => {
  const format = getWeightFormat('imperial');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 661300 }), hundredthsLb => {
      const text = String(hundredthsLb / 100);

      const storedWeightKg = JSON.parse(JSON.stringify(parseNumberInput(text, format)));

      expect(formatNumberInput(storedWeightKg, format)).toBe(text);
    }),
  );
});

test('never formats a weight as text that reads back as a thousands group', () => {
  const format = getWeightFormat('metric');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3000000 }), weightG => {
      const weightKg = weightG / 1000;

      expect(parseNumberInput(formatNumberInput(weightKg, format), format)).toBeCloseTo(
        weightKg,
        1,
      );
    }),
  );
});

test.each([
  ['3001', getWeightFormat('metric'), 'Enter 0 to 3,000 kg'],
  ['-1', getWeightFormat('metric'), 'Enter 0 to 3,000 kg'],
  ['6614', getWeightFormat('imperial'), 'Enter 0 to 6,613 lb'],
  ['3560', getArmFormat('metric'), 'Enter −5 to 10 m'],
  ['400', getArmFormat('imperial'), 'Enter −196.85 to 393.7 in'],
])('words the range in the unit of the field for %s', (text, format, message) => {
  expect(parseNumberInput(text, format)).toEqual({ text, message });
});

test('validates the range after conversion', () => {
  expect(parseNumberInput('6613', getWeightFormat('imperial'))).toBeCloseTo(2999.6, 1);
});

test('reads an empty load as 0', () => {
  expect(parseNumberInput(' ', getLoadFormat('metric'))).toBe(0);
});

test('rejects an empty required field', () => {
  expect(parseNumberInput('', getWeightFormat('metric'))).toMatchObject({
    message: 'Enter a number',
  });
});

test('rejects a lone minus sign in a load', () => {
  expect(parseNumberInput('-', getLoadFormat('metric'))).toMatchObject({
    message: 'This is not a number',
  });
});

test('reads a side without digits as empty', () => {
  expect(parseNumberInput('−', { ...getLateralArmFormat('metric'), emptyValue: 0 })).toBe(0);
});
