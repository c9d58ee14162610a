export const home = {
  greeting: {
    morning: ['早安', 'Good morning'],
    afternoon: ['午安', 'Good afternoon'],
    evening: ['晚安', 'Good evening'],
  },
  water: ['今日喝水', 'Water today'],
  nearby: {
    title: ['附近診所', 'Nearby'],
    fromPosition: ['依你的位置', 'from your position'],
    fromCentre: ['從{{region}}中心算起', 'from the centre of {{region}}'],
    map: ['看地圖', 'Map'],
    locate: ['用我的位置', 'Near me'],
    none: ['這裡還沒有診所資料', 'No clinics here yet'],
    noneHint: ['換個縣市看看', 'Try another region'],
    emergency: ['緊急請撥 119', 'Emergency: call 119'],
    emergencyRooms: ['急診', 'Emergency'],
    emergencyHint: ['救護車與消防', 'Ambulance and fire'],
  },
  featured: {
    title: ['精選收藏', 'Featured favourites'],
    manage: ['管理', 'Edit'],
    none: ['還沒有精選收藏', 'No featured favourites'],
    starHint: [
      '收藏常去的診所，就能釘在這裡',
      'Star your usual clinic to pin it here',
    ],
    pinHint: ['從收藏中釘選，最多 8 家', 'Pin up to 8 of your favourites'],
  },
  resume: {
    Booking: ['繼續預約掛號', 'Continue your booking'],
    Favourites: ['前往收藏', 'Continue to favourites'],
    Diary: ['前往健康日記', 'Continue to the diary'],
    Family: ['查看家人', 'Continue to family members'],
    MemberForm: ['繼續編輯家人', 'Continue with your family member'],
    Reminders: ['前往提醒', 'Continue to reminders'],
    ReminderForm: ['繼續設定提醒', 'Continue your reminder'],
    RefillForm: ['繼續設定領藥提醒', 'Continue your refill reminders'],
    ReminderCard: ['查看提醒', 'See your reminder'],
    Feedback: ['繼續回報', 'Continue your report'],
  },
} as const;

export const region = {
  title: ['選擇縣市', 'Choose a region'],
  change: ['{{region}}，切換縣市', '{{region}}, change region'],
  live: ['線上服務', 'Live'],
  liveMeaning: [
    '各縣市都能查院所，「線上服務」另有看診進度與預約。',
    'Live regions have queues and online booking. Every region has the full directory.',
  ],
  liveUnknown: [
    '暫時查不到哪些縣市有線上服務',
    'Could not check which regions are live',
  ],
  locate: ['依我的位置選擇', 'Choose by my position'],
  standingIn: ['你目前在{{region}}', 'You are in {{region}}'],
  locating: ['正在定位…', 'Finding your position…'],
  denied: ['定位權限未開啟', 'Location is turned off for Zhenhao'],
  noFix: ['目前無法取得你的位置', 'Your position could not be found'],
  abroad: ['你目前不在台灣', 'You are outside Taiwan'],
  area: {
    north: ['北部', 'North'],
    central: ['中部', 'Central'],
    south: ['南部', 'South'],
    east: ['東部', 'East'],
    islands: ['離島', 'Outlying islands'],
  },
} as const;
