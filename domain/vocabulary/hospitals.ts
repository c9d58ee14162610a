interface HospitalNames {
  /** Only where trimming the legal name does not give the one people use. */
  displayName?: string;
  nameEn: string;
  /** Short and former names, and English abbreviations. */
  aliases: string[];
}

/** Keyed by NHI code. Model-written, and not confirmed with the hospitals. */
export const HOSPITALS: Record<string, HospitalNames> = {
  // Medical centres
  '0401180014': {
    displayName: '臺大醫院',
    nameEn: 'National Taiwan University Hospital',
    aliases: ['台大', '台大總院', 'NTUH', 'NTU Hospital'],
  },
  '0401180023': {
    displayName: '臺大兒童醫院',
    nameEn: "National Taiwan University Children's Hospital",
    aliases: ['台大兒醫', 'NTUCH'],
  },
  '0412040012': {
    displayName: '新竹臺大分院新竹醫院',
    nameEn: 'NTU Hospital Hsin-Chu Branch',
    aliases: ['新竹台大', '台大新竹', '新竹台大醫院'],
  },
  '0421040011': {
    displayName: '成大醫院',
    nameEn: 'National Cheng Kung University Hospital',
    aliases: ['成大', '成醫', 'NCKUH', 'NCKU'],
  },
  '0501110514': {
    displayName: '三軍總醫院',
    nameEn: 'Tri-Service General Hospital',
    aliases: ['三總', '內湖三總', '三總汀州院區', '陸軍總醫院', 'TSGH'],
  },
  '0601160016': {
    nameEn: 'Taipei Veterans General Hospital',
    aliases: ['北榮', '台北榮總', '榮總', 'TVGH', 'VGHTPE'],
  },
  '0602030026': {
    nameEn: 'Kaohsiung Veterans General Hospital',
    aliases: ['高榮', '高雄榮總', '榮總', 'KSVGH', 'VGHKS'],
  },
  '0617060018': {
    nameEn: 'Taichung Veterans General Hospital',
    aliases: ['中榮', '台中榮總', '榮總', 'TCVGH', 'VGHTC'],
  },
  '1101010012': {
    nameEn: 'Taipei Chang Gung Memorial Hospital',
    aliases: ['台北長庚', '台北長庚醫院', '長庚', '長庚醫院', 'CGMH'],
  },
  '1101020018': {
    nameEn: 'Cathay General Hospital',
    aliases: ['國泰', '國泰醫院', '台北國泰', 'CGH'],
  },
  '1101100011': {
    nameEn: 'MacKay Memorial Hospital',
    aliases: ['馬偕', '馬偕醫院', '台北馬偕', 'Mackay', 'MMH'],
  },
  '1101100020': {nameEn: "MacKay Children's Hospital", aliases: ['馬偕兒醫']},
  '1101150011': {
    displayName: '新光醫院',
    nameEn: 'Shin Kong Wu Ho-Su Memorial Hospital',
    aliases: ['新光', 'SKH'],
  },
  '1131010011': {
    nameEn: 'Far Eastern Memorial Hospital',
    aliases: ['亞東', '亞東醫院', 'FEMH'],
  },
  '1131050515': {
    nameEn: 'Taipei Tzu Chi Hospital',
    aliases: ['台北慈濟', '新店慈濟', '北慈'],
  },
  '1131100010': {
    nameEn: 'Tamsui MacKay Memorial Hospital',
    aliases: ['淡水馬偕', '淡水馬偕醫院', '竹圍馬偕'],
  },
  '1132070011': {
    nameEn: 'Linkou Chang Gung Memorial Hospital',
    aliases: ['林口長庚', '林口長庚醫院', '林長', '長庚', '長庚醫院', 'CGMH'],
  },
  '1137010024': {
    nameEn: 'Changhua Christian Hospital',
    aliases: ['彰基', '彰基醫院', 'CCH'],
  },
  '1137010042': {
    nameEn: "Changhua Christian Children's Hospital",
    aliases: ['彰基兒醫', '彰基兒童醫院'],
  },
  '1141310019': {
    nameEn: 'Chi Mei Medical Centre',
    aliases: ['奇美', '永康奇美', 'Chimei'],
  },
  '1142100017': {
    nameEn: 'Kaohsiung Chang Gung Memorial Hospital',
    aliases: [
      '高雄長庚',
      '高雄長庚醫院',
      '高長',
      '長庚',
      '長庚醫院',
      'KCGMH',
      'CGMH',
    ],
  },
  '1142120001': {nameEn: 'E-Da Hospital', aliases: ['義大', 'EDAH', 'Eda']},
  '1145010010': {
    nameEn: 'Hualien Tzu Chi Hospital',
    aliases: ['花蓮慈濟', '花慈'],
  },
  '1301200010': {
    displayName: '萬芳醫院',
    nameEn: 'Wan Fang Hospital',
    aliases: ['萬芳', '北醫萬芳', 'Wanfang'],
  },
  '1302050014': {
    displayName: '高醫附設中和紀念醫院',
    nameEn: 'Kaohsiung Medical University Chung-Ho Memorial Hospital',
    aliases: ['高醫', '高醫附院', '高雄醫學大學附設醫院', 'KMUH'],
  },
  '1303260014': {
    nameEn: "China Medical University Children's Hospital",
    aliases: ['中國兒醫', '中醫大兒醫', 'CMUCH'],
  },
  '1317040011': {
    nameEn: 'Chung Shan Medical University Hospital',
    aliases: ['中山附醫', '中山醫', 'CSMUH'],
  },
  '1317050017': {
    nameEn: 'China Medical University Hospital',
    aliases: ['中國附醫', '中國醫', '中醫大附醫', 'CMUH'],
  },
  '1331040513': {
    displayName: '雙和醫院',
    nameEn: 'Shuang Ho Hospital',
    aliases: ['雙和', '部立雙和醫院'],
  },

  // Regional hospitals
  '0101090517': {
    nameEn: 'Taipei City Hospital',
    aliases: [
      '北市聯醫',
      '聯醫',
      '台北市聯醫',
      'TPECH',
      // Its campuses share one NHI code, and so one entry.
      ...'中興 仁愛 和平 婦幼 忠孝 陽明 松德'
        .split(' ')
        .flatMap(campus => [`${campus}院區`, `${campus}醫院`]),
      '和平婦幼院區',
      '林森中醫昆明院區',
      ...'Zhongxing Renai Heping Fuyou Zhongxiao Yangming Songde'
        .split(' ')
        .flatMap(campus => [
          `${campus} Hospital`,
          `Taipei City Hospital ${campus} Branch`,
        ]),
    ],
  },
  '0102020011': {
    nameEn: 'Kaohsiung Municipal United Hospital',
    aliases: ['高市聯醫', '高雄聯醫'],
  },
  '0102080026': {
    nameEn: 'Kaohsiung Municipal Kai-Syuan Psychiatric Hospital',
    aliases: ['凱旋', '凱旋醫院'],
  },
  '0111070010': {
    nameEn: 'Keelung Hospital',
    aliases: ['部基', '署基', '署立基隆醫院', '衛福部基隆醫院'],
  },
  '0117030010': {
    nameEn: 'Taichung Hospital',
    aliases: ['部中', '署中', '署立台中醫院', '衛福部台中醫院'],
  },
  '0121050011': {
    nameEn: 'Tainan Hospital',
    aliases: ['部南', '署南', '署立台南醫院', '衛福部台南醫院'],
  },
  '0131020016': {
    nameEn: 'New Taipei City Hospital',
    aliases: ['新北聯醫', '三重醫院'],
  },
  '0131060029': {
    nameEn: 'Taipei Hospital',
    aliases: ['部北', '署北', '署立台北醫院', '衛福部台北醫院'],
  },
  '0131230012': {nameEn: 'Bali Psychiatric Centre', aliases: ['八療']},
  '0132010014': {
    nameEn: 'Taoyuan General Hospital',
    aliases: ['部桃', '署桃', '桃醫', '署立桃園醫院', '衛福部桃園醫院', 'TYGH'],
  },
  '0132010023': {nameEn: 'Taoyuan Psychiatric Centre', aliases: ['桃療']},
  '0135010016': {
    nameEn: 'Miaoli General Hospital',
    aliases: ['部苗', '署苗', '署立苗栗醫院', '衛福部苗栗醫院'],
  },
  '0136010010': {
    nameEn: 'Fengyuan Hospital',
    aliases: ['部豐', '署豐', '署立豐原醫院', '衛福部豐原醫院'],
  },
  '0137170515': {
    nameEn: 'Changhua Hospital',
    aliases: ['部彰', '署彰', '署立彰化醫院', '衛福部彰化醫院'],
  },
  '0138010027': {
    nameEn: 'Nantou Hospital',
    aliases: ['部投', '署投', '署立南投醫院', '衛福部南投醫院'],
  },
  '0138030010': {nameEn: 'Tsaotun Psychiatric Centre', aliases: ['草療']},
  '0141270028': {nameEn: 'Jianan Psychiatric Centre', aliases: ['嘉療']},
  '0143010011': {
    nameEn: 'Pingtung Hospital',
    aliases: ['部屏', '署屏', '署立屏東醫院', '衛福部屏東醫院'],
  },
  '0401020013': {
    displayName: '臺大癌醫中心',
    nameEn: 'National Taiwan University Cancer Centre',
    aliases: ['台大癌醫', '癌醫', 'NTUCC'],
  },
  '0434010518': {
    displayName: '陽明交大附設醫院',
    nameEn: 'National Yang Ming Chiao Tung University Hospital',
    aliases: ['陽大醫院', '陽交大附醫', '陽明交大醫院', '宜蘭陽明', 'NYCUH'],
  },
  '0439010518': {
    nameEn: 'NTU Hospital Yunlin Branch',
    aliases: ['台大雲林', '雲林台大', '斗六台大'],
  },
  '0501010019': {
    nameEn: 'Tri-Service General Hospital Songshan Branch',
    aliases: ['三總松山', '松山三總', '國軍松山醫院'],
  },
  '0501160014': {
    nameEn: 'Tri-Service General Hospital Beitou Branch',
    aliases: ['三總北投', '北投三總', '國軍北投醫院'],
  },
  '0502030015': {
    nameEn: 'Zuoying Armed Forces General Hospital',
    aliases: ['左營海總', '海總', '海軍總醫院'],
  },
  '0502080015': {
    nameEn: 'Kaohsiung Armed Forces General Hospital',
    aliases: ['高雄國軍', '802醫院'],
  },
  '0532090029': {
    nameEn: 'Taoyuan Armed Forces General Hospital',
    aliases: ['桃園國軍', '804醫院'],
  },
  '0536190011': {
    nameEn: 'Taichung Armed Forces General Hospital',
    aliases: ['台中國軍', '803醫院'],
  },
  '0545040515': {
    nameEn: 'Hualien Armed Forces General Hospital',
    aliases: ['花蓮國軍', '805醫院'],
  },
  '0622020017': {
    nameEn: 'Taichung Veterans General Hospital Chiayi Branch',
    aliases: ['嘉榮', '中榮嘉義', '嘉義榮總', '嘉義榮民醫院'],
  },
  '0632010014': {
    nameEn: 'Taipei Veterans General Hospital Taoyuan Branch',
    aliases: ['桃榮', '北榮桃園', '桃園榮總', '桃園榮民醫院'],
  },
  '0902080013': {nameEn: "Yuan's General Hospital", aliases: ['阮綜合']},
  '0905320023': {
    nameEn: 'Tainan Municipal Hospital',
    aliases: ['南市醫', '台南市醫'],
  },
  '0917070029': {nameEn: 'Lin Shin Hospital', aliases: ['林新', '台中林新']},
  '0932020025': {
    nameEn: 'Ten-Chen Hospital, Zhongli',
    aliases: ['天晟', '中壢天晟'],
  },
  '0933050018': {
    nameEn: 'Ton-Yen General Hospital',
    aliases: ['東元', '東元醫院'],
  },
  '0936030018': {
    nameEn: "Lee's General Hospital, Dajia",
    aliases: ['大甲李綜合', '李綜合'],
  },
  '0936050029': {
    nameEn: 'Kuang Tien General Hospital',
    aliases: ['光田', '光田醫院', '沙鹿光田'],
  },
  '0936060016': {
    nameEn: "Tungs' Taichung MetroHarbor Hospital",
    aliases: ['童綜合', '童醫院'],
  },
  '0937010019': {
    nameEn: 'Show Chwan Memorial Hospital',
    aliases: ['秀傳', '彰化秀傳', '彰秀'],
  },
  '0943010017': {nameEn: 'Pao Chien Hospital', aliases: ['寶建']},
  '1101010021': {
    nameEn: 'Taiwan Adventist Hospital',
    aliases: ['台安', '台北台安'],
  },
  '1101160017': {nameEn: 'Cheng Hsin General Hospital', aliases: ['振興']},
  '1101160026': {
    nameEn: 'Koo Foundation Sun Yat-Sen Cancer Centre',
    aliases: ['和信', '和信醫院', 'KFSYSCC'],
  },
  '1102110011': {
    nameEn: 'Kaohsiung Municipal Siaogang Hospital',
    aliases: ['小港醫院'],
  },
  '1107120017': {nameEn: 'E-Da Cancer Hospital', aliases: ['義大癌醫']},
  '1111060015': {
    nameEn: 'Keelung Chang Gung Memorial Hospital',
    aliases: ['基隆長庚', '基隆長庚醫院', '基長'],
  },
  '1112010519': {
    nameEn: 'Hsinchu MacKay Memorial Hospital',
    aliases: ['新竹馬偕', '新竹馬偕醫院'],
  },
  '1112010537': {
    nameEn: "Hsinchu Municipal MacKay Children's Hospital",
    aliases: ['新竹馬偕兒醫', '新竹兒童醫院'],
  },
  '1121010018': {
    nameEn: 'Tainan Sin-Lau Hospital',
    aliases: ['新樓', '新樓醫院', '台南新樓'],
  },
  '1122010012': {
    nameEn: 'Chia-Yi Christian Hospital',
    aliases: ['嘉基', '嘉基醫院', 'CYCH'],
  },
  '1122010021': {
    displayName: '聖馬爾定醫院',
    nameEn: 'St Martin De Porres Hospital',
    aliases: ['聖馬爾定', '聖馬'],
  },
  '1131090019': {
    nameEn: 'En Chu Kong Hospital',
    aliases: ['恩主公', '三峽恩主公'],
  },
  '1131110516': {
    nameEn: 'Sijhih Cathay General Hospital',
    aliases: ['汐止國泰', '汐止國泰醫院'],
  },
  '1131130018': {
    nameEn: 'New Taipei Municipal Tucheng Hospital',
    aliases: ['土城醫院', '土城長庚'],
  },
  '1132010024': {nameEn: "Saint Paul's Hospital", aliases: ['聖保祿']},
  '1134020019': {nameEn: 'Lotung Poh-Ai Hospital', aliases: ['羅東博愛']},
  '1135050020': {
    nameEn: 'Wei Gong Memorial Hospital',
    aliases: ['為恭', '為恭醫院'],
  },
  '1136090519': {
    nameEn: 'Taichung Tzu Chi Hospital',
    aliases: ['台中慈濟', '潭子慈濟', '中慈'],
  },
  '1136200015': {nameEn: 'Jen-Ai Hospital, Dali', aliases: ['大里仁愛']},
  '1137020511': {
    nameEn: 'Chang Bing Show Chwan Memorial Hospital',
    aliases: ['彰濱秀傳', '彰濱秀傳醫院'],
  },
  '1138020015': {nameEn: 'Puli Christian Hospital', aliases: ['埔基']},
  '1140010510': {
    nameEn: 'Chiayi Chang Gung Memorial Hospital',
    aliases: ['嘉義長庚', '嘉義長庚醫院', '嘉長'],
  },
  '1140030012': {
    nameEn: 'Dalin Tzu Chi Hospital',
    aliases: ['大林慈濟', '嘉義慈濟'],
  },
  '1141090512': {
    nameEn: 'Chi Mei Hospital, Liouying',
    aliases: ['柳營奇美', '柳奇'],
  },
  '1143010012': {
    nameEn: 'Pingtung Christian Hospital',
    aliases: ['屏基', 'PTCH'],
  },
  '1145010038': {
    nameEn: 'Mennonite Christian Hospital',
    aliases: ['門諾', '花蓮門諾'],
  },
  '1146010014': {
    nameEn: 'Taitung MacKay Memorial Hospital',
    aliases: ['台東馬偕', '台東馬偕醫院', '東馬'],
  },
  '1231050017': {
    nameEn: 'Cardinal Tien Hospital',
    aliases: ['耕莘', '新店耕莘'],
  },
  '1301170017': {
    nameEn: 'Taipei Medical University Hospital',
    aliases: ['北醫', '北醫附醫', '北醫附設醫院', 'TMUH'],
  },
  '1303180011': {
    nameEn: 'Asia University Hospital',
    aliases: ['亞大醫院', '亞大附醫', '亞大'],
  },
  '1305370013': {
    nameEn: 'Tainan Municipal An-Nan Hospital',
    aliases: ['安南醫院'],
  },
  '1331160010': {
    nameEn: 'Fu Jen Catholic University Hospital',
    aliases: ['輔大醫院', '輔大', '輔醫', 'FJCUH'],
  },
  '1339060017': {
    nameEn: 'China Medical University Beigang Hospital',
    aliases: ['北港媽祖醫院', '媽祖醫院', '北港附醫'],
  },
  '1343030018': {
    nameEn: 'Fooyin University Hospital',
    aliases: ['輔英', '輔英醫院'],
  },
  '1442060014': {nameEn: 'Tsyr-Huey Mental Hospital', aliases: ['高雄慈惠']},
  '1517011112': {
    nameEn: 'Cheng Ching General Hospital',
    aliases: ['澄清', '澄清醫院', '平等澄清'],
  },
  '1517061032': {
    nameEn: 'Cheng Ching General Hospital Chung Kang Branch',
    aliases: ['中港澄清', '澄清中港'],
  },
  '1532011154': {
    nameEn: 'Min-Sheng General Hospital',
    aliases: ['敏盛', '敏盛醫院', '桃園敏盛'],
  },
  '1532100049': {
    nameEn: 'Landseed International Hospital',
    aliases: ['聯新', '聯新醫院', '壢新醫院'],
  },

  // District hospitals
  '0102080017': {
    nameEn: 'Kaohsiung Municipal Min-Sheng Hospital',
    aliases: ['民生醫院'],
  },
  '0122020517': {
    nameEn: 'Chiayi Hospital',
    aliases: ['部嘉', '署嘉', '署立嘉義醫院', '衛福部嘉義醫院'],
  },
  '0131060010': {
    nameEn: 'Lo-Sheng Sanatorium and Hospital',
    aliases: ['樂生', '樂生醫院'],
  },
  '0132110519': {
    nameEn: 'Taoyuan General Hospital Xinwu Branch',
    aliases: ['部桃新屋'],
  },
  '0140010028': {
    nameEn: 'Puzi Hospital',
    aliases: ['部朴', '署立朴子醫院', '衛福部朴子醫院'],
  },
  '0141010013': {
    nameEn: 'Xinying Hospital',
    aliases: ['署立新營醫院', '衛福部新營醫院'],
  },
  '0141060513': {
    nameEn: 'Tainan Hospital Xinhua Branch',
    aliases: ['部南新化'],
  },
  '0141270019': {nameEn: 'Chest Hospital', aliases: ['台南胸腔病院']},
  '0142030019': {
    nameEn: 'Cishan Hospital',
    aliases: ['部旗', '署立旗山醫院', '衛福部旗山醫院'],
  },
  '0143040019': {nameEn: 'Hengchun Tourism Hospital', aliases: ['恆旅']},
  '0144010015': {
    nameEn: 'Penghu Hospital',
    aliases: ['部澎', '署澎', '署立澎湖醫院', '衛福部澎湖醫院'],
  },
  '0145010019': {
    nameEn: 'Hualien Hospital',
    aliases: ['部花', '署花', '署立花蓮醫院', '衛福部花蓮醫院'],
  },
  '0145030020': {
    nameEn: 'Yuli Hospital',
    aliases: ['部玉', '署立玉里醫院', '衛福部玉里醫院'],
  },
  '0145080011': {
    nameEn: 'Hualien Hospital Fengbin Indigenous Branch',
    aliases: ['豐濱分院'],
  },
  '0146010013': {
    nameEn: 'Taitung Hospital',
    aliases: ['部東', '署東', '署立台東醫院', '衛福部台東醫院'],
  },
  '0190030516': {
    nameEn: 'Kinmen Hospital',
    aliases: ['部金', '署立金門醫院', '衛福部金門醫院'],
  },
  '0291010010': {
    nameEn: 'Lienchiang County Hospital',
    aliases: ['馬祖醫院', 'Matsu Hospital'],
  },
  '0401190010': {
    nameEn: 'NTU Hospital Bei-Hu Branch',
    aliases: ['台大北護', '北護分院'],
  },
  '0431270012': {
    nameEn: 'NTU Hospital Jinshan Branch',
    aliases: ['台大金山', '金山台大'],
  },
  '0433050018': {
    displayName: '新竹臺大分院生醫醫院',
    nameEn: 'NTU Hospital Hsin-Chu Branch, Biomedical Park',
    aliases: ['竹北台大', '台大生醫', '生醫醫院'],
  },
  '0439010527': {
    nameEn: 'National Cheng Kung University Hospital Douliu Branch',
    aliases: ['成大斗六', '斗六成大'],
  },
  '0511040010': {
    nameEn: 'Tri-Service General Hospital Keelung Branch',
    aliases: ['三總基隆', '基隆三總'],
  },
  '0512040014': {
    nameEn: 'Taoyuan Armed Forces General Hospital Hsinchu Branch',
    aliases: ['國軍新竹醫院', '新竹國軍', '新竹空軍醫院'],
  },
  '0517050010': {
    nameEn: 'Taichung Armed Forces General Hospital Zhongqing Branch',
    aliases: ['國軍中清'],
  },
  '0542020011': {
    nameEn: 'Kaohsiung Armed Forces General Hospital Gangshan Branch',
    aliases: ['國軍岡山醫院', '岡山空軍醫院'],
  },
  '0543010019': {
    nameEn: 'Kaohsiung Armed Forces General Hospital Pingtung Branch',
    aliases: ['國軍屏東醫院', '屏東國軍'],
  },
  '0544010031': {
    nameEn: 'Tri-Service General Hospital Penghu Branch',
    aliases: ['三總澎湖', '澎湖三總'],
  },
  '0633030010': {
    nameEn: 'Taipei Veterans General Hospital Hsinchu Branch',
    aliases: ['北榮新竹', '新竹榮總', '竹東榮民醫院'],
  },
  '0634030014': {
    nameEn: "Taipei Veterans General Hospital Su'ao Branch",
    aliases: ['北榮蘇澳', '蘇澳榮總', '蘇澳榮民醫院'],
  },
  '0634070018': {
    nameEn: 'Taipei Veterans General Hospital Yuanshan Branch',
    aliases: ['北榮員山', '員山榮總', '員山榮民醫院'],
  },
  '0638020014': {
    nameEn: 'Taichung Veterans General Hospital Puli Branch',
    aliases: ['埔榮', '中榮埔里', '埔里榮總', '埔里榮民醫院'],
  },
  '0640140012': {
    nameEn: 'Taichung Veterans General Hospital Wanqiao Branch',
    aliases: ['中榮灣橋', '灣橋榮總', '灣橋榮民醫院'],
  },
  '0641310018': {
    nameEn: 'Kaohsiung Veterans General Hospital Tainan Branch',
    aliases: ['高榮台南', '台南榮總', '永康榮民醫院'],
  },
  '0643010011': {
    nameEn: 'Pingtung Veterans General Hospital',
    aliases: ['屏榮', '屏東榮總', 'PTVGH'],
  },
  '0643130018': {
    nameEn: 'Pingtung Veterans General Hospital Longquan Branch',
    aliases: ['屏榮龍泉', '龍泉榮民醫院'],
  },
  '0645020015': {
    nameEn: 'Taipei Veterans General Hospital Fenglin Branch',
    aliases: ['北榮鳳林', '鳳林榮民醫院'],
  },
  '0645030011': {
    nameEn: 'Taipei Veterans General Hospital Yuli Branch',
    aliases: ['玉榮', '北榮玉里', '玉里榮民醫院'],
  },
  '0646010013': {
    nameEn: 'Taipei Veterans General Hospital Taitung Branch',
    aliases: ['北榮台東', '台東榮總', '台東榮民醫院'],
  },
  '0701160518': {
    nameEn: 'Taipei Municipal Gan-Dau Hospital',
    aliases: ['關渡醫院'],
  },
  '0717070516': {
    displayName: '臺中監獄附設培德醫院',
    nameEn: 'Peide Hospital, Taichung Prison',
    aliases: ['培德醫院'],
  },
  '0901020013': {nameEn: 'Chung Shan Hospital', aliases: ['台北中山醫院']},
  '0901180023': {nameEn: 'Postal Hospital', aliases: ['台北郵政醫院']},
  '0901190010': {nameEn: 'West Garden Hospital', aliases: ['西園']},
  '0942020019': {
    nameEn: 'Kaohsiung Municipal Gangshan Hospital',
    aliases: ['岡山秀傳'],
  },
  '1101020027': {nameEn: 'Central Clinic and Hospital', aliases: ['中心診所']},
  '1101020036': {nameEn: 'Country Hospital', aliases: ['台北宏恩']},
  '1101110026': {nameEn: 'Kang-Ning General Hospital', aliases: ['內湖康寧']},
  '1105040016': {nameEn: 'Madou Sin-Lau Hospital', aliases: ['麻豆新樓']},
  '1105050012': {nameEn: 'Chi Mei Hospital, Chiali', aliases: ['佳里奇美']},
  '1107320017': {nameEn: 'E-Da Dachang Hospital', aliases: ['義大大昌']},
  '1107350015': {nameEn: 'St Joseph Hospital, Kaohsiung', aliases: ['聖功']},
  '1112010528': {
    nameEn: 'Hsinchu Cathay General Hospital',
    aliases: ['新竹國泰', '新竹國泰醫院'],
  },
  '1117010019': {nameEn: 'Jen-Ai Hospital, Taichung', aliases: ['台中仁愛']},
  '1132071036': {
    nameEn: 'Taoyuan Chang Gung Memorial Hospital',
    aliases: ['桃園長庚', '桃園長庚醫院'],
  },
  '1133060019': {nameEn: 'Catholic Mercy Hospital', aliases: ['湖口仁慈']},
  '1137010051': {
    nameEn: 'Hanming Christian Hospital',
    aliases: ['漢基', '漢銘醫院'],
  },
  '1137020520': {nameEn: 'Lukang Christian Hospital', aliases: ['鹿基']},
  '1137050019': {nameEn: 'Yuanlin Christian Hospital', aliases: ['員基']},
  '1137080017': {nameEn: 'Erlin Christian Hospital', aliases: ['二基']},
  '1138010019': {nameEn: 'Nantou Christian Hospital', aliases: ['南基']},
  '1139030015': {
    nameEn: "St Joseph's Hospital, Huwei",
    aliases: ['若瑟', '虎尾若瑟'],
  },
  '1139040011': {nameEn: 'Yunlin Christian Hospital', aliases: ['雲基']},
  '1139130010': {
    nameEn: 'Yunlin Chang Gung Memorial Hospital',
    aliases: ['雲林長庚', '雲林長庚醫院', '麥寮長庚'],
  },
  '1142010518': {
    nameEn: 'Kaohsiung Municipal Fengshan Hospital',
    aliases: ['鳳山醫院', '鳳山長庚'],
  },
  '1143040010': {nameEn: 'Hengchun Christian Hospital', aliases: ['恆基']},
  '1145060029': {
    nameEn: 'Mennonite Christian Hospital Shoufeng Branch',
    aliases: ['門諾壽豐', '壽豐門諾'],
  },
  '1146010032': {nameEn: 'Taitung Christian Hospital', aliases: ['東基']},
  '1146010041': {nameEn: "St Mary's Hospital, Taitung", aliases: ['台東聖母']},
  '1202080029': {
    nameEn: 'Kaohsiung Christian Hospital',
    aliases: ['高基', '信義醫院'],
  },
  '1231030015': {
    nameEn: 'Yonghe Cardinal Tien Hospital',
    aliases: ['永和耕莘'],
  },
  '1301110511': {
    nameEn: 'China Medical University Hospital Taipei Branch',
    aliases: ['中國附醫台北分院'],
  },
  '1307020025': {
    nameEn: 'Kaohsiung Medical University Gangshan Hospital',
    aliases: ['高醫岡山', '岡山高醫'],
  },
  '1307370011': {
    nameEn: 'Kaohsiung Municipal Cijin Hospital',
    aliases: ['旗津醫院'],
  },
  '1317020519': {
    nameEn: 'China Medical University Hospital Taichung East Branch',
    aliases: ['中國附醫東區分院'],
  },
  '1317040039': {
    nameEn: 'Chung Shan Medical University Hospital Zhongxing Branch',
    aliases: ['中山附醫中興分院'],
  },
  '1333050017': {
    nameEn: 'China Medical University Hsinchu Hospital',
    aliases: ['新竹附醫', '中醫大新竹', '竹北中國醫'],
  },
  '1336010015': {
    nameEn: 'China Medical University Hospital Fengyuan Branch',
    aliases: ['中國附醫豐原分院'],
  },
  '1411030013': {
    nameEn: "Taiwan Miners' General Hospital",
    aliases: ['八堵礦工醫院'],
  },
  '1436020013': {
    displayName: '東勢農民醫院',
    nameEn: "Dongshi Farmers' Hospital",
    aliases: ['農民醫院'],
  },
  '1501010010': {nameEn: 'Pojen General Hospital', aliases: ['博仁醫院']},
  '1503290025': {nameEn: "Lee Women's Hospital", aliases: ['茂盛']},
  '1521031104': {nameEn: 'Kuo General Hospital', aliases: ['郭綜合']},
  '1532040066': {nameEn: 'Yee Zen General Hospital', aliases: ['怡仁醫院']},
  '1535010051': {
    nameEn: 'Da Chien General Hospital',
    aliases: ['大千', '大千醫院'],
  },
};
