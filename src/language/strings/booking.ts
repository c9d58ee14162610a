export const booking = {
  title: ['預約掛號', 'Book a visit'],
  date: ['日期', 'Date'],
  noSlots: ['未開放', 'No slots'],
  full: ['已額滿', 'Full'],
  left: ['剩 {{places}} 位', '{{places}} left'],
  patient: ['誰要看診？', 'Who is the patient?'],
  choose: ['請選擇時段', 'Choose a time'],
  terms: [
    '院所確認後會給你號碼。最晚可於看診前 1 小時取消。',
    'You get a number once the clinic confirms. Cancel up to 1 hour before.',
  ],
  finalTerms: [
    '院所確認後會給你號碼。離看診不到 1 小時，取消請打電話。',
    'You get a number once the clinic confirms. It is within 1 hour, so to cancel you must call.',
  ],
  byPhone: ['改打電話掛號', 'Book by phone'],
  confirm: ['確認預約', 'Confirm booking'],
  none: ['目前沒有可預約的時段', 'No times to book right now'],
  noneMessage: ['可以打電話問問現場掛號。', 'Call to ask about walking in.'],
  result: {
    pending: ['已送出，等待院所確認', 'Sent. Waiting for the clinic'],
    confirmed: ['預約成功', 'You are booked'],
    rejected: ['院所未受理', 'The clinic did not accept it'],
    cancelled: ['預約已取消', 'This booking is cancelled'],
    done: ['已完成看診', 'This visit is done'],
  },
  pendingMessage: [
    '可以先離開，結果會顯示在「預約」。',
    'You can leave. The answer will be under Appointments.',
  ],
  chooseAnother: ['改選其他時段', 'Choose another time'],
} as const;
