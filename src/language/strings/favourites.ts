export const favourites = {
  title: ['收藏', 'Favourites'],
  add: ['加入收藏', 'Add to favourites'],
  remove: ['取消收藏', 'Remove from favourites'],
  added: ['已加入收藏', 'Added to favourites'],
  pinToHome: ['釘選到首頁', 'Pin to Home'],
  pin: ['把{{name}}釘選到首頁', 'Pin {{name}} to Home'],
  unpin: ['取消精選{{name}}', 'Unpin {{name}}'],
  pinned: ['首頁精選', 'Featured on Home'],
  pinnedHint: [
    '按圖釘，就會顯示在首頁。',
    'Tap a pin to show that place on Home.',
  ],
  dragHint: ['拖曳或點把手來排序。', 'Drag or tap a handle to reorder.'],
  others: ['其他收藏', 'Other favourites'],
  reorder: [
    '調整{{name}}的順序，目前第 {{place}} 個',
    'Reorder {{name}}, now number {{place}}',
  ],
  moveUp: ['往上移', 'Move up'],
  moveDown: ['往下移', 'Move down'],
  none: ['還沒有收藏', 'No favourites yet'],
  noneMessage: [
    '在院所頁面按星號，下次一按就能打電話。',
    "Tap the star on a clinic's page, and it is one tap away next time.",
  ],
  browse: ['到電話簿找診所', 'Open the phone book'],
} as const;
