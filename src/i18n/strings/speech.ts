import { defineTranslations } from '../translations';

export const speechStrings = defineTranslations(
  {
    readAloud: '唸給我聽',
    stopReading: '停止朗讀',
    problems: {
      'no-voice': {
        title: '這支手機沒有中文語音',
        message: '請到手機設定的「輔助使用」或「文字轉語音」下載中文語音，再按一次。',
      },
      failed: { title: '現在沒辦法朗讀', message: '請確認手機已下載中文語音，再按一次。' },
    },
    dismiss: '知道了',
    formatTodayDate: (date: string) => `今天是${date}`,
    formatWorship: (name: string, action: string) => `${name}，${action}`,
    formatList: (listName: string, items: string) => `${listName}：${items}`,
    joinSentences: (sentences: string[]) =>
      sentences.map((sentence) => (sentence.endsWith('。') ? sentence : `${sentence}。`)).join(''),
  },
  {
    readAloud: 'Read aloud',
    stopReading: 'Stop reading',
    problems: {
      'no-voice': {
        title: 'This phone has no English voice',
        message: 'Download one under Accessibility or Text-to-speech in the phone’s settings.',
      },
      failed: {
        title: 'Reading aloud did not work',
        message: 'Check that the phone has an English voice downloaded, then try again.',
      },
    },
    dismiss: 'OK',
    formatTodayDate: (date) => `Today is ${date}`,
    formatWorship: (name, action) => `${name}: ${action}`,
    formatList: (listName, items) => `${listName}: ${items}`,
    joinSentences: (sentences) =>
      sentences.map((sentence) => (sentence.endsWith('.') ? sentence : `${sentence}.`)).join(' '),
  },
);
