import { defineTranslations } from '../translations';

export const backupProblemStrings = defineTranslations(
  {
    titles: {
      'export-failed': '備份檔沒有做成',
      'too-large': '這個檔案太大了',
      unreadable: '打不開這個檔案',
      'not-a-backup': '這不是備份檔',
      truncated: '備份檔不完整',
      'newer-version': '備份檔的版本比較新',
      'invalid-record': '備份檔的內容有錯',
      'too-many-family-dates': '家人的日子放不下',
      'too-many-offerings': '自己加的供品放不下',
    },
    messages: {
      'export-failed': '請看看手機空間夠不夠，再匯出一次。',
      'too-large': '備份檔不會超過 10 MB。請選名字是 baibai-backup 開頭的檔案。',
      unreadable: '可能還沒下載完，或選到了照片之類的檔案。請重新下載備份檔，再選一次。',
      'not-a-backup': '請選這個 App 匯出的檔案，名字是 baibai-backup 開頭。',
      truncated: '檔案少了一段，可能是沒有傳完。請從舊手機再傳一次。',
      'newer-version': '請先更新這個 App，再還原一次。',
    },
    formatInvalidRecord: (storeName: string) =>
      `「${storeName}」裡有讀不懂的資料。請從舊手機重新匯出。`,
    formatFamilyDateLimit: (count: number, maxCount: number) =>
      `合起來會有 ${count} 個，最多只能記 ${maxCount} 個。請先刪掉 ${count - maxCount} 個，再還原。`,
    formatOfferingLimit: (guideTitle: string, count: number, maxCount: number) =>
      `「${guideTitle}」合起來會有 ${count} 樣，最多只能加 ${maxCount} 樣。請先刪掉 ${count - maxCount} 樣，再還原。`,
    exportAgain: '再匯出一次',
    chooseAgain: '重新選檔案',
    nothingChanged: '手機的資料都還在。',
  },
  {
    titles: {
      'export-failed': 'The backup was not made',
      'too-large': 'This file is too large',
      unreadable: 'This file will not open',
      'not-a-backup': 'This is not a backup',
      truncated: 'Part of the file is missing',
      'newer-version': 'Made by a newer version',
      'invalid-record': 'The backup is damaged',
      'too-many-family-dates': 'Too many family dates',
      'too-many-offerings': 'Too many of your own items',
    },
    messages: {
      'export-failed': 'Check that the phone has free space, then export again.',
      'too-large': 'A backup is never over 10 MB. Choose the file named baibai-backup.',
      unreadable:
        'It may be only partly downloaded, or be something else, such as a photo. Download the backup and choose it again.',
      'not-a-backup': 'Choose the file that this app exported. Its name starts with baibai-backup.',
      truncated: 'It may not have finished sending. Send it again from the old phone.',
      'newer-version': 'Update this app, then restore again.',
    },
    formatInvalidRecord: (storeName) =>
      `An entry in “${storeName}” is not valid. Export again from the old phone.`,
    formatFamilyDateLimit: (count, maxCount) =>
      `There would be ${count}, and the limit is ${maxCount}. Delete ${count - maxCount}, then restore again.`,
    formatOfferingLimit: (guideTitle, count, maxCount) =>
      `“${guideTitle}” would have ${count}, and the limit is ${maxCount}. Delete ${count - maxCount}, then restore again.`,
    exportAgain: 'Export again',
    chooseAgain: 'Choose a file',
    nothingChanged: 'Nothing on this phone has changed.',
  },
);
