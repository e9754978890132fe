import { defineTranslations } from '../translations';

export const shoppingStrings = defineTranslations(
  {
    newYearTitle: '過年採買',
    formatDayTitle: (monthDay: string) => `${monthDay}的採買`,
    /** The words on each side of the large remaining count. */
    counter: { prefix: '還差', suffix: '樣' },
    finishedMessage: '可以安心拜拜了',
    share: { label: '傳給家人', shortLabel: '分享' },
    done: { label: '買好了', shortLabel: '完成' },
    formatEditGuide: (guideTitle: string) => `增減「${guideTitle}」的項目`,
    emptySection: '沒有要買的',
    relatedTitle: '有拜再準備',
    noRitesTitle: '這天不用準備',
    noRitesMessage: '這天沒有節日，也沒有神明生日。',
    formatSharedHeading: (guideTitle: string) => `【${guideTitle}】`,
    formatSharedQuantity: (quantity: string) => `：${quantity}`,
    formatSharedPapers: (paperNames: string) => `（${paperNames}）`,
  },
  {
    newYearTitle: 'New Year shopping',
    formatDayTitle: (monthDay) => `Shopping for ${monthDay}`,
    counter: { prefix: '', suffix: 'remaining' },
    finishedMessage: 'You are ready',
    share: { label: 'Share list', shortLabel: 'Share' },
    done: { label: 'Done', shortLabel: 'Done' },
    formatEditGuide: (guideTitle) => `Edit the list for ${guideTitle}`,
    emptySection: 'Nothing to buy',
    relatedTitle: 'Other rites',
    noRitesTitle: 'Nothing to prepare',
    noRitesMessage: 'No festival or deity’s birthday falls on this day.',
    formatSharedHeading: (guideTitle) => `[${guideTitle}]`,
    formatSharedQuantity: (quantity) => `: ${quantity}`,
    formatSharedPapers: (paperNames) => ` (${paperNames})`,
  },
);
