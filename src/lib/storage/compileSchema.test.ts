import fc from 'fast-check';
import { SURVEY_FLIGHT } from '../../../dev/samples/sampleFleet';
import { flightSchema } from '../records/flight';
import { compileSchema } from './compileSchema';

test('the compiled flight schema gives the result of the original for any value of any field', () => {
  const fieldNames = fc.constantFrom(...Object.keys(SURVEY_FLIGHT));

  fc.assert(
    fc.property(fieldNames, fc.jsonValue(), (fieldName, value) => {
      const json = { ...SURVEY_FLIGHT, [fieldName]: value };

      expect(compileSchema(flightSchema).safeParse(json).data).toEqual(
        flightSchema.safeParse(json).data,
      );
    }),
    { numRuns: 1000 },
  );
});
