import { screen } from '@testing-library/react-native';

import { pressControl, swipeView } from '../../../test/support/renderApp';
import { renderFamilyApp } from '../../../test/support/renderFamilyApp';

const TODAY = { lunarMonth: 1, lunarDay: 3 };

describe('the day’s family dates', () => {
  test('a birthday shows the animal and the nominal age', async () => {
    await renderFamilyApp([{ ...TODAY, lunarYear: 1951 }]);

    expect(screen.getByRole('button', { name: '阿嬤，今天生日，屬兔，虛歲 77' })).toBeOnTheScreen();
  });

  test('a death anniversary shows neither', async () => {
    await renderFamilyApp([{ ...TODAY, kind: 'deathAnniversary', lunarYear: 2011 }]);

    expect(screen.getByRole('button', { name: '阿嬤，今天忌日' })).toBeOnTheScreen();
  });

  test('another day shows its own', async () => {
    await renderFamilyApp([{ lunarMonth: 1, lunarDay: 4 }]);

    await swipeView('day-swipe', -200);

    expect(screen.getByRole('button', { name: '阿嬤，生日' })).toBeOnTheScreen();
  });

  test('reading the day aloud names them after the date', async () => {
    const { speech } = await renderFamilyApp([TODAY]);

    await pressControl('唸給我聽');

    expect(speech.utterances[0].text).toContain('農曆正月初三。阿嬤（生日）。');
  });

  test('those after the third are shown on request', async () => {
    await renderFamilyApp(['甲', '乙', '丙', '丁', '戊'].map((name) => ({ ...TODAY, name })));

    await pressControl('再看 2 筆');

    expect(screen.getAllByText('今天生日')).toHaveLength(5);
  });
});

describe('the clash', () => {
  test('names the members of the clashing animal', async () => {
    await renderFamilyApp([
      { name: '阿公', lunarYear: 1948 },
      { name: '阿嬤', lunarYear: 1951 },
      { name: '爸爸', lunarYear: 1972 },
    ]);

    expect(screen.getByText('阿公、爸爸（正沖）')).toBeOnTheScreen();
  });

  test('has no note when it concerns no member', async () => {
    await renderFamilyApp([{ lunarYear: 1951 }]);

    expect(screen.queryByText(/沖到家裡/)).toBeNull();
  });
});

describe('the links', () => {
  test('the family row names the next date', async () => {
    await renderFamilyApp([{}, { name: '阿公', lunarMonth: 1, lunarDay: 20 }]);

    expect(screen.getByText('阿公（生日）・還有 17 天')).toBeOnTheScreen();
  });

  test('the reminders row opens the reminders', async () => {
    await renderFamilyApp([]);

    await pressControl(/^提醒，/);

    expect(screen.getByRole('heading', { name: '提醒' })).toBeOnTheScreen();
  });
});
