import type {Topic} from '../topic';

export const GENERAL_TOPICS: readonly Topic[] = [
  {
    id: 'goods',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isGeneric: true,
    variants: {
      wellbeing: 'wellbeing',
      gift: 'gift',
      recurring: 'subscription',
      research: 'researchMaterial',
    },
    proof: 'purpose',
    ja: {
      title: '品物の購入（一般的なルール）',
      terms:
        '買った、買いました、買う、買って、買い、購入、新調、導入、道具、備品、機材、機器、器具、用品、用具、グッズ、消耗品、部品、装置、設備、雑貨、100均、百均',
      reason:
        '品物は、仕事に必要で、実際に仕事に使うものなら経費です。暮らしや趣味のものは入りません。',
    },
    en: {
      title: 'Buying an item (general rule)',
      terms: 'bought, buy, buying, purchase, purchased, equipment, gear, device, supply, item',
      reason:
        'An item counts if your work needs it and you use it for work. Things for living or leisure do not.',
    },
  },
  {
    id: 'service',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'fees',
    isGeneric: true,
    variants: {wellbeing: 'wellbeing'},
    proof: 'purpose',
    ja: {
      title: 'サービスの料金（一般的なルール）',
      terms: '利用料、使用料、登録料、サービス料、検査料、鑑定料、代行、サポート料、サービス',
      reason: 'サービスの料金は、事業のために使ったものなら経費です。',
    },
    en: {
      title: 'Paying for a service (general rule)',
      terms: 'fee, charge, service',
      reason: 'A service counts if you used it for the business.',
    },
  },
  {
    id: 'subscription',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'communication',
    isGeneric: true,
    variants: {wellbeing: 'wellbeing'},
    proof: 'invoice',
    ja: {
      title: 'サブスク（一般的なルール）',
      terms: 'サブスク、サブスクリプション、アプリ、ツール、有料プラン、有料版、課金、ライセンス',
      reason: '定額のサービスは、仕事に使うものなら経費です。',
    },
    en: {
      title: 'Subscriptions (general rule)',
      terms: 'subscription, app, paid plan, licence, license',
      reason: 'A subscription counts if you use it for work.',
    },
  },
  {
    id: 'membership',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'membershipDues',
    isGeneric: true,
    variants: {card: 'cardFee', wellbeing: 'wellbeing'},
    proof: 'purpose',
    ja: {
      title: '会費（一般的なルール）',
      terms: '会費、年会費、月会費、入会金',
      reason: '会費は、その団体やサービスが仕事に直接関係するなら経費です。',
    },
    en: {
      title: 'Memberships (general rule)',
      terms: 'membership, dues, annual fee',
      reason: 'A membership counts if it is directly related to your work.',
    },
  },
  {
    id: 'admission',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'training',
    isGeneric: true,
    variants: {wellbeing: 'wellbeing', research: 'researchMaterial'},
    proof: 'event',
    ja: {
      title: '参加費・入場料（一般的なルール）',
      terms: '参加費、入場料、入館料、チケット、イベント、取材費',
      reason: '催しの参加費は、仕事のために行ったものなら経費です。',
    },
    en: {
      title: 'Admission (general rule)',
      terms: 'admission, ticket, entry fee, event',
      reason: 'Admission counts if you went for your work.',
    },
  },
  {
    id: 'otherInsurance',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'insurance',
    isGeneric: true,
    variants: {
      vehicle: 'vehicleInsurance',
      staff: 'staffInsurance',
      home: 'fireInsurance',
      wellbeing: 'lifeInsurance',
      self: 'lifeInsurance',
    },
    proof: 'policy',
    ja: {
      title: '保険料（一般的なルール）',
      terms: '保険、保険料、損害保険、共済、掛金、旅行保険、延長保証、applecare、海外旅行保険',
      reason: '事業の物や賠償に備える保険は経費です。自分の体や暮らしにかける保険は入りません。',
    },
    en: {
      title: 'Insurance (general rule)',
      terms: 'insurance, premium, warranty',
      reason:
        'Insurance on business property or liability counts. Insurance on your own life, health or home does not.',
    },
  },
  {
    id: 'renewal',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'fees',
    isGeneric: true,
    variants: {home: 'keyMoney', premises: 'keyMoney'},
    proof: 'contract',
    ja: {
      title: '更新料（一般的なルール）',
      terms: '更新料、更新費',
      reason: '仕事に使う契約の更新料は経費です。',
    },
    en: {
      title: 'Renewal fees (general rule)',
      terms: 'renewal fee, renewal',
      reason: 'Renewing a contract that your work uses counts.',
    },
  },
  {
    id: 'commission',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'outsourcing',
    isGeneric: true,
    variants: {familyPayee: 'familyPay', customSoftware: 'software'},
    proof: 'invoice',
    ja: {
      title: '人に頼んだ仕事（一般的なルール）',
      terms:
        '依頼、頼んだ、頼み、頼ん、お願いし、発注、手伝って、手伝い、報酬、制作費、描いてもら、作ってもら、やってもら、クラウドワークス、ランサーズ、クラウドソーシング、ココナラ、撮ってもら、書いてもら、任せ',
      reason: '事業の仕事を人に頼んで払った代金は経費です。',
    },
    en: {
      title: 'Work done for you (general rule)',
      terms: 'hired, hire, commissioned, helped',
      reason: 'Paying someone to do work for your business counts.',
    },
  },
  {
    id: 'meeting',
    verdict: 'yes',
    accountId: 'meetings',
    isGeneric: true,
    proof: 'attendees',
    ja: {
      title: '打ち合わせの費用',
      terms: '打ち合わせ、打合せ、打ち合せ、商談、ミーティング、会議',
      reason: '仕事の打ち合わせの場所代や飲み物代は会議費です。',
    },
    en: {
      title: 'Meetings',
      terms: 'meeting',
      reason: 'The place and the drinks for a work meeting are meeting costs.',
    },
  },
  {
    id: 'missingReceipt',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'miscellaneous',
    isGeneric: true,
    proof: 'noReceipt',
    ja: {
      title: '領収書がない支払い',
      terms:
        '領収書をなくし、レシートをなくし、領収書を紛失、レシートを紛失、領収書がない、レシートがない、領収書なし、もらい忘れ、出金伝票、領収書なくし、レシートなくし、領収書を捨て、レシートを捨て',
      reason:
        '領収書がなくても、仕事の支払いだと示せれば経費にできます。科目は、買ったものに合わせて選びます。',
    },
    en: {
      title: 'Payments without a receipt',
      terms: 'lost receipt, lost the receipt, no receipt, without a receipt',
      reason:
        'Without a receipt, a payment still counts if you can show that it was for work. Choose the account by what you bought.',
    },
  },
  {
    id: 'researchMaterial',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'research',
    ja: {
      title: '取材・企画のための支出',
      terms: 'ネタ代、企画費',
      reason:
        '記事・動画・作品の題材にした支出は、収入につながる成果物で示せる場合に経費になります。自分の楽しみを兼ねる分は除きます。',
    },
    en: {
      title: 'Spending for an article or video',
      terms: '',
      reason:
        'Spending on the subject of an article, video or work counts if paid output shows it. Leave out the part that was for your own enjoyment.',
    },
  },
  {
    id: 'handlingFee',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'fees',
    isGeneric: true,
    proof: 'statement',
    ja: {
      title: '手数料（一般的なルール）',
      terms: '手数料',
      reason: '事業の取引や手続きにかかった手数料は経費です。',
    },
    en: {
      title: 'Handling fees (general rule)',
      terms: 'handling fee',
      reason: 'A fee on a business transaction or procedure counts.',
    },
  },
  {
    id: 'mixedReceipt',
    verdict: 'partly',
    accountId: 'supplies',
    isVerdictFixed: true,
    isDecisive: true,
    proof: 'purpose',
    ja: {
      title: '私物が混ざったレシート',
      terms: '混ざって、混ざった、混じって、混在、一緒に会計',
      reason:
        '1枚のレシートに私物が混ざっていても、仕事の品物の分は経費にできます。その行に印をつけ、その金額だけを記帳します。',
    },
    en: {
      title: 'Receipts with private items',
      terms: 'mixed receipt',
      reason:
        'The work items on a mixed receipt still count. Mark those lines and book only their total.',
    },
  },
  {
    id: 'payment',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'miscellaneous',
    isGeneric: true,
    variants: {
      wellbeing: 'wellbeing',
      rented: 'equipmentHire',
      familyPayee: 'familyPay',
      staffPayee: 'wages',
      helper: 'commission',
    },
    proof: 'purpose',
    ja: {
      title: '支払い（一般的なルール）',
      terms: '払った、払って、払いました、払う、支払い、出費、かかった、かかりました',
      reason:
        '支払いは、事業の収入を得るために必要なものなら経費です。合う科目がなければ雑費にします。',
    },
    en: {
      title: 'A payment (general rule)',
      terms: 'paid, spent',
      reason:
        'A payment counts if your business needs it to earn income. Use miscellaneous when no other account fits.',
    },
  },
  {
    id: 'otherTax',
    verdict: 'depends',
    followUp: 'taxKind',
    accountId: 'taxesAndDues',
    isGeneric: true,
    variants: {vehicle: 'vehicleTax'},
    proof: 'taxNotice',
    ja: {
      title: '税金（一般的なルール）',
      terms: '税金、納税',
      reason:
        '個人事業税・消費税・印紙税と、固定資産税や自動車税の事業分は経費です。所得税・住民税・延滞税は、仕事の稼ぎにかかるものでも入りません。',
    },
    en: {
      title: 'Taxes (general rule)',
      terms: 'tax bill',
      reason:
        'Enterprise tax, consumption tax, stamp duty and the business share of property and vehicle tax count. Income tax, resident tax and penalties do not, even on business earnings.',
    },
  },
  {
    id: 'works',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'repairs',
    isGeneric: true,
    variants: {improvement: 'fitOut', overRepairThreshold: 'majorRepair'},
    proof: 'works',
    ja: {
      title: '工事（一般的なルール）',
      terms: '工事、工事費、工事代、リニューアル',
      reason:
        '店や事務所を元の状態に戻す工事は修繕費です。設備を新しく付ける工事は、10万円以上なら資産にします。',
    },
    en: {
      title: 'Building work (general rule)',
      terms: 'building work, construction work',
      reason:
        'Work that restores a shop or office is a repair. New fittings costing ¥100,000 or more are an asset.',
    },
  },
];
