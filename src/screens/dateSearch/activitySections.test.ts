import { listActivitySections } from './activitySections';
import { ACTIVITY_IDS } from '../../domain/almanac/activityIds';
import { isSearchableActivity } from '../../domain/almanac/dateSearch';

test('the sections hold every searchable activity once', () => {
  const listedIds = listActivitySections('zh-TW').flatMap((section) => section.items);

  expect(listedIds.toSorted()).toEqual(ACTIVITY_IDS.filter(isSearchableActivity).toSorted());
});
