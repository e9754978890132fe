import * as fc from 'fast-check';

import { addDays } from '../../src/domain/calendar/isoDate';

export const PROPERTY_OPTIONS = { seed: 20270206, numRuns: 300 };

export const supportedDateArbitrary = fc
  .integer({ min: 0, max: 73_413 })
  .map((dayCount) => addDays('1900-01-01', dayCount));
