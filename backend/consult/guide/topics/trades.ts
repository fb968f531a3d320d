import type {Topic} from '../topic';

export const TRADES_TOPICS: readonly Topic[] = [
  {
    id: 'merchandise',
    verdict: 'yes',
    accountId: 'purchases',
    variants: {ownUse: 'ownConsumption', discarded: 'spoiledStock'},
    proof: 'stock',
    ja: {
      title: '商品の仕入れ',
      terms:
        '仕入、仕入れ、仕入れ代、仕入代金、買い付け、買付、せどり、卸値、同人誌の印刷代、同人誌の印刷費、プレス代',
      reason:
        '売るための商品や材料は仕入高です。年末に残った分は棚卸で在庫に移し、売れた年の経費になります。',
    },
    en: {
      title: 'Goods for resale',
      terms: 'merchandise, goods for resale, inventory, stock, wholesale',
      reason:
        'Goods and materials for sale are purchases. What is left at year end moves to stock and counts when it sells.',
    },
  },
  {
    id: 'unsoldStock',
    verdict: 'asset',
    accountId: 'merchandise',
    isVerdictFixed: true,
    variants: {ownUse: 'ownConsumption', discarded: 'spoiledStock'},
    proof: 'stock',
    ja: {
      title: '売れ残った在庫',
      terms: '在庫、売れ残り、売れ残、棚卸、期末在庫、仕掛品',
      reason:
        '年末に残った商品や材料は、その年の経費になりません。決算の「棚卸」で在庫に移し、売れた年の原価にします。',
    },
    en: {
      title: 'Unsold stock',
      terms: 'unsold stock, unsold goods, unsold inventory, unsold',
      reason:
        'Goods left at year end are not that year’s cost. Inventory, under Year-end, carries them to the year in which they sell.',
    },
  },
  {
    id: 'spoiledStock',
    verdict: 'yes',
    accountId: 'purchases',
    isVerdictFixed: true,
    proof: 'disposal',
    ja: {
      title: '商品の廃棄・ロス',
      terms: '廃棄ロス、食品ロス、フードロス、賞味期限切れ、期限切れ、万引き、不良品',
      reason:
        '捨てたり失ったりした商品は、年末の在庫に数えないことで原価になります。仕入れと別にもう一度計上はしません。',
    },
    en: {
      title: 'Spoiled or lost stock',
      terms: 'spoiled, expired, spoilage, shoplifting, damaged goods',
      reason:
        'Stock that is thrown away or lost becomes a cost by being left out of the year-end count. Do not book it a second time.',
    },
  },
  {
    id: 'ownConsumption',
    verdict: 'no',
    accountId: 'ownConsumption',
    ja: {
      title: '商品を自分で使った',
      terms: '家事消費、自家消費',
      reason:
        '商品や食材を自分や家族で使った分は、経費ではなく収入に計上します。金額は、仕入値と売値の70%の高いほう以上です。相手の科目は事業主貸です。',
    },
    en: {
      title: 'Stock that you use yourself',
      terms: 'own consumption',
      reason:
        'Stock that you or your family use is revenue, at no less than the higher of its cost and 70% of its price. The other side of the entry is owner’s drawings.',
    },
  },
  {
    id: 'importDuty',
    verdict: 'yes',
    accountId: 'purchases',
    proof: 'invoice',
    ja: {
      title: '輸入の関税・通関料',
      terms: '関税、通関料、通関手数料、輸入消費税、輸入代行',
      reason: '商品を輸入するときの関税や通関料は、仕入れの代金に含めます。',
    },
    en: {
      title: 'Import duty',
      terms: 'customs duty, import duty, tariff, customs',
      reason: 'Duty and clearance on imported goods are part of their purchase cost.',
    },
  },
  {
    id: 'craftMaterials',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'purchases',
    proof: 'stock',
    ja: {
      title: '作品の材料',
      terms:
        '材料、材料費、原材料、原料、生地、布、糸、毛糸、ビーズ、パーツ、金具、レジン、革、天然石、粘土、釉薬、ボタン、ファスナー、花材、ドライフラワー、地金、染料、刺繍糸、レジン液、アクセサリーパーツ、ワイヤー、木工材料、キャンドル材料、和紙、真鍮',
      reason: '売る作品の材料は仕入高です。年末に残った材料と作品は棚卸に入れます。',
    },
    en: {
      title: 'Craft materials',
      terms: 'material, raw material, fabric, yarn, thread, bead, resin, leather, clay, glaze',
      reason:
        'Materials for work that you sell are purchases. Count leftover materials and finished pieces at year end.',
    },
  },
  {
    id: 'craftTools',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '制作の道具',
      terms:
        'ミシン、ロックミシン、刺繍機、3dプリンター、フィラメント、カッティングマシン、ろくろ、彫刻刀、型紙、トルソー、はんだごて',
      reason: '売る作品や試作品を作るための道具は経費です。',
    },
    en: {
      title: 'Craft tools',
      terms: 'sewing machine, 3d printer, filament, cutting machine, pottery wheel, soldering iron',
      reason: 'Tools for making products or prototypes count.',
    },
  },
  {
    id: 'artSupplies',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    proof: 'receipt',
    ja: {
      title: '画材',
      terms:
        '画材、絵の具、絵具、筆、キャンバス、スケッチブック、コピック、色鉛筆、原稿用紙、スクリーントーン、額縁、イーゼル、色見本、色見本帳、カラーチップ、紙見本、墨、半紙、模型材料、額装',
      reason: '制作の仕事に使う画材や見本帳は経費です。',
    },
    en: {
      title: 'Art supplies',
      terms: 'art supply, paint brush, sketchbook, marker, swatch, easel',
      reason: 'Art supplies and swatches for your work count.',
    },
  },
  {
    id: 'stockAssets',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'software',
    variants: {recurring: 'softwareSubscription'},
    proof: 'invoice',
    ja: {
      title: 'フォント・素材',
      terms:
        'フォント、書体、素材、写真素材、イラスト素材、動画素材、ストックフォト、素材集、効果音、bgm素材、音源、テンプレート、有料テーマ、3dモデル、アセット、pixta、shutterstock、bgm、artlist',
      reason: '制作に使うフォント・写真・音源のライセンスは経費です。',
    },
    en: {
      title: 'Fonts and stock assets',
      terms:
        'font, typeface, stock photo, stock image, stock footage, sound effect, template, theme',
      reason: 'Licences for fonts, pictures and sound used in your work count.',
    },
  },
  {
    id: 'props',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'research',
    ja: {
      title: '撮影の小道具',
      terms: '小道具、撮影小物、撮影用小物、小物、大道具、プロップ',
      reason:
        '仕事の撮影のために用意した小道具は経費です。撮影後に私用で使うものは、その分を除きます。',
    },
    en: {
      title: 'Props',
      terms: 'prop',
      reason: 'Props for a work shoot count. Leave out any later private use.',
    },
  },
  {
    id: 'samples',
    verdict: 'yes',
    accountId: 'advertising',
    proof: 'receipt',
    ja: {
      title: 'サンプル・試供品',
      terms: 'サンプル、試供品、見本品、テスター、献本、試食品',
      reason: '宣伝のために配るサンプルは広告宣伝費です。',
    },
    en: {
      title: 'Samples',
      terms: 'sample, tester, review copy',
      reason: 'Samples given out to promote your business are advertising.',
    },
  },
  {
    id: 'prototype',
    verdict: 'yes',
    accountId: 'supplies',
    proof: 'research',
    ja: {
      title: '試作',
      terms: '試作、試作品、試作費、色校正、校正刷り、モックアップ',
      reason: '新しい商品やメニューの試作にかかった費用は経費です。',
    },
    en: {
      title: 'Prototypes',
      terms: 'prototype, mockup, proof print, recipe testing',
      reason: 'Making trial versions of a product or dish counts.',
    },
  },
  {
    id: 'ingredients',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'purchases',
    variants: {
      ownUse: 'ownConsumption',
      discarded: 'spoiledStock',
      resale: 'merchandise',
      gift: 'gift',
      trial: 'prototype',
      research: 'prototype',
    },
    proof: 'stock',
    ja: {
      title: '食材・飲料の仕入れ',
      terms:
        '食材、食材費、野菜、肉、魚、米、お米、小麦粉、調味料、卵、牛乳、バター、果物、コーヒー豆、生豆、茶葉、酒類、スパイス、ひき肉、鶏肉、豚肉、牛肉、鮮魚、生クリーム、砂糖、食用油、麺',
      reason: 'お客さまに出す料理や飲み物の材料は仕入高です。自分や家族が食べる分は入りません。',
    },
    en: {
      title: 'Ingredients',
      terms: 'ingredient, vegetable, meat, fish, rice, flour, milk, coffee bean, spice',
      reason:
        'Ingredients for what you serve or sell are purchases. What you or your family eat is not.',
    },
  },
  {
    id: 'kitchenEquipment',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: '厨房機器',
      terms:
        '厨房機器、厨房設備、業務用冷蔵庫、冷凍庫、冷凍ストッカー、製氷機、オーブン、スチコン、フライヤー機、コンロ、ガスコンロ、ガスレンジ、食器洗浄機、エスプレッソマシン、コーヒーマシン、グラインダー、ショーケース、コールドテーブル、ビールサーバー、真空包装機、発酵器、シンク、業務用オーブン、石窯、ピザ窯、ホイロ、ゆで麺機、ソフトクリーム機、かき氷機、ブレンダー、換気扇',
      reason: '店の厨房機器は、設置費を含めた1台の税込価格で扱いが決まります。',
    },
    en: {
      title: 'Kitchen equipment',
      terms:
        'kitchen equipment, commercial fridge, freezer, ice machine, oven, fryer, stove, espresso machine, coffee machine, grinder, display case',
      reason:
        'Kitchen equipment is treated by the price with tax of one unit, including installation.',
    },
  },
  {
    id: 'tableware',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'receipt',
    ja: {
      title: '食器・調理器具',
      terms:
        '食器、皿、お皿、グラス、カップ、マグカップ、カトラリー、箸、鍋、フライパン、包丁、まな板、調理器具、調理道具、ボウル、トレー、保存容器、ラップ',
      reason: '店や教室で使う食器・調理器具は経費です。家庭用は入りません。',
    },
    en: {
      title: 'Tableware and utensils',
      terms:
        'tableware, dish, dishes, plate, cup, mug, cutlery, pot, pan, knife, knives, utensil, cookware',
      reason: 'Tableware and utensils for a shop or class count. Those for your home do not.',
    },
  },
  {
    id: 'shopSupplies',
    verdict: 'yes',
    accountId: 'supplies',
    proof: 'receipt',
    ja: {
      title: '店の消耗品・包装',
      terms:
        'おしぼり、割り箸、割りばし、紙ナプキン、ストロー、紙コップ、テイクアウト容器、容器、弁当容器、レジ袋、紙袋、ショッパー、包装紙、包装資材、包材、ラッピング、リボン、値札、タグ、シール、保冷剤、メニュー表、メニューブック、ハンガー、竹串、コースター、キッチンペーパー、アルミホイル、クッキングシート、持ち帰り袋、ギフト箱、台紙、ケーキ箱',
      reason: '接客や包装に使う消耗品は経費です。',
    },
    en: {
      title: 'Shop supplies and wrapping',
      terms:
        'napkin, straw, paper cup, takeaway container, takeout container, shopping bag, paper bag, wrapping, price tag, hanger',
      reason: 'Disposables and wrapping for serving customers count.',
    },
  },
  {
    id: 'shopFixtures',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '店の什器',
      terms:
        '什器、陳列棚、商品棚、ディスプレイ棚、マネキン、カウンター、ハンガーラック、試着室、黒板',
      reason: '商品を並べる棚やカウンターは経費です。',
    },
    en: {
      title: 'Shop fixtures',
      terms: 'shop fixture, display shelf, mannequin, counter, clothes rack',
      reason: 'Shelves and counters for showing goods count.',
    },
  },
  {
    id: 'salonSupplies',
    verdict: 'yes',
    accountId: 'supplies',
    proof: 'receipt',
    ja: {
      title: '施術の材料',
      terms:
        'カラー剤、パーマ液、パーマ剤、薬剤、ブリーチ剤、ジェル、ネイルチップ、ネイルパーツ、ネイル用品、グルー、マッサージオイル、施術オイル、精油、コットン、もぐさ、テーピング、ケープ、カットクロス、カットウィッグ、練習用ウィッグ、商材、ペーパーシーツ、まつ毛エクステ、ヘアカラー剤、縮毛矯正剤、ロッド、アロマオイル、フェイスパック、鍼灸針',
      reason: 'お客さまの施術に使う材料は経費です。店で販売する分は仕入高にします。',
    },
    en: {
      title: 'Treatment supplies',
      terms:
        'hair dye, perm solution, nail gel, lash glue, massage oil, acupuncture needle, salon supply',
      reason: 'Products used on clients count. Those that you sell are purchases.',
    },
  },
  {
    id: 'salonTools',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '美容・施術の道具',
      terms:
        'シザー、ハサミ、はさみ、鋏、バリカン、ドライヤー、ヘアアイロン、コテ、コーム、ブラシ、ネイルマシン、uvライト、タオルウォーマー、スチーマー',
      reason: 'お客さまの施術に使う道具は経費です。自分の身支度に使うものは入りません。',
    },
    en: {
      title: 'Salon tools',
      terms: 'scissors, shears, clipper, hair dryer, hair iron, uv lamp, steamer',
      reason: 'Tools used on clients count. Those for your own grooming do not.',
    },
  },
  {
    id: 'salonEquipment',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: '美容・施術の設備',
      terms:
        'シャンプー台、セット椅子、セット面、スタイリングチェア、施術ベッド、施術用ベッド、施術台、マッサージベッド、脱毛機、美容機器、エステ機器、治療器、トリミング台、痩身機、美容マシン、エステベッド、ネイルデスク、超音波機器、デジタルパーマ機、ローラーボール、医療機器',
      reason: '施術用の設備は、設置費を含めた1台の税込価格で扱いが決まります。',
    },
    en: {
      title: 'Salon equipment',
      terms: 'shampoo station, styling chair, treatment bed, massage table, salon equipment',
      reason:
        'Salon equipment is treated by the price with tax of one unit, including installation.',
    },
  },
  {
    id: 'tools',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '工具',
      terms:
        '工具、電動工具、インパクトドライバー、インパクト、電動ドライバー、ドリル、丸ノコ、丸のこ、のこぎり、ノコギリ、サンダー、かんな、ハンマー、レンチ、ペンチ、スパナ、脚立、はしご、台車、メジャー、水平器、墨出し器、測定器、測量機、コンプレッサー、発電機、高圧洗浄機、釘打ち機、替刃、替え刃、砥石、刷毛、ローラー、インパクトレンチ、トルクレンチ、レーザー距離計、テスター機、切断機、集塵機、投光器、作業灯、ブルーシート、ロープ、荷締めベルト、工具セット、電動ノコギリ、ジグソー、電動サンダー、ノミ、左官鏝、電工ナイフ、圧着工具、バール、安全ブロック、金型、治具、顕微鏡、無線機、トランシーバー、懐中電灯、ヘッドライト',
      reason: '仕事に使う工具は経費です。',
    },
    en: {
      title: 'Tools',
      terms:
        'tool, power tool, drill, impact driver, saw, sander, hammer, wrench, ladder, trolley, compressor, generator, pressure washer, blade',
      reason: 'Tools for your trade count.',
    },
  },
  {
    id: 'buildingMaterials',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'purchases',
    proof: 'stock',
    ja: {
      title: '工事の材料',
      terms:
        '建材、資材、建築資材、木材、材木、合板、石膏ボード、セメント、生コン、塗料、ペンキ、配管材、電線、釘、ビス、ネジ、接着剤、コーキング、タイル、断熱材、鋼材、養生シート、壁紙、クロス材、床材、フローリング材、屋根材、砂利、鉄筋、アルミサッシ、部材、副資材',
      reason:
        '請け負った工事に使う材料は仕入高です。年末に残った材料と未完成の工事の分は棚卸に入れます。',
    },
    en: {
      title: 'Building materials',
      terms:
        'building material, lumber, timber, plywood, cement, concrete, paint, pipe, screw, tile, insulation',
      reason: 'Materials for a job are purchases. Count leftovers and unfinished jobs at year end.',
    },
  },
  {
    id: 'waste',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'miscellaneous',
    variants: {undepreciated: 'scrapping'},
    proof: 'receipt',
    ja: {
      title: 'ごみ・廃材の処分',
      terms:
        '産廃、産業廃棄物、廃材、残土、処分費、処分代、処分料、処分、廃棄、ごみ処理、ゴミ処理、ごみ処理券、ゴミ回収、ごみ回収、粗大ごみ、粗大ゴミ、事業ごみ、不用品回収、機密文書、廃油、スクラップ、回収費、リサイクル料',
      reason: '仕事で出たごみや廃材の処分費は経費です。家庭ごみの分は入りません。',
    },
    en: {
      title: 'Waste disposal',
      terms: 'waste disposal, waste, rubbish collection, garbage collection, disposal',
      reason: 'Disposing of waste from your work counts. Household waste does not.',
    },
  },
  {
    id: 'farmInputs',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    proof: 'stock',
    ja: {
      title: '種苗・肥料・農薬',
      terms:
        '種苗、苗、種、種子、球根、肥料、堆肥、農薬、除草剤、培養土、飼料、マルチ、防虫ネット、支柱、農業資材、育苗箱、苗木、種芋、飼料代、化成肥料、マルチシート、ハウスのビニール、農業用ビニール',
      reason:
        '出荷する作物や家畜のための資材は経費です。農業所得の申告には、一般用ではなく農業所得用の決算書を使います。',
    },
    en: {
      title: 'Seed, fertiliser and feed',
      terms: 'seed, seedling, fertiliser, fertilizer, compost, pesticide, herbicide, feed, mulch',
      reason:
        'Inputs for crops or livestock that you sell count. Farm income is filed on the farming statement, not the general one.',
    },
  },
  {
    id: 'farmTools',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '農具',
      terms:
        '農具、鍬、鎌、草刈機、草刈り機、刈払機、噴霧器、チェーンソー、剪定ばさみ、剪定鋏、収穫コンテナ、電気柵、スコップ、漁具、漁網',
      reason: '農作業や造園、漁に使う道具は経費です。',
    },
    en: {
      title: 'Farm tools',
      terms: 'farm tool, hoe, brush cutter, sprayer, chainsaw, pruner, electric fence, fishing net',
      reason: 'Tools for farming, gardening work or fishing count.',
    },
  },
  {
    id: 'farmMachine',
    verdict: 'asset',
    accountId: 'supplies',
    assetAccountId: 'machinery',
    proof: 'purchase',
    ja: {
      title: '農業機械・ハウス',
      terms:
        'トラクター、コンバイン、田植機、田植え機、耕運機、耕うん機、管理機、農機、農機具、農業機械、ビニールハウス、選果機',
      reason: '農業機械やハウスは、長く使う資産です。',
    },
    en: {
      title: 'Farm machinery',
      terms: 'tractor, combine harvester, rice planter, tiller, greenhouse',
      reason: 'Farm machinery and greenhouses serve for years.',
    },
  },
  {
    id: 'teachingMaterials',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'receipt',
    ja: {
      title: '教室の教材',
      terms:
        '教材、教具、問題集、プリント教材、楽譜、譜面台、チョーク、フラッシュカード、賞状、弦、リード、メトロノーム、教科書、ドリル教材、模試、伴奏音源',
      reason: '授業・レッスン・演奏の仕事に使う教材や用品は経費です。',
    },
    en: {
      title: 'Teaching materials',
      terms: 'teaching material, workbook, worksheet, sheet music, flashcard, strings',
      reason: 'Materials for your lessons or performances count.',
    },
  },
  {
    id: 'trainingGear',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purpose',
    ja: {
      title: '指導用の運動器具',
      terms:
        'ヨガマット、ダンベル、バーベル、トレーニング器具、トレーニングマシン、ランニングマシン、バランスボール、ストレッチポール、プロテインシェイカー、リフォーマー',
      reason: 'お客さまの指導に使う運動器具は経費です。自分の運動用は入りません。',
    },
    en: {
      title: 'Exercise equipment',
      terms: 'yoga mat, dumbbell, barbell, exercise equipment, treadmill',
      reason:
        'Equipment that your clients train with counts. Equipment for your own exercise does not.',
    },
  },
  {
    id: 'royalty',
    verdict: 'yes',
    accountId: 'fees',
    proof: 'contract',
    ja: {
      title: 'ロイヤリティ・使用料',
      terms:
        'ロイヤリティ、ロイヤルティ、著作権使用料、著作権料、jasrac、版権、有線放送、usen、店内bgm、流すbgm、店のbgm、流す音楽',
      reason: '事業で使う権利や店内音楽の使用料は経費です。',
    },
    en: {
      title: 'Royalties',
      terms: 'royalty, franchise royalty, music licence, music license',
      reason: 'Fees for rights or music that your business uses count.',
    },
  },
  {
    id: 'franchiseFee',
    verdict: 'yes',
    accountId: 'fees',
    assetAccountId: 'longTermPrepaidExpenses',
    isDeferredCharge: true,
    isAmountRequired: true,
    proof: 'contract',
    ja: {
      title: '加盟金',
      terms: '加盟金、フランチャイズ加盟金、加盟料、加入金、団体の入会金、協会の入会金',
      reason:
        '返ってこない加盟金は、20万円未満ならその年の経費です。20万円以上は資産にして、原則5年で償却します。',
    },
    en: {
      title: 'Franchise entry fee',
      terms: 'franchise fee, franchise',
      reason:
        'A non-refundable entry fee under ¥200,000 counts at once. From ¥200,000 it is an asset, normally written off over five years.',
    },
  },
];
