import type {Topic} from '../topic';

export const TRAVEL_TOPICS: readonly Topic[] = [
  {
    id: 'train',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    proof: 'route',
    ja: {
      title: '電車・バス',
      terms:
        '電車、電車代、電車賃、地下鉄、バス、バス代、高速バス、夜行バス、新幹線、特急、特急券、グリーン車、指定席、乗車券、切符、きっぷ、回数券、運賃、交通費、移動費、旅費、フェリー、jr、モノレール、路面電車、のぞみ、電車移動、ロープウェイ、在来線、路線バス、リムジンバス、空港バス、電車とバス',
      reason:
        '仕事のための移動の運賃は旅費交通費です。領収書が出ないときは、日付・区間・目的の記録で足ります。',
    },
    en: {
      title: 'Trains and buses',
      terms:
        'train, subway, metro, bus, shinkansen, bullet train, fare, ferry, transport, travel cost, travel expense',
      reason:
        'Fares for work journeys are travel. Where no receipt is issued, a note of the date, route and purpose is enough.',
    },
  },
  {
    id: 'taxi',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    proof: 'route',
    ja: {
      title: 'タクシー',
      terms: 'タクシー、タクシー代、ハイヤー、運転代行、配車アプリ',
      reason: '仕事のための移動に使ったタクシー代は旅費交通費です。',
    },
    en: {
      title: 'Taxis',
      terms: 'taxi, cab, uber ride',
      reason: 'A taxi for a work journey is travel.',
    },
  },
  {
    id: 'flight',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    proof: 'trip',
    ja: {
      title: '飛行機',
      terms:
        '飛行機、飛行機代、航空券、航空運賃、フライト、lcc、ビジネスクラス、燃油サーチャージ、渡航費、手荷物料金、ビザ、esta、出国税',
      reason: '仕事のための航空券は旅費交通費です。国際線には消費税がかかりません。',
    },
    en: {
      title: 'Flights',
      terms: 'flight, airfare, plane ticket, air ticket, visa fee',
      reason: 'Flights for work are travel. International flights carry no consumption tax.',
    },
  },
  {
    id: 'hotel',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    proof: 'trip',
    ja: {
      title: '宿泊',
      terms:
        'ホテル、ホテル代、ビジネスホテル、宿泊、宿泊費、宿泊代、宿、旅館、民泊、airbnb、前泊、宿泊税、ウィークリーマンション、マンスリーマンション、民宿、ゲストハウス、カプセルホテル、ビジホ',
      reason: '仕事で泊まった宿泊費は、実際に払った額が旅費交通費です。',
    },
    en: {
      title: 'Lodging',
      terms: 'hotel, lodging, accommodation, inn',
      reason: 'What you actually pay to stay somewhere for work is travel.',
    },
  },
  {
    id: 'businessTrip',
    verdict: 'yes',
    accountId: 'travel',
    isGeneric: true,
    proof: 'trip',
    ja: {
      title: '出張',
      terms: '出張、出張費、出張旅費、海外出張、遠征、取材旅行、ロケ',
      reason:
        '出張の交通費と宿泊費は、実際に払った額が経費です。観光や同行した家族の分は除きます。',
    },
    en: {
      title: 'Business trips',
      terms: 'business trip, work trip',
      reason:
        'What you actually pay for transport and lodging on a business trip counts. Leave out sightseeing and family.',
    },
  },
  {
    id: 'studyTrip',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'travel',
    proof: 'trip',
    ja: {
      title: '視察・ワーケーション',
      terms: '視察旅行、研修旅行、ワーケーション、海外視察',
      reason:
        '旅行は私用と見られやすい支出です。仕事のために行く必要があったと、日程や成果物で示せる分だけが経費です。',
    },
    en: {
      title: 'Study trips and workations',
      terms: 'workation, study trip, inspection trip, research trip',
      reason:
        'A trip looks private. Only what your schedule and output show that the work required counts.',
    },
  },
  {
    id: 'holiday',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {
      staff: 'staffEvent',
      trip: 'mixedTrip',
      research: 'studyTrip',
      meeting: 'mixedTrip',
      mixed: 'mixedTrip',
      creator: 'studyTrip',
    },
    ja: {
      title: '私的な旅行',
      terms:
        '旅行、家族旅行、海外旅行、温泉旅行、新婚旅行、観光、帰省、里帰り、レジャー、ディズニー、usj、遊園地、テーマパーク',
      reason: '観光や帰省は生活費です。旅先で少し仕事をしても、旅費は経費になりません。',
    },
    en: {
      title: 'Holidays',
      terms: 'holiday, vacation, family trip, sightseeing, honeymoon, theme park, trip',
      reason: 'Holidays and visits home are living costs, even if you do a little work while away.',
    },
  },
  {
    id: 'mixedTrip',
    verdict: 'partly',
    accountId: 'travel',
    isVerdictFixed: true,
    proof: 'trip',
    ja: {
      title: '仕事と私用を兼ねた旅行',
      terms: '延泊',
      reason:
        '仕事の日程にかかった分だけが経費です。観光の日の宿泊費や、同行した家族の分は除きます。',
    },
    en: {
      title: 'Trips for both work and leisure',
      terms: 'bleisure',
      reason:
        'Only the working part counts. Leave out the sightseeing days and anything for family.',
    },
  },
  {
    id: 'perDiem',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {dayWage: 'wages', forStaff: 'staffTravel', helper: 'outsourcing'},
    ja: {
      title: '自分への日当',
      terms: '日当、出張手当、出張日当',
      reason: '個人事業主は、自分に日当を出せません。実際に払った交通費と宿泊費を計上します。',
    },
    en: {
      title: 'Your own per diem',
      terms: 'per diem, daily allowance',
      reason:
        'A sole proprietor cannot pay themselves a per diem. Book the fares and lodging that you actually paid.',
    },
  },
  {
    id: 'commuterPass',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    variants: {staff: 'staffTravel'},
    proof: 'route',
    ja: {
      title: '定期券',
      terms: '定期券、定期代、通勤定期、通勤費',
      reason: '仕事場や常駐先へ通う定期代は旅費交通費です。',
    },
    en: {
      title: 'Commuter pass',
      terms: 'commuter pass, season ticket, commute, commuting',
      reason: 'A pass for getting to your workplace or a client’s site is travel.',
    },
  },
  {
    id: 'topUp',
    verdict: 'no',
    accountId: 'prepayments',
    isDecisive: true,
    proof: 'route',
    ja: {
      title: 'ICカード・電子マネーのチャージ',
      terms: 'チャージ、オートチャージ、チャージ代',
      reason:
        'チャージしただけでは経費になりません。いったん前払金にして、仕事で乗ったり買ったりしたときに経費にします。',
    },
    en: {
      title: 'Topping up an IC card',
      terms: 'top up, top-up, topped up, topping up',
      reason:
        'A top-up is not yet a cost. Book it as a prepayment, and expense each work ride or purchase.',
    },
  },
  {
    id: 'transitCard',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    isGeneric: true,
    variants: {received: 'topUp', unused: 'topUp'},
    proof: 'route',
    ja: {
      title: '交通系ICカード',
      terms: 'suica、スイカ、pasmo、パスモ、icoca、icカード、nanaco、waon、電子マネー、edy、manaca',
      reason: 'ICカードで払った運賃は、仕事で乗った分が旅費交通費です。',
    },
    en: {
      title: 'Transit cards',
      terms: 'transit card, ic card',
      reason: 'Fares paid by IC card are travel for the rides taken for work.',
    },
  },
  {
    id: 'toll',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    proof: 'route',
    ja: {
      title: '高速代',
      terms:
        '高速代、高速料金、高速道路、高速、有料道路、通行料、etc、首都高、etc料金、etc代、橋の通行料',
      reason: '仕事の移動で払った通行料は旅費交通費です。',
    },
    en: {
      title: 'Tolls',
      terms: 'toll, highway, expressway, motorway',
      reason: 'Tolls on work journeys are travel.',
    },
  },
  {
    id: 'parking',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    variants: {recurring: 'monthlyParking', home: 'monthlyParking', premises: 'monthlyParking'},
    proof: 'route',
    ja: {
      title: '駐車料金',
      terms: '駐車場、駐車場代、駐車料金、駐車代、パーキング、駐輪場、駐輪代',
      reason: '仕事で出かけた先の駐車料金は旅費交通費です。',
    },
    en: {
      title: 'Parking',
      terms: 'parking, car park',
      reason: 'Parking while out for work is travel.',
    },
  },
  {
    id: 'coinParking',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    proof: 'route',
    ja: {
      title: 'コインパーキング・ロッカー',
      terms: 'コインパーキング、時間貸し、パーキングメーター、コインロッカー',
      reason: '仕事で出かけた先の時間貸し駐車場やロッカーの料金は旅費交通費です。',
    },
    en: {
      title: 'Meters and lockers',
      terms: 'coin parking, parking meter, coin locker',
      reason: 'Hourly parking and lockers while out for work are travel.',
    },
  },
  {
    id: 'monthlyParking',
    verdict: 'partly',
    accountId: 'rent',
    proof: 'mileage',
    ja: {
      title: '月極駐車場',
      terms: '月極、月極駐車場、月ぎめ、車庫代',
      reason:
        '月極の駐車場代は、その車を仕事に使う割合の分が経費です。仕事専用の車やお客さま用なら全額です。',
    },
    en: {
      title: 'Monthly parking',
      terms: 'monthly parking, parking space',
      reason:
        'Monthly parking counts for the vehicle’s business share, and in full for a work-only vehicle or for customers.',
    },
  },
  {
    id: 'carHire',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    proof: 'route',
    ja: {
      title: 'レンタカー・カーシェア',
      terms:
        'レンタカー、カーシェア、カーシェアリング、タイムズカー、シェアサイクル、レンタサイクル、luup',
      reason: '仕事の移動や運搬のために借りた車の料金は経費です。',
    },
    en: {
      title: 'Car hire',
      terms: 'rental car, car rental, car hire, car share, car sharing, bike share',
      reason: 'A vehicle hired for a work journey or delivery counts.',
    },
  },
  {
    id: 'fuel',
    verdict: 'partly',
    accountId: 'vehicleCosts',
    variants: {errand: 'workFuel'},
    proof: 'mileage',
    ja: {
      title: 'ガソリン代',
      terms: 'ガソリン、ガソリン代、軽油、燃料、燃料代、燃料費、給油、ハイオク、ev充電、充電代',
      reason: '燃料代は、仕事で走った距離の割合の分が経費です。仕事専用の車なら全額です。',
    },
    en: {
      title: 'Fuel',
      terms: 'fuel, petrol, gasoline, gas, diesel, ev charging',
      reason:
        'Fuel counts for the share of distance driven for work, and in full for a work-only vehicle.',
    },
  },
  {
    id: 'workFuel',
    verdict: 'yes',
    accountId: 'vehicleCosts',
    proof: 'mileage',
    ja: {
      title: '仕事の移動の燃料代',
      terms: '',
      reason:
        '配達や現場への移動など、仕事で走った分の燃料代は経費です。同じ車を私用にも使うなら、走行距離で分けます。',
    },
    en: {
      title: 'Fuel for work journeys',
      terms: '',
      reason:
        'Fuel for deliveries and other work journeys counts. If the vehicle is also private, divide by distance.',
    },
  },
  {
    id: 'car',
    verdict: 'asset',
    accountId: 'supplies',
    assetAccountId: 'vehicles',
    variants: {loan: 'loanPrincipal', insured: 'vehicleInsurance'},
    proof: 'purchase',
    ja: {
      title: '自動車',
      terms:
        '車、クルマ、自動車、乗用車、新車、中古車、軽自動車、普通車、軽トラ、軽トラック、軽バン、トラック、ワゴン車、ハイエース、プリウス、ベンツ、営業車、社用車、車両、電気自動車、キッチンカー、ダンプ、フォークリフト、中古の軽、マイカー、自家用車、ミニバン、suv、アルファード、テスラ、商用車、配送車、移動販売車、キャンピングカー、軽ワゴン、冷蔵車、冷凍車、軽貨物車、nbox、レクサス、bmw、ジムニー、エブリイ、ハイゼット、プロボックス、キャラバン、ヴォクシー、セレナ、シエンタ、カローラ、外車、高級車、納車費用、バン、新古車、未使用車',
      reason:
        '仕事に使う車は、普通車6年・軽自動車4年・貨物車5年で償却します。中古で買った車や運送業の車は年数が短くなります。',
    },
    en: {
      title: 'Cars and vans',
      terms: 'car, van, truck, vehicle, kei car, food truck, minivan, pickup',
      reason:
        'A work vehicle is depreciated over six years, four for a kei car or five for a goods vehicle. One bought used, or used in haulage, has a shorter life.',
    },
  },
  {
    id: 'bicycle',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'supplies',
    assetAccountId: 'vehicles',
    isAmountRequired: true,
    variants: {insured: 'vehicleInsurance'},
    proof: 'purchase',
    ja: {
      title: '自転車・バイク',
      terms:
        '自転車、電動自転車、電動アシスト自転車、ロードバイク、クロスバイク、バイク、原付、スクーター、オートバイ、電動キックボード、スーパーカブ',
      reason:
        '配達や仕事の移動に使う自転車・バイクは、1台の税込価格で扱いが決まります。耐用年数は自転車2年、バイク3年です。',
    },
    en: {
      title: 'Bicycles and motorbikes',
      terms: 'bicycle, bike, e-bike, motorbike, motorcycle, scooter, moped',
      reason:
        'A bicycle or motorbike for deliveries or work journeys is treated by its price with tax. The useful life is two years for a bicycle and three for a motorbike.',
    },
  },
  {
    id: 'vehicleUpkeep',
    verdict: 'partly',
    accountId: 'vehicleCosts',
    proof: 'mileage',
    ja: {
      title: '車検・車の維持費',
      terms:
        '車検、車検代、法定点検、オイル交換、エンジンオイル、タイヤ、タイヤ交換、スタッドレス、スタッドレスタイヤ、洗車、ワイパー、jaf、ロードサービス、車庫証明、維持費、車検費用、バッテリー上がり、ウォッシャー液、カーコーティング、12ヶ月点検、ナンバープレート、代車',
      reason:
        '車の維持費は、仕事で走る割合の分が経費です。車検のうち重量税は租税公課、自賠責は損害保険料に分けます。',
    },
    en: {
      title: 'Vehicle upkeep',
      terms:
        'vehicle inspection, car inspection, shaken, oil change, tyre, tire, car wash, roadside assistance',
      reason:
        'Upkeep counts for the vehicle’s business share. In an inspection bill, weight tax is taxes and dues, and compulsory cover is insurance.',
    },
  },
  {
    id: 'vehicleRepair',
    verdict: 'partly',
    accountId: 'repairs',
    proof: 'mileage',
    ja: {
      title: '車の修理',
      terms: '板金、パンク修理、パンク',
      reason: '車や自転車の修理代は、仕事に使う割合の分が経費です。仕事専用なら全額です。',
    },
    en: {
      title: 'Vehicle repairs',
      terms: 'car repair, puncture, bodywork',
      reason: 'Vehicle repairs count for the business share, and in full for a work-only vehicle.',
    },
  },
  {
    id: 'vehicleAccessories',
    verdict: 'partly',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'mileage',
    ja: {
      title: '車載用品',
      terms:
        'カーナビ、ドライブレコーダー、ドラレコ、etc車載器、ルーフキャリア、カー用品、タイヤチェーン',
      reason: '車に付ける用品は、その車を仕事に使う割合の分が経費です。',
    },
    en: {
      title: 'Vehicle accessories',
      terms: 'dash cam, dashcam, sat nav, car navigation, roof rack',
      reason: 'Accessories count for the vehicle’s business share.',
    },
  },
  {
    id: 'vehicleInsurance',
    verdict: 'partly',
    accountId: 'insurance',
    proof: 'mileage',
    ja: {
      title: '自動車保険',
      terms: '自動車保険、任意保険、自賠責、自賠責保険、車両保険、バイク保険、自転車保険',
      reason: '車の保険料は、仕事で走る割合の分が経費です。仕事専用の車なら全額です。',
    },
    en: {
      title: 'Vehicle insurance',
      terms: 'car insurance, vehicle insurance, auto insurance, bike insurance',
      reason:
        'Vehicle insurance counts for the business share, and in full for a work-only vehicle.',
    },
  },
  {
    id: 'vehicleLease',
    verdict: 'partly',
    accountId: 'leases',
    proof: 'mileage',
    ja: {
      title: 'カーリース',
      terms: 'カーリース、車のサブスク、kinto',
      reason: '車のリース料は、仕事で走る割合の分が経費です。仕事専用の車なら全額です。',
    },
    en: {
      title: 'Vehicle lease',
      terms: 'car lease, vehicle lease',
      reason: 'A vehicle lease counts for the business share, and in full for a work-only vehicle.',
    },
  },
  {
    id: 'drivingLicence',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {forStaff: 'staffTraining', business: 'workLicence'},
    ja: {
      title: '運転免許・パスポート',
      terms:
        '運転免許、普通免許、自動車免許、免許証、免許更新、免許の更新、教習所、自動車学校、パスポート、マイナンバーカード',
      reason:
        '普通免許やパスポートは、仕事を離れても使える個人のものなので、原則として経費になりません。',
    },
    en: {
      title: 'Driving licence and passport',
      terms: "driving licence, driver's license, drivers license, driving school, passport",
      reason:
        'An ordinary driving licence or passport is yours outside work too, so it normally does not count.',
    },
  },
  {
    id: 'workLicence',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'training',
    proof: 'event',
    ja: {
      title: '仕事のための免許・旅券',
      terms: '大型免許、二種免許、中型免許、けん引免許',
      reason:
        'いまの仕事に欠かせないと示せる免許や旅券の費用は経費です。普通免許のように暮らしでも使うものは、認められにくい支出です。',
    },
    en: {
      title: 'Licences and passports for work',
      terms: 'truck licence',
      reason:
        'A licence or passport counts if you can show that your present work requires it. One that also serves private life, such as an ordinary driving licence, rarely qualifies.',
    },
  },
  {
    id: 'cancellation',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'miscellaneous',
    proof: 'purpose',
    ja: {
      title: 'キャンセル料',
      terms: 'キャンセル料、取消料、解約金、解約手数料、違約金、払戻手数料',
      reason: '仕事の予約や契約を取り消したときの料金は経費です。',
    },
    en: {
      title: 'Cancellation fees',
      terms: 'cancellation fee, cancellation, termination fee',
      reason: 'A fee for cancelling a work booking or contract counts.',
    },
  },
  {
    id: 'vehicleInterest',
    verdict: 'partly',
    accountId: 'interest',
    proof: 'loan',
    ja: {
      title: '自動車ローンの利息',
      terms: '',
      reason: '車のローンは、利息のうち仕事で走る割合の分だけが経費です。元本の返済は入りません。',
    },
    en: {
      title: 'Interest on a vehicle loan',
      terms: '',
      reason:
        'On a vehicle loan, only the business share of the interest counts, never the principal.',
    },
  },
  {
    id: 'journey',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'travel',
    isGeneric: true,
    proof: 'route',
    ja: {
      title: '移動・宿泊の費用（一般的なルール）',
      terms: '移動、往復',
      reason: '仕事のための移動や宿泊にかかった費用は旅費交通費です。',
    },
    en: {
      title: 'Getting around (general rule)',
      terms: 'journey, travel',
      reason: 'Transport and lodging for your work are travel.',
    },
  },
  {
    id: 'towing',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'vehicleCosts',
    isDecisive: true,
    proof: 'route',
    ja: {
      title: 'レッカー代',
      terms: 'レッカー、レッカー代、レッカー移動',
      reason: '仕事中の車のレッカー代や保管料は経費です。一緒に払う反則金は入りません。',
    },
    en: {
      title: 'Towing',
      terms: 'towing, tow truck',
      reason:
        'Towing and storage of a vehicle on a work journey count. A fine paid with them does not.',
    },
  },
];
