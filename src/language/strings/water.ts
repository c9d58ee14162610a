// A goal can be a doctor's limit, so these give amounts and neither urge nor cheer.
export const water = {
  title: ['健康日記', 'Health diary'],
  today: ['今日喝水 · {{percent}}%', 'Water today · {{percent}}%'],
  ofGoal: ['/\u00a0{{ml}}\u00a0ml', '/\u00a0{{ml}}\u00a0ml'],
  under: [
    '{{percent}}% · 距離目標 {{ml}}\u00a0ml',
    '{{percent}}% · {{ml}}\u00a0ml below the goal',
  ],
  level: ['{{percent}}% · 與目標相同', '{{percent}}% · at the goal'],
  over: [
    '{{percent}}% · 超過目標 {{ml}}\u00a0ml',
    '{{percent}}% · {{ml}}\u00a0ml above the goal',
  ],
  add: ['記錄 {{ml}} ml', 'Add {{ml}} ml'],
  added: ['已記錄 {{ml}} ml', 'Added {{ml}} ml'],
  undoLast: ['復原上一筆', 'Undo last'],
  whose: ['誰的紀錄', 'Whose diary'],
  notSynced: ['尚未同步', 'Not synced yet'],
  refused_one: [
    '有 {{count}} 筆喝水紀錄無法儲存，這位家人可能已被刪除',
    '{{count}} water entry was not saved. That family member may have been deleted.',
  ],
  refused_other: [
    '有 {{count}} 筆喝水紀錄無法儲存，這位家人可能已被刪除',
    '{{count}} water entries were not saved. That family member may have been deleted.',
  ],
  outOfRange: [
    '請輸入 {{min}} 到 {{max}} 之間的整數',
    'Enter a whole number from {{min}} to {{max}}',
  ],
  custom: {
    title: ['自訂水量', 'Other amount'],
    label: ['水量', 'Amount'],
    confirm: ['記錄', 'Add'],
  },
  goal: {
    title: ['每日目標', 'Daily goal'],
    edit: [
      '今天 {{total}} / {{goal}} ml，修改目標',
      '{{total}} / {{goal}} ml today. Edit the goal',
    ],
    label: ['目標水量', 'Goal'],
    doctor: [
      '若醫師有交代飲水量，請以醫師的指示為準。',
      "A doctor's advice on how much to drink comes first.",
    ],
    byWeight: ['依體重計算（{{ml}}\u00a0ml）', 'Go by weight ({{ml}}\u00a0ml)'],
    usual: ['恢復預設（{{ml}}\u00a0ml）', 'Use the default ({{ml}}\u00a0ml)'],
  },
  history: {
    title: ['最近 7 天', 'Last 7 days'],
    legend: ['虛線為目標', 'Dashes mark the goal'],
    bar: ['{{day}}：{{ml}} ml', '{{day}}: {{ml}} ml'],
  },
  entries: {
    none: ['今天還沒有紀錄', 'Nothing logged today'],
    remove: ['刪除 {{time}} 的 {{ml}} ml', 'Delete {{ml}} ml at {{time}}'],
  },
} as const;
