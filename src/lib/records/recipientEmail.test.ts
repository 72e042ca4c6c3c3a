import { getEmailError, normalizeEmail } from './recipientEmail';

test.each([' ops@example.com\n', 'mailto:ops@example.com', 'Operations <ops@example.com>'])(
  'reads the address in %j',
  text => {
    expect(normalizeEmail(text)).toBe('ops@example.com');
  },
);

test.each(['', ' ', 'Flight.Ops+as350@heli.example.com'])('accepts %j', text => {
  expect(getEmailError(text)).toBeUndefined();
});

test.each(['ops', 'ops@example', 'ops@example,com', 'o ps@example.com'])('refuses %j', text => {
  expect(getEmailError(text)).toBe('Enter an address like ops@example.com');
});

test.each(['a@example.com, b@example.com', 'a@example.com; B <b@example.com>'])(
  'asks for one address in place of %j',
  text => {
    expect(getEmailError(text)).toMatch(/^Enter one address/);
  },
);
