export const family = {
  title: ['家人', 'Family'],
  self: ['我', 'Me'],
  add: ['新增家人', 'Add a family member'],
  addShort: ['新增家人', 'Family member'],
  edit: ['編輯家人', 'Edit family member'],
  editSelf: ['我的體重', 'My weight'],
  goal: ['喝水目標 {{ml}}\u00a0ml', 'Water goal {{ml}}\u00a0ml'],
  none: ['還沒新增家人', 'Nobody added yet'],
  noneMessage: [
    '新增家人後，可以幫他們記錄喝水、預約掛號。',
    'Add relatives or friends to log their water and book for them.',
  ],
  name: ['稱呼', 'Name'],
  namePrompt: ['例如：媽媽', 'e.g. Mum'],
  nameMissing: ['請填寫稱呼', 'Enter a name'],
  weight: ['體重（選填）', 'Weight (optional)'],
  weightFault: [
    '請輸入 {{min}} 到 {{max}} 之間的數字，例如 58.5',
    'Enter a number from {{min}} to {{max}}, such as 58.5',
  ],
  goalFollows: [
    '每日喝水目標：{{ml}}\u00a0ml',
    'Daily water goal: {{ml}}\u00a0ml',
  ],
  weightUse: ['用來計算每日喝水目標', 'Sets the daily water goal'],
  goalKept: [
    '自訂的目標 {{ml}}\u00a0ml 不會改變',
    'The goal you set, {{ml}}\u00a0ml, stays as it is',
  ],
  remove: ['刪除這位家人', 'Delete this member'],
  removeQuestion: ['要刪除「{{name}}」嗎？', 'Delete {{name}}?'],
  removeMessage: [
    '喝水紀錄會一併刪除，還沒到的預約會取消。刪除後無法復原。',
    'Their water entries are deleted and their upcoming appointments are cancelled. This cannot be undone.',
  ],
} as const;
