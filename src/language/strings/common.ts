import type {Failure} from '../../network/failure';

export const common = {
  appName: ['診好找', 'Zhenhao'],
  back: ['返回', 'Back'],
  close: ['關閉', 'Close'],
  cancel: ['取消', 'Cancel'],
  done: ['完成', 'Done'],
  save: ['儲存', 'Save'],
  delete: ['刪除', 'Delete'],
  clear: ['清除', 'Clear'],
  undo: ['復原', 'Undo'],
  all: ['全部', 'All'],
  retry: ['再試一次', 'Try again'],
  loading: ['載入中', 'Loading'],
  signIn: ['登入', 'Sign in'],
  openSettings: ['前往設定', 'Open settings'],
  tooLong: [
    '最多 {{max}} 個字，目前 {{length}} 個',
    'At most {{max}} characters; this has {{length}}',
  ],
  hasFaults: ['請先修正標示的欄位', 'Fix the marked fields'],
  listSeparator: ['、', ', '],
  searchPrompt: ['搜尋診所、藥局、醫院或電話', 'Clinic, pharmacy or hospital'],
  shortSearchPrompt: ['搜尋診所、藥局', 'Find a clinic'],
  couldNotLoad: ['暫時無法載入', 'This could not be loaded'],
  checkConnection: [
    '請檢查網路連線後再試一次。',
    'Check your connection, then try again.',
  ],
  showingSaved: [
    '目前離線，顯示手機上的資料',
    'You are offline. Showing what is saved.',
  ],
  couldNotRefresh: [
    '無法更新，顯示先前的資料',
    'Could not refresh. Showing what is saved.',
  ],
  storageFailed: [
    '無法存到手機，關閉 App 後變更可能遺失。請清出一些儲存空間。',
    'Could not save to this phone, so changes may be lost when the app closes. Free up some storage.',
  ],
  discard: {
    title: ['要放棄變更嗎？', 'Discard your changes?'],
    message: [
      '你輸入的內容還沒有儲存。',
      'What you entered has not been saved.',
    ],
    confirm: ['放棄', 'Discard'],
    cancel: ['繼續編輯', 'Keep editing'],
  },
  crash: {
    title: ['畫面出了點問題', 'Something went wrong'],
    message: [
      '你的紀錄都還在。緊急狀況請撥 119。',
      'Your records are safe. In an emergency, call 119.',
    ],
    restart: ['重新開啟', 'Start again'],
  },
  tab: {
    Home: ['首頁', 'Home'],
    PhoneBook: ['電話簿', 'Phone book'],
    Map: ['地圖', 'Map'],
    Appointments: ['預約', 'Appointments'],
    Me: ['我的', 'Me'],
  },
} as const;

export const calendar = {
  today: ['今天', 'Today'],
  tomorrow: ['明天', 'Tomorrow'],
  yesterday: ['昨天', 'Yesterday'],
  taiwanTime: ['台灣時間', 'Taiwan time'],
  /** date-fns patterns. */
  pattern: {
    day: ['M\u00a0月\u00a0d\u00a0日（EEEEE）', 'EEE d MMM'],
    dayWithYear: [
      'yyyy 年 M\u00a0月\u00a0d\u00a0日（EEEEE）',
      'EEE d MMM yyyy',
    ],
    longDay: ['M\u00a0月\u00a0d\u00a0日 EEEE', 'EEEE d MMMM'],
    date: ['yyyy/M/d', 'd MMM yyyy'],
    month: ['M 月', 'MMMM'],
    weekday: ['週EEEEE', 'EEE'],
    weekdayInitial: ['EEEEE', 'EEEEEE'],
  },
} as const;

export const failure = {
  offline: ['目前沒有網路', 'You are offline'],
  timeout: ['連線太慢，請再試一次', 'The connection is too slow. Try again.'],
  invalid_request: [
    '輸入的內容有誤，請檢查後再試',
    'Something you entered is not valid. Check it and try again.',
  ],
  provider_off: [
    '目前無法使用這種登入方式',
    'This way of signing in is not available.',
  ],
  unauthorized: [
    '登入已過期，請重新登入',
    'Your sign-in has expired. Sign in again.',
  ],
  invalid_id_token: [
    '無法確認你的身分，請再試一次',
    'We could not confirm who you are. Try again.',
  ],
  not_found: ['找不到這筆資料', 'We could not find it.'],
  slot_full: ['這個時段剛剛額滿了', 'Slot just filled'],
  already_booked: [
    '這位看診人已經預約了這個時段',
    'This patient already has a booking in this slot.',
  ],
  id_taken: [
    '無法儲存，請返回後再試一次',
    'This could not be saved. Go back and try again.',
  ],
  too_large: ['內容太長了', 'That is too long.'],
  booking_unavailable: [
    '這家院所目前不開放線上預約',
    'This place is not taking online bookings now.',
  ],
  slot_started: ['這個時段已經開始了', 'This slot has already started.'],
  cancel_too_late: [
    '看診前 1 小時內無法線上取消',
    'It is too late to cancel online: the visit is within 1 hour.',
  ],
  not_cancellable: [
    '這筆預約已經無法取消',
    'This appointment can no longer be cancelled.',
  ],
  pin_limit: ['請先取消一個精選', 'Unpin one first'],
  not_a_favourite: [
    '這家院所已不在你的收藏中',
    'That place is no longer in your favourites.',
  ],
  member_limit: [
    '最多可以新增 9 位家人',
    'You can add up to 9 family members.',
  ],
  self_member: ['無法刪除你自己', 'You cannot remove yourself.'],
  record_limit: [
    '已達數量上限，請先刪除一些',
    'You have reached the limit. Delete some first.',
  ],
  time_has_passed: ['請選擇還沒到的時間', 'Choose a time in the future.'],
  appointment_cancelled: [
    '這筆預約已取消，無法開啟提醒',
    'That appointment is cancelled, so its reminder cannot be on.',
  ],
  too_many_requests: [
    '操作太頻繁，請稍候再試',
    'Too many requests. Wait a minute and try again.',
  ],
  internal: [
    '發生問題，請稍後再試',
    'Something went wrong. Try again in a moment.',
  ],
  provider_away: [
    '暫時連不上登入服務，請稍後再試',
    'The sign-in service cannot be reached. Try again in a moment.',
  ],
  database_away: [
    '服務暫時中斷，請稍後再試',
    'The service is down. Try again soon.',
  ],
} as const satisfies Record<Failure, unknown>;
