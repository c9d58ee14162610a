const words = (list: string) => list.trim().split(/\s+/);

/** The commonest are repeated, so that an even draw favours them. */
export const FAMILY_NAMES = [
  ...'陳陳陳陳陳陳陳林林林林林林黃黃黃黃張張張張李李李王王王吳吳吳劉劉蔡蔡楊楊許許鄭鄭謝謝',
  ...'洪郭邱曾廖賴徐周葉蘇莊呂江何蕭羅高潘簡朱鍾游彭詹胡施沈余盧梁趙顏柯翁魏孫戴范方宋鄧杜傅侯曹薛丁卓阮馬董温唐藍石蔣古紀姚連馮歐程湯田康姜白汪鄒尤巫鐘涂龔嚴韓',
];

/** The first and second characters of men's given names, and of women's. */
export const MEN = [
  [...'志俊建文家宗明國柏彥冠信政世永正育嘉承哲博智振瑞榮昭啟秉景'],
  [...'宏豪偉賢銘廷霖翰儒毅仁德祥輝隆峰源昌達民華勳麟璋成揚'],
];
export const WOMEN = [[...'淑雅怡佳惠美佩靜欣郁'], [...'芬玲君慧如婷華儀蓉萍']];

/** A start and an end make an auspicious name, such as 永安 or 德馨. */
export const AUSPICIOUS_STARTS = [
  ...'永安仁德康健宏大新明佳長慈惠祐杏順福信誠正美欣博弘聖泰祥瑞榮立全家元日東合益嘉崇廣光華天上民禾晴沐悅品樂恆晨澄雅富懷尚群宥采京詠承啟育維翔鴻景振百千心達寶國松柏力冠凱興慶耀頤濟',
];
export const AUSPICIOUS_ENDS = [
  ...'安康生德仁心和泰恩祥欣美田林新興昌盛佑誠悅華明光陽元益平豐霖源揚馨禾森春愛民全順福慶成信達宏茂榮瑞賢芳育潔樺澤濟合寧晟宇頤庭苑橋川',
];

export const MODERN_NAMES = words(`
  微笑 陽光 幸福 日光 晨光 初心 沐光 向陽 森林 青田 藍天 綠光 樂活 好心情 好鄰居 好厝邊
  橙心 知心 有禾 小樹 木棉 欒樹 山海 河堤 星辰 時光 四季 春天 清風 白鷺 麥田 蒲公英
  向日葵 橄欖樹 新世紀 哈佛 牛津 維也納 京都 大自然 百合 天晴 暖暖 安心 平安
`);

export const DENTAL_NAMES = words(`
  皓齒 貝齒 晶鑽 潔白 雅緻 典雅 當代 經典 精誠 巧手 匠心 珍珠 真善美 白雪 愛齒 悅齒
  樂牙 植心 河狸 小河馬 大白鯊 微笑 笑顏 格林 漢斯 米蘭 ABC e世代 101
`);
export const CHILDREN_NAMES = words(`
  小太陽 小星星 小海豚 小蘋果 小木馬 小熊 小腳丫 長頸鹿 無尾熊 大象 企鵝 寶貝 安琪
  彩虹 童心 童恩 幼安 幼禾 豆豆 大手小手 好寶寶 親親
`);
export const EYE_NAMES = words(`
  明亮 光明 清晰 睛采 晶亮 遠見 新視界 明眸 澄明 視康 睛安 目悅 慧眼 亮晶
`);
export const MIND_NAMES = words(`
  心晴 心寧 心悅 心禾 舒心 寬心 靜心 晴天 暖陽 沐心 好眠 微光 安然 自在 聽心 慢慢
`);

/** Invented. */
export const PHARMACY_CHAINS = words(`
  青禾 晴厝 鄰光 小橘 安厝 藥好家 綠芽 福滿多
`);

/** Invented: no hospital in Taiwan goes by one of these. */
export const HOSPITAL_NAMES = words(`
  晴川 澄嵐 禾光 青嶺 松濤 柏川 曦和 杏川 懷澤 濟川 明嵐 頤寧 康嶺 望海 雲杉
  朝霖 景曦 恩禾 永嵐 慈嵐 瑞禾 清禾 安瀾 和煦 謙和 嘉澍 廣澤 崇曦 榕安 楓和 致和
  博川 惠嵐 仁澍 弘曦 承澤 祐川 啟曦 滄海
`);

/** Names found in town after town; the commonest are repeated. */
export const EAST_WEST_STREETS = words(`
  中正路 民族路 文化路 成功路 民生路 和平街 忠孝路 中正路 民權路 信義路 自強街 仁愛路
  大同路 中華路 光明街 中正路 八德路 四維路 學府路 博愛街 公園路 長春路 中正路 健康路
  永安街 建國路 大勇街 民生東路 新興路 太平路 育英街 中正路 光華路 五福路 文昌街 和平路
  幸福路 忠孝東路 福德街 南京路 青年路
`);
export const NORTH_SOUTH_STREETS = words(`
  中山路 復興路 三民路 光復路 文心街 中興路 中山路 林森路 延平路 重慶路 新生路 大仁街
  中山北路 中央路 自由路 中山路 介壽路 崇德路 永樂街 莊敬路 安和路 中山路 長榮路 立德街
  復興南路 黎明路 大成路 中華路 中山路 明德路 長安街 環河路 自強路 興隆路 國光路 忠義街
  中山路 金華路 樂利路 進化路 開元路 信義街 德安路
`);
