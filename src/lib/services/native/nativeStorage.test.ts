import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeStorage } from './nativeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => createNativeStorage().clear());

test('writes to the database named hoverline', async () => {
  await createNativeStorage().setMany({ 'flight:1': '{}' });

  expect(await createAsyncStorage('hoverline').getItem('flight:1')).toBe('{}');
});

test('maps a missing key to null', async () => {
  expect(await createNativeStorage().getMany(['flight:1'])).toEqual({ 'flight:1': null });
});

test('lists the keys that remain after removeMany', async () => {
  const storage = createNativeStorage();
  await storage.setMany({ 'flight:1': '{}', 'flight:2': '{}' });

  await storage.removeMany(['flight:1']);

  expect(await storage.getAllKeys()).toEqual(['flight:2']);
});
