import { formatSpiritPosition } from './formatSpiritPosition';
import { DAY_SPIRIT_TABLE } from '../domain/almanac/daySpiritTable.generated';

test.each([
  [0, '占門碓 外東南'],
  [2, '廚灶爐 外正南'],
  [5, '占門床 外正南'],
  [6, '占碓磨 外正南'],
  [15, '占大門 外正西'],
  [29, '占房床 房內北'],
])('胎神 on cycle day %i is %s', (cycleIndex, expectedText) => {
  expect(formatSpiritPosition('fetus-spirit', DAY_SPIRIT_TABLE[cycleIndex], 'zh-TW')).toBe(
    expectedText,
  );
});
