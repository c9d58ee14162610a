export const me = {
  title: ['我的', 'Me'],
  unnamed: ['我的帳號', 'My account'],
  signedInWith: ['以 {{provider}} 登入', 'Signed in with {{provider}}'],
  invitation: ['登入後更好用', 'Make it yours'],
  invitationMessage: [
    '收藏診所、預約掛號、設定提醒，並記錄全家的喝水量。',
    'Keep favourites, book visits, set reminders and log water.',
  ],
  favourites: ['收藏', 'Favourites'],
  favouritesFigure: [
    '{{total}} 家 · 精選 {{pinned}}\u00a0家',
    '{{total}} saved · {{pinned}}\u00a0pinned',
  ],
  reminders: ['提醒', 'Reminders'],
  remindersFigure: ['{{on}} 個開啟中', '{{on}} turned on'],
  diary: ['健康日記', 'Health diary'],
  diaryFigure: ['今天 {{ml}} ml', '{{ml}} ml today'],
  family: ['家人', 'Family'],
  familyNote: ['幫爸媽、孩子掛號', 'Book for a parent or child'],
  familyFigure: ['{{others}} 位', '{{others}} added'],
  feedback: ['意見回饋', 'Feedback'],
  feedbackNote: [
    '回報未收錄院所、給建議',
    'Report a missing clinic, or suggest something',
  ],
  account: ['帳號與設定', 'Account and settings'],
  accountNote: [
    '縣市、語言、通知與隱私',
    'Region, language, notifications, privacy',
  ],
} as const;

export const signIn = {
  slogan: ['全台診所，一按就到', 'Every clinic in Taiwan, a tap away'],
  benefit: {
    favourites: ['常去的診所放在首頁', 'Keep your clinics on Home'],
    booking: ['線上掛號，掌握看診進度', 'Book, and follow the queue'],
    reminders: ['回診、領藥不再忘記', 'Never miss a refill'],
    water: ['記錄全家的喝水量', 'Log water for the family'],
  },
  continueWith: ['使用 {{provider}} 繼續', 'Continue with {{provider}}'],
  asGuest: ['以訪客身分繼續', 'Continue as guest'],
  unavailable: [
    '目前無法登入，但仍可查詢院所與撥打電話。',
    'Sign-in is not available. You can still find and call any clinic.',
  ],
} as const;
