import { screen } from '@testing-library/react-native';

import { openGuide } from '../../../test/support/openGuide';
import { pressControl, renderApp } from '../../../test/support/renderApp';

async function startSteps({ hasVoice = true } = {}) {
  const services = await renderApp();
  services.speech.hasVoice = hasVoice;
  await openGuide('dijizhu');
  await pressControl('一步一步拜');
  return services;
}

async function advanceSteps(stepCount) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) await pressControl('下一步');
}

describe('moving between steps', () => {
  test('the first step has no previous one', async () => {
    await startSteps();

    expect(screen.getByRole('button', { name: '上一步' })).toBeDisabled();
  });

  test('shows the progress', async () => {
    await startSteps();

    await advanceSteps(2);
    await pressControl('上一步');

    expect(screen.getByText('第 2 步，共 7 步')).toBeOnTheScreen();
  });

  test.each([
    [2, 0],
    [3, 1],
  ])('after %i steps it shows %i prayers', async (stepCount, expectedCount) => {
    await startSteps();

    await advanceSteps(stepCount);

    expect(screen.queryAllByText(/^地基主在上/)).toHaveLength(expectedCount);
  });

  test('the last step leads to the finished state', async () => {
    await startSteps();
    await advanceSteps(6);

    await pressControl('拜好了');

    expect(screen.getByRole('heading', { name: '圓滿完成' })).toBeOnTheScreen();
  });

  test('the finished state returns to the guide', async () => {
    await startSteps();
    await advanceSteps(6);
    await pressControl('拜好了');

    await pressControl('回到指南');

    expect(screen.getByRole('heading', { name: '供桌怎麼擺' })).toBeOnTheScreen();
  });
});

describe('reading aloud', () => {
  test('reads each step as it appears', async () => {
    const { speech } = await startSteps();

    await advanceSteps(1);

    expect(speech.utterances.map(({ text }) => text)).toEqual([
      expect.stringMatching(/^第 1 步。搬一張矮桌。找一張/),
      expect.stringMatching(/^第 2 步。裝米當香爐。拿一個/),
    ]);
  });

  test('does not read later steps once stopped', async () => {
    const { speech } = await startSteps();
    await pressControl('停止朗讀');

    await advanceSteps(1);

    expect(speech.isSpeaking()).toBe(false);
  });

  test('announces the step to a screen reader while stopped', async () => {
    const { accessibility } = await startSteps();
    await pressControl('停止朗讀');

    await advanceSteps(1);

    expect(accessibility.announcements.at(-1)).toMatch(/^第 2 步/);
  });

  test('reads later steps again once resumed', async () => {
    const { speech } = await startSteps();
    await pressControl('停止朗讀');
    await pressControl('唸給我聽');

    await advanceSteps(1);

    expect(speech.utterances.at(-1).text).toMatch(/^第 2 步/);
  });

  test('stops on leaving', async () => {
    const { speech } = await startSteps();

    await pressControl('返回');

    expect(speech.isSpeaking()).toBe(false);
  });

  test('reports a missing voice only once', async () => {
    await startSteps({ hasVoice: false });
    await screen.findByText('這支手機沒有中文語音');

    await advanceSteps(1);

    expect(screen.queryByText('這支手機沒有中文語音')).toBeNull();
  });
});

test('keeps the screen awake only while it is open', async () => {
  const { keepAwake } = await startSteps();
  const lockCountWhileOpen = keepAwake.heldTags.size;

  await pressControl('返回');

  expect([lockCountWhileOpen, keepAwake.heldTags.size]).toEqual([1, 0]);
});
