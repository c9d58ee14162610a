export const account = {
  title: ['帳號與設定', 'Account and settings'],
  region: ['縣市', 'Region'],
  language: ['語言 Language', 'Language 語言'],
  deviceLanguage: ['依手機設定', 'Same as the phone'],
  notifications: ['通知', 'Notifications'],
  permission: {
    granted: ['已開啟', 'On'],
    askable: ['尚未開啟', 'Not on yet'],
    denied: ['已關閉', 'Off'],
  },
  stored: {
    title: ['我們保存哪些資料', 'What is stored'],
    server: ['在你的帳號裡', 'In your account'],
    serverNote: [
      '登入識別碼與名稱、縣市、收藏、預約、提醒、家人、喝水紀錄和意見回饋。院所只看得到預約的時段與號碼，看不到姓名、日記、收藏或提醒。',
      'Your sign-in id and name, region, favourites, appointments, reminders, family members, water and feedback. Clinics see the time and number of a booking, never your name, diary, favourites or reminders.',
    ],
    device: ['只在這支手機', 'On this phone only'],
    deviceNote: [
      '最近撥打、最近搜尋，以及首頁上次列出的診所。登出時會清除。',
      'Recent calls and searches, and the clinics last shown on Home. Signing out clears them.',
    ],
    never: ['完全不保存', 'Never stored'],
    neverNote: [
      '你的位置只用來計算距離。',
      'Your position. It is only used to measure distance.',
    ],
  },
  credits: {
    title: ['資料來源', 'Data credits'],
    directory: ['院所與看診時段', 'Places and opening sessions'],
    directoryNote: [
      '衛生福利部中央健康保險署（政府資料開放授權條款）；江明宗整理保存（CC\u00a0BY）',
      'National Health Insurance Administration (Open Government Data License); archived by Finjon Kiang (CC\u00a0BY)',
    ],
    map: ['地圖', 'Map'],
    mapNote: [
      '©\u00a0OpenStreetMap contributors（ODbL）、©\u00a0OpenMapTiles、內政部國土測繪中心、交通部 TDX',
      '©\u00a0OpenStreetMap contributors (ODbL), ©\u00a0OpenMapTiles, National Land Surveying and Mapping Center, Ministry of Transportation TDX',
    ],
    icons: ['圖示', 'Icons'],
    iconsNote: [
      'Lucide（ISC）、Font Awesome（CC\u00a0BY\u00a04.0）',
      'Lucide (ISC), Font Awesome (CC\u00a0BY\u00a04.0)',
    ],
  },
  signOut: {
    action: ['登出', 'Sign out'],
    question: ['要登出嗎？', 'Sign out?'],
    message: [
      '這支手機上的提醒會停止。你的紀錄仍保存在帳號裡。',
      'Reminders will stop on this phone. Your records stay in your account.',
    ],
    unsent_one: [
      '還有 {{count}} 筆喝水紀錄尚未上傳，現在登出會遺失。',
      '{{count}} water entry has not been sent yet, and will be lost if you sign out now.',
    ],
    unsent_other: [
      '還有 {{count}} 筆喝水紀錄尚未上傳，現在登出會遺失。',
      '{{count}} water entries have not been sent yet, and will be lost if you sign out now.',
    ],
  },
  deletion: {
    action: ['刪除帳號', 'Delete account'],
    question: ['要永久刪除帳號嗎？', 'Delete your account for good?'],
    message: [
      '收藏、提醒、家人、喝水紀錄和意見回饋都會刪除，還沒到的預約會取消。刪除後無法復原。',
      'Your favourites, reminders, family members, water and feedback are deleted, and upcoming appointments are cancelled. This cannot be undone.',
    ],
    confirm: ['永久刪除', 'Delete for good'],
    done: ['帳號已刪除', 'Your account is deleted'],
    doneMessage: [
      '你的紀錄已從伺服器和這支手機移除。',
      'Your records are gone from our server and from this phone.',
    ],
    unlink: {
      apple: [
        '若要解除連結，請到 Apple 帳號的「使用 Apple 登入」移除診好找。',
        'To unlink it too, remove Zhenhao under "Sign in with Apple" in your Apple Account.',
      ],
      google: [
        '若要解除連結，請到 Google 帳戶的「第三方應用程式和服務」移除診好找。',
        'To unlink it too, remove Zhenhao under "Third-party apps and services" in your Google Account.',
      ],
      line: [
        '若要解除連結，請到 LINE 的「設定 › 我的帳號 › 連動中的應用程式」移除診好找。',
        'To unlink it too, remove Zhenhao in LINE under Settings › Account › Authorized apps.',
      ],
    },
    toHome: ['回首頁', 'Go to Home'],
  },
} as const;
