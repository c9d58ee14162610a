// Model-written, in the form of searchWords.ts.
import type {Synonyms} from './searchWords';

/** Words that say nothing about the place wanted, wherever they stand. */
export const FILLER_WORDS: Synonyms = {
  zh: '我附近的 附近的 最近的 離我最近 我家附近 附近 旁邊 周邊 推薦 評價 比較好 哪裡有 哪裡可以 在哪裡 在哪 哪裡 哪一家 哪家 哪間 有沒有 請問 請幫我找 幫我找 幫我查 我要找 我想找 我要去 我要 我想 查詢 的電話 電話號碼 電話幾號 電話多少 電話 打電話給 總機 的地址 地址 怎麼去 怎麼走 網路掛號 掛號 預約 門診時間 看診時間 營業時間 門診表 看診進度 叫號 要看哪一科 要看什麼科 看哪一科 看什麼科 看哪科 掛哪一科 掛什麼科 怎麼辦 一直 突然 有點',
  en: 'near me, nearby, nearest, near, closest, around, the, and, of, in, at, on, for, with, best, good, please, find, find a, find an, looking for a, where is, where can I get, I need, I need a, I need an, I have, I have a, my, has, has a, is, hurts, phone, phone number, address, opening hours, appointment, walk-in, walk in',
};

/** What may stand beside a word for a type, specialty or complaint, and add nothing to it. */
export const AROUND_KINDS: Record<'before' | 'after', Synonyms> = {
  before: {
    zh: '看 找 掛 打 拔 做 照 裝 買 拿 領 換 量 要 想 去 有 我 的 長 治療 檢查 健保 公費 自費 老人 長輩 成人 青少年 阿公 阿嬤 媽媽 爸爸',
    en: 'see a, general, local, high, severe',
  },
  after: {
    zh: '科 專科 門診 中心 醫生 醫師 檢查 治療 手術 開刀 注射 接種 快篩 痛 疼 酸 痠 癢 紅 腫 乾 高 低 很 好 不好 不退 不停 不順 模糊 發炎 感染 過敏 流血 受傷 不舒服 問題',
    en: 'specialist, doctor, department, centre, center, office, care, exam, test, treatment, cleaning, shot, pain, ache, infection, problem, injury, refill',
  },
};

/** A station or market that is named after its district counts as the district. */
export const AROUND_DISTRICTS: typeof AROUND_KINDS = {
  before: {zh: '捷運 在', en: 'MRT'},
  after: {zh: '站 車站 火車站 捷運站 夜市 老街', en: 'station, MRT'},
};

export const CHILD_WORDS: Synonyms = {
  zh: '小兒 兒童 小孩 小孩子 孩子 小朋友 寶寶 嬰兒 幼兒 新生兒 兒子 女兒 孫子 孫女',
  en: 'child, children, kid, kids, baby, toddler, infant, son, daughter',
};

/** Where a child is taken with these, whoever would see an adult. */
export const CHILD_COMPLAINTS: Record<string, Synonyms> = {
  兒科: {
    zh: '生病 不舒服 看病 看醫生 感冒 發燒 高燒 發高燒 咳嗽 拉肚子 腹瀉 肚子 嘔吐 吐奶 便秘 脹氣 腸胃 腸胃炎 鼻塞 流鼻水 流鼻涕 喉嚨 氣喘 過敏 頭痛 黃疸 疹子 起疹子 長疹子 尿布疹 健檢 打疫苗 打預防針',
    en: 'sick, diarrhoea, diarrhea, vomiting, stomach ache, sore throat, rash, allergy, asthma, vaccine, vaccination, check-up',
  },
  牙科: {
    zh: '看牙 看牙齒 看牙醫 牙齒 牙痛 蛀牙 拔牙 塗氟',
    en: 'teeth, toothache',
  },
  眼科: {zh: '眼科 眼睛 視力 近視', en: 'eye'},
  皮膚科: {zh: '皮膚 皮膚科 濕疹', en: 'skin, eczema'},
  耳鼻喉科: {zh: '耳鼻喉 耳鼻喉科 耳朵 中耳炎 流鼻血', en: 'ear, ENT'},
  骨科: {zh: '骨科 骨折 扭傷'},
  復健科: {zh: '復健 復健科 早療 語言治療 職能治療'},
  中醫一般科: {zh: '中醫 轉骨'},
};
