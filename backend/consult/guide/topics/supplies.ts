import type {Topic} from '../topic';

export const SUPPLIES_TOPICS: readonly Topic[] = [
  {
    id: 'stationery',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'receipt',
    ja: {
      title: '文房具・事務用品',
      terms:
        '文房具、文具、事務用品、ボールペン、ペン、万年筆、鉛筆、シャーペン、消しゴム、マーカー、ノート、手帳、メモ帳、付箋、ふせん、ファイル、クリアファイル、バインダー、封筒、便箋、ホチキス、クリップ、テープ、カッター、定規、伝票、領収書用紙、カレンダー、名刺入れ、電池、乾電池、名札、ネックストラップ、合鍵、タイマー',
      reason: '仕事に使う文房具や事務用品は消耗品費です。',
    },
    en: {
      title: 'Stationery',
      terms:
        'stationery, office supply, pen, pencil, notebook, planner, sticky note, binder, envelope, stapler, tape, battery',
      reason: 'Stationery that you use for work is supplies.',
    },
  },
  {
    id: 'printingSupplies',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    proof: 'receipt',
    ja: {
      title: '用紙・インク・コピー代',
      terms:
        'コピー用紙、用紙、印刷用紙、インク、プリンターインク、トナー、カートリッジ、ラベル、レジロール、ロール紙、感熱紙、コピー代、コピー、プリント代、ネットプリント、製本、現像、プリント、印刷し',
      reason: '仕事の書類の用紙・インク・コピー代は経費です。',
    },
    en: {
      title: 'Paper, ink and copies',
      terms: 'paper, printer paper, ink, toner, cartridge, photocopy, copies, binding',
      reason: 'Paper, ink and copies for work documents count.',
    },
  },
  {
    id: 'seal',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'receipt',
    ja: {
      title: '印鑑・ゴム印',
      terms: '印鑑、はんこ、ハンコ、判子、ゴム印、屋号印、角印、社判、朱肉、シャチハタ',
      reason: '屋号や請求書に使う印鑑は経費です。',
    },
    en: {
      title: 'Business seals',
      terms: 'seal, hanko, rubber stamp',
      reason: 'A seal for your trade name or invoices counts.',
    },
  },
  {
    id: 'householdGoods',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    proof: 'purpose',
    ja: {
      title: '日用品・掃除用品',
      terms:
        '日用品、洗剤、トイレットペーパー、ティッシュ、ペーパータオル、ゴミ袋、ごみ袋、掃除用品、掃除道具、清掃用品、モップ、スポンジ、ハンドソープ、石鹸、消臭剤、芳香剤、殺虫剤、スリッパ、タオル、バスタオル、消毒液、アルコール消毒、除菌シート、マスク、救急箱、防災グッズ、防災用品、体温計、虫除け、冷却シート',
      reason: '店・事務所・現場で使う日用品や衛生用品は経費です。家庭で使う分は入りません。',
    },
    en: {
      title: 'Cleaning and household goods',
      terms:
        'detergent, toilet paper, tissue, paper towel, trash bag, bin bag, cleaning supply, soap, slipper, towel, sanitizer, mask, first aid kit',
      reason:
        'Cleaning and hygiene goods for a shop, office or site count. Those for your home do not.',
    },
  },
  {
    id: 'plants',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    variants: {gift: 'gift'},
    proof: 'purpose',
    ja: {
      title: '店に飾る花・植物',
      terms:
        '花、お花、生花、切り花、観葉植物、植物、鉢植え、花瓶、装飾、飾り付け、飾り、クリスマスツリー、門松、アロマ',
      reason: 'お客さまの目に触れる店や事務所の花・飾りは経費です。住まいの飾りは入りません。',
    },
    en: {
      title: 'Flowers and decorations',
      terms: 'flower, plant, houseplant, decoration, christmas tree',
      reason: 'Flowers and decorations where customers see them count. Those for your home do not.',
    },
  },
  {
    id: 'workwear',
    verdict: 'yes',
    accountId: 'supplies',
    proof: 'receipt',
    ja: {
      title: '作業着・制服',
      terms:
        '作業着、作業服、つなぎ、制服、ユニフォーム、白衣、エプロン、コックコート、調理服、割烹着、施術着、スクラブ、作務衣、空調服、ファン付きベスト、スタッフtシャツ、前掛け、法被、鳶服、ニッカ、ニッカポッカ、防護服、ナース服、コック帽、三角巾、ヤッケ',
      reason: '仕事でしか着ない作業着や制服は経費です。',
    },
    en: {
      title: 'Work clothes and uniforms',
      terms: 'workwear, work clothes, uniform, overalls, apron, lab coat, chef coat, scrubs',
      reason: 'Clothes that can only be worn at work count.',
    },
  },
  {
    id: 'safetyGear',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'receipt',
    ja: {
      title: '安全用品',
      terms:
        '安全靴、作業靴、地下足袋、長靴、ヘルメット、軍手、作業用手袋、ゴム手袋、手袋、安全帯、ハーネス、フルハーネス、保護メガネ、保護ゴーグル、防塵マスク、防じんマスク、保護具、反射ベスト、腰袋、カラーコーン、耐切創手袋、ニトリル手袋、溶接面、安全ベスト、膝当て',
      reason: '作業の安全のための装備は経費です。',
    },
    en: {
      title: 'Safety gear',
      terms:
        'safety boot, safety shoe, work boot, helmet, hard hat, work glove, glove, harness, safety glasses, goggles, respirator',
      reason: 'Protective gear for your work counts.',
    },
  },
  {
    id: 'costume',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    variants: {stageOnly: 'stageCostume'},
    proof: 'exclusive',
    ja: {
      title: '衣装',
      terms: '衣装、衣裳、ドレス、着物、タキシード、ウィッグ、コスプレ',
      reason: '撮影や出演のための衣装は、ふだん着ないと示せる場合に経費になります。',
    },
    en: {
      title: 'Outfits for appearances',
      terms: 'outfit, dress, kimono, tuxedo, wig',
      reason:
        'An outfit for shoots or appearances counts if you can show that you do not wear it otherwise.',
    },
  },
  {
    id: 'stageCostume',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'exclusive',
    ja: {
      title: '舞台・撮影専用の衣装',
      terms: '舞台衣装、ステージ衣装、着ぐるみ、舞台メイク、舞台化粧',
      reason: '舞台や撮影だけで使い、ふだんは使えない衣装は経費です。',
    },
    en: {
      title: 'Stage costumes',
      terms: 'stage costume, costume, stage makeup',
      reason: 'A costume used only on stage or on camera counts.',
    },
  },
  {
    id: 'bag',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    variants: {exclusive: 'workBag', fieldWork: 'workBag', gift: 'gift'},
    proof: 'exclusive',
    ja: {
      title: 'かばん',
      terms:
        'かばん、カバン、鞄、バッグ、ビジネスバッグ、リュック、バックパック、トートバッグ、スーツケース、キャリーケース、キャリーバッグ、スマホケース、傘、レインコート、雨具、カッパ、防寒着、防寒具、レインウェア',
      reason: 'かばんや雨具は私用にも使えるため、仕事に使うと示せる分だけが経費です。',
    },
    en: {
      title: 'Bags and rainwear',
      terms: 'bag, backpack, briefcase, suitcase, phone case, umbrella, raincoat',
      reason:
        'Bags and rainwear also serve private life, so only work use that you can show counts.',
    },
  },
  {
    id: 'workBag',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'exclusive',
    ja: {
      title: '仕事専用のかばん',
      terms:
        '配達バッグ、配達用バッグ、デリバリーバッグ、保冷バッグ、pcバッグ、パソコンバッグ、機材ケース、工具箱、道具箱',
      reason: '配達や機材の運搬など、仕事だけに使うかばんや装備は経費です。',
    },
    en: {
      title: 'Work-only bags',
      terms: 'delivery bag, laptop bag, equipment case, toolbox',
      reason: 'A bag or gear used only for work, such as deliveries or carrying equipment, counts.',
    },
  },
  {
    id: 'packaging',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'shipping',
    proof: 'receipt',
    ja: {
      title: '梱包材',
      terms:
        '梱包材、梱包資材、梱包、段ボール、ダンボール、緩衝材、プチプチ、ガムテープ、梱包テープ、宅配袋、opp袋、送り状',
      reason: '商品を送るための箱や緩衝材は荷造運賃です。',
    },
    en: {
      title: 'Packing materials',
      terms:
        'packing material, packing, packaging, cardboard box, box, boxes, bubble wrap, packing tape, mailer',
      reason: 'Boxes and padding for sending goods are shipping costs.',
    },
  },
  {
    id: 'shipping',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'shipping',
    proof: 'receipt',
    ja: {
      title: '送料・宅配便',
      terms:
        '送料、配送料、配送費、発送費、発送代、運送料、運送費、宅配便、宅急便、宅配、ゆうパック、ゆうパケット、クリックポスト、ネコポス、バイク便、国際郵便、ems、着払い、発送代行、ヤマト、佐川、クール便、配送代、運賃着払い、チャーター便、梱包代、赤帽、郵送費、発送、配達料、運搬費、搬入費、定形外',
      reason:
        '商品や納品物を送る費用は荷造運賃です。仕入れや固定資産にかかった送料は、その代金に含めます。',
    },
    en: {
      title: 'Shipping',
      terms: 'shipping, delivery fee, courier, parcel, freight',
      reason:
        'Sending goods or work to customers is shipping. Delivery on a purchase is part of that purchase’s cost.',
    },
  },
  {
    id: 'postage',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'communication',
    proof: 'receipt',
    ja: {
      title: '切手・郵便',
      terms:
        '切手、郵便、郵送、郵送料、郵便代、はがき、ハガキ、葉書、レターパック、書留、簡易書留、速達、内容証明、電報、私書箱',
      reason: '請求書や契約書など、仕事の郵便は通信費です。',
    },
    en: {
      title: 'Postage',
      terms: 'postage, stamp, postcard, registered mail, letter pack',
      reason: 'Post for work, such as invoices and contracts, is communication.',
    },
  },
  {
    id: 'unusedSupplies',
    verdict: 'asset',
    accountId: 'storedSupplies',
    isVerdictFixed: true,
    proof: 'stock',
    ja: {
      title: '年末に残った消耗品',
      terms: '貯蔵品',
      reason:
        'まとめ買いして年末に使っていない分は貯蔵品にし、使った年の経費にします。毎年ほぼ同じ量を使うものは、買った年の経費にできます。',
    },
    en: {
      title: 'Supplies unused at year end',
      terms: 'stored supply',
      reason:
        'A bulk purchase unused at year end is stored supplies until you use it. Things that you use steadily each year may be expensed when bought.',
    },
  },
  {
    id: 'laundry',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'miscellaneous',
    variants: {workwear: 'workLaundry', premises: 'workLaundry'},
    proof: 'exclusive',
    ja: {
      title: 'クリーニング代',
      terms: 'クリーニング、クリーニング代、コインランドリー、洗濯代',
      reason: '仕事だけで着る服のクリーニング代は経費です。ふだんも着る服の分は入りません。',
    },
    en: {
      title: 'Laundry',
      terms: 'dry cleaning, laundry, laundromat',
      reason: 'Cleaning clothes worn only for work counts. Cleaning everyday clothes does not.',
    },
  },
  {
    id: 'workLaundry',
    verdict: 'yes',
    accountId: 'miscellaneous',
    proof: 'receipt',
    ja: {
      title: '制服・リネンの洗濯',
      terms: 'リネンサプライ、リネン、貸しおしぼり',
      reason: '制服や店のタオル・シーツの洗濯代は経費です。',
    },
    en: {
      title: 'Uniform and linen laundry',
      terms: 'linen service, linen',
      reason: 'Laundering uniforms and a shop’s towels or sheets counts.',
    },
  },
];
