export const feedback = {
  title: ['意見回饋', 'Feedback'],
  kindLabel: ['回饋類型', 'Kind of feedback'],
  kind: {
    missingClinic: ['未收錄的院所', 'Missing clinic'],
    suggestion: ['建議', 'Suggestion'],
  },
  facilityName: ['院所名稱', 'Name of the clinic'],
  region: ['所在縣市', 'City or county'],
  message: {
    missingClinic: ['補充說明（選填）', 'Details (optional)'],
    suggestion: ['你的建議', 'Your suggestion'],
  },
  messageHint: {
    missingClinic: [
      '附上地址或電話，方便我們查證。',
      'An address or phone number helps us find it.',
    ],
    suggestion: [
      '請不要填寫病歷等個人資料。',
      'Please leave out medical and personal details.',
    ],
  },
  nameMissing: ['請填寫院所名稱', "Enter the clinic's name"],
  messageMissing: ['請寫下你的建議', 'Write your suggestion'],
  send: ['送出', 'Send'],
  thanks: ['謝謝你的回饋', 'Thank you'],
  thanksMessage: [
    '我們收到了，會用來讓診好找更完整。',
    'We have it, and it will help make Zhenhao better.',
  ],
} as const;
