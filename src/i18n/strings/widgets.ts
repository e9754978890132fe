import { defineTranslations } from '../translations';

export const widgetsStrings = defineTranslations(
  {
    introduction: '放在手機桌面，不用打開 App，就看得到今天的農曆、宜忌和要拜什麼。',
    sizes: { small: '小', medium: '中', large: '大' },
    formatPreviewLabel: (size: string, text: string) => `小工具（${size}）：${text}`,
    stepsTitle: '怎麼放到桌面',
    steps: {
      ios: [
        '回到主畫面，按住空白的地方，等圖示開始晃動。',
        '點左上角的「編輯」，再點「加入小工具」。比較舊的 iPhone 是點「＋」。',
        '找到「拜拜農民曆」，點一下。',
        '左右滑動挑大小，再點「加入小工具」。',
      ],
      android: [
        '回到桌面，按住空白的地方。',
        '點「小工具」。',
        '找到「拜拜農民曆」，點一下。',
        '按住喜歡的大小，拖到桌面上再放開。',
      ],
    },
    note: '過了台灣的半夜 12 點會自己換日，不用網路。語言和顏色跟著 App 的設定，點一下就會打開「今日」。',
  },
  {
    introduction:
      'See the lunar date, what suits the day and what to worship, without opening the app.',
    sizes: { small: 'Small', medium: 'Medium', large: 'Large' },
    formatPreviewLabel: (size, text) => `${size} widget: ${text}`,
    stepsTitle: 'How to add one',
    steps: {
      ios: [
        'On the Home Screen, touch and hold an empty area until the icons jiggle.',
        'Tap Edit at the top left, then Add Widget. On an older iPhone, tap +.',
        'Find this app and tap it.',
        'Swipe to choose a size, then tap Add Widget.',
      ],
      android: [
        'On the home screen, touch and hold an empty area.',
        'Tap Widgets.',
        'Find this app and tap it.',
        'Touch and hold a size, then drag it into place.',
      ],
    },
    note: 'Widgets change day at midnight in Taiwan, with no network. They follow the app’s language and colours, and a tap opens Today. ✓ marks what suits the day, and ✕ what to avoid.',
  },
);
