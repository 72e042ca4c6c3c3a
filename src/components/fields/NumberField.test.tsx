import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { getArmFormat, getLateralArmFormat, getLoadFormat } from '../../lib/units/numberFormats';
import { NumberField } from './NumberField';

const LOAD_FORMAT = getLoadFormat('metric');

function ControlledField({ initialValue, format, onChange }) {
  const [value, setValue] = useState(initialValue);
  const handleChange = input => {
    setValue(input);
    onChange(input);
  };
  return <NumberField label="Field" format={format} value={value} onChange={handleChange} />;
}

function renderField(format, initialValue = 0) {
  const onChange = jest.fn();
  render(<ControlledField initialValue={initialValue} format={format} onChange={onChange} />);
  return onChange;
}

const getInput = () => screen.getByLabelText('Field');

test('keeps the text as typed while editing', () => {
  renderField(LOAD_FORMAT);

  fireEvent.changeText(getInput(), '80,');

  expect(getInput()).toHaveDisplayValue('80,');
});

test('shows the value as it was understood after editing', () => {
  renderField(LOAD_FORMAT);

  fireEvent.changeText(getInput(), '1.310');
  fireEvent(getInput(), 'blur');

  expect(getInput()).toHaveDisplayValue('1310');
});

test('keeps invalid text after editing', () => {
  renderField(LOAD_FORMAT, 80);

  fireEvent.changeText(getInput(), '13l0');
  fireEvent(getInput(), 'blur');

  expect(getInput()).toHaveDisplayValue('13l0');
});

test('shows why the text is invalid', () => {
  renderField(getLoadFormat('imperial'));

  fireEvent.changeText(getInput(), '7000');

  expect(screen.getByText('Enter 0 to 6,613 lb')).toBeOnTheScreen();
});

test('replaces the typed text when the value changes from outside', () => {
  const props = { label: 'Field', format: LOAD_FORMAT, onChange: jest.fn() };
  render(<NumberField {...props} value={80} />);
  fireEvent.changeText(getInput(), '80,');

  screen.rerender(<NumberField {...props} value={96} />);

  expect(getInput()).toHaveDisplayValue('96');
});

test('the sign button negates the value', () => {
  const onChange = renderField(getArmFormat('metric'), 0.5);

  fireEvent.press(screen.getByRole('button', { name: 'Change sign of Field' }));

  expect(onChange).toHaveBeenLastCalledWith(-0.5);
});

test('the return key calls onNext', () => {
  const onNext = jest.fn();
  render(
    <NumberField
      label="Field"
      format={LOAD_FORMAT}
      value={0}
      onChange={jest.fn()}
      onNext={onNext}
    />,
  );

  fireEvent(getInput(), 'submitEditing');

  expect(onNext).toHaveBeenCalledTimes(1);
});

describe('a lateral arm', () => {
  const format = getLateralArmFormat('metric');

  test('stays on the left when it is cleared and typed again', () => {
    const onChange = renderField(format, -0.36);

    ['', '0', '0.', '0.4'].forEach(text => fireEvent.changeText(getInput(), text));

    expect(onChange).toHaveBeenLastCalledWith(-0.4);
  });

  test('moves to the left when a minus sign is typed', () => {
    renderField(format, 0.36);

    fireEvent.changeText(getInput(), '-0.4');

    expect(screen.getByRole('button', { name: 'Change side of Field, now L' })).toBeOnTheScreen();
  });

  test.each([
    [0.36, '0.4 l', -0.4],
    [-0.36, '0.4R', 0.4],
  ])('at %d takes the side typed in %j', (initialValue, text, expected) => {
    const onChange = renderField(format, initialValue);

    fireEvent.changeText(getInput(), text);

    expect(onChange).toHaveBeenLastCalledWith(expected);
  });

  test('takes a side that was chosen before the digits', () => {
    const onChange = renderField(format, null);

    fireEvent.press(screen.getByRole('button', { name: /^Change side/ }));
    fireEvent.changeText(getInput(), '0.4');

    expect(onChange).toHaveBeenLastCalledWith(-0.4);
  });
});
