import { createBoundedCache } from '../boundedCache';

it('evicts a value that is not used for two generations', () => {
  const cache = createBoundedCache<number>(2);

  ['a', 'b', 'c', 'd'].forEach((key, index) => cache.set(key, index));

  expect(cache.get('a')).toBeUndefined();
});

it('keeps a value that is read in every generation', () => {
  const cache = createBoundedCache<number>(2);
  cache.set('a', 1);

  for (const key of ['b', 'c', 'd', 'e', 'f']) {
    cache.set(key, 0);
    cache.get('a');
  }

  expect(cache.get('a')).toBe(1);
});

it('removes a value from the previous generation too', () => {
  const cache = createBoundedCache<number>(2);
  cache.set('a', 1);
  cache.set('b', 2);

  cache.remove('a');

  expect(cache.get('a')).toBeUndefined();
});
