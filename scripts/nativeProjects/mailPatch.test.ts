import { readFileSync } from 'node:fs';

// If these fail, the postinstall script has not run: use `npx patch-package`.
const readLibraryFile = path => readFileSync(`node_modules/react-native-mail/${path}`, 'utf8');

describe('iOS', () => {
  const source = readLibraryFile('RNMail/RNMail.m');

  test('does not read the window of the app delegate', () => {
    expect(source).not.toContain('delegate] window]');
  });

  test('presents the composer from the topmost view controller', () => {
    expect(source).toContain('#import <React/RCTUtils.h>');
    expect(source).toContain('root = RCTPresentedViewController();');
  });

  test('dismisses the composer', () => {
    expect(source).toContain('[controller dismissViewControllerAnimated:YES');
  });
});

describe('Android', () => {
  const source = readLibraryFile('android/src/main/java/com/chirag/RNMail/RNMailModule.java');

  test('gives the intent a MIME type instead of a selector', () => {
    expect(source).toContain('i.setType("message/rfc822");');
    expect(source).not.toContain('setSelector');
  });

  test('queries only mail apps', () => {
    const queriedIntents = [...source.matchAll(/queryIntentActivities\((\w+)/g)].map(
      match => match[1],
    );

    expect(queriedIntents).toEqual(['selectorIntent', 'selectorIntent']);
  });

  test('calls back when the mail app has started', () => {
    expect(source).toContain('callback.invoke(null, "opened");');
  });

  test('returns after each error callback, since a second callback aborts the process', () => {
    expect(source).not.toMatch(/callback\.invoke\("\w+"\);(?!\s+return;)/);
  });
});
