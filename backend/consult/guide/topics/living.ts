import type {Topic} from '../topic';

export const LIVING_TOPICS: readonly Topic[] = [
  {
    id: 'suit',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    proof: 'exclusive',
    ja: {
      title: 'スーツ',
      terms:
        'スーツ、スーツ代、背広、ワイシャツ、ネクタイ、革靴、ビジネスシューズ、パンプス、ジャケット、オーダースーツ、セットアップ、スラックス、仕事着',
      reason:
        'スーツや革靴は私用でも着られるため、原則は生活費です。仕事だけで着ると示せる場合に限り、その分を経費にできます。',
    },
    en: {
      title: 'Suits',
      terms: 'suit, business suit, tie, dress shirt, dress shoe, blazer',
      reason:
        'Suits and dress shoes can be worn privately, so they are normally a living cost. They count only as far as you can show work-only use.',
    },
  },
  {
    id: 'clothes',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {
      resale: 'merchandise',
      branded: 'workwear',
      workwear: 'workwear',
      performance: 'costume',
      creator: 'costume',
      exclusive: 'costume',
      gift: 'gift',
    },
    ja: {
      title: 'ふだんの服・靴',
      terms:
        '服、洋服、私服、普段着、ふだん着、衣類、衣服、部屋着、パジャマ、下着、靴下、シャツ、tシャツ、パーカー、セーター、ニット、ブラウス、ワンピース、スカート、ズボン、ジーンズ、コート、ダウン、靴、スニーカー、ブーツ、サンダル、帽子、マフラー、喪服、礼服、ユニクロ、ヒートテック、インナー、肌着、ストッキング、ベルト、古着、オフィスカジュアル',
      reason: 'ふだんも着られる服や靴は、仕事のときに着ていても生活費です。',
    },
    en: {
      title: 'Everyday clothes',
      terms:
        'clothes, clothing, shirt, t-shirt, jeans, coat, jacket, sweater, shoe, sneaker, boot, underwear, hat, pyjamas',
      reason:
        'Clothes and shoes that you can wear any day are living costs, even if you wear them to work.',
    },
  },
  {
    id: 'sportswear',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    variants: {branded: 'workwear'},
    proof: 'exclusive',
    ja: {
      title: 'スポーツウェア',
      terms:
        'ウェア、ウエア、ヨガウェア、トレーニングウェア、スポーツウェア、ジャージ、レオタード、水着、ダンスシューズ、シューズ',
      reason: '指導や出演だけに使うと示せるウェアは経費です。自分の運動にも着るものは入りません。',
    },
    en: {
      title: 'Sportswear',
      terms: 'sportswear, yoga wear, leotard, swimsuit',
      reason: 'Sportswear counts if you can show that it is only for teaching or performing.',
    },
  },
  {
    id: 'accessories',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {resale: 'merchandise', gift: 'gift', performance: 'costume', creator: 'costume'},
    ja: {
      title: '腕時計・アクセサリー',
      terms:
        '腕時計、時計、高級時計、ロレックス、アクセサリー、ネックレス、指輪、ピアス、ジュエリー、財布、ブランド品、ブランドバッグ、サングラス、香水、イヤリング、ブレスレット、日傘、ハンカチ',
      reason: '腕時計や装身具は、仕事の場で着けても個人の持ち物です。',
    },
    en: {
      title: 'Watches and jewellery',
      terms:
        'watch, wristwatch, rolex, jewellery, jewelry, necklace, ring, wallet, handbag, sunglasses, perfume',
      reason: 'Watches and jewellery are personal belongings, even when worn for work.',
    },
  },
  {
    id: 'glasses',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: 'メガネ・コンタクト',
      terms:
        'メガネ、めがね、眼鏡、老眼鏡、pcメガネ、ブルーライトカット、コンタクト、コンタクトレンズ、補聴器、レーシック、目薬',
      reason: 'メガネやコンタクトは生活にも必要なものなので、仕事で使っていても経費になりません。',
    },
    en: {
      title: 'Glasses and contact lenses',
      terms: 'glasses, eyeglasses, spectacles, contact lens, contact lenses, hearing aid, lasik',
      reason: 'You need glasses or lenses outside work too, so they do not count.',
    },
  },
  {
    id: 'grooming',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {
      performance: 'appearanceStyling',
      creator: 'appearanceStyling',
      treatment: 'salonSupplies',
      business: 'appearanceStyling',
      trade: 'appearanceStyling',
    },
    ja: {
      title: '美容院・ネイル・エステ',
      terms:
        '美容院、美容院代、美容室、美容室代、美容代、床屋、散髪、理髪、ヘアカット、カット代、ヘアカラー、パーマ、ヘアセット、ネイル、ネイル代、ネイルサロン、まつエク、まつげパーマ、エステ、脱毛、ホワイトニング、美容整形、美容医療、身だしなみ、眉毛サロン、ヒゲ脱毛、白髪染め、ヘアサロン、ネイルケア、日焼けサロン、メイク代、かつら、アートメイク、縮毛矯正',
      reason: '身だしなみの費用は、人前に出る仕事でも生活費です。',
    },
    en: {
      title: 'Hair, nails and beauty',
      terms:
        'haircut, hairdresser, barber, hair salon, manicure, nails, facial, hair removal, teeth whitening, cosmetic surgery',
      reason: 'Grooming is a living cost, even if your work is in front of people.',
    },
  },
  {
    id: 'cosmetics',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {
      resale: 'merchandise',
      treatment: 'salonSupplies',
      guests: 'salonSupplies',
      premises: 'salonSupplies',
      performance: 'appearanceCosmetics',
      creator: 'appearanceCosmetics',
      research: 'appearanceCosmetics',
      business: 'appearanceCosmetics',
    },
    ja: {
      title: '化粧品',
      terms:
        '化粧品、コスメ、メイク用品、メイク道具、ファンデーション、口紅、化粧水、スキンケア、日焼け止め、ハンドクリーム、シャンプー、トリートメント、整髪料、ワックス、美顔器',
      reason: '自分が使う化粧品は生活費です。お客さまの施術に使うものは経費になります。',
    },
    en: {
      title: 'Cosmetics',
      terms: 'cosmetic, makeup, make-up, skincare, sunscreen, shampoo, conditioner',
      reason: 'Cosmetics for yourself are a living cost. Products used on clients count.',
    },
  },
  {
    id: 'appearanceStyling',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'miscellaneous',
    proof: 'exclusive',
    ja: {
      title: '撮影・出演のヘアメイク',
      terms: 'ヘアメイク、ヘアメイク代、着付け',
      reason:
        '特定の撮影や出演のためだけのヘアメイクは、それを示せれば経費になります。ふだんの美容代は入りません。',
    },
    en: {
      title: 'Styling for an appearance',
      terms: 'hair and makeup, styling',
      reason:
        'Styling for one shoot or appearance counts if you can show that. Routine grooming does not.',
    },
  },
  {
    id: 'medical',
    verdict: 'no',
    accountId: 'ownerDrawings',
    proof: 'deduction',
    ja: {
      title: '医療費',
      terms:
        '医療費、病院、病院代、治療費、治療、診察、通院、入院、手術、歯医者、歯科、歯の治療、歯列矯正、インプラント、クリニック、薬、風邪薬、頭痛薬、湿布、出産費用、カウンセリング、処方箋、漢方、花粉症、内科、外科、耳鼻科、婦人科、眼科、皮膚科、心療内科、不妊治療、絆創膏、差し歯、入れ歯、鎮痛剤、胃薬、市販薬、リハビリ、歯の矯正',
      reason:
        '自分や家族の医療費は、仕事中のけがでも経費になりません。確定申告の医療費控除に使えることがあります。',
    },
    en: {
      title: 'Medical bills',
      terms:
        'medical bill, medical expense, doctor, hospital, dentist, dental, surgery, medicine, prescription, therapy, counselling',
      reason:
        'Medical bills do not count, even for an injury at work. They may earn the medical deduction on your return.',
    },
  },
  {
    id: 'checkup',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    variants: {forStaff: 'staffHealth'},
    ja: {
      title: '健康診断・予防接種',
      terms:
        '健康診断、健診、検診、人間ドック、予防接種、ワクチン、インフルエンザ、pcr検査、脳ドック、歯科検診、がん検診、インフル、血液検査、胃カメラ、大腸カメラ、内視鏡検査',
      reason:
        '事業主本人の健康診断や予防接種は経費になりません。従業員に受けさせるものは福利厚生費です。',
    },
    en: {
      title: 'Check-ups and vaccinations',
      terms:
        'health check, checkup, check-up, medical checkup, physical exam, vaccination, flu shot, vaccine',
      reason:
        'Your own check-ups and vaccinations do not count. Those for employees are staff benefits.',
    },
  },
  {
    id: 'massage',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {forStaff: 'staffHealth', research: 'competitorVisit', creator: 'competitorVisit'},
    ja: {
      title: 'マッサージ・整体',
      terms:
        'マッサージ、整体、整骨院、接骨院、鍼灸、鍼、カイロプラクティック、リラクゼーション、サウナ、銭湯、温泉、スパ、岩盤浴、マッサージチェア、マッサージ機、マッサージガン、もみほぐし、指圧、ヘッドスパ、足つぼ、ストレッチ専門店、入浴料、日帰り温泉、整体代、お灸',
      reason: '体のケアは、仕事の疲れが原因でも生活費です。',
    },
    en: {
      title: 'Massage and spas',
      terms: 'massage, chiropractor, osteopath, acupuncture, sauna, spa, hot spring',
      reason: 'Caring for your body is a living cost, even when work caused the strain.',
    },
  },
  {
    id: 'competitorVisit',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'training',
    proof: 'research',
    ja: {
      title: '同業の店の体験・指導のための練習',
      terms: '体験料、他店調査',
      reason:
        '調査や技術の習得のために利用した料金は、仕事に直接必要だったと記録で示せる場合だけ経費になります。',
    },
    en: {
      title: 'Trying other businesses',
      terms: 'competitor research',
      reason:
        'A visit for research or to learn a technique counts only if your records show that the work directly needed it.',
    },
  },
  {
    id: 'gym',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {
      forStaff: 'staffHealth',
      instructor: 'competitorVisit',
      research: 'competitorVisit',
      creator: 'competitorVisit',
    },
    ja: {
      title: 'ジム・運動',
      terms:
        'ジム、ジム代、スポーツジム、スポーツクラブ、フィットネス、フィットネスクラブ、パーソナルトレーニング、筋トレ、ヨガ、ヨガ教室、ピラティス、プール、ランニング、ランニングシューズ、マラソン、チョコザップ、エニタイム、ライザップ、ホットヨガ、ボクシングジム、テニススクール、水泳、フットサル',
      reason: '健康や体力づくりの費用は、体が資本の仕事でも生活費です。',
    },
    en: {
      title: 'Gyms and exercise',
      terms: 'gym, gym membership, fitness, personal training, yoga, pilates, swimming',
      reason: 'Keeping fit is a living cost, however physical your work is.',
    },
  },
  {
    id: 'wellbeing',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {
      resale: 'merchandise',
      treatment: 'salonTools',
      research: 'researchMaterial',
      creator: 'researchMaterial',
    },
    ja: {
      title: '健康・暮らしの品',
      terms:
        'サプリ、サプリメント、プロテイン、ビタミン、健康食品、健康器具、健康グッズ、寝具、ベッド、布団、枕、マットレス、入浴剤、アイマスク、コルセット、サポーター、体重計、歯ブラシ、たばこ、タバコ、煙草、電子タバコ、アロマディフューザー、耳栓、シェーバー、髭剃り、育毛剤、生理用品、カイロ',
      reason: '自分の健康や休息、気分転換のためのものは、仕事の能率が上がるとしても生活費です。',
    },
    en: {
      title: 'Health and personal goods',
      terms:
        'supplement, protein, vitamin, bed, mattress, pillow, bedding, toothbrush, cigarette, tobacco, vape',
      reason:
        'Things for your health, rest or mood are living costs, even if you work better for them.',
    },
  },
  {
    id: 'childcare',
    verdict: 'no',
    accountId: 'ownerDrawings',
    isDecisive: true,
    ja: {
      title: '保育料・家事代行',
      terms:
        '保育園、保育料、保育所、幼稚園、託児、託児所、一時保育、延長保育、ベビーシッター、シッター、学童、家事代行、家政婦、介護費用、デイサービス、おむつ、ベビーカー、保育費、こども園、病児保育、ファミサポ、預かり保育、老人ホーム、介護サービス、介護施設、ミルク代',
      reason: '保育や家事、介護の費用は、働くために必要でも生活費とされます。',
    },
    en: {
      title: 'Childcare and housekeeping',
      terms:
        'childcare, daycare, nursery, kindergarten, babysitter, nanny, housekeeper, elder care',
      reason:
        'Childcare, housekeeping and care are living costs, even if you need them in order to work.',
    },
  },
  {
    id: 'schooling',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {family: 'childEducation', business: 'qualification'},
    ja: {
      title: '学費・習い事',
      terms: '学費、授業料、入学金、教育費、塾、予備校、習い事、月謝、大学、大学院、専門学校、mba',
      reason: '学位・新しい職業のための学費や、趣味の習い事は経費になりません。',
    },
    en: {
      title: 'School fees',
      terms: 'tuition, school fee, university, graduate school, cram school, college',
      reason:
        'Study for a degree or a new career does not count, nor do lessons taken as a pastime.',
    },
  },
  {
    id: 'pet',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {resale: 'merchandise', treatment: 'salonSupplies', performance: 'workingAnimal'},
    ja: {
      title: 'ペット',
      terms:
        'ペット、犬、猫、愛犬、愛猫、看板犬、看板猫、ペットフード、ドッグフード、キャットフード、餌代、エサ代、えさ代、動物病院、トリミング、ペットホテル、ペット保険',
      reason: 'ペットの費用は、店や仕事場にいても生活費です。',
    },
    en: {
      title: 'Pets',
      terms: 'pet, dog, cat, pet food, vet',
      reason: 'A pet is a living cost, even if it stays at your shop or office.',
    },
  },
  {
    id: 'workingAnimal',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    proof: 'exclusive',
    ja: {
      title: '仕事のための動物',
      terms: '猫カフェ、タレント犬、牧羊犬',
      reason:
        '動物そのものが収入を生む事業なら、その飼育費は経費になります。家庭のペットを兼ねる分は入りません。',
    },
    en: {
      title: 'Working animals',
      terms: 'working animal, cat cafe',
      reason:
        'If the animal itself earns the income, its keep counts. Leave out any share as a family pet.',
    },
  },
  {
    id: 'hobby',
    verdict: 'no',
    accountId: 'ownerDrawings',
    variants: {resale: 'merchandise', research: 'researchMaterial', creator: 'researchMaterial'},
    ja: {
      title: '趣味・娯楽',
      terms:
        'ゴルフクラブ、ゴルフ用品、ゴルフセット、ゴルフウェア、ゴルフレッスン、打ちっぱなし、ゴルフの練習、釣り、釣具、キャンプ用品、登山、スキー、推し活、ガチャ、パチンコ、競馬、宝くじ、婚活、マッチングアプリ、プラモデル、トレカ、ボードゲーム、盆栽、ガーデニング、スノーボード、サーフィン、キャンプ',
      reason: '自分の楽しみのための支出は、話題づくりや気分転換になっても経費になりません。',
    },
    en: {
      title: 'Hobbies',
      terms:
        'hobby, golf club, driving range, fishing, camping gear, skiing, gambling, lottery, dating app',
      reason:
        'Spending for your own enjoyment does not count, even if it refreshes you or gives you something to talk about.',
    },
  },
  {
    id: 'appearanceCosmetics',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    proof: 'research',
    ja: {
      title: '撮影・レビュー用の化粧品',
      terms: '',
      reason:
        '撮影や紹介のために買った化粧品は、投稿や記事で示せる分が経費です。ふだんも使う分は入りません。',
    },
    en: {
      title: 'Cosmetics for shoots and reviews',
      terms: '',
      reason:
        'Cosmetics bought for a shoot or review count as far as your posts or articles show. Everyday use does not.',
    },
  },
  {
    id: 'childEducation',
    verdict: 'no',
    accountId: 'ownerDrawings',
    ja: {
      title: '子どもの教育費',
      terms: '給食費、ランドセル、学用品、修学旅行、家庭教師、部費、お駄賃、通学定期',
      reason: '子どもの学費や習い事は生活費です。',
    },
    en: {
      title: 'Children’s education',
      terms: 'school lunch',
      reason: 'Your children’s schooling and lessons are living costs.',
    },
  },
];
