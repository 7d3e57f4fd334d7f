import fc from 'fast-check';
import { AndroidStorage, MB } from '../../tests/sync/AndroidStorage';
import { StorageFailure } from '../../utils/failures';
import { NamespacedStorage } from './NamespacedStorage';

test('a value of any size is read back whole, and no stored piece reaches 1 MB', async () => {
  const text = fc.tuple(fc.constantFrom('a', 'é', '₹', '😀'), fc.nat(3), fc.integer({ min: 0, max: 900_000 }));
  await fc.assert(
    fc.asyncProperty(text, async ([letter, offset, count]) => {
      const storage = new AndroidStorage();
      const value = JSON.stringify('x'.repeat(offset) + letter.repeat(count));
      await new NamespacedStorage(storage, 'queue').set('big', value);
      expect((await new NamespacedStorage(storage, 'queue').get('big')) === value).toBe(true);
      expect(Math.max(...storage.writes.map(write => write.bytes))).toBeLessThan(MB);
    }),
    { seed: 5, numRuns: 25 }
  );
});

test('replacing or removing a long value leaves none of its pieces behind', async () => {
  const storage = new AndroidStorage();
  await new NamespacedStorage(storage, 'queue').set('big', '1'.repeat(700_000));
  const reopened = new NamespacedStorage(storage, 'queue');
  expect((await reopened.entries()).map(([key]) => key)).toEqual(['big']);
  await reopened.set('big', '2'.repeat(400_000));
  expect(storage.values.size).toBe(3);
  await reopened.remove(['big']);
  expect(storage.values.size).toBe(0);
});

test('a value that does not fit is refused, and the old one stays', async () => {
  const storage = new AndroidStorage(MB);
  const namespace = new NamespacedStorage(storage, 'queue');
  await namespace.set('big', '1'.repeat(400_000));
  await expect(namespace.set('big', '2'.repeat(900_000))).rejects.toBeInstanceOf(StorageFailure);
  expect((await namespace.get('big'))?.length).toBe(400_000);
  expect(storage.values.size).toBe(3);
});

test('destroying a shelf spares its neighbours, and a late write cannot refill it', async () => {
  const storage = new AndroidStorage();
  const [cache, queue] = [new NamespacedStorage(storage, 'user/cache'), new NamespacedStorage(storage, 'user/queue')];
  await Promise.all([cache.set('a', '1'), queue.set('a', '2'), cache.destroy()]);
  await expect(cache.set('b', '3')).rejects.toBeInstanceOf(StorageFailure);
  expect(storage.dump()).toEqual({ 'v1/user/queue/a': '2' });
});
