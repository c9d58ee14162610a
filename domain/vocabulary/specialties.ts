export interface Specialty {
  /** The word on a sign, where it differs from the NHI Administration's. */
  label?: string;
  nameEn: string;
  /** The broader specialty whose filter includes this one. */
  partOf?: string;
}

/** Keyed by the NHI Administration's name. */
export const SPECIALTIES: Record<string, Specialty> = {
  不分科: {label: '一般科', nameEn: 'General practice'},
  家醫科: {nameEn: 'Family medicine'},
  內科: {nameEn: 'Internal medicine'},
  兒科: {nameEn: 'Paediatrics'},
  耳鼻喉科: {nameEn: 'Ear, nose and throat'},
  牙科: {nameEn: 'Dentistry'},
  中醫一般科: {label: '中醫', nameEn: 'Chinese medicine'},
  眼科: {nameEn: 'Eye care'},
  皮膚科: {nameEn: 'Dermatology'},
  婦產科: {nameEn: 'Obstetrics and gynaecology'},
  骨科: {nameEn: 'Orthopaedics'},
  復健科: {nameEn: 'Rehabilitation'},
  精神科: {label: '身心科', nameEn: 'Psychiatry'},
  外科: {nameEn: 'Surgery'},
  泌尿科: {nameEn: 'Urology'},
  神經科: {nameEn: 'Neurology'},
  神經外科: {nameEn: 'Neurosurgery'},
  整形外科: {nameEn: 'Plastic surgery'},
  急診醫學科: {nameEn: 'Emergency medicine'},
  洗腎科: {nameEn: 'Dialysis'},
  麻醉科: {nameEn: 'Anaesthesiology'},
  職業醫學科: {nameEn: 'Occupational medicine'},
  核子醫學科: {nameEn: 'Nuclear medicine'},
  放射線科: {nameEn: 'Radiology'},
  放射診斷科: {nameEn: 'Diagnostic radiology', partOf: '放射線科'},
  放射腫瘤科: {nameEn: 'Radiation oncology'},
  病理科: {nameEn: 'Pathology'},
  解剖病理科: {nameEn: 'Anatomical pathology', partOf: '病理科'},
  臨床病理科: {nameEn: 'Clinical pathology', partOf: '病理科'},
  家庭牙醫科: {nameEn: 'Family dentistry', partOf: '牙科'},
  兒童牙科: {nameEn: "Children's dentistry", partOf: '牙科'},
  齒顎矯正科: {nameEn: 'Orthodontics', partOf: '牙科'},
  牙周病科: {nameEn: 'Periodontics', partOf: '牙科'},
  牙髓病科: {nameEn: 'Endodontics', partOf: '牙科'},
  贋復補綴牙科: {nameEn: 'Prosthodontics', partOf: '牙科'},
  牙體復形科: {nameEn: 'Restorative dentistry', partOf: '牙科'},
  口腔顎面外科: {nameEn: 'Oral surgery', partOf: '牙科'},
  口腔病理科: {nameEn: 'Oral pathology', partOf: '牙科'},
  特殊需求者口腔醫學科: {nameEn: 'Special-needs dentistry', partOf: '牙科'},
};

/** The ones a filter offers, commonest need first. */
export const FILTER_SPECIALTIES = [
  '家醫科',
  '內科',
  '兒科',
  '耳鼻喉科',
  '牙科',
  '中醫一般科',
  '眼科',
  '皮膚科',
  '婦產科',
  '骨科',
  '復健科',
  '精神科',
  '外科',
  '泌尿科',
  '神經科',
  '整形外科',
];
