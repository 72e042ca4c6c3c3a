import { isWithinTolerance } from './comparison';
import { readReferenceCases } from '../testing/readReferenceCases';
import { ROW_COMPARERS } from './referenceCases';

describe.each(Object.entries(ROW_COMPARERS))('%s', (fileName, compareRow) => {
  const cases = readReferenceCases(fileName).map(row => [row.source ?? row.figure, row]);

  test.each(cases)('row %# matches %s', (_source, row) => {
    const failures = compareRow(row).filter(comparison => !isWithinTolerance(comparison));

    expect(failures).toEqual([]);
  });
});
