import type {Topic} from '../topic';

export const EQUIPMENT_TOPICS: readonly Topic[] = [
  {
    id: 'computer',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: 'パソコン',
      terms:
        'パソコン、pc、ノートpc、ノートパソコン、デスクトップ、ラップトップ、macbook、mac、imac、マックブック、surface、thinkpad、レッツノート、chromebook、ワークステーション、ゲーミングpc、自作pc、コンピューター、編集機、開発機、マシン、macstudio、macmini、macpro',
      reason:
        '仕事に使うパソコンは、1台の税込価格で扱いが決まります。送料や設定費も価格に含めます。耐用年数は4年です。',
    },
    en: {
      title: 'Computer',
      terms: 'computer, laptop, desktop, notebook pc, workstation',
      reason:
        'A work computer is treated by its price with tax, including delivery and setup. Its useful life is four years.',
    },
  },
  {
    id: 'tablet',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: 'タブレット',
      terms:
        'タブレット、ipad、アイパッド、液タブ、液晶タブレット、液晶ペンタブレット、cintiq、電子ペーパー、電子書籍リーダー',
      reason:
        '仕事に使うタブレットは、一緒に使うペンやキーボードを含めた税込価格で扱いが決まります。',
    },
    en: {
      title: 'Tablet',
      terms: 'tablet, pen display, e-reader',
      reason:
        'A work tablet is treated by its price with tax, including a pen or keyboard bought as a set.',
    },
  },
  {
    id: 'handset',
    verdict: 'partly',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: 'スマホ本体',
      terms:
        'スマホ本体、スマートフォン本体、携帯本体、端末代、機種代、機種変更、機種変、iphone、アイフォン、pixel、galaxy、xperia、android端末、検証端末、検証機、実機',
      reason: 'スマホ本体は、仕事で使う割合の分が経費です。仕事専用なら全額を計上できます。',
    },
    en: {
      title: 'Phone handset',
      terms: 'handset, new phone, smartphone, test device',
      reason:
        'A handset counts to the extent that you use it for work, and in full if it is for work only.',
    },
  },
  {
    id: 'monitor',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: 'モニター',
      terms:
        'モニター、ディスプレイ、液晶モニター、サブモニター、モバイルモニター、プロジェクター、スクリーン、キャリブレーター',
      reason:
        '仕事に使うモニターやプロジェクターは経費です。パソコンと一式で買った場合は合計額で判定します。',
    },
    en: {
      title: 'Monitor',
      terms: 'monitor, display, projector, screen',
      reason:
        'A monitor or projector for work counts. Bought as a set with a computer, the total price is tested.',
    },
  },
  {
    id: 'peripherals',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'receipt',
    ja: {
      title: 'パソコン周辺機器',
      terms:
        '周辺機器、マウス、キーボード、トラックパッド、トラックボール、マウスパッド、ケーブル、usbハブ、ハブ、ドック、ドッキングステーション、アダプター、充電器、モバイルバッテリー、電源タップ、延長コード、webカメラ、ウェブカメラ、ペンタブ、ペンタブレット、板タブ、applepencil、タッチペン、左手デバイス、モニターアーム、パソコンスタンド、pcスタンド、pcケース、カードリーダー、テンキー、リストレスト、保護フィルム、替え芯、スマホホルダー、スマホスタンド、マイクアーム、変換アダプタ、充電ケーブル、lanケーブル、フットレスト、デスクマット、streamdeck、液晶保護、のぞき見防止、外付けドライブ、usbケーブル、hdmi、イヤーパッド',
      reason: '仕事に使う周辺機器や小物は消耗品費です。',
    },
    en: {
      title: 'Computer accessories',
      terms:
        'mouse, keyboard, trackpad, cable, usb hub, dock, adapter, charger, power bank, power strip, webcam, stylus, drawing tablet, monitor arm, laptop stand, card reader',
      reason: 'Accessories that you use for work are supplies.',
    },
  },
  {
    id: 'computerParts',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '記録メディア・パソコン部品',
      terms:
        'ssd、hdd、ハードディスク、usbメモリ、sdカード、メモリーカード、cfexpress、メモリ、グラフィックボード、グラボ、gpu、cpu、マザーボード、nas、サーバー機、サーバー本体、無停電電源装置、ups、ラズパイ、raspberrypi、arduino、電子部品、基板、センサー、開発ボード、外付けhdd、ストレージ、ビデオカード、電源ユニット',
      reason:
        '仕事のデータ保存や開発に使う機器・部品は経費です。組み立てて1台にするときは合計額で判定します。',
    },
    en: {
      title: 'Storage and computer parts',
      terms:
        'hard drive, external drive, memory card, sd card, usb stick, ram, graphics card, server hardware, circuit board',
      reason:
        'Storage and parts for work count. Parts assembled into one machine are tested on their total.',
    },
  },
  {
    id: 'networkDevice',
    verdict: 'partly',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'usage',
    ja: {
      title: 'ルーター',
      terms: 'ルーター、wifiルーター、無線lan、中継器、モデム、アクセスポイント',
      reason:
        'ネットワーク機器は、仕事で使う割合の分が経費です。店や事務所に置くものは全額を計上できます。',
    },
    en: {
      title: 'Router',
      terms: 'router, modem, access point',
      reason: 'Network equipment counts for its business share, and in full at a shop or office.',
    },
  },
  {
    id: 'printer',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: 'プリンター・事務機器',
      terms:
        'プリンター、複合機、コピー機、スキャナー、シュレッダー、ラミネーター、裁断機、ラベルライター、テプラ、電話機、電卓、タイムレコーダー、ボイスレコーダー、icレコーダー、レコーダー、電子辞書、プロッター、大判プリンター、製本機、会議用スピーカー、翻訳機、ポケトーク',
      reason: '仕事に使う事務機器は経費です。',
    },
    en: {
      title: 'Office machines',
      terms:
        'printer, copier, scanner, shredder, laminator, label maker, calculator, voice recorder, recorder',
      reason: 'Office machines that you use for work count.',
    },
  },
  {
    id: 'camera',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: 'カメラ・レンズ',
      terms:
        'カメラ、一眼レフ、ミラーレス、一眼、デジカメ、ビデオカメラ、シネマカメラ、アクションカメラ、gopro、レンズ、望遠レンズ、ドローン、撮影機材',
      reason:
        '仕事の撮影に使うカメラやレンズは、1台（セットなら一式）の税込価格で扱いが決まります。カメラの耐用年数は5年です。',
    },
    en: {
      title: 'Camera and lenses',
      terms: 'camera, lens, lenses, camcorder, drone',
      reason:
        'A camera or lens for paid work is treated by the price with tax of one unit or kit. A camera’s useful life is five years.',
    },
  },
  {
    id: 'shootingGear',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '撮影・配信の機材',
      terms:
        '三脚、一脚、ジンバル、ストロボ、リングライト、ledライト、照明機材、撮影ライト、レフ板、ソフトボックス、背景紙、背景布、グリーンバック、ndフィルター、防湿庫、カメラバッグ、キャプチャーボード、スイッチャー、プロンプター、マイク、ピンマイク、オーディオインターフェース、ミキサー、吸音材、配信機材、録音機材、撮影ボックス、ライティング機材、スライダー、モニターライト、外部レコーダー、ポップガード、撮影台、写真フィルム、印画紙',
      reason: '仕事の撮影・録音・配信に使う機材は経費です。',
    },
    en: {
      title: 'Shooting and recording gear',
      terms:
        'tripod, gimbal, strobe, ring light, softbox, backdrop, green screen, capture card, microphone, mic, audio interface, mixer, lighting',
      reason: 'Gear for shooting, recording or streaming your work counts.',
    },
  },
  {
    id: 'headphones',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purpose',
    ja: {
      title: 'イヤホン・スピーカー',
      terms:
        'イヤホン、イヤフォン、ヘッドホン、ヘッドフォン、ヘッドセット、airpods、スピーカー、モニタースピーカー、モニターヘッドホン',
      reason:
        'オンライン会議や音の編集など、仕事に使う音響機器は経費です。音楽を楽しむためのものは入りません。',
    },
    en: {
      title: 'Headphones and speakers',
      terms: 'headphone, earphone, earbud, headset, speaker',
      reason: 'Audio gear for calls or editing counts. Gear for listening at leisure does not.',
    },
  },
  {
    id: 'instrument',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: '楽器',
      terms:
        '楽器、ピアノ、電子ピアノ、グランドピアノ、ギター、バイオリン、ヴァイオリン、チェロ、フルート、サックス、トランペット、ドラム、シンセサイザー、アンプ、エフェクター、三味線、防音室',
      reason:
        '演奏・作曲・指導の仕事に使う楽器は、1台の税込価格で扱いが決まります。趣味の楽器は入りません。耐用年数は5年です。',
    },
    en: {
      title: 'Musical instruments',
      terms:
        'instrument, piano, guitar, violin, cello, flute, saxophone, drum, synthesizer, amplifier',
      reason:
        'An instrument for performing, composing or teaching is treated by its price with tax. A hobby instrument does not count. The useful life is five years.',
    },
  },
  {
    id: 'desk',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '机・椅子・棚',
      terms:
        '机、デスク、作業机、事務机、昇降デスク、スタンディングデスク、パソコンデスク、椅子、イス、いす、チェア、オフィスチェア、ワークチェア、ゲーミングチェア、アーロンチェア、スツール、棚、本棚、書棚、収納棚、ラック、キャビネット、作業台、ワゴン、ホワイトボード、パーテーション、金庫、ロッカー、デスクライト、応接セット、収納ボックス、袖机、書庫、引き出し棚、カラーボックス、昇降式デスク、会議テーブル、製図台、作業テーブル',
      reason:
        '仕事場で使う机・椅子・収納は経費です。応接セットのように組で使うものは合計額で判定します。資産になる場合の耐用年数は、金属製15年、それ以外は8年です。',
    },
    en: {
      title: 'Office furniture',
      terms:
        'desk, chair, stool, shelf, shelves, bookshelf, cabinet, workbench, whiteboard, partition, desk lamp',
      reason:
        'Furniture for your workplace counts. Pieces used as a set are tested on their total. As an asset, metal furniture has a useful life of 15 years, and other furniture eight.',
    },
  },
  {
    id: 'furnishings',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purpose',
    ja: {
      title: '家具・インテリア',
      terms:
        '家具、ソファ、テーブル、ダイニングテーブル、カーテン、ブラインド、カーペット、ラグ、マット、照明、照明器具、ライト、電球、蛍光灯、掛け時計、インテリア、絵画、置物、クッション、鏡、ミラー、傘立て、ゴミ箱、水槽、間接照明、シーリングライト、玄関マット、ロールスクリーン、本立て、座布団、置き時計、壁掛け時計、網戸、ひざ掛け',
      reason: '店や事務所に置く家具・内装品は経費です。住まいで使うものは入りません。',
    },
    en: {
      title: 'Furnishings',
      terms:
        'furniture, sofa, couch, table, curtain, blind, carpet, rug, lamp, light bulb, painting, mirror, cushion',
      reason: 'Furnishings for a shop or office count. Those for your living space do not.',
    },
  },
  {
    id: 'airConditioner',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: 'エアコン',
      terms: 'エアコン、クーラー、冷暖房機',
      reason:
        '店や仕事部屋のエアコンは、取付工事費を含めた税込価格で扱いが決まります。生活する部屋のものは入りません。耐用年数は6年です。',
    },
    en: {
      title: 'Air conditioner',
      terms: 'air conditioner, aircon, air conditioning',
      reason:
        'An air conditioner for a shop or workroom is treated by its price with tax and fitting. One for a living area does not count. The useful life is six years.',
    },
  },
  {
    id: 'appliance',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purpose',
    ja: {
      title: '家電',
      terms:
        '家電、冷蔵庫、電子レンジ、レンジ、洗濯機、乾燥機、掃除機、ロボット掃除機、ルンバ、空気清浄機、加湿器、除湿機、扇風機、サーキュレーター、ヒーター、ストーブ、暖房器具、こたつ、電気ケトル、ケトル、ポット、炊飯器、トースター、コーヒーメーカー、食洗機、テレビ、アイロン、ポータブル電源、電気毛布、ホットカーペット、冷風機、スポットクーラー、スマートスピーカー、ハンディファン',
      reason:
        '店や事務所で仕事のために使う家電は経費です。暮らしに使うものは、自宅で働いていても入りません。',
    },
    en: {
      title: 'Appliances',
      terms:
        'appliance, fridge, refrigerator, microwave, washing machine, vacuum cleaner, vacuum, air purifier, humidifier, fan, heater, kettle, rice cooker, coffee maker, dishwasher, tv, television',
      reason:
        'Appliances that a shop or office needs count. Household ones do not, even if you work at home.',
    },
  },
  {
    id: 'gameConsole',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    variants: {trial: 'testDevice'},
    proof: 'research',
    ja: {
      title: 'ゲーム機・VR機器',
      terms:
        'ゲーム機、switch、ニンテンドースイッチ、ps5、プレステ、プレイステーション、xbox、vrゴーグル、vrヘッドセット、metaquest',
      reason:
        'ゲーム機は私用と見られやすい品です。開発・検証・収益のある配信に使うと示せる分だけが経費です。',
    },
    en: {
      title: 'Game consoles',
      terms: 'game console, console, playstation, nintendo switch, vr headset',
      reason:
        'A console looks private. Only use that you can show for development, testing or paid streaming counts.',
    },
  },
  {
    id: 'testDevice',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'research',
    ja: {
      title: '検証・レビュー用の機器',
      terms: '開発キット、デバッグ機、テスト端末、レビュー品、ガジェット',
      reason:
        '動作検証や記事・動画のために買った機器は経費です。その後に私用で使うなら、その分を除きます。',
    },
    en: {
      title: 'Devices for testing or review',
      terms: 'dev kit, review unit, gadget',
      reason:
        'A device bought for testing, an article or a video counts. Leave out any later private use.',
    },
  },
  {
    id: 'register',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: 'レジ・防犯機器',
      terms:
        'レジ、posレジ、レジスター、券売機、決済端末、キャッシュドロア、バーコードリーダー、レシートプリンター、防犯カメラ、監視カメラ、スマートロック、インターホン、消火器、aed、防犯センサー',
      reason: '店や事務所のレジ・決済・防犯の機器は経費です。',
    },
    en: {
      title: 'Tills and security equipment',
      terms:
        'cash register, till, pos terminal, ticket machine, card terminal, barcode scanner, security camera, fire extinguisher',
      reason: 'Till, payment and security equipment for your premises counts.',
    },
  },
  {
    id: 'machine',
    verdict: 'yes',
    accountId: 'supplies',
    assetAccountId: 'machinery',
    isAmountRequired: true,
    proof: 'purchase',
    ja: {
      title: '機械',
      terms:
        '機械、工作機械、加工機、旋盤、フライス盤、レーザー加工機、レーザーカッター、cnc、印刷機、製造機、包装機、製麺機、焙煎機、溶接機、電気窯、陶芸窯、重機、ユンボ、ショベル、バックホー、塗装機、ボール盤、裁断機械、食品加工機、精米機、充填機、工業用ミシン、プレス機、乾燥設備',
      reason: '製造や加工に使う機械は、据付費を含めた税込価格で扱いが決まります。',
    },
    en: {
      title: 'Machinery',
      terms:
        'machine, machinery, lathe, laser cutter, printing press, roaster, welder, kiln, excavator',
      reason: 'Production machinery is treated by its price with tax and installation.',
    },
  },
  {
    id: 'software',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'supplies',
    assetAccountId: 'software',
    variants: {game: 'leisureMedia', recurring: 'softwareSubscription'},
    proof: 'purchase',
    ja: {
      title: '買い切りのソフト',
      terms:
        'ソフト、ソフトウェア、ソフトウエア、永続ライセンス、永久ライセンス、cad、cadソフト、編集ソフト、プラグイン、業務システム、予約システム、管理システム、システム、システム開発、アプリ開発、業務アプリ、3dcgソフト、daw、作曲ソフト',
      reason: '仕事に使う買い切りのソフトは、税込価格で扱いが決まります。耐用年数は5年です。',
    },
    en: {
      title: 'Purchased software',
      terms: 'software, perpetual licence, perpetual license, plugin',
      reason:
        'Software that you buy outright for work is treated by its price with tax. Its useful life is five years.',
    },
  },
  {
    id: 'scrapping',
    verdict: 'yes',
    accountId: 'assetRetirementLoss',
    isVerdictFixed: true,
    proof: 'disposal',
    ja: {
      title: '固定資産の廃棄',
      terms: '除却、廃車、未償却残高、未償却、簿価、帳簿価額',
      reason:
        '償却の途中で捨てた資産は、残っている帳簿価額の事業分が経費です。一括償却資産は捨てても3年の償却を続けます。',
    },
    en: {
      title: 'Scrapping an asset',
      terms: 'scrap, scrapped, book value',
      reason:
        'When you scrap an asset, the business share of its remaining book value counts. A lump-sum asset keeps its three-year schedule.',
    },
  },
  {
    id: 'depreciation',
    verdict: 'yes',
    accountId: 'depreciation',
    variants: {home: 'ownHome'},
    proof: 'purchase',
    ja: {
      title: '減価償却費',
      terms: '減価償却費',
      reason:
        '固定資産は、その年の償却額の事業分が経費です。決算の「固定資産」で計算して記帳できます。',
    },
    en: {
      title: 'Depreciation',
      terms: 'depreciation expense',
      reason:
        'The business share of each year’s depreciation counts. Fixed assets, under Year-end, calculates and posts it.',
    },
  },
  {
    id: 'convertedAsset',
    verdict: 'asset',
    accountId: 'equipment',
    isVerdictFixed: true,
    isGeneric: true,
    proof: 'purchase',
    ja: {
      title: '私物の事業への転用',
      terms: '転用、事業用に切り替、仕事用に切り替、仕事用に回',
      reason:
        '10万円以上で買った私物を仕事に回すときは、私用期間の価値の減少を引いた額で固定資産に登録し、償却します。',
    },
    en: {
      title: 'Private property brought into the business',
      terms: 'convert to business use, converted to business use',
      reason:
        'Private property that cost ¥100,000 or more enters the asset ledger at cost less its private wear, and is then depreciated.',
    },
  },
  {
    id: 'assetSale',
    verdict: 'no',
    accountId: 'ownerContributions',
    proof: 'contract',
    ja: {
      title: '固定資産の売却',
      terms: '売却、下取り、売却損、売却益',
      reason:
        '車や機材を売った損益は、経費や売上ではなく譲渡所得です。決算の「固定資産」で売却を記録します。10万円未満のものや一括償却資産を売った代金は、原則として雑収入です。',
    },
    en: {
      title: 'Selling an asset',
      terms: 'trade-in, traded in',
      reason:
        'A gain or loss on selling a vehicle or equipment is a capital gain, not a cost or a sale. Record the sale in Fixed assets, under Year-end. An item under ¥100,000 or a lump-sum asset is normally other income instead.',
    },
  },
  {
    id: 'smartwatch',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'supplies',
    assetAccountId: 'equipment',
    variants: {trial: 'testDevice', wellbeing: 'wellbeing'},
    proof: 'exclusive',
    ja: {
      title: 'スマートウォッチ',
      terms: 'スマートウォッチ、applewatch、アップルウォッチ',
      reason: 'スマートウォッチは私用と見られやすく、仕事に欠かせないと示せる分だけが経費です。',
    },
    en: {
      title: 'Smartwatches',
      terms: 'smartwatch',
      reason:
        'A smartwatch looks private. It counts only as far as you can show that your work needs it.',
    },
  },
];
