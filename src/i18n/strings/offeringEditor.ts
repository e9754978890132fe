import { defineTranslations } from '../translations';

export const offeringEditorStrings = defineTranslations(
  {
    nameLabel: '還要買什麼？',
    namePlaceholder: '例如：紅龜粿 6 個',
    add: '加進清單',
    formatAdded: (name: string) => `已加入「${name}」`,
    customTitle: '自己加的',
    formatBundledTitle: (guideTitle: string) => `${guideTitle}的供品`,
    hidden: '已隱藏，不算在清單裡',
    formatRemove: (name: string) => `刪除「${name}」`,
    removeConfirmation: {
      message: '它會從這份清單拿掉。',
      confirmLabel: '刪除',
      cancelLabel: '留著',
    },
    formatErrors: (maxLength: number, maxCount: number) => ({
      empty: '請先填要買的東西。',
      tooLong: `最多 ${maxLength} 個字，請寫短一點。`,
      duplicate: '清單上已經有這一樣了。',
      hiddenDuplicate: '這個項目已經隱藏，請到下面打開。',
      listFull: `最多自己加 ${maxCount} 樣，請先刪掉用不到的。`,
    }),
  },
  {
    nameLabel: 'What else do you need?',
    namePlaceholder: 'e.g. 6 rice cakes',
    add: 'Add to list',
    formatAdded: (name) => `Added “${name}”`,
    customTitle: 'Your own items',
    formatBundledTitle: (guideTitle) => `Offerings: ${guideTitle}`,
    hidden: 'Hidden from the list',
    formatRemove: (name) => `Remove “${name}”`,
    removeConfirmation: {
      message: 'It will be taken off this list.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep',
    },
    formatErrors: (maxLength, maxCount) => ({
      empty: 'Type what to buy first.',
      tooLong: `Shorten it to ${maxLength} characters or fewer.`,
      duplicate: 'That is already on the list.',
      hiddenDuplicate: 'That item is hidden. Switch it back on below.',
      listFull: `You can add up to ${maxCount} items. Remove one first.`,
    }),
  },
);
