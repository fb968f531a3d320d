import type {Topic} from '../topic';

export const HOSPITALITY_TOPICS: readonly Topic[] = [
  {
    id: 'meal',
    verdict: 'depends',
    followUp: 'companion',
    accountId: 'meetings',
    variants: {
      ownUse: 'ownConsumption',
      family: 'privateMeal',
      staff: 'staffMeal',
      alone: 'ownMeal',
      unaccompanied: 'ownMeal',
      meeting: 'meetingMeal',
      client: 'clientMeal',
      peer: 'peerMeal',
      friend: 'privateMeal',
      research: 'researchMeal',
      crew: 'refreshments',
      resale: 'merchandise',
      routine: 'ownMeal',
      trip: 'ownMeal',
      home: 'ownMeal',
      self: 'ownMeal',
    },
    proof: 'attendees',
    ja: {
      title: '飲食代',
      terms:
        '飲食、飲食代、飲食費、食事、食事代、外食、ディナー、レストラン、ファミレス、焼肉、寿司、ラーメン、居酒屋、飲み代、飲み会、飲みに、飲んだ、お酒、バー、二次会、忘年会、新年会、打ち上げ、歓迎会、送別会、食事会、カラオケ、ごちそう、ご馳走、昼食、昼食代、昼ごはん、昼ご飯、お昼、お昼代、ランチ、ランチ代、朝食、朝ごはん、モーニング、夕食、夕飯、晩ごはん、晩ご飯、夜食、ごはん、ご飯、弁当、お弁当、弁当代、駅弁、おにぎり、サンドイッチ、定食、牛丼、出前、カップ麺、カップラーメン、うどん、パスタ、ピザ、カレー、昼飯、晩飯、朝飯、飯代、宴会、祝賀会、懇談会、会合、花見、バーベキュー、bbq、ビアガーデン、食べに行、焼き鳥、そば屋、マクドナルド、ランチ会',
      reason:
        '飲食代は、だれと何のために行ったかで決まります。仕事の相手との飲食は経費で、ひとりや家族・友人との食事は生活費です。',
    },
    en: {
      title: 'Meals and drinks',
      terms:
        'meal, dinner, restaurant, drinks, izakaya, bar, party, year-end party, sushi, eating out, lunch, breakfast, supper, bento, sandwich, takeaway, takeout',
      reason:
        'Who you were with, and why, decides. Meals with business contacts count; meals alone or with family or friends do not.',
    },
  },
  {
    id: 'ownMeal',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {research: 'researchMeal'},
    ja: {
      title: '自分の食事',
      terms: '晩酌、自炊',
      reason:
        '自分の食事は、仕事中や出張中でも生活費です。取引先との打ち合わせを兼ねた食事なら経費になります。',
    },
    en: {
      title: 'Your own meals',
      terms: '',
      reason:
        'Your own meals are living costs, even at work or on a trip. A meal that is also a client meeting counts.',
    },
  },
  {
    id: 'groceries',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {
      resale: 'merchandise',
      gift: 'gift',
      research: 'researchMeal',
      premises: 'ingredients',
    },
    ja: {
      title: 'ふだんの食費',
      terms: '食費、食料品、食品、おせち、惣菜',
      reason: 'ふだんの食費は、仕事をしていなくてもかかる生活費です。',
    },
    en: {
      title: 'Everyday food',
      terms: 'grocery, food',
      reason: 'Everyday food is a cost that you would have without the business.',
    },
  },
  {
    id: 'privateMeal',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '家族・友人との飲食',
      terms: 'デート、女子会、同窓会、ママ会、合コン',
      reason: '家族や友人との飲食は、仕事の話が出ても生活費です。',
    },
    en: {
      title: 'Meals with family or friends',
      terms: 'date night, reunion',
      reason: 'Meals with family or friends are private, even if work comes up.',
    },
  },
  {
    id: 'meetingMeal',
    verdict: 'yes',
    accountId: 'meetings',
    proof: 'attendees',
    ja: {
      title: '打ち合わせの飲食',
      terms: '会議費、ランチミーティング、ビジネスランチ、会議弁当',
      reason: '仕事の打ち合わせでの飲食代は会議費です。お酒が中心のもてなしは接待交際費にします。',
    },
    en: {
      title: 'Food and drink at meetings',
      terms: 'business lunch, lunch meeting, working lunch',
      reason:
        'Food and drink at a work meeting are meeting costs. Hospitality that centres on drinks is entertainment.',
    },
  },
  {
    id: 'clientMeal',
    verdict: 'yes',
    accountId: 'entertainment',
    proof: 'attendees',
    ja: {
      title: '取引先との会食',
      terms: '会食、接待、接待費、交際費、懇親会、親睦会、お座敷、料亭',
      reason:
        '取引先をもてなす飲食代は接待交際費です。個人事業には金額の上限がありませんが、仕事との関係を説明できることが条件です。',
    },
    en: {
      title: 'Entertaining clients',
      terms: 'client dinner, business dinner, entertaining, entertainment',
      reason:
        'Entertaining clients counts. A sole proprietor has no cap, but must be able to explain the link to the business.',
    },
  },
  {
    id: 'peerMeal',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'entertainment',
    proof: 'attendees',
    ja: {
      title: '同業者との飲食',
      terms: '情報交換会、オフ会',
      reason:
        '同業者との飲食は、受注や仕事の情報交換のためと示せる場合に経費になります。ただの親睦は入りません。',
    },
    en: {
      title: 'Meals with peers',
      terms: 'meetup drinks',
      reason:
        'A meal with peers counts if you can show that it was for referrals or trade information. Socialising does not.',
    },
  },
  {
    id: 'researchMeal',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'miscellaneous',
    proof: 'research',
    ja: {
      title: '取材・調査の飲食',
      terms: '食べ歩き、食レポ、競合調査、覆面調査',
      reason: '記事やメニュー開発のための飲食は、成果物や調査の記録で示せる場合に経費になります。',
    },
    en: {
      title: 'Meals for research',
      terms: 'food review',
      reason: 'Eating for an article or menu research counts if your output or notes show it.',
    },
  },
  {
    id: 'cafe',
    verdict: 'depends',
    followUp: 'companion',
    accountId: 'meetings',
    variants: {
      family: 'privateMeal',
      alone: 'cafeWork',
      unaccompanied: 'cafeWork',
      meeting: 'meetingMeal',
      guests: 'refreshments',
      client: 'meetingMeal',
      staff: 'staffMeal',
      friend: 'privateMeal',
      business: 'cafeWork',
    },
    proof: 'attendees',
    ja: {
      title: 'カフェ代',
      terms:
        'カフェ、カフェ代、喫茶店、喫茶、喫茶代、お茶代、スタバ、スターバックス、ドトール、コメダ、タリーズ、ネットカフェ、漫画喫茶、ラウンジ',
      reason: 'カフェ代は、打ち合わせや作業場所として使ったなら経費です。休憩や食事は入りません。',
    },
    en: {
      title: 'Cafés',
      terms: 'cafe, café, coffee shop, starbucks',
      reason: 'A café counts when you meet or work there. Breaks and meals do not.',
    },
  },
  {
    id: 'cafeWork',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'meetings',
    proof: 'purpose',
    ja: {
      title: 'カフェでの作業',
      terms: 'ノマド',
      reason:
        '作業場所として必要だったと示せれば、飲み物代は経費になります。食事や休憩の分は入りません。',
    },
    en: {
      title: 'Working in a café',
      terms: '',
      reason:
        'Your drink counts if you can show that you needed the place to work. Food and breaks do not.',
    },
  },
  {
    id: 'snacks',
    verdict: 'depends',
    followUp: 'companion',
    accountId: 'meetings',
    variants: {
      ownUse: 'ownConsumption',
      resale: 'merchandise',
      gift: 'gift',
      guests: 'refreshments',
      unaccompanied: 'ownSnacks',
      meeting: 'meetingMeal',
      staff: 'staffMeal',
      crew: 'refreshments',
      client: 'meetingMeal',
      cafe: 'cafe',
      research: 'researchMeal',
      alone: 'ownSnacks',
      routine: 'ownSnacks',
      wellbeing: 'ownSnacks',
      home: 'ownSnacks',
      self: 'ownSnacks',
    },
    proof: 'attendees',
    ja: {
      title: '飲み物・お菓子',
      terms:
        'コーヒー、コーヒー代、珈琲、缶コーヒー、紅茶、お茶、飲み物、飲み物代、飲料、ドリンク、ジュース、水、ミネラルウォーター、スポーツドリンク、お菓子、菓子、おやつ、軽食、ケーキ、スイーツ、ガム、のど飴、チョコ、ビール、ワイン、日本酒、塩飴、経口補水液、カフェラテ、パン代、アイス代、スポドリ',
      reason:
        '自分で飲んだり食べたりするものは、仕事中でも生活費です。来客や打ち合わせに出すものは経費になります。',
    },
    en: {
      title: 'Drinks and snacks',
      terms: 'coffee, tea, juice, snack, sweets, cake, beer, wine',
      reason:
        'What you eat or drink yourself is a living cost, even while working. What you serve to visitors counts.',
    },
  },
  {
    id: 'refreshments',
    verdict: 'yes',
    accountId: 'meetings',
    proof: 'receipt',
    ja: {
      title: '来客・現場のお茶や軽食',
      terms: '茶菓子、お茶菓子、お茶請け、ケータリング、ロケ弁',
      reason: '来客や仕事の関係者に出す飲み物・軽食は経費です。',
    },
    en: {
      title: 'Refreshments for visitors',
      terms: 'refreshment, catering',
      reason: 'Drinks and snacks for visitors or people working with you count.',
    },
  },
  {
    id: 'waterCooler',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    proof: 'purpose',
    ja: {
      title: 'ウォーターサーバー',
      terms: 'ウォーターサーバー、浄水器、給茶機',
      reason: '店や事務所でお客さまや従業員が使うものは経費です。自宅で飲む分は入りません。',
    },
    en: {
      title: 'Water cooler',
      terms: 'water cooler, water dispenser, water server',
      reason: 'A cooler for customers or staff counts. Water that you drink at home does not.',
    },
  },
  {
    id: 'gift',
    verdict: 'depends',
    followUp: 'companion',
    accountId: 'entertainment',
    variants: {
      family: 'privateGift',
      staff: 'staffGift',
      promotion: 'giveaway',
      client: 'clientGift',
      guests: 'clientGift',
      crew: 'clientGift',
      peer: 'clientGift',
      friend: 'privateGift',
      alone: 'privateGift',
      personal: 'privateGift',
    },
    proof: 'recipient',
    ja: {
      title: '贈り物',
      terms:
        'プレゼント、贈り物、ギフト、お土産、おみやげ、土産、お祝い、祝い、誕生日プレゼント、出産祝い、結婚祝い、花束、お礼の品、お返し、バレンタイン、お見舞い、見舞金、餞別、入院見舞い、見舞い',
      reason:
        '贈り物は、相手で決まります。取引先やお客さまへのものは経費で、家族や友人へのものは入りません。',
    },
    en: {
      title: 'Gifts',
      terms: 'gift, present, souvenir, bouquet',
      reason: 'The recipient decides. Gifts to clients count; gifts to family or friends do not.',
    },
  },
  {
    id: 'clientGift',
    verdict: 'yes',
    accountId: 'entertainment',
    isDecisive: true,
    variants: {family: 'privateGift', staff: 'staffGift'},
    proof: 'recipient',
    ja: {
      title: '取引先への贈答',
      terms:
        '手土産、手みやげ、菓子折り、お中元、お歳暮、御中元、御歳暮、お年賀、贈答品、贈答、差し入れ、開店祝い、開業祝い、移転祝い、就任祝い、周年祝い、胡蝶蘭、祝い花、スタンド花、お詫びの品、陣中見舞い、楽屋花、花輪',
      reason:
        '取引先やお客さまへの贈答は接待交際費です。消費税は、酒類を除く食品なら軽減税率、商品券なら非課税です。',
    },
    en: {
      title: 'Gifts to clients',
      terms: 'client gift, ochugen, oseibo, year-end gift',
      reason:
        'Gifts to clients and customers are entertainment. Food other than alcohol takes the reduced tax rate, and vouchers are non-taxable.',
    },
  },
  {
    id: 'privateGift',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '家族・友人への贈り物や慶弔',
      terms: 'お年玉、母の日、父の日、入学祝い、内祝い、自分の結婚式、私の結婚式',
      reason: '家族・親戚・友人への贈り物やご祝儀・香典は、個人のお付き合いの支出です。',
    },
    en: {
      title: 'Private gifts',
      terms: '',
      reason: 'Gifts and ceremonial money for family or friends are private.',
    },
  },
  {
    id: 'ceremonialMoney',
    verdict: 'depends',
    followUp: 'companion',
    accountId: 'entertainment',
    variants: {
      staff: 'staffGift',
      client: 'clientCeremony',
      peer: 'clientCeremony',
      family: 'privateGift',
      friend: 'privateGift',
      alone: 'privateGift',
    },
    proof: 'ceremony',
    ja: {
      title: 'ご祝儀・香典',
      terms:
        'ご祝儀、祝儀、御祝儀、香典、お香典、御霊前、供花、弔電、祝電、慶弔費、結婚式、披露宴、葬儀、葬式、お通夜、法事',
      reason: 'ご祝儀や香典は、相手で決まります。仕事の相手なら経費で、親戚や友人なら入りません。',
    },
    en: {
      title: 'Wedding and funeral money',
      terms: 'wedding gift, wedding, funeral, condolence money, condolence',
      reason:
        'The recipient decides. Money for a business contact counts; money for relatives or friends does not.',
    },
  },
  {
    id: 'clientCeremony',
    verdict: 'yes',
    accountId: 'entertainment',
    isVerdictFixed: true,
    proof: 'ceremony',
    ja: {
      title: '取引先へのご祝儀・香典',
      terms: '',
      reason:
        '仕事の相手へのご祝儀や香典は接待交際費です。領収書がなくても計上でき、消費税は対象外です。',
    },
    en: {
      title: 'Wedding and funeral money for clients',
      terms: '',
      reason:
        'Wedding or funeral money for a business contact is entertainment. It needs no receipt and is outside consumption tax.',
    },
  },
  {
    id: 'giftVoucher',
    verdict: 'depends',
    followUp: 'companion',
    accountId: 'entertainment',
    variants: {
      family: 'privateGift',
      staff: 'bonus',
      promotion: 'giveaway',
      client: 'clientGift',
      guests: 'clientGift',
      friend: 'privateGift',
      alone: 'privateGift',
    },
    proof: 'recipient',
    ja: {
      title: '商品券・ギフト券',
      terms:
        '商品券、ギフト券、ギフトカード、クオカード、quoカード、アマギフ、図書カード、カタログギフト',
      reason:
        '商品券は、仕事の相手に渡したときに経費になります。買っただけの分や自分で使った分は入りません。',
    },
    en: {
      title: 'Gift vouchers',
      terms: 'gift card, voucher, gift certificate',
      reason:
        'A voucher counts when you give it to a business contact, not when you buy it or spend it yourself.',
    },
  },
  {
    id: 'golf',
    verdict: 'depends',
    followUp: 'companion',
    accountId: 'entertainment',
    variants: {
      family: 'hobby',
      client: 'clientOuting',
      staff: 'staffEvent',
      friend: 'hobby',
      alone: 'hobby',
    },
    proof: 'attendees',
    ja: {
      title: 'ゴルフ・観戦',
      terms:
        'ゴルフ、ゴルフ代、プレー代、プレー費、ゴルフコンペ、コンペ、観戦、キャバクラ、スナック、年間シート、プロ野球、大相撲',
      reason: 'ゴルフや観戦は、取引先の接待なら経費です。自分の楽しみや練習は入りません。',
    },
    en: {
      title: 'Golf and outings',
      terms: 'golf, green fee, sports ticket, hostess club',
      reason:
        'Golf or a match counts when you are entertaining a client. Your own play or practice does not.',
    },
  },
  {
    id: 'clientOuting',
    verdict: 'yes',
    accountId: 'entertainment',
    proof: 'attendees',
    ja: {
      title: '接待ゴルフ',
      terms: '接待ゴルフ',
      reason: '取引を続けたり得たりするための接待は経費です。道具代や練習代は入りません。',
    },
    en: {
      title: 'Outings with clients',
      terms: 'client golf',
      reason: 'An outing to win or keep business counts. Your own gear and practice do not.',
    },
  },
  {
    id: 'networking',
    verdict: 'yes',
    accountId: 'entertainment',
    proof: 'event',
    ja: {
      title: '交流会',
      terms:
        '交流会、異業種交流会、名刺交換会、賀詞交歓会、ミートアップ、bni、ビジネス交流会、朝活、経営者の会',
      reason: '仕事の相手を見つけるための交流会の参加費は経費です。',
    },
    en: {
      title: 'Networking events',
      terms: 'networking event, networking, meetup',
      reason: 'Events that you attend to find business count.',
    },
  },
  {
    id: 'socialClub',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '社交団体の会費',
      terms:
        'ロータリークラブ、ロータリー、ライオンズクラブ、同窓会費、pta、後援会、ファンクラブ、ゴルフ会員権',
      reason:
        '社交や親睦のための団体の会費は、人脈づくりに役立っても、個人事業では経費と認められていません。',
    },
    en: {
      title: 'Social clubs',
      terms: 'rotary club, lions club, alumni association, fan club, golf membership',
      reason:
        'Dues to a social club are not accepted for a sole proprietor, even if the contacts help.',
    },
  },
  {
    id: 'shrine',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '祈祷料・お守り',
      terms:
        '祈祷、祈祷料、ご祈祷、祈願、初穂料、玉串料、お賽銭、賽銭、お守り、お札、熊手、お祓い、厄払い、お布施、神棚、神社、占い、仏壇、お墓、墓石',
      reason: '商売繁盛の祈願でも、個人事業では信仰に関わる個人の支出とされます。',
    },
    en: {
      title: 'Prayers and charms',
      terms: 'shrine, prayer, amulet, charm, fortune telling',
      reason: 'Even a prayer for good business is treated as a sole proprietor’s private spending.',
    },
  },
  {
    id: 'ownSnacks',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {staff: 'staffMeal', crew: 'refreshments'},
    ja: {
      title: '自分の飲み物・おやつ',
      terms: 'エナジードリンク、エナドリ、栄養ドリンク、レッドブル',
      reason: '自分で飲んだり食べたりするものは、仕事中でも生活費です。',
    },
    en: {
      title: 'Your own drinks and snacks',
      terms: 'energy drink',
      reason: 'What you eat or drink yourself is a living cost, even while working.',
    },
  },
];
