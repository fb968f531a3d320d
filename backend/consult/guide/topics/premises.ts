import type {Topic} from '../topic';

export const PREMISES_TOPICS: readonly Topic[] = [
  {
    id: 'rent',
    verdict: 'partly',
    accountId: 'rent',
    variants: {familyPayee: 'familyRent', home: 'homeRent', premises: 'businessRent'},
    proof: 'area',
    ja: {
      title: '家賃',
      terms: '家賃、賃料、賃借料、部屋代、共益費、管理費、賃貸料、賃貸マンション、賃貸アパート',
      reason:
        '家賃は、仕事に使っている部分が経費です。住まいを兼ねるなら、床面積や使用時間で分けます。',
    },
    en: {
      title: 'Rent',
      terms: 'rent, service charge',
      reason:
        'Rent counts for the part used for work. If you also live there, divide it by floor area or hours.',
    },
  },
  {
    id: 'homeRent',
    verdict: 'partly',
    accountId: 'rent',
    isVerdictFixed: true,
    proof: 'area',
    ja: {
      title: '自宅の家賃',
      terms: '自宅家賃',
      reason:
        '自宅の家賃は、仕事に使う床面積や時間の割合だけが経費です。住居用の契約なら消費税は非課税です。',
    },
    en: {
      title: 'Rent for your home',
      terms: 'home rent, apartment rent',
      reason:
        'Only the share of your home used for work counts, by floor area or hours. A residential lease carries no consumption tax.',
    },
  },
  {
    id: 'businessRent',
    verdict: 'yes',
    accountId: 'rent',
    variants: {familyPayee: 'familyRent'},
    proof: 'contract',
    ja: {
      title: '店舗・事務所の家賃',
      terms:
        'テナント料、店舗家賃、事務所家賃、事務所代、地代、借地料、小作料、面貸し、シェアサロン、シェアキッチン、間借り',
      reason: '仕事だけに使う店舗・事務所・土地の賃料は、全額が地代家賃です。',
    },
    en: {
      title: 'Rent for business premises',
      terms: 'office rent, shop rent, ground rent, chair rental',
      reason: 'Rent for premises or land used only for the business counts in full.',
    },
  },
  {
    id: 'familyRent',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {separateHousehold: 'relativeRent'},
    ja: {
      title: '家族に払う家賃',
      terms: '',
      reason:
        '自分や、生計が同じ家族に払う家賃は経費になりません。その家族が払う固定資産税や減価償却費のうち、仕事に使う分は経費にできます。',
    },
    en: {
      title: 'Rent paid to family',
      terms: '',
      reason:
        'Rent to yourself or to family in your household does not count. The business share of their property tax and depreciation does.',
    },
  },
  {
    id: 'relativeRent',
    verdict: 'yes',
    accountId: 'rent',
    isVerdictFixed: true,
    proof: 'contract',
    ja: {
      title: '生計が別の親族に払う家賃',
      terms: '',
      reason:
        '生計が別の親族に払う店や事務所の家賃は、相場に見合う額なら経費です。住まいを兼ねるなら、仕事の分だけです。',
    },
    en: {
      title: 'Rent to relatives in another household',
      terms: '',
      reason:
        'Rent for business premises paid to a relative with a separate household counts at a market rate. If you also live there, only the business share does.',
    },
  },
  {
    id: 'coworking',
    verdict: 'yes',
    accountId: 'rent',
    proof: 'receipt',
    ja: {
      title: 'コワーキングスペース',
      terms:
        'コワーキング、コワーキングスペース、シェアオフィス、レンタルオフィス、ドロップイン、ワークスペース、テレワークブース、自習室、wework、コワーキング代、時間貸しオフィス、ワークブース',
      reason: '仕事のためのコワーキングスペースやシェアオフィスの利用料は経費です。',
    },
    en: {
      title: 'Coworking space',
      terms: 'coworking, coworking space, coworking desk, shared office, hot desk, desk rental',
      reason: 'Fees for a coworking space or shared office count.',
    },
  },
  {
    id: 'virtualOffice',
    verdict: 'yes',
    accountId: 'fees',
    proof: 'contract',
    ja: {
      title: 'バーチャルオフィス',
      terms: 'バーチャルオフィス、住所貸し、電話代行、秘書代行、郵便転送、秘書サービス、電話受付',
      reason: '事業用の住所や電話受付のサービス料は経費です。',
    },
    en: {
      title: 'Virtual office',
      terms: 'virtual office, answering service, mail forwarding',
      reason: 'A business address or answering service counts.',
    },
  },
  {
    id: 'venue',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'rent',
    variants: {meeting: 'meetingRoom'},
    proof: 'receipt',
    ja: {
      title: 'スタジオ・会場代',
      terms:
        'スタジオ代、スタジオ、レンタルスタジオ、レンタルスペース、会場費、会場代、会場、ホール、公民館、ギャラリー、ロケ地、場所代、体育館、貸しスタジオ、撮影スタジオ、練習スタジオ、レンタルキッチン、レンタルサロン、貸し教室、ハウススタジオ',
      reason: '撮影・レッスン・催しのために借りた場所の料金は経費です。',
    },
    en: {
      title: 'Studio and venue hire',
      terms: 'studio hire, studio rental, venue, hall, gallery, location fee',
      reason: 'Hiring a place for a shoot, lesson or event counts.',
    },
  },
  {
    id: 'meetingRoom',
    verdict: 'yes',
    accountId: 'meetings',
    proof: 'attendees',
    ja: {
      title: '貸会議室',
      terms: '会議室、貸会議室、貸し会議室、ミーティングルーム',
      reason: '打ち合わせのために借りた部屋の料金は会議費です。',
    },
    en: {
      title: 'Meeting room',
      terms: 'meeting room, conference room',
      reason: 'A room hired for a meeting is a meeting cost.',
    },
  },
  {
    id: 'storage',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'rent',
    proof: 'contract',
    ja: {
      title: '倉庫・トランクルーム',
      terms: '倉庫、貸倉庫、トランクルーム、レンタル倉庫、資材置き場、資材置場、保管料',
      reason: '在庫や機材を置く倉庫の賃料は経費です。私物の保管分は入りません。',
    },
    en: {
      title: 'Storage',
      terms: 'storage unit, warehouse, self storage',
      reason: 'Storage for stock or equipment counts. Storage for private things does not.',
    },
  },
  {
    id: 'leaseDeposit',
    verdict: 'asset',
    accountId: 'leaseDeposits',
    isVerdictFixed: true,
    isDecisive: true,
    proof: 'contract',
    ja: {
      title: '敷金・保証金',
      terms: '敷金、保証金、差入保証金、デポジット、預け金、営業保証金',
      reason:
        '返ってくる敷金や保証金は、経費ではなく資産です。契約で返らないと決まっている部分は、礼金と同じ扱いです。',
    },
    en: {
      title: 'Lease deposit',
      terms: 'security deposit, lease deposit, rental deposit, shikikin',
      reason:
        'A refundable deposit is an asset, not a cost. Any part that the lease says is not returned is treated like key money.',
    },
  },
  {
    id: 'keyMoney',
    verdict: 'partly',
    accountId: 'rent',
    assetAccountId: 'longTermPrepaidExpenses',
    isDeferredCharge: true,
    isAmountRequired: true,
    isDecisive: true,
    proof: 'contract',
    ja: {
      title: '礼金・更新料',
      terms: '礼金、権利金、敷引き、契約更新料',
      reason:
        '礼金や更新料の事業分は、20万円未満ならその年の経費です。20万円以上は資産にして、5年（更新のたびに払うなら契約期間）で償却します。',
    },
    en: {
      title: 'Key money and renewal fees',
      terms: 'key money, lease renewal fee, lease renewal, reikin',
      reason:
        'The business share of key money under ¥200,000 counts at once. From ¥200,000 it is written off over five years, or a shorter lease that charges it again.',
    },
  },
  {
    id: 'agentFee',
    verdict: 'partly',
    accountId: 'fees',
    proof: 'contract',
    ja: {
      title: '不動産の仲介手数料',
      terms: '仲介手数料、仲介料、家賃保証料、保証会社',
      reason:
        '借りるときの仲介手数料は、その物件を仕事に使う割合の分が経費です。購入時の手数料は物件の価格に含めます。',
    },
    en: {
      title: 'Letting agent’s fee',
      terms: 'agent fee, brokerage, agency fee, guarantor fee',
      reason:
        'A letting fee counts for the business share of the property. A fee on a purchase is part of the property’s cost.',
    },
  },
  {
    id: 'moving',
    verdict: 'partly',
    accountId: 'miscellaneous',
    proof: 'area',
    ja: {
      title: '引っ越し代',
      terms: '引っ越し、引越し、引越、引っ越し代、移転費用、移転',
      reason:
        '店や事務所の移転費は経費です。住まいを兼ねるなら仕事の分だけで、住まいだけの引っ越しは入りません。',
    },
    en: {
      title: 'Moving',
      terms: 'moving, mover, relocation, removal',
      reason:
        'Moving a shop or office counts. For a home office only the business share does, and a purely private move does not.',
    },
  },
  {
    id: 'electricity',
    verdict: 'partly',
    accountId: 'utilities',
    variants: {home: 'homeElectricity'},
    proof: 'usage',
    ja: {
      title: '電気代',
      terms: '電気代、電気料金、電気、電力、光熱費、水道光熱費、冷暖房費、暖房費、公共料金',
      reason: '電気代は、仕事で使った分が経費です。店や事務所だけの契約なら全額を計上できます。',
    },
    en: {
      title: 'Electricity',
      terms: 'electricity, electric bill, power bill, utility, utility bill',
      reason:
        'Electricity counts for the part used for work, and in full for a separate shop or office.',
    },
  },
  {
    id: 'homeElectricity',
    verdict: 'partly',
    accountId: 'utilities',
    isVerdictFixed: true,
    proof: 'usage',
    ja: {
      title: '自宅の電気代',
      terms: '',
      reason: '自宅の電気代は、仕事の時間や床面積の割合だけが経費です。',
    },
    en: {
      title: 'Electricity at home',
      terms: '',
      reason: 'At home, only the share for your working hours or floor area counts.',
    },
  },
  {
    id: 'waterAndGas',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'utilities',
    variants: {home: 'homeWaterAndGas'},
    proof: 'usage',
    ja: {
      title: '水道・ガス・灯油',
      terms:
        '水道、水道代、水道料金、下水道、ガス、ガス代、ガス料金、プロパン、灯油、灯油代、重油、薪、木炭、上下水道、都市ガス',
      reason: '店や作業場で使う水道・ガス・灯油は経費です。生活に使う分は入りません。',
    },
    en: {
      title: 'Water, gas and heating oil',
      terms: 'water bill, water, gas bill, kerosene, heating oil, heating, propane',
      reason:
        'Water, gas and heating oil for a shop or workshop count. What you use for living does not.',
    },
  },
  {
    id: 'homeWaterAndGas',
    verdict: 'partly',
    accountId: 'utilities',
    isVerdictFixed: true,
    proof: 'usage',
    ja: {
      title: '自宅の水道・ガス',
      terms: '',
      reason:
        '自宅の水道・ガスは、料理教室やサロンのように仕事で直接使う分だけが経費です。机での仕事では、ほとんど認められません。',
    },
    en: {
      title: 'Water and gas at home',
      terms: '',
      reason:
        'At home, only water and gas that the work itself uses count, as in a cookery class or salon. Desk work rarely qualifies.',
    },
  },
  {
    id: 'mortgage',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    variants: {interest: 'mortgageInterest'},
    ja: {
      title: '住宅ローン',
      terms: '住宅ローン、家のローン、マイホーム',
      reason:
        '住宅ローンの元本の返済は経費になりません。自宅で仕事をしているなら、利息と建物の減価償却費の事業分は経費にできます。',
    },
    en: {
      title: 'Mortgage',
      terms: 'mortgage, home loan',
      reason:
        'Mortgage principal does not count. If you work at home, the business share of the interest and of the building’s depreciation does.',
    },
  },
  {
    id: 'mortgageInterest',
    verdict: 'partly',
    accountId: 'interest',
    isVerdictFixed: true,
    isDecisive: true,
    proof: 'loan',
    ja: {
      title: '住宅ローンの利息',
      terms: '住宅ローン利息、住宅ローンの利息、住宅ローンの金利',
      reason:
        '利息のうち、仕事に使う床面積の分だけが経費です。元本は入りません。事業の割合に応じて住宅ローン控除が減ることがあります。',
    },
    en: {
      title: 'Mortgage interest',
      terms: 'mortgage interest',
      reason:
        'Only the interest on the floor area used for work counts, never the principal. A business share can reduce your mortgage tax credit.',
    },
  },
  {
    id: 'condoFees',
    verdict: 'partly',
    accountId: 'rent',
    proof: 'area',
    ja: {
      title: 'マンションの管理費・修繕積立金',
      terms: '修繕積立金、管理組合費',
      reason: '持ち家の管理費や修繕積立金は、仕事に使う床面積の分が経費です。',
    },
    en: {
      title: 'Condominium fees',
      terms: 'condo fee, repair reserve',
      reason:
        'Management and reserve fees on a flat that you own count for the floor area used for work.',
    },
  },
  {
    id: 'building',
    verdict: 'asset',
    accountId: 'supplies',
    assetAccountId: 'buildings',
    variants: {home: 'ownHome'},
    proof: 'purchase',
    ja: {
      title: '建物',
      terms:
        '建物、新築、建築費、増築、プレハブ、物置、ガレージ、小屋、コンテナハウス、中古物件、物件',
      reason: '事業用の建物は、構造ごとの耐用年数で償却します。土地の代金は分けて記帳します。',
    },
    en: {
      title: 'Buildings',
      terms: 'building, extension, prefab, shed, garage',
      reason:
        'A business building is depreciated over the life for its structure. Book the land apart.',
    },
  },
  {
    id: 'land',
    verdict: 'asset',
    accountId: 'land',
    isVerdictFixed: true,
    variants: {rented: 'businessRent'},
    proof: 'contract',
    ja: {
      title: '土地',
      terms: '土地、農地、用地、造成',
      reason: '事業用の土地は資産です。価値が減らないものとされ、減価償却もしません。',
    },
    en: {
      title: 'Land',
      terms: 'land, farmland',
      reason: 'Business land is an asset and is never depreciated.',
    },
  },
  {
    id: 'fitOut',
    verdict: 'asset',
    accountId: 'repairs',
    assetAccountId: 'buildingFixtures',
    isDecisive: true,
    variants: {restoring: 'restoringRepair'},
    proof: 'works',
    ja: {
      title: '内装・設備工事',
      terms:
        '内装、内装工事、改装、改装工事、リフォーム、リノベーション、改修、電気工事、配管工事、給排水工事、防音工事、設備工事、空調工事、造作、間仕切り、居抜き、給排水、照明工事、床工事、外構工事、店舗工事、増設工事、バリアフリー工事、舗装、ガス工事、水道工事、照明の工事、電気の工事、配線工事、下水工事、トイレ工事、店舗リニューアル、店のリニューアル',
      reason:
        '価値を高めたり用途を変えたりする工事は資産です。元の状態に戻すだけの工事は修繕費にできます。',
    },
    en: {
      title: 'Fit-out and renovation',
      terms:
        'fit-out, renovation, remodel, remodeling, refurbishment, interior work, electrical work, soundproofing',
      reason:
        'Work that adds value or changes the use is an asset. Work that only restores is a repair.',
    },
  },
  {
    id: 'buildingFixtures',
    verdict: 'asset',
    accountId: 'supplies',
    assetAccountId: 'buildingFixtures',
    variants: {restoring: 'restoringRepair'},
    proof: 'works',
    ja: {
      title: '建物に付ける設備',
      terms:
        '自動ドア、太陽光パネル、給湯器、シャッター、ソーラーパネル、フェンス、ウッドデッキ、カーポート、蓄電池、太陽光発電、エレベーター、床暖房、二重窓、消防設備、電気設備、空調設備、換気設備、ダクト、空調',
      reason:
        '店や事務所の建物に取り付ける設備は、工事費を含めた税込価格で扱いが決まります。住まいの分は入りません。',
    },
    en: {
      title: 'Building fixtures',
      terms: 'automatic door, water heater, solar panel, shutter, ventilation',
      reason:
        'A fixture for a shop or office is treated by its price with tax and fitting. One for your living space does not count.',
    },
  },
  {
    id: 'repair',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'repairs',
    variants: {vehicle: 'vehicleRepair', overRepairThreshold: 'majorRepair'},
    proof: 'works',
    ja: {
      title: '修理・修繕',
      terms:
        '修理、修理代、修理費、修繕、補修、直し、直す、メンテナンス、点検、保守、オーバーホール、部品交換、バッテリー交換、画面交換、鍵交換、張り替え、張替え、貼り替え、塗り替え、塗り直し、外壁塗装、雨漏り、水漏れ、調律、研ぎ、研磨、故障、壊れた、塗装、交換工事、つまり抜き、補修費、データ復旧、整備、交換した、交換して、割れ',
      reason:
        '仕事に使う物や場所を元の状態に戻す費用は修繕費です。20万円以上かけて性能や価値を高めた部分は、資産になることがあります。',
    },
    en: {
      title: 'Repairs',
      terms:
        'repair, repaired, repairing, fix, fixed, fixing, maintenance, servicing, repaint, repainting, tuning, sharpening, broke, broken',
      reason:
        'Restoring something used for work is a repair. Work of ¥200,000 or more that improves it may be an asset.',
    },
  },
  {
    id: 'restoration',
    verdict: 'partly',
    accountId: 'repairs',
    isDecisive: true,
    proof: 'works',
    ja: {
      title: '退去時の原状回復',
      terms: '原状回復、現状回復、退去費用、退去費',
      reason:
        '退去時の原状回復費は、仕事に使っていた割合の分が経費です。敷金から引かれた場合も同じです。',
    },
    en: {
      title: 'Restoring rented premises',
      terms: 'restoration, move-out cost, reinstatement',
      reason:
        'Restoring premises when you leave counts for their business share, also when it is taken from the deposit.',
    },
  },
  {
    id: 'premisesServices',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'fees',
    proof: 'invoice',
    ja: {
      title: '清掃・警備',
      terms:
        '清掃、清掃代、清掃業者、ハウスクリーニング、エアコンクリーニング、害虫駆除、駆除、警備、セコム、alsok、消防点検、除雪、剪定、ダスキン、グリストラップ、浄化槽、汲み取り、受水槽',
      reason: '店や事務所の清掃・警備・管理を頼んだ費用は経費です。住まいの分は入りません。',
    },
    en: {
      title: 'Cleaning and security services',
      terms: 'cleaning service, cleaner, cleaning, pest control, security service, snow removal',
      reason:
        'Cleaning, security and upkeep of a shop or office count. Those for your home do not.',
    },
  },
  {
    id: 'fireInsurance',
    verdict: 'partly',
    accountId: 'insurance',
    proof: 'policy',
    ja: {
      title: '火災保険・地震保険',
      terms:
        '火災保険、地震保険、家財保険、店舗保険、店舗総合保険、テナント保険、火災共済、家財の保険',
      reason:
        '建物や設備の保険料は、仕事に使う部分が経費です。住まいの分の地震保険料は、確定申告の所得控除に使えます。',
    },
    en: {
      title: 'Fire and earthquake insurance',
      terms: 'fire insurance, earthquake insurance, property insurance, home insurance',
      reason:
        'Property insurance counts for the part used for work. Earthquake cover on your home is a personal deduction.',
    },
  },
  {
    id: 'broadcastFee',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'communication',
    proof: 'purpose',
    ja: {
      title: 'NHK受信料',
      terms: 'nhk、受信料、ケーブルテレビ、衛星放送',
      reason: '店や待合室のテレビの受信料は経費です。自宅のテレビは生活費です。',
    },
    en: {
      title: 'TV licence',
      terms: 'nhk fee, tv licence, tv license, cable tv',
      reason:
        'The licence for a TV in a shop or waiting room counts. Your home TV is a living cost.',
    },
  },
  {
    id: 'neighbourhoodDues',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'membershipDues',
    proof: 'receipt',
    ja: {
      title: '町内会費',
      terms: '町内会、町内会費、自治会、自治会費、町会費',
      reason: '店や事務所として払う町内会費は経費です。住民として払う分は入りません。',
    },
    en: {
      title: 'Neighbourhood dues',
      terms: 'neighbourhood association, neighborhood association',
      reason: 'Dues paid as a shop or office count. Those paid as a resident do not.',
    },
  },
  {
    id: 'ownHome',
    verdict: 'partly',
    accountId: 'depreciation',
    isVerdictFixed: true,
    proof: 'area',
    ja: {
      title: '持ち家の減価償却',
      terms: '持ち家の減価償却、自宅の減価償却',
      reason:
        '持ち家は建物を固定資産に登録し、減価償却費のうち仕事に使う床面積の分を経費にします。土地は償却できません。',
    },
    en: {
      title: 'Depreciation of your home',
      terms: 'home depreciation',
      reason:
        'Register the building as a fixed asset; the depreciation on the floor area used for work counts. Land is not depreciated.',
    },
  },
  {
    id: 'majorRepair',
    verdict: 'depends',
    followUp: 'improvement',
    accountId: 'repairs',
    variants: {improvement: 'fitOut', restoring: 'restoringRepair'},
    proof: 'works',
    ja: {
      title: '20万円以上の修理・工事',
      terms: '',
      reason:
        '元の状態に戻す費用は、高額でも修繕費です。性能や価値を高めた部分は資産にします。どちらか明らかでなければ、60万円未満は修繕費にできます。',
    },
    en: {
      title: 'Repairs of ¥200,000 or more',
      terms: '',
      reason:
        'Restoring something is a repair at any price, and improving it is an asset. Where it is unclear which, under ¥600,000 may be a repair.',
    },
  },
  {
    id: 'restoringRepair',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'repairs',
    proof: 'works',
    ja: {
      title: '元の状態に戻す修理',
      terms: '',
      reason: '仕事に使う物や場所を元の状態に戻す費用は、高額でも修繕費です。',
    },
    en: {
      title: 'Restoring repairs',
      terms: '',
      reason: 'Restoring something used for work is a repair at any price.',
    },
  },
];
