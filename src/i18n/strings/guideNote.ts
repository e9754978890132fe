import { defineTranslations } from '../translations';

export const guideNoteStrings = defineTranslations(
  {
    title: '我們家的做法',
    add: '記下我們家的做法',
    edit: '修改',
    invitation: '家裡怎麼拜，就照家裡的。把長輩交代的記下來，下次打開就看得到。',
    placeholder: '例如：阿嬤都多拜一碗麵線',
    deletionHint: '把字全部清掉再儲存，就會刪除。',
    formatLength: (length: number, maxLength: number) => `${length} / ${maxLength} 字`,
    formatTooLong: (excessLength: number) => `請刪掉 ${excessLength} 個字`,
  },
  {
    title: "Our family's way",
    add: 'Write down our way',
    edit: 'Edit',
    invitation:
      'Your family’s way comes first. Note what the elders say, and it appears at the top of this guide.',
    placeholder: 'Grandma always adds noodles',
    deletionHint: 'To delete the note, clear the text and save.',
    formatLength: (length, maxLength) => `${length} / ${maxLength}`,
    formatTooLong: (excessLength) => `Too long by ${excessLength}`,
  },
);
