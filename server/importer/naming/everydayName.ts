/** Applied in order. None touches what tells one branch from another. */
const REWRITES: [RegExp, string][] = [
  // Slips of the keyboard, and names that the source cut off.
  [/[〈〔【]/g, '('],
  [/[〉〕】]/g, ')'],
  [/巿/g, '市'],
  [/\(口永\)/, '咏'],
  [/(?<=醫|科)(?:珍所|診)$/, '診所'],
  [/(?<=.)\([^)]*$/, ''],

  // Who runs it, what it was called, and which group practice it is part of.
  [/(?<=.)[(\p{Pd}]委託.*/u, ''],
  [/(?<=.)\((?:原[^)]*|[^)]*聯合(?:診所|門診))\)$/, ''],
  [/^.+聯合(?:門診|診所),?(?=.{3,}診所$)/, ''],
  [/\(([^)]+(?:店|分院|院區))\)$/, '$1'],

  // The legal body that owns it.
  [/^(..)(..)醫療[財社]團法人(?=\2)/, '$1'],
  [/^.*法人(?=.{4})/, ''],
  [/(?<=中心)醫療[財社]團法人$/, ''],
  [/^.+基金會(?!附設)(?=.{4})/, ''],
  [/^(?:[台臺]灣省)?私立(?:.+附設(?=.{4}))?/, ''],
  [/^(?:國軍)?退除役官兵輔導委員會/, ''],
  [/^(?:國防|經濟|交通|內政)部(?=.+[局署].)|生產製造中心/g, ''],
  [/(?:股份)?有限公司(?=.)|煉製事業部/g, ''],
  [/附設民眾診療服務處$/, ''],

  [/^衛生福利部/, '部立'],
  [/^國立[台臺]灣大學醫學院附設醫院/, '臺大醫院'],
  [/^國立成功大學醫學院附設醫院/, '成大醫院'],
];

/** 馬偕紀念醫院 for 台灣基督長老教會馬偕醫療財團法人馬偕紀念醫院. */
export const everydayName = (legalName: string) =>
  REWRITES.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    legalName.normalize('NFKC'),
  ).trim() || legalName;
