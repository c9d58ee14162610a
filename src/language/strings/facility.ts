export const facility = {
  type: {
    clinic: ['診所', 'Clinic'],
    pharmacy: ['藥局', 'Pharmacy'],
    hospital: ['醫院', 'Hospital'],
  },
  level: {
    medicalCentre: ['醫學中心', 'Medical centre'],
    regional: ['區域醫院', 'Regional hospital'],
    district: ['地區醫院', 'District hospital'],
  },
  session: {
    morning: ['上午診', 'Morning session'],
    afternoon: ['下午診', 'Afternoon session'],
    evening: ['晚診', 'Evening session'],
  },
  partOfDay: {
    morning: ['上午', 'morning'],
    afternoon: ['下午', 'afternoon'],
    evening: ['晚上', 'evening'],
  },
  verified: ['已認證', 'Verified'],
  nowServing: ['目前 {{number}} 號', 'Now serving {{number}}'],
  bookable: ['可預約', 'Book'],
  emergencyRoom: ['設有急診', 'Emergency room'],
  call: ['打電話', 'Call'],
  callLabel: ['打電話給{{name}}，{{digits}}', 'Call {{name}}, {{digits}}'],
  withExtension: [
    '{{number}} 分機 {{extension}}',
    '{{number}} ext. {{extension}}',
  ],
  noPhone: ['沒有可用的電話', 'Number unavailable'],
  cannotDial: [
    '這個裝置無法撥號，請改撥 {{number}}',
    'This device cannot make calls. Dial {{number}}.',
  ],
  /** A pharmacy trades (營業) where a clinic sees patients (看診). */
  status: {
    openUntil: ['看診至 {{time}}', 'Open until {{time}}'],
    openUntil_pharmacy: ['營業至 {{time}}', 'Open until {{time}}'],
    openOvernight: ['看診至明天 {{time}}', 'Open until {{time}} tomorrow'],
    openOvernight_pharmacy: [
      '營業至明天 {{time}}',
      'Open until {{time}} tomorrow',
    ],
    openAllDay: ['24 小時看診', 'Open 24 hours'],
    openAllDay_pharmacy: ['24 小時營業', 'Open 24 hours'],
    opensAt: ['休診中，{{time}} 開診', 'Closed, opens at {{time}}'],
    opensAt_pharmacy: ['休息中，{{time}} 營業', 'Closed, opens at {{time}}'],
    opensOn: [
      '休診中，{{day}} {{time}} 開診',
      'Closed, opens {{day}} {{time}}',
    ],
    opensOn_pharmacy: [
      '休息中，{{day}} {{time}} 營業',
      'Closed, opens {{day}} {{time}}',
    ],
    usuallyOpen: ['{{part}}通常有診', 'Usually open this {{part}}'],
    usuallyOpen_pharmacy: ['{{part}}通常有營業', 'Usually open this {{part}}'],
    usuallyClosed: [
      '通常{{day}}{{part}}才開診',
      'Usually closed until {{day}} {{part}}',
    ],
    usuallyClosed_pharmacy: [
      '通常{{day}}{{part}}才開門',
      'Usually closed until {{day}} {{part}}',
    ],
    outpatients: ['門診：{{status}}', 'Outpatients: {{status}}'],
    today: ['今天', 'this'],
    tomorrow: ['明天', 'tomorrow'],
    nextWeek: ['下{{day}}', 'next {{day}}'],
    holiday: ['國定假日，請先電話確認', 'Public holiday: call first'],
    unknown: ['時間請電洽', 'Call to check hours'],
    closedDown: ['已歇業', 'Closed down'],
  },
} as const;
