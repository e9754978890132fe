import { findLimitProblem } from './mergeLimits';
import { createFamilyDates, createUserData } from '../../../test/fakes/sampleUserData';
import { indexById } from '../../domain/arrays';

function createOfferings(recordCount, guideId, prefix) {
  const ids = Array.from({ length: recordCount }, (_, index) => `${prefix}${index}`);
  return indexById(ids.map((id) => ({ id, guideId, name: id })));
}

test.each([
  [50, null],
  [51, { cause: 'too-many-family-dates', mergedCount: 201 }],
])('adding %i family dates to 150 gives %j', (recordCount, expectedProblem) => {
  const local = createUserData({ familyDates: createFamilyDates(150, 'local') });
  const changes = createUserData({ familyDates: createFamilyDates(recordCount, 'imported') });

  expect(findLimitProblem(local, changes)).toEqual(expectedProblem);
});

test.each([
  [40, 'dijizhu', null],
  [41, 'mazu', null],
  [41, 'dijizhu', { cause: 'too-many-offerings', mergedCount: 101, guideId: 'dijizhu' }],
])('adding %i items of %s to 60 of dijizhu gives %j', (recordCount, guideId, expectedProblem) => {
  const local = createUserData({ customOfferings: createOfferings(60, 'dijizhu', 'local') });
  const changes = createUserData({
    customOfferings: createOfferings(recordCount, guideId, 'imported'),
  });

  expect(findLimitProblem(local, changes)).toEqual(expectedProblem);
});
