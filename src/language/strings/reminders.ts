export const reminders = {
  title: ['提醒', 'Reminders'],
  add: ['新增提醒', 'New reminder'],
  edit: ['編輯提醒', 'Edit reminder'],
  tapToContinue: [
    '請點一下，之後才會繼續提醒',
    'Tap to keep this reminder repeating',
  ],
  type: {
    prescription: ['領藥', 'Prescription'],
    appointment: ['看診', 'Appointment'],
    other: ['其他', 'Other'],
  },
  group: {
    missed: ['錯過的提醒', 'Missed'],
    upcoming: ['即將到來', 'Upcoming'],
    off: ['已關閉', 'Off'],
  },
  repeat: {
    none: ['不重複', 'Never'],
    daily: ['每天', 'Daily'],
    custom: ['每隔幾天', 'Every few days'],
    every: ['每\u00a0{{days}}\u00a0天', 'Every\u00a0{{days}}\u00a0days'],
  },
  next: ['下次：{{time}}', 'Next: {{time}}'],
  days: ['天', 'days'],
  daysFault: [
    '請輸入 {{min}} 到 {{max}} 的整數',
    'Enter a whole number from {{min}} to {{max}}',
  ],
  empty: {
    title: ['還沒有提醒', 'No reminders yet'],
    message: [
      '領藥、回診、量血壓，時間到就通知你，沒有網路也會響。',
      'For a refill, a visit or a daily check. They ring without a connection too.',
    ],
  },
  permission: {
    title: ['通知尚未開啟', 'Notifications are off'],
    message: [
      '提醒已儲存，但不會響起',
      'Reminders are saved, but will not ring',
    ],
    turnOn: ['開啟通知', 'Turn on'],
  },
  inexact: {
    title: ['提醒可能會晚一點響', 'Reminders may ring late'],
    message: [
      '允許「鬧鐘與提醒」就會準時',
      'Allow “Alarms & reminders” to have them on time',
    ],
  },
  saved: {
    off: ['已儲存，這個提醒已關閉', 'Saved. This reminder is off.'],
    rings: ['已設定提醒：{{time}}', 'Reminder set: {{time}}'],
    silent: [
      '已儲存，開啟通知後才會響起',
      'Saved. It rings only with notifications on.',
    ],
  },
  alarmsFailed: [
    '這支手機的提醒沒有更新成功，請重新開啟 App。',
    'This phone’s alarms could not be updated. Open the app again.',
  ],
  form: {
    type: ['類型', 'Type'],
    title: ['標題', 'Title'],
    titlePrompt: {
      prescription: ['例如：領血壓藥', 'e.g. Mum’s pills'],
      appointment: ['例如：女兒回診', 'e.g. Check-up'],
      other: ['例如：量血壓', 'e.g. Eye drops'],
    },
    titleMissing: ['請輸入標題', 'Enter a title'],
    date: ['日期', 'Date'],
    time: ['時間', 'Time'],
    repeat: ['重複', 'Repeat'],
    interval: ['每幾天一次', 'Days between reminders'],
    note: ['備註（選填）', 'Note (optional)'],
  },
  remove: {
    action: ['刪除提醒', 'Delete reminder'],
    question: ['要刪除「{{title}}」嗎？', 'Delete “{{title}}”?'],
    message: [
      '刪除後不會再響起，也無法復原。',
      'It will not ring again. This cannot be undone.',
    ],
  },
  place: {
    label: ['院所（選填）', 'Clinic or pharmacy (optional)'],
    none: ['不指定', 'None'],
    choose: ['選擇院所', 'Choose a place'],
    searchPrompt: ['搜尋名稱或電話', 'Name or number'],
    favourites: ['我的收藏', 'Your favourites'],
    noFavourites: [
      '搜尋全台的診所、藥局和醫院。收藏的院所會列在這裡。',
      'Search any clinic, pharmacy or hospital in Taiwan. Favourites are listed here.',
    ],
    nothingFound: [
      '找不到符合的院所，試試較短的名稱。',
      'Nothing found. Try a shorter name.',
    ],
  },
  refill: {
    action: ['慢箋領藥', 'Refills'],
    title: ['慢箋領藥提醒', 'Refill reminders'],
    intro: [
      '依慢性病連續處方箋，算出第 2、3 次領藥日。',
      'Works out the 2nd and 3rd pickups of a refill prescription (慢性病連續處方箋).',
    ],
    printedDates: [
      '請以處方箋上的日期為準，可修改。',
      'If the prescription gives other dates, use those.',
    ],
    firstPickup: ['第 1 次領藥日', 'First pickup'],
    daysSupplied: ['每次給藥天數', 'Days supplied'],
    patient: ['用藥的人（選填）', 'Who it is for (optional)'],
    time: ['提醒時間', 'Remind me at'],
    pickup: {
      second: ['第 2 次領藥', 'Second pickup'],
      third: ['第 3 次領藥', 'Third pickup'],
    },
    window: [
      '預估可領藥：{{from}}至\u00a0{{to}}',
      'Usually from {{from}} to {{to}}',
    ],
    passed: [
      '時間已過，這次不會設定提醒',
      'This time has passed, so it gets no reminder',
    ],
    allPassed: [
      '兩次領藥的時間都過了，請檢查日期',
      'Both pickups have passed. Check the dates.',
    ],
    reminderTitle: ['慢箋{{pickup}}', 'Refill: {{pickup}}'],
    reminderTitleFor: [
      '{{name}}的慢箋{{pickup}}',
      'Refill for {{name}}: {{pickup}}',
    ],
    note: ['記得帶健保卡和處方箋', 'Bring the NHI card and the prescription'],
  },
  offer: {
    title: ['要在看診前 2 小時提醒你嗎？', 'A reminder 2 hours before?'],
    accept: ['設定提醒', 'Set reminder'],
    decline: ['不用了', 'No thanks'],
  },
  visit: {
    title: ['{{time}} 看診', 'Visit at {{time}}'],
    titleFor: ['{{name}} {{time}} 看診', '{{name}}’s visit at {{time}}'],
    ticket: ['看診號碼 {{number}} 號', 'Number {{number}}'],
    note: ['記得帶健保卡', 'Bring the NHI card'],
  },
  card: {
    view: {
      clinic: ['查看診所', 'View clinic'],
      pharmacy: ['查看藥局', 'View pharmacy'],
      hospital: ['查看醫院', 'View hospital'],
    },
    dismiss: ['知道了', 'Got it'],
    calledOff: [
      '這筆預約已取消或未被院所接受',
      'This booking was cancelled or declined',
    ],
    gone: ['這個提醒已經刪除了', 'This reminder has been deleted'],
  },
} as const;
