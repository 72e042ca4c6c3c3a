import { compareAtmosphere } from '../../../dev/referenceCases/atmosphere';
import { readReferenceCases } from '../../../dev/testing/readReferenceCases';

test.each(readReferenceCases('atmosphere.csv'))('$quantity is $expected ($source)', row => {
  const { error, tolerance } = compareAtmosphere(row);

  expect(error).toBeLessThanOrEqual(tolerance);
});
