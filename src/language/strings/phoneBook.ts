export const phoneBook = {
  prompt: ['名稱、注音或電話號碼', 'Name, pinyin or phone number'],
  district: ['行政區', 'District'],
  anyDistrict: ['所有行政區', 'Any district'],
  status: {
    places: ['{{number}} 家', '{{number}} places'],
    onePlace: ['1 家', '1 place'],
    saved: ['可離線使用', 'Works offline'],
    unsaved: [
      '無法存到手機，離線時不能用',
      'Could not be saved for offline use',
    ],
    today: ['今天更新', 'Updated today'],
    earlier: ['{{date}} 更新', 'Updated {{date}}'],
    loading: [
      '正在準備{{region}}電話簿…',
      'Getting the {{region}} phone book…',
    ],
    absent: [
      '{{region}}電話簿還沒下載',
      'The {{region}} phone book is not on this phone yet',
    ],
    notRefreshed: ['暫時無法更新', 'Could not refresh'],
  },
  needsConnection: [
    '連上網路下載一次，之後沒有訊號也能查。',
    'Connect once to download it. After that it works with no signal.',
  ],
  recentCalls: ['最近撥打', 'Recent calls'],
  clearCalls: ['清除最近撥打', 'Clear recent calls'],
  favourites: ['我的收藏', 'Favourites'],
  helplines: ['常用專線', 'Helplines'],
  helpline: {
    emergency: ['救護消防', 'Ambulance, fire'],
    diseaseControl: ['防疫專線', 'Disease control'],
    mentalHealth: ['安心專線', 'Mental health'],
    longTermCare: ['長照專線', 'Long-term care'],
    insurance: ['健保諮詢（手機）', 'Health insurance (NHI)'],
  },
  index: ['注音索引', 'Index'],
  top: ['最上方', 'Top'],
  none: ['{{region}}沒有符合的院所', 'Nothing found in {{region}}'],
  noneHint: [
    '可能在其他縣市，也可以少打幾個字試試。',
    'It may be in another region. Fewer letters can help too.',
  ],
  searchTaiwan: ['搜尋全臺灣', 'Search all of Taiwan'],
} as const;
