import { defineTranslations } from '../translations';

interface EventPhrases {
  headline: string;
  preparation: string;
  dates: string;
  action: string;
}

export const notificationStrings = defineTranslations(
  {
    channelName: '拜拜和家人的提醒',
    formatRelativeDay: (dayCount: number) =>
      ['今天', '明天', '後天'][dayCount] ?? `${dayCount} 天後`,
    // 「明天十五」 is idiomatic; a longer name needs 是, as in 「明天是天公生」.
    formatHeadline: (day: string, name: string) => `${day}${name.length > 2 ? '是' : ''}${name}`,
    formatOthers: (count: number) => `另外還有 ${count} 件事`,
    formatLine: (date: string, name: string, preparation: string) =>
      `${date}${name}，${preparation}。`,
    formatEventText: ({ headline, preparation, dates, action }: EventPhrases) => ({
      title: `${headline}，${preparation}`,
      body: `${dates}。${action}。`,
    }),
    formatDate: (monthDay: string, weekday: string) => `${monthDay}（${weekday}）`,
    formatFamilyBody: (dates: string, preparation: string) => `${dates}。${preparation}。`,
    familyNames: {
      lunarBirthday: (name: string) => `${name}的農曆生日`,
      deathAnniversary: (name: string) => `${name}的忌日`,
      firstDeathAnniversary: (name: string) => `${name}的對年`,
      householdWorship: (name: string) => name,
    },
    familyPreparations: {
      lunarBirthday: '記得準備壽麵，說聲生日快樂',
      deathAnniversary: '請備妥飯菜，上香追思',
      householdWorship: '記得準備供品和金紙',
    },
    openAppRequest: '請打開一次 App，後面的提醒才會繼續。',
    test: { title: '通知沒問題', body: '拜拜的日子快到時，就會像這樣提醒您。' },
  },
  {
    channelName: 'Worship and family reminders',
    formatRelativeDay: (dayCount) => ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`,
    formatHeadline: (day, name) => `${day}: ${name}`,
    formatOthers: (count) => `and ${count} more`,
    formatLine: (date, name, preparation) => `${date}: ${name}. ${preparation}.`,
    // A title with the preparation would not fit one line.
    formatEventText: ({ headline, preparation, dates, action }) => ({
      title: headline,
      body: `${preparation}. ${dates}. ${action}.`,
    }),
    formatDate: (monthDay, weekday) => `${weekday} ${monthDay}`,
    formatFamilyBody: (dates, preparation) => `${dates}. ${preparation}.`,
    familyNames: {
      lunarBirthday: (name) => `${name}’s lunar birthday`,
      deathAnniversary: (name) => `Memorial day for ${name}`,
      firstDeathAnniversary: (name) => `First anniversary memorial for ${name}`,
      householdWorship: (name) => name,
    },
    familyPreparations: {
      lunarBirthday: 'Remember the longevity noodles and your good wishes',
      deathAnniversary: 'Prepare a meal and offer incense in remembrance',
      householdWorship: 'Get the offerings and joss paper ready',
    },
    openAppRequest: 'Please open the app once, so that your reminders continue.',
    test: { title: 'Notifications work', body: 'Your reminders will arrive like this.' },
  },
);
