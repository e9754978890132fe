import { selectDayRites, selectNewYearRites } from './rites';
import { DEFAULT_PREFERENCES } from '../../../test/support/worshipPreferences';

const MID_AUTUMN_DATE = '2027-09-15';

function listDayGuideIds(date, preferences = {}) {
  const { rites } = selectDayRites(date, { ...DEFAULT_PREFERENCES, ...preferences });
  return rites.map(({ guideId }) => guideId);
}

describe('selectDayRites', () => {
  test('selects the guides of the primary events', () => {
    expect(listDayGuideIds(MID_AUTUMN_DATE)).toEqual(['zhongqiu', 'dijizhu', 'chuyi-shiwu']);
  });

  test('relates the other guides of the secondary events', () => {
    const { relatedGuideIds } = selectDayRites(MID_AUTUMN_DATE, DEFAULT_PREFERENCES);

    expect(relatedGuideIds).toEqual(['tudigong', 'yuelao', 'deity-birthday']);
  });

  test('selects a guide once when two events share it', () => {
    expect(listDayGuideIds('2027-03-09')).toEqual(['tudigong', 'dijizhu']);
  });

  test('selects the guides of all events on a day without a primary event', () => {
    expect(listDayGuideIds('2027-02-18')).toEqual(['guansheng']);
  });

  test('omits a monthly rite that the household does not observe', () => {
    expect(listDayGuideIds(MID_AUTUMN_DATE, { observesFirst15: false })).toEqual([
      'zhongqiu',
      'dijizhu',
    ]);
  });

  test('selects the guide of a minor event that has a reminder', () => {
    const guideIds = listDayGuideIds(MID_AUTUMN_DATE, { remindedEventIds: ['yuelao-birthday'] });

    expect(guideIds).toContain('yuelao');
  });

  test('selects nothing on a day without events', () => {
    expect(listDayGuideIds('2027-01-12')).toEqual([]);
  });
});

describe('selectNewYearRites', () => {
  test('selects the rites from 除夕 to 初五 in date order', () => {
    expect(selectNewYearRites('2027-01-23').rites).toEqual([
      { guideId: 'chuxi', date: '2027-02-05' },
      { guideId: 'dijizhu', date: '2027-02-05' },
      { guideId: 'chunjie', date: '2027-02-06' },
      { guideId: 'jieshen', date: '2027-02-09' },
      { guideId: 'kaigong', date: '2027-02-10' },
      { guideId: 'caishen', date: '2027-02-10' },
    ]);
  });

  test('relates the monthly and minor rites', () => {
    expect(selectNewYearRites('2027-01-23').relatedGuideIds).toEqual([
      'chuyi-shiwu',
      'buddhist',
      'deity-birthday',
      'tudigong',
    ]);
  });

  test.each([
    ['on 初五', '2027-02-10', '2027-02-05'],
    ['after 初五', '2027-02-11', '2028-01-25'],
    ['before the supported range', '1899-06-01', '1900-01-30'],
    ['after the last supported New Year', '2100-06-01', '2100-02-08'],
    ['after the supported range', '2150-01-01', '2100-02-08'],
  ])('%s, on %s, starts on %s', (_description, today, expectedDate) => {
    expect(selectNewYearRites(today).rites[0].date).toBe(expectedDate);
  });
});
