import { defineTranslations } from '../translations';

export const storageStrings = defineTranslations(
  {
    'read-failed': {
      title: '讀不到您存的資料',
      message: '資料還在手機裡。讀到之前，新的變更先不會存檔。',
      action: '再試一次',
    },
    'newer-version': {
      title: '請更新這個 App',
      message: '您的資料是較新的版本存的，都還在。更新之前，新的變更不會存檔。',
      action: null,
    },
    'save-failed': {
      title: '剛才的變更還沒存好',
      message: '請看看手機空間夠不夠，再存一次。',
      action: '再存一次',
    },
    damaged: {
      title: '有些資料讀不出來',
      message: '原來的內容已在手機裡另存一份。請看看設定和資料有沒有少。',
      action: '知道了',
    },
  },
  {
    'read-failed': {
      title: 'Your data could not be read',
      message: 'It is still on the phone. New changes are not saved until it can be read.',
      action: 'Try again',
    },
    'newer-version': {
      title: 'Please update this app',
      message: 'A newer version saved your data. It is safe, but new changes are not saved.',
      action: null,
    },
    'save-failed': {
      title: 'Your last change is not saved',
      message: 'Check that the phone has free space, then save again.',
      action: 'Save again',
    },
    damaged: {
      title: 'Some data was unreadable',
      message: 'A copy of it is kept on the phone. Please check for anything missing.',
      action: 'OK',
    },
  },
);
