import { screen } from '@testing-library/react-native';

import { IGNORE_WORD_JOINERS } from '../../../test/support/ignoreWordJoiners';
import { openHouseSpiritGuide } from '../../../test/support/offerings';
import { openGuide } from '../../../test/support/openGuide';
import { pressControl, renderApp, restartApp } from '../../../test/support/renderApp';

async function renderGuide(guideId, date = '2027-01-23') {
  const services = await renderApp({ now: `${date}T10:00+08:00` });
  await openGuide(guideId);
  return services;
}

function listPaperNames() {
  return screen
    .getAllByRole('button', { name: /，(先燒|再燒|最後)$/ })
    .map(({ props }) => props.accessibilityLabel);
}

test.each(['下午 1 點到 5 點', '廚房或後門，用矮桌', '朝屋內，面向客廳', '3 炷，1 炷也可以'])(
  'shows the fact %s',
  async (fact) => {
    await renderGuide('dijizhu');

    expect(screen.getByText(fact)).toBeOnTheScreen();
  },
);

test('the table has a text alternative', async () => {
  await renderGuide('dijizhu');

  expect(
    screen.getByRole('img', {
      name: '朝向屋內。每排由左到右。離您最遠的一排：筷子 ×2、香爐、米酒 ×3。靠近您的一排：水果 3 樣、便當 ×2、金紙。',
    }),
  ).toBeOnTheScreen();
});

test('says when a specialist normally leads', async () => {
  await renderGuide('install-altar');

  expect(screen.getByRole('heading', { name: '先請教老師或廟方' })).toBeOnTheScreen();
});

test('has the disclaimer', async () => {
  await renderGuide('mazu');

  expect(screen.getByText(/請以家中與在地的做法為準。$/)).toBeOnTheScreen();
});

test('shares the guide as text', async () => {
  const { sharing } = await renderGuide('dijizhu');

  await pressControl('把這篇傳給家人');

  expect(sharing.sharedTexts).toEqual([
    expect.stringMatching(/^拜地基主\n時間：下午 1 點到 5 點\n.*\n1\. 搬一張矮桌：/s),
  ]);
});

describe('the timeline', () => {
  test('opens the guide of an entry', async () => {
    await renderGuide('weiya');

    await pressControl('看「拜地基主」');

    expect(screen.getByText('廚房或後門，用矮桌')).toBeOnTheScreen();
  });

  test('going back returns to the first guide', async () => {
    await renderGuide('weiya');
    await pressControl('看「拜地基主」');

    await pressControl('返回');

    expect(screen.getByRole('heading', { name: '先後順序' })).toBeOnTheScreen();
  });
});

describe('the paper', () => {
  test('is listed in burning order', async () => {
    await renderGuide('dijizhu');

    expect(listPaperNames()).toEqual(['刈金，先燒', '大銀，再燒', '小銀，最後']);
  });

  test('follows a region that is chosen here, also after a restart', async () => {
    const services = await renderGuide('dijizhu');
    await pressControl('中部', 'radio');

    await restartApp(services);
    await openGuide('dijizhu');

    expect(listPaperNames()).toEqual(['四方金，先燒', '大銀，再燒', '小銀，最後']);
  });

  test('opens its explanation', async () => {
    await renderGuide('dijizhu');

    await pressControl('刈金，先燒');

    expect(screen.getByRole('heading', { name: /^刈金/ })).toBeOnTheScreen();
  });

  test.each([
    ['dijizhu', 1],
    ['buddhist', 0],
  ])('%s has %i fire safety sections', async (guideId, expectedCount) => {
    await renderGuide(guideId);

    expect(screen.queryAllByRole('heading', { name: '燒金紙的安全' })).toHaveLength(expectedCount);
  });
});

describe('the prayer', () => {
  test.each([
    ['2027-01-23', '今天是農曆十二月十六，弟子／信女（姓名）住在（地址）'],
    ['2028-07-02', '今天是農曆閏五月初十，'],
    ['2101-01-01', '今天是（農曆日期），'],
  ])('on %s reads %s', async (date, expectedText) => {
    await renderGuide('dijizhu', date);

    expect(
      screen.getByText(expectedText, { exact: false, ...IGNORE_WORD_JOINERS }),
    ).toBeOnTheScreen();
  });

  test('of a festival has the festival’s next date, not today’s', async () => {
    await renderGuide('duanwu', '2027-01-23');

    expect(
      screen.getByText('今天是農曆五月初五端午節', { exact: false, ...IGNORE_WORD_JOINERS }),
    ).toBeOnTheScreen();
  });

  test('for another occasion of the same guide has that occasion’s date', async () => {
    await renderGuide('yuanxiao', '2027-02-20');

    expect(
      screen.getByText('地官大帝在上，今天是農曆七月十五', {
        exact: false,
        ...IGNORE_WORD_JOINERS,
      }),
    ).toBeOnTheScreen();
  });

  test('spells out the lunar date in English', async () => {
    await renderApp({ languageCode: 'en' });
    await openHouseSpiritGuide();

    expect(screen.getByText('the 16th day of the 12th lunar month')).toBeOnTheScreen();
  });
});

test('a good day to open leads to that day', async () => {
  await renderGuide('kaigong');

  await pressControl('2月14日・週日，正月初九・沖馬');

  expect(screen.getByText('2月14日拜什麼')).toBeOnTheScreen();
});
