export const onboarding = {
  firstSync: '帳簿を同期しています…',
  step: 'ステップ {{step}} / {{stepCount}}',
  business: {
    title: '事業を登録しましょう',
    subtitle: '設定はあとからでも変えられます。',
    name: '屋号またはお名前',
    namePlaceholder: '例：こもれび図案室',
    year: 'どの年から記帳しますか？',
    thisYear: '{{year}}年（今年）',
    thisYearHint: '今年の取引から記帳します',
    lastYear: '{{year}}年（昨年）',
    lastYearHint: 'この春の確定申告の分から記帳します。今年の分も入力できます',
    sideBusinessNote: 'ごく小規模な副業は「雑所得」になり、青色申告できない場合があります。',
  },
  tax: {
    title: '消費税を納めていますか？',
    subtitle: 'インボイスに登録しておらず、2年前の売上が1,000万円以下なら、ふつうは免税です。',
    statuses: {
      exempt: '免税事業者',
      general: '課税事業者（一般課税）',
      simplified: '課税事業者（簡易課税）',
    },
    statusHints: {
      exempt: '消費税の申告はしません',
      general: '受け取った税から、払った税を引いて納めます',
      simplified: '届出をして、売上だけから税額を計算します',
    },
    category: '事業の種類',
    categories: {
      '1': '第1種：卸売業',
      '2': '第2種：小売業、食用の農林漁業',
      '3': '第3種：製造業、建設業',
      '4': '第4種：飲食店、その他',
      '5': '第5種：サービス業（多くのフリーランス）',
      '6': '第6種：不動産業',
    },
    homeRent: '賃貸の自宅で仕事をしている',
    homeRentHint: '住まいの家賃には消費税がかかりません',
  },
  opening: {
    title: '{{year}}年1月1日の残高',
    subtitle: '年の途中で開業した方は、開業日の残高です。わからない欄は空のままで大丈夫です。',
    addAccount: 'ほかの残高を追加',
    capital: '事業の元手（元入金）',
    capitalTooLarge: '元手が上限の{{max}}を超えています。金額を確かめてください。',
    capitalHint: '持っているものから、払う予定のものを引いた額です。',
  },
  finish: '帳簿を始める',
  startYear: {
    laterMessage:
      '{{previousYear}}年の残高を自動で引き継ぎます。{{previousYear}}年の帳簿も、締めるまでは直せます。',
    earlierMessage:
      '開始残高を{{year}}年1月1日の額に直してください。{{nextYear}}年のはじめの残高は、{{year}}年の記帳から自動で計算されるようになります。',
    taxTitle: '{{year}}年の消費税',
    started: '{{year}}年の帳簿を始めました',
  },
};
