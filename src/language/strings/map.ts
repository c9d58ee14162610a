export const map = {
  title: ['院所地圖', 'Map of clinics, pharmacies and hospitals'],
  search: ['搜尋', 'Search'],
  searchPrompt: ['搜尋診所、藥局、醫院', 'Clinic, pharmacy, hospital'],
  showList: ['改用列表顯示', 'Show as a list'],
  showMap: ['改用地圖顯示', 'Show on the map'],
  zoomIn: ['放大', 'Zoom in'],
  zoomOut: ['縮小', 'Zoom out'],
  recentre: ['回到我的位置', 'Go to my position'],
  marker: {
    place: ['{{name}}，{{type}}', '{{name}}, {{type}}'],
    together: ['這裡有 {{number}} 家院所', '{{number}} places here'],
    cluster: ['{{number}} 家院所，放大查看', '{{number}} places, zoom in'],
  },
  view: {
    clinic: ['查看診所', 'View clinic'],
    pharmacy: ['查看藥局', 'View pharmacy'],
    hospital: ['查看醫院', 'View hospital'],
  },
  noneHere: ['這一帶沒有符合的院所', 'Nothing matches in this area'],
  lookWider: ['擴大範圍', 'Zoom out'],
  nearestToYou: ['離你最近的排在前面', 'Nearest first, from your position'],
  nearestToCentre: [
    '離{{region}}中心最近的排在前面',
    'Nearest first, from the centre of {{region}}',
  ],
  saved: ['目前離線，只顯示{{region}}', 'Offline: showing {{region}} only'],
  unavailable: [
    '地圖無法顯示，改用列表',
    'The map could not be shown, so here is the list.',
  ],
} as const;
