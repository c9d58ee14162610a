export const appointments = {
  title: ['預約', 'Appointments'],
  nextThreeDays: ['三天內的預約', 'Next three days'],
  upcoming: ['即將到來', 'Upcoming'],
  past: ['過去紀錄', 'Past'],
  none: {
    upcoming: ['沒有即將到來的預約', 'No upcoming appointments'],
    past: ['還沒有看診紀錄', 'No past appointments'],
  },
  noneHint: [
    '標示「可預約」的診所能線上掛號',
    'Look for the "Book" tag to book online',
  ],
  find: ['找可預約的診所', 'Find a clinic to book'],
  guest: ['線上掛號，掌握進度', 'Book, and follow the queue'],
  guestMessage: [
    '登入後，可以幫自己和家人預約，並查看還差幾號。',
    'Sign in to book for yourself or your family, and see how many numbers are ahead of you.',
  ],
  status: {
    pending: ['等待確認', 'Pending'],
    confirmed: ['已確認', 'Confirmed'],
    rejected: ['未受理', 'Not accepted'],
    cancelled: ['已取消', 'Cancelled'],
    done: ['已看診', 'Done'],
  },
  ticket: ['{{number}} 號', 'Number {{number}}'],
  queue: {
    ticket: ['你的號碼', 'Your number'],
    nowServing: ['目前號碼', 'Now serving'],
    toGo: ['還差幾號', 'To go'],
    yourTurn: ['輪到你了', 'It is your turn'],
    passed: [
      '如果還沒看診，請到櫃檯報到。',
      'If you have not been seen, go to the counter and they will fit you in.',
    ],
  },
  rejectedHint: [
    '院所無法受理這次預約，請改約其他時段或打電話詢問。',
    'The clinic could not take this booking. Choose another time, or call them.',
  ],
  bookAgain: ['再次預約', 'Book again'],
  cancel: ['取消預約', 'Cancel booking'],
  cancelQuestion: ['要取消這次預約嗎？', 'Cancel this booking?'],
  cancelConfirm: ['確定取消', 'Yes, cancel it'],
  keep: ['保留預約', 'Keep it'],
  cancelled: ['預約已取消', 'Booking cancelled'],
  callToCancel: ['如需取消，請撥 {{number}}', 'To cancel, call {{number}}'],
} as const;
