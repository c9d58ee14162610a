// Model-written. Chinese words are split by spaces and English ones by commas. Each
// specialty's own name, label and English name count too, as do English plurals.
import type {FacilityType} from '../contract/facility';

export interface Synonyms {
  zh?: string;
  en?: string;
}

export const TYPE_WORDS: Record<FacilityType, Synonyms> = {
  clinic: {zh: '診所 醫生 醫師', en: 'clinic'},
  pharmacy: {
    zh: '藥局 藥房 藥店 西藥房 健保藥局 藥師 領藥 買藥 處方箋 慢箋 拿藥 慢性病的藥 處方簽 慢性處方箋 連續處方箋 感冒藥 退燒藥 止痛藥 避孕藥 口罩',
    en: 'pharmacy, pharmacist, drugstore, chemist, prescription, drug store, painkiller',
  },
  hospital: {zh: '醫院 病院 住院', en: 'hospital'},
};

export const EMERGENCY_WORDS: Synonyms = {
  zh: '急診 急診室 掛急診 急救 中風 胸痛 胸口痛 呼吸困難 昏倒 抽搐 撞到頭 車禍 誤食 被狗咬',
  en: 'emergency, emergency room, emergency department, ER, A&E, urgent care, chest pain, stroke, seizure',
};

const CHILDRENS_DENTIST: Synonyms = {
  zh: '兒童牙科 兒童牙醫 小兒牙科 小兒牙醫',
  en: 'paediatric dentist, pediatric dentist, kids dentist, children dentist, child dentist',
};

const ORTHODONTIST: Synonyms = {
  zh: '矯正 牙齒矯正 牙套',
  en: 'orthodontist, braces',
};

/** What places say in their names more often than they register it, keyed by that part of the name. */
export const SIGN_WORDS: Record<string, Synonyms> = {
  兒童牙: CHILDRENS_DENTIST,
  矯正: ORTHODONTIST,
  兒童醫院: {en: "children's hospital, childrens hospital, kids hospital"},
  衛生所: {
    en: 'health centre, health center, public health centre, public health center',
  },
};

/** Everyday names, and the complaints that usually take someone there. */
export const SPECIALTY_WORDS: Record<string, Synonyms> = {
  不分科: {zh: '西醫', en: 'GP, general practitioner'},
  家醫科: {
    zh: '家醫 家庭醫學 家庭醫學科 家庭醫師 西醫 看醫生 看病 肺炎 旅遊門診 感冒 發燒 流感 疫苗 預防針 健檢 健康檢查 戒菸 新冠 抽血 驗血 體檢 血壓 血糖 慢性病 高燒 發高燒',
    en: 'doctor, physician, travel clinic, family doctor, family practice, GP, general practitioner, cold, flu, fever, vaccine, vaccination, check-up, COVID, blood test, health check',
  },
  內科: {
    zh: '一般內科 西醫 看醫生 看病 肺炎 腸胃 腸胃科 胃腸科 肝膽腸胃科 心臟科 心臟內科 胸腔科 腎臟科 新陳代謝科 感冒 發燒 胃痛 肚子痛 拉肚子 腹瀉 高血壓 糖尿病 肚子 胃鏡 大腸鏡 腸胃炎 胃食道逆流 嘔吐 便秘 心臟 心悸 胸悶 氣喘 腎臟 肝膽 甲狀腺 內分泌 風濕 痛風 血壓 血糖 膽固醇 高血脂',
    en: 'doctor, physician, internist, gastroenterology, gastroenterologist, cardiology, cardiologist, stomach ache, diarrhoea, diarrhea, diabetes, cold, flu, fever, stomach, vomiting, food poisoning, heart, asthma, blood pressure',
  },
  兒科: {
    zh: '小兒科 小兒 兒童 小孩 嬰兒 幼兒 腸病毒 感冒 發燒 流感 咳嗽 疫苗 預防針 寶寶 小朋友 孩子 新生兒 高燒 發高燒',
    en: 'paediatric, paediatrician, pediatric, pediatrician, child, children, kid, baby, cold, flu, fever, cough, toddler, infant',
  },
  耳鼻喉科: {
    zh: '耳鼻喉 耳鼻科 耳鼻咽喉科 感冒 咳嗽 喉嚨痛 鼻塞 流鼻水 鼻過敏 耳鳴 中耳炎 耳朵 鼻子 喉嚨 流鼻涕 流鼻血 鼻竇炎 過敏 重聽 聽力 打呼 眩暈',
    en: 'ENT, otolaryngology, otolaryngologist, ear, nose, throat, sore throat, cold, cough, allergy, sinus, hearing',
  },
  牙科: {
    zh: '牙醫 牙醫師 齒科 牙齒 看牙 看牙醫 牙痛 蛀牙 洗牙 拔牙 補牙 植牙 假牙 智齒 根管治療 牙齦 牙周 塗氟 抽神經',
    en: 'dentist, dental, tooth, teeth, toothache, wisdom tooth, wisdom teeth, root canal',
  },
  兒童牙科: CHILDRENS_DENTIST,
  齒顎矯正科: ORTHODONTIST,
  中醫一般科: {
    zh: '中醫科 中醫師 中藥 漢醫 針灸 推拿 把脈',
    en: 'TCM, traditional Chinese medicine, acupuncture, herbal medicine',
  },
  眼科: {
    zh: '眼睛 視力 近視 白內障 青光眼 乾眼症 結膜炎 針眼 老花 老花眼 飛蚊症 黃斑部',
    en: 'eye, ophthalmology, ophthalmologist, vision',
  },
  皮膚科: {
    zh: '皮膚 痘痘 青春痘 濕疹 蕁麻疹 香港腳 皮膚癢 過敏 疹子 起疹子 皮蛇 帶狀皰疹 灰指甲 掉髮 異位性皮膚炎',
    en: 'dermatologist, skin, acne, rash, eczema, allergy',
  },
  婦產科: {
    zh: '婦科 產科 婦產 產檢 懷孕 月經 經痛 更年期 孕婦 產後 驗孕 生產 抹片 子宮頸抹片 不孕',
    en: 'obstetrics, obstetrician, gynaecology, gynaecologist, gynecology, gynecologist, OB-GYN, pregnancy, maternity, pregnant, women health, birth control',
  },
  骨科: {
    zh: '骨折 扭傷 關節 關節痛 膝蓋痛 腰痛 膝蓋 肩膀 骨頭 背痛 腳痛 腳扭傷 腰酸背痛 腰痠背痛 骨刺 骨質疏鬆 退化性關節炎 坐骨神經 跌倒',
    en: 'orthopaedic, orthopaedist, orthopedic, orthopedist, bone, fracture, sprain, back pain, knee, shoulder, ankle, sprained ankle, broken bone, broken arm, broken leg',
  },
  復健科: {
    zh: '復健 物理治療 五十肩 腰痛 扭傷 肩膀 背痛 腰酸背痛 腰痠背痛 坐骨神經 落枕 早療 語言治療 職能治療 中風復健',
    en: 'rehab, physio, physiotherapy, physical therapy, back pain, physiotherapist, physical therapist',
  },
  精神科: {
    zh: '身心 精神 身心醫學科 心理 心理科 失眠 憂鬱 憂鬱症 焦慮 睡不著 恐慌 自律神經 心智科',
    en: 'psychiatric, psychiatrist, mental health, therapist, insomnia, depression, anxiety',
  },
  外科: {
    zh: '一般外科 外傷 傷口 痔瘡 燙傷 割傷 換藥 拆線',
    en: 'surgeon, surgical, wound, stitches, burn',
  },
  泌尿科: {
    zh: '泌尿 攝護腺 頻尿 結石 小便 血尿 性病 尿道炎 膀胱 腎結石',
    en: 'urologist, UTI, STD, STI',
  },
  神經科: {
    zh: '神經內科 頭痛 偏頭痛 頭暈 失智 失智症 巴金森 帕金森 手麻 頭很暈 頭很痛',
    en: 'neurologist, headache, migraine, dizzy',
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
