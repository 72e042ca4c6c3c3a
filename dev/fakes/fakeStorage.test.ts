import { createFakeStorage, MAX_ROW_SIZE_BYTES } from './fakeStorage';

test('writes nothing when one value exceeds the row limit in UTF-8', async () => {
  const storage = createFakeStorage();
  const oversizedValue = 'å'.repeat(MAX_ROW_SIZE_BYTES / 2 + 1);

  await expect(storage.setMany({ first: '1', second: oversizedValue })).rejects.toThrow(
    'key=second',
  );
  expect(storage.entries.size).toBe(0);
});

test('rejects a call with more than 500 keys', async () => {
  const keys = Array.from({ length: 501 }, (_, index) => `flight:${index}`);

  await expect(createFakeStorage().getMany(keys)).rejects.toThrow('keyCount=501');
});

test.each([
  ['failKeyList', ['rejected', 'fulfilled', 'fulfilled']],
  ['failReads', ['fulfilled', 'rejected', 'fulfilled']],
  ['failWrites', ['fulfilled', 'fulfilled', 'rejected']],
  ['fail', ['rejected', 'rejected', 'rejected']],
])('behavior=%s settles the key list, a read and a write as %j', async (behavior, expected) => {
  const storage = createFakeStorage({ behavior });

  const results = await Promise.allSettled([
    storage.getAllKeys(),
    storage.getMany(['key']),
    storage.setMany({ key: '1' }),
  ]);

  expect(results.map(result => result.status)).toEqual(expected);
});

test('passes all entries to onChange after a write', async () => {
  const onChange = jest.fn();

  await createFakeStorage({ entries: [['first', '1']], onChange }).setMany({ second: '2' });

  expect(Object.fromEntries(onChange.mock.lastCall[0])).toEqual({ first: '1', second: '2' });
});
