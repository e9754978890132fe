import { defineTranslations } from '../translations';

export const guideStepsStrings = defineTranslations(
  {
    formatProgress: (stepNumber: number, stepCount: number) =>
      `第 ${stepNumber} 步，共 ${stepCount} 步`,
    formatStepName: (stepNumber: number) => `第 ${stepNumber} 步`,
    previous: '上一步',
    next: '下一步',
    finish: '拜好了',
    finishedTitle: '圓滿完成',
    finishedWish: '祝闔家平安',
    finishedAdvice: '離開前，請確認香、蠟燭和金爐的火都熄了。',
    returnToGuide: '回到指南',
  },
  {
    formatProgress: (stepNumber, stepCount) => `Step ${stepNumber} of ${stepCount}`,
    formatStepName: (stepNumber) => `Step ${stepNumber}`,
    previous: 'Previous',
    next: 'Next',
    finish: 'Finish',
    finishedTitle: 'All done',
    finishedWish: 'Peace to your household',
    finishedAdvice: 'Before you leave, check that any incense, candles and embers are out.',
    returnToGuide: 'Close',
  },
);
