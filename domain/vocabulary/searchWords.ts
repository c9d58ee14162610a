// Model-written. Chinese words are split by spaces and English ones by commas. Each
// specialty's own name, label and English name count too, as do English plurals.
import type {FacilityType} from '../contract/facility';

export interface Synonyms {
  zh?: string;
  en?: string;
}

export const TYPE_WORDS: Record<FacilityType, Synonyms> = {
  clinic: {zh: '診所 醫生 醫師 看醫生 看病', en: 'clinic, doctor, physician'},
  pharmacy: {
    zh: '藥局 藥房 藥店 西藥房 健保藥局 藥師 領藥 買藥 處方箋 慢箋',
    en: 'pharmacy, pharmacist, drugstore, chemist, prescription',
  },
  hospital: {zh: '醫院 病院 住院', en: 'hospital'},
};

export const EMERGENCY_WORDS: Synonyms = {
  zh: '急診 急診室 掛急診 急救',
  en: 'emergency, emergency room, emergency department, ER, A&E',
};

/** Everyday names, and the complaints that usually take someone there. */
export const SPECIALTY_WORDS: Record<string, Synonyms> = {
  不分科: {zh: '西醫', en: 'GP, general practitioner'},
  家醫科: {
    zh: '家醫 家庭醫學 家庭醫學科 家庭醫師 西醫 感冒 發燒 流感 疫苗 預防針 健檢 健康檢查 戒菸',
    en: 'family doctor, family practice, GP, general practitioner, cold, flu, fever, vaccine, vaccination, check-up',
  },
  內科: {
    zh: '一般內科 西醫 腸胃 腸胃科 胃腸科 肝膽腸胃科 心臟科 心臟內科 胸腔科 腎臟科 新陳代謝科 感冒 發燒 胃痛 肚子痛 拉肚子 腹瀉 高血壓 糖尿病',
    en: 'internist, gastroenterology, gastroenterologist, cardiology, cardiologist, stomach ache, diarrhoea, diarrhea, diabetes, cold, flu, fever',
  },
  兒科: {
    zh: '小兒科 小兒 兒童 小孩 嬰兒 幼兒 腸病毒 感冒 發燒 流感 咳嗽 疫苗 預防針',
    en: 'paediatric, paediatrician, pediatric, pediatrician, child, children, kid, baby, cold, flu, fever, cough',
  },
  耳鼻喉科: {
    zh: '耳鼻喉 耳鼻科 耳鼻咽喉科 感冒 咳嗽 喉嚨痛 鼻塞 流鼻水 鼻過敏 耳鳴 中耳炎',
    en: 'ENT, otolaryngology, otolaryngologist, ear, nose, throat, sore throat, cold, cough',
  },
  牙科: {
    zh: '牙醫 牙醫師 齒科 牙齒 看牙 看牙醫 牙痛 蛀牙 洗牙 拔牙 補牙 植牙 假牙 智齒 根管治療',
    en: 'dentist, dental, tooth, teeth, toothache',
  },
  兒童牙科: {
    zh: '兒童牙醫 小兒牙科 小兒牙醫',
    en: 'paediatric dentist, pediatric dentist, kids dentist',
  },
  齒顎矯正科: {zh: '矯正 牙齒矯正 牙套', en: 'orthodontist, braces'},
  中醫一般科: {
    zh: '中醫科 中醫師 中藥 漢醫 針灸 推拿 把脈',
    en: 'TCM, traditional Chinese medicine, acupuncture, herbal medicine',
  },
  眼科: {
    zh: '眼睛 視力 近視 白內障 青光眼 乾眼症 結膜炎 針眼',
    en: 'eye, ophthalmology, ophthalmologist',
  },
  皮膚科: {
    zh: '皮膚 痘痘 青春痘 濕疹 蕁麻疹 香港腳 皮膚癢',
    en: 'dermatologist, skin, acne, rash, eczema',
  },
  婦產科: {
    zh: '婦科 產科 婦產 產檢 懷孕 月經 經痛 更年期',
    en: 'obstetrics, obstetrician, gynaecology, gynaecologist, gynecology, gynecologist, OB-GYN, pregnancy, maternity',
  },
  骨科: {
    zh: '骨折 扭傷 關節 關節痛 膝蓋痛 腰痛',
    en: 'orthopaedic, orthopaedist, orthopedic, orthopedist, bone, fracture, sprain, back pain',
  },
  復健科: {
    zh: '復健 物理治療 五十肩 腰痛 扭傷',
    en: 'rehab, physio, physiotherapy, physical therapy, back pain',
  },
  精神科: {
    zh: '身心 精神 身心醫學科 心理 心理科 失眠 憂鬱 憂鬱症 焦慮',
    en: 'psychiatric, psychiatrist, mental health, insomnia, depression, anxiety',
  },
  外科: {zh: '一般外科 外傷 傷口 痔瘡', en: 'surgeon, surgical, wound'},
  泌尿科: {zh: '泌尿 攝護腺 頻尿 結石', en: 'urologist'},
  神經科: {
    zh: '神經內科 頭痛 偏頭痛 頭暈 失智',
    en: 'neurologist, headache, migraine',
  },
  神經外科: {en: 'neurosurgeon'},
  整形外科: {
    zh: '整形 整型 整型外科 醫美',
    en: 'plastic surgeon, cosmetic surgery',
  },
  洗腎科: {zh: '洗腎 透析 血液透析'},
  放射線科: {zh: '放射科 X光', en: 'X-ray'},
};

/** Most general clinics register no specialty, yet someone who asks for these wants them too. */
export const GENERAL_PRACTICE = {
  specialty: '不分科',
  standsInFor: ['家醫科', '內科'],
};

/** Words that say nothing about the place wanted. Longer ones come first. */
export const FILLER_WORDS = {
  zh: '我附近的 附近的 最近的 附近 推薦 哪裡有',
  en: 'near me, nearby, nearest, near, the, and, of, in, at, for',
};
