import type {Topic} from '../topic';

export const SERVICES_TOPICS: readonly Topic[] = [
  {
    id: 'phone',
    verdict: 'partly',
    accountId: 'communication',
    variants: {bought: 'handset', overAssetThreshold: 'handset'},
    proof: 'usage',
    ja: {
      title: '電話・スマホ代',
      terms:
        'スマホ、スマホ代、スマートフォン、携帯、携帯代、携帯電話、ケータイ、電話、電話代、通話料、通信費、通信料、固定電話、ip電話、fax、ファックス、格安sim、sim、esim、データ通信、ローミング、ahamo、povo、楽天モバイル、050番号、スマホ料金、携帯料金、国際電話',
      reason: '電話やスマホの料金は、仕事で使う割合の分が経費です。仕事専用の回線なら全額です。',
    },
    en: {
      title: 'Phone bills',
      terms: 'phone, phone bill, mobile, mobile phone, cell phone, landline, data plan, roaming',
      reason: 'Phone bills count for their business share, and in full for a work-only line.',
    },
  },
  {
    id: 'internet',
    verdict: 'partly',
    accountId: 'communication',
    proof: 'usage',
    ja: {
      title: 'インターネット回線',
      terms:
        'インターネット、ネット代、ネット回線、ネット料金、光回線、回線、プロバイダ、wifi、ワイファイ、ポケットwifi、モバイルwifi、wimax、回線工事、ひかり回線、フレッツ、nuro、ホームルーター、テザリング',
      reason: 'ネット回線の料金は、仕事で使う割合の分が経費です。店や事務所の回線なら全額です。',
    },
    en: {
      title: 'Internet access',
      terms: 'internet, broadband, fibre, fiber, pocket wifi',
      reason: 'Internet access counts for its business share, and in full at a shop or office.',
    },
  },
  {
    id: 'hosting',
    verdict: 'yes',
    accountId: 'communication',
    proof: 'invoice',
    ja: {
      title: 'サーバー・ドメイン',
      terms:
        'サーバー、サーバー代、レンタルサーバー、ドメイン、ドメイン代、ホスティング、vps、aws、gcp、azure、vercel、heroku、cloudflare、ssl証明書、クラウド、api、さくらのレンタルサーバ、エックスサーバー、ロリポップ、conoha、firebase、supabase、netlify、独自ドメイン、cdn',
      reason: '仕事のサイトや開発に使うサーバー・ドメイン・クラウドの料金は経費です。',
    },
    en: {
      title: 'Hosting and domains',
      terms: 'hosting, server, domain, domain name, cloud, ssl certificate',
      reason: 'Servers, domains and cloud services for your site or development count.',
    },
  },
  {
    id: 'softwareSubscription',
    verdict: 'yes',
    accountId: 'communication',
    proof: 'invoice',
    ja: {
      title: '仕事のソフト・クラウドサービス',
      terms:
        'adobe、アドビ、creativecloud、photoshop、フォトショップ、フォトショ、illustrator、イラレ、premiere、figma、canva、クリスタ、モリサワ、microsoft365、office365、googleworkspace、slack、zoom、notion、chatwork、dropbox、github、jetbrains、saas、クラウドサービス、クラウドストレージ、オンラインストレージ、セキュリティソフト、ウイルス対策、vpn、電子契約、メール配信、shopify、会計ソフト、会計アプリ、請求書ソフト、freee、マネーフォワード、弥生、あおとじ、googleドライブ、onedrive、backlog、trello、asana、miro、kintone、salesforce、autocad、wix、studioのプラン、wordpress、予約サービス、勤怠管理、文字起こしツール、posアプリ、office、teams、googlemeet、gitlab、docker、unity、sketch、xd、aftereffects、lightroom、davinci、finalcut、dtp、校正ツール、翻訳支援ツール、trados、パスワード管理、1password、misoca、ウイルスバスター、ノートン、ペライチ、エアレジ、予約アプリ、名刺管理、経費精算、クラウド会計、クラウドサイン',
      reason: '仕事に使うソフトやクラウドサービスの月額・年額の料金は経費です。',
    },
    en: {
      title: 'Software subscriptions',
      terms:
        'creative cloud, software subscription, cloud storage, antivirus, accounting software, accounting app, aotoji',
      reason: 'Monthly or yearly fees for software and cloud services that you use for work count.',
    },
  },
  {
    id: 'aiService',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'communication',
    proof: 'invoice',
    ja: {
      title: 'AI・オンラインツール',
      terms:
        'chatgpt、claude、gemini、copilot、cursor、midjourney、deepl、生成ai、aiツール、icloud、googleone、evernote、openai、anthropic、perplexity、画像生成、ai',
      reason:
        '仕事に使うAIやオンラインツールの料金は経費です。私用にも使うなら、その分を除きます。',
    },
    en: {
      title: 'AI and online tools',
      terms: 'ai tool, ai subscription',
      reason: 'AI and online tools that you use for work count. Leave out any private use.',
    },
  },
  {
    id: 'developerProgram',
    verdict: 'yes',
    accountId: 'fees',
    proof: 'invoice',
    ja: {
      title: '開発者登録・出店の月額',
      terms:
        'appledeveloper、developerprogram、デベロッパー登録、開発者登録、デベロッパープログラム、開発者アカウント、出品料、大口出品、有料会員',
      reason: 'アプリや商品を公開・出品するための登録料は経費です。',
    },
    en: {
      title: 'Developer and seller accounts',
      terms: 'developer account, developer program, seller account, listing fee',
      reason: 'Fees for publishing apps or listing goods count.',
    },
  },
  {
    id: 'shoppingMembership',
    verdict: 'partly',
    accountId: 'fees',
    proof: 'usage',
    ja: {
      title: '通販・量販店の会員費',
      terms: 'amazonプライム、アマゾンプライム、プライム会員、コストコ、アマプラ',
      reason: '私用の買い物や動画にも使える会員費は、仕事の買い物に使う割合の分だけが経費です。',
    },
    en: {
      title: 'Shopping memberships',
      terms: 'amazon prime, costco',
      reason:
        'A membership that also serves private shopping or video counts only for its business share.',
    },
  },
  {
    id: 'advertising',
    verdict: 'yes',
    accountId: 'advertising',
    proof: 'invoice',
    ja: {
      title: '広告',
      terms:
        '広告、広告費、広告代、広告料、宣伝費、web広告、ネット広告、sns広告、リスティング、インスタ広告、google広告、掲載料、ホットペッパー、食べログ、ぐるなび、プレスリリース、seo、meo、ポスティング、折込、折り込み、インフルエンサー、line公式、求人広告、求人、宣伝、集客費、facebook広告、youtube広告、バナー、タウン誌、フリーペーパー、アフィリエイト報酬、広告出稿、ads、ppc、新聞広告、看板広告、ラジオcm、pr費、クーポンサイト',
      reason: 'お客さまや働く人を集めるための広告費は経費です。',
    },
    en: {
      title: 'Advertising',
      terms:
        'advertising, advertisement, advert, ad, ads, marketing, press release, influencer, job posting',
      reason: 'Advertising for customers or staff counts.',
    },
  },
  {
    id: 'printedPromotion',
    verdict: 'yes',
    accountId: 'advertising',
    proof: 'receipt',
    ja: {
      title: '名刺・チラシ',
      terms:
        '名刺、チラシ、ちらし、フライヤー、パンフレット、リーフレット、カタログ、ポスター、ショップカード、ポイントカード、ダイレクトメール、dm、ポートフォリオ、作品集、のぼり、のれん、ステッカー、pop、印刷代、印刷費、会社案内、メニューチラシ、スタンプカード、案内はがき、横断幕、タペストリー、ラクスル、プリントパック',
      reason: '事業を知ってもらうための印刷物は広告宣伝費です。',
    },
    en: {
      title: 'Cards and flyers',
      terms:
        'business card, flyer, leaflet, brochure, catalogue, poster, portfolio, banner, sticker, printing',
      reason: 'Printed matter that promotes your business is advertising.',
    },
  },
  {
    id: 'greetingCards',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'communication',
    proof: 'recipient',
    ja: {
      title: '年賀状・挨拶状',
      terms: '年賀状、年賀はがき、暑中見舞い、挨拶状、お礼状、案内状',
      reason: '取引先やお客さまに送る挨拶状は経費です。親戚や友人あての分は入りません。',
    },
    en: {
      title: 'Greeting cards',
      terms: 'new year card, greeting card, thank-you card',
      reason: 'Cards to clients and customers count. Those to relatives and friends do not.',
    },
  },
  {
    id: 'website',
    verdict: 'yes',
    accountId: 'advertising',
    variants: {
      siteWithoutFunctions: 'promotionalSite',
      siteFunctions: 'software',
      beforeOpening: 'promotionalSite',
      overAssetThreshold: 'costlySite',
    },
    proof: 'invoice',
    ja: {
      title: 'ホームページの制作',
      terms:
        'ホームページ、hp、webサイト、ウェブサイト、サイト制作、ポートフォリオサイト、ランディングページ、lp、ecサイト、通販サイト、自社サイト',
      reason:
        '自分の事業を紹介するサイトの制作費は広告宣伝費です。予約や通販の機能に10万円以上かけた部分は、ソフトウェアとして資産にします。',
    },
    en: {
      title: 'Websites',
      terms: 'website, web site, homepage, landing page, online shop',
      reason:
        'A site that presents your business is advertising. Booking or shop functions costing ¥100,000 or more are a software asset.',
    },
  },
  {
    id: 'signboard',
    verdict: 'yes',
    accountId: 'advertising',
    assetAccountId: 'equipment',
    proof: 'purchase',
    ja: {
      title: '看板',
      terms: '看板、立て看板、電飾看板、ネオンサイン、デジタルサイネージ、表札',
      reason:
        '店や事務所の看板は経費です。資産になる場合、置き看板やネオンサインは3年で償却します。',
    },
    en: {
      title: 'Signboards',
      terms: 'signboard, sign, signage, neon sign',
      reason:
        'A sign for your premises counts. As an asset, a standing or neon sign is depreciated over three years.',
    },
  },
  {
    id: 'giveaway',
    verdict: 'yes',
    accountId: 'advertising',
    proof: 'receipt',
    ja: {
      title: 'ノベルティ・景品',
      terms: 'ノベルティ、粗品、景品、販促品、販促グッズ、記念品、来店特典、プレゼント企画、名入れ',
      reason: '多くのお客さまに配る粗品や景品は広告宣伝費です。',
    },
    en: {
      title: 'Giveaways',
      terms: 'giveaway, novelty, promotional item, prize',
      reason: 'Small gifts and prizes for customers at large are advertising.',
    },
  },
  {
    id: 'exhibiting',
    verdict: 'yes',
    accountId: 'advertising',
    proof: 'event',
    ja: {
      title: '展示会・イベントの出展',
      terms:
        '出展、出展料、出展費、出店料、出店費、ブース代、ブース、個展、マルシェ、コミケ、即売会、デザフェス、サークル参加費、応募料、エントリー料',
      reason: '商品や作品を見せたり売ったりするための出展料は経費です。',
    },
    en: {
      title: 'Exhibiting',
      terms:
        'exhibition booth, booth fee, exhibitor fee, stall fee, stall, market stall, competition entry',
      reason: 'Fees for showing or selling your work at an event count.',
    },
  },
  {
    id: 'sponsorship',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'advertising',
    variants: {branded: 'advertising'},
    proof: 'event',
    ja: {
      title: '協賛金',
      terms: '協賛、協賛金、スポンサー料、スポンサー',
      reason:
        '屋号が掲示されるなど、宣伝になると示せる協賛金は経費です。見返りのないものは寄付と同じで入りません。',
    },
    en: {
      title: 'Sponsorship',
      terms: 'sponsorship, sponsor',
      reason:
        'Sponsorship counts if it shows your trade name or otherwise advertises. With nothing in return it is a donation.',
    },
  },
  {
    id: 'books',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'publications',
    proof: 'title',
    ja: {
      title: '本・雑誌',
      terms:
        '本、書籍、書籍代、図書、雑誌、電子書籍、kindle、ビジネス書、参考書、テキスト、辞書、辞典、図鑑、写真集、画集、地図、書店、オーディオブック、audible、有料記事、有料note、メルマガ、実用書、入門書、解説書、レシピ本、ファッション誌、白書、料理本、kindleunlimited、読み放題、古本、新書、単行本、教則本、ムック、洋書、和書、図録、四季報、攻略本、年鑑、事典、文庫、週刊誌、月刊誌、文献',
      reason:
        '仕事の調べものや、店に置くための本・雑誌は新聞図書費です。楽しみで読むものは入りません。',
    },
    en: {
      title: 'Books and magazines',
      terms: 'book, magazine, ebook, e-book, textbook, dictionary, audiobook, newsletter',
      reason:
        'Books and magazines for your work or your waiting area count. Leisure reading does not.',
    },
  },
  {
    id: 'reference',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'publications',
    isGeneric: true,
    proof: 'title',
    ja: {
      title: '資料代（一般的なルール）',
      terms: '資料、資料代、参考資料',
      reason: '仕事の調べものに使う資料は新聞図書費です。',
    },
    en: {
      title: 'Reference material (general rule)',
      terms: 'reference material',
      reason: 'Material that you consult for your work counts.',
    },
  },
  {
    id: 'tradePublications',
    verdict: 'yes',
    accountId: 'publications',
    proof: 'title',
    ja: {
      title: '専門書・業界紙',
      terms:
        '専門書、技術書、専門誌、業界紙、業界誌、業界新聞、論文、学会誌、参考文献、デザイン書、法令集、データベース、専門雑誌、業界レポート、市場調査レポート、オライリー、判例集、医学書、法律書、実務書、技術同人誌',
      reason: '仕事の分野の専門書や業界紙は新聞図書費です。',
    },
    en: {
      title: 'Trade publications',
      terms:
        'technical book, trade journal, trade magazine, reference book, academic paper, journal',
      reason: 'Books and journals in your field count.',
    },
  },
  {
    id: 'newspaper',
    verdict: 'depends',
    followUp: 'workUse',
    accountId: 'publications',
    proof: 'title',
    ja: {
      title: '新聞',
      terms: '新聞、新聞代、日経、日経新聞、日経電子版、朝刊、newspicks',
      reason: '店に置く新聞や、仕事に欠かせない新聞は経費です。家庭で読む一般紙は生活費です。',
    },
    en: {
      title: 'Newspapers',
      terms: 'newspaper, nikkei',
      reason:
        'A paper for your shop, or one that your work requires, counts. A general paper read at home is a living cost.',
    },
  },
  {
    id: 'leisureMedia',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'publications',
    variants: {guests: 'books', wellbeing: 'hobby'},
    proof: 'research',
    ja: {
      title: '漫画・映画・ゲーム・公演',
      terms:
        '漫画、マンガ、まんが、コミック、小説、映画、映画代、dvd、ブルーレイ、cd、アニメ、ゲーム、ゲームソフト、ゲーム代、ライブ、コンサート、観劇、演劇、ミュージカル、美術館、博物館、展覧会、美術展、フィギュア、おもちゃ、舞台鑑賞、観た舞台、落語、歌舞伎、フェス、ラノベ、絵本、画廊、写真展、steam、水族館、動物園、プラネタリウム',
      reason: '娯楽にもなるものは、特定の仕事の資料や題材だと示せる場合だけ経費になります。',
    },
    en: {
      title: 'Comics, films, games and shows',
      terms:
        'manga, comic, novel, movie, film, cinema, anime, game, video game, concert, theatre, theater, museum, art exhibition, toy',
      reason:
        'Something that also entertains counts only if you can show that it was material for a particular job.',
    },
  },
  {
    id: 'streaming',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'communication',
    variants: {premises: 'royalty'},
    proof: 'research',
    ja: {
      title: '動画・音楽の配信サービス',
      terms:
        'netflix、ネットフリックス、ネトフリ、spotify、スポティファイ、applemusic、youtubepremium、youtubeプレミアム、hulu、unext、dazn、ディズニープラス、動画配信サービス、音楽配信、音楽サブスク、動画サブスク',
      reason:
        '配信サービスは、ふつうは娯楽費です。批評や制作の資料として使うと示せる分だけが経費になります。',
    },
    en: {
      title: 'Streaming services',
      terms: 'streaming service, streaming, apple music, youtube premium',
      reason:
        'Streaming is normally leisure. Only use that you can show for reviews or production research counts.',
    },
  },
  {
    id: 'seminar',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'training',
    variants: {staff: 'staffTraining'},
    proof: 'event',
    ja: {
      title: 'セミナー・講座',
      terms:
        'セミナー、講座、オンライン講座、研修、研修費、講習、講習会、勉強会、ワークショップ、ウェビナー、講演会、受講料、受講、スクール、udemy、通信講座、eラーニング、動画教材、セミナー代、講習費、養成講座、技術講習、プログラミングスクール、講義、合宿、メンター、メンタリング、研究会、セミナー参加費、通信教育',
      reason:
        'いまの仕事に直接必要な知識や技術を学ぶ費用は研修費です。教養や、別の仕事を始めるための勉強は入りません。',
    },
    en: {
      title: 'Seminars and courses',
      terms: 'seminar, course, online course, training, workshop, webinar, lecture, bootcamp',
      reason:
        'Learning that your present work directly needs is training. General education or study for a new career is not.',
    },
  },
  {
    id: 'conference',
    verdict: 'yes',
    accountId: 'training',
    proof: 'event',
    ja: {
      title: 'カンファレンス・展示会の参加',
      terms: 'カンファレンス、学会、技術イベント、展示会、見本市、シンポジウム',
      reason: '仕事の分野のカンファレンスや展示会の参加費は経費です。',
    },
    en: {
      title: 'Conferences and trade fairs',
      terms: 'conference, trade show, trade fair, symposium, expo',
      reason: 'Attending a conference or fair in your field counts.',
    },
  },
  {
    id: 'requiredTraining',
    verdict: 'yes',
    accountId: 'training',
    isDecisive: true,
    proof: 'event',
    ja: {
      title: '仕事に必須の講習',
      terms:
        '技能講習、特別教育、安全講習、安全衛生教育、職長教育、玉掛け、食品衛生責任者、防火管理者、更新講習、法定講習、管理美容師、資格更新、資格の更新',
      reason: 'いまの仕事を続けるのに必要な講習や資格の更新は経費です。',
    },
    en: {
      title: 'Compulsory training',
      terms: 'safety training, food hygiene course, licence renewal course, certification renewal',
      reason: 'Training and renewals that your present work requires count.',
    },
  },
  {
    id: 'qualification',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'training',
    isDecisive: true,
    variants: {staff: 'staffTraining', vehicle: 'drivingLicence'},
    proof: 'event',
    ja: {
      title: '資格の取得',
      terms: '資格、資格取得、資格試験、受験料、検定、試験、認定試験、簿記、toeic、宅建、免許',
      reason:
        'いまの仕事に直接必要だと示せる資格の費用は経費です。新しい職業に就くための資格や、独占業務の国家資格は入りません。',
    },
    en: {
      title: 'Qualifications',
      terms: 'qualification, certification, certificate exam, exam, exam fee',
      reason:
        'A qualification counts if you can show that your present work needs it. One that opens a new or licensed profession does not.',
    },
  },
  {
    id: 'languageLessons',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'training',
    isDecisive: true,
    variants: {staff: 'staffTraining'},
    proof: 'event',
    ja: {
      title: '語学・コーチング',
      terms:
        '英会話、英会話教室、英会話スクール、オンライン英会話、語学、英語学習、中国語、韓国語、留学、コーチング、オンラインサロン、自己啓発、自己啓発セミナー、情報商材、ボイトレ、ボイストレーニング、レッスン代、レッスン料、ダンスレッスン、レッスンを受け、レッスンに通、教室に通、稽古代',
      reason:
        '自分を高めるための学びは私用と見られやすく、いまの仕事に直接必要だと示せる場合だけ経費になります。',
    },
    en: {
      title: 'Languages and coaching',
      terms:
        'english lesson, japanese lesson, language lesson, language school, language class, coaching, online community, self-help',
      reason:
        'Self-improvement looks private. It counts only if you can show that your present work directly needs it.',
    },
  },
  {
    id: 'dues',
    verdict: 'yes',
    accountId: 'membershipDues',
    proof: 'receipt',
    ja: {
      title: '業界団体の会費',
      terms:
        '商工会、商工会議所、青色申告会、同業者組合、組合、組合費、協会、業界団体、同業者団体、職能団体、商店会、商店街、振興組合、学会費、弁護士会、税理士会、行政書士会、農協、フリーランス協会、賦課金、水利費、法人会、税務協会、美容組合、建設組合、土建組合、協会費、工業会、連盟、商店街費、司法書士会、建築士会、医師会',
      reason: '仕事に関係する団体の会費は経費です。通常の会費に消費税はかかりません。',
    },
    en: {
      title: 'Trade association dues',
      terms:
        'chamber of commerce, trade association, association, union dues, professional body, guild',
      reason:
        'Dues to a body related to your trade count. Ordinary dues are outside consumption tax.',
    },
  },
  {
    id: 'bankFee',
    verdict: 'yes',
    isAlsoBoughtPrivately: true,
    accountId: 'fees',
    proof: 'statement',
    ja: {
      title: '振込手数料',
      terms:
        '振込手数料、振り込み手数料、送金手数料、atm手数料、銀行手数料、両替手数料、為替手数料、口座維持手数料、引き出し手数料、代引き手数料、ネットバンキング、ファクタリング、振込料、振込み手数料、組戻手数料、時間外手数料、海外送金、融資手数料、融資の手数料、融資の事務手数料、繰上返済手数料、繰り上げ返済手数料、残高証明、小切手帳、為替差損',
      reason:
        '仕事の支払いや入金にかかる手数料は経費です。入金から引かれたときは、売上を総額で記帳して手数料を分けます。',
    },
    en: {
      title: 'Bank fees',
      terms: 'bank fee, transfer fee, bank charge, wire fee, atm fee, remittance fee',
      reason:
        'Fees on business payments count. If one is taken from a deposit, book the gross sale and the fee apart.',
    },
  },
  {
    id: 'platformFee',
    verdict: 'yes',
    accountId: 'fees',
    proof: 'statement',
    ja: {
      title: '決済・販売の手数料',
      terms:
        '決済手数料、カード手数料、加盟店手数料、販売手数料、システム手数料、システム利用料、プラットフォーム手数料、委託販売手数料、紹介料、紹介手数料、エージェント手数料、stripe、paypal、square、クラウドソーシングの手数料、振込申請手数料、fba手数料、仲介サイトの手数料、出品手数料、成約手数料、サービス手数料、デリバリー手数料、予約サイト手数料、paypayの手数料、minne、creema、airペイ、エアペイ、マージン、エージェント料',
      reason:
        '決済会社や販売サイトの手数料は経費です。売上は、手数料を引かれる前の金額で記帳します。',
    },
    en: {
      title: 'Payment and platform fees',
      terms:
        'payment fee, processing fee, platform fee, commission, referral fee, marketplace fee, merchant fee',
      reason:
        'Fees charged by payment and sales platforms count. Book sales before the fee is taken off.',
    },
  },
  {
    id: 'cardFee',
    verdict: 'partly',
    accountId: 'fees',
    proof: 'statement',
    ja: {
      title: 'クレジットカードの年会費',
      terms: 'カード年会費、カードの年会費、クレカの年会費、クレカ年会費',
      reason:
        'カードの年会費は、仕事の支払いに使う割合の分が経費です。事業専用のカードなら全額です。',
    },
    en: {
      title: 'Credit card annual fee',
      terms: 'card annual fee, annual card fee, credit card fee, credit card annual fee',
      reason:
        'A card’s annual fee counts for its business share, and in full for a business-only card.',
    },
  },
  {
    id: 'accountant',
    verdict: 'yes',
    accountId: 'fees',
    proof: 'invoice',
    ja: {
      title: '税理士への報酬',
      terms:
        '税理士、税理士報酬、会計士、顧問料、記帳代行、決算料、申告代行、社労士、社会保険労務士、申告料、記帳料、税務相談、記帳指導',
      reason: '事業の記帳・申告・労務を頼んだ報酬は経費です。相続など個人の相談の分は入りません。',
    },
    en: {
      title: 'Accountant’s fees',
      terms: 'accountant, tax accountant, bookkeeper, tax advisor, bookkeeping service',
      reason:
        'Fees for your business’s books, return or payroll count. Advice on private matters such as inheritance does not.',
    },
  },
  {
    id: 'lawyer',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'fees',
    proof: 'invoice',
    ja: {
      title: '弁護士・専門家への報酬',
      terms:
        '弁護士、弁護士費用、司法書士、行政書士、弁理士、中小企業診断士、コンサル料、コンサルティング、コンサルタント、相談料、訴訟費用、着手金、リーガルチェック、顧問弁護士、登記費用、公証人、調停費用、コンサル代、コンサル費、コンサルを受け',
      reason: '契約・許認可・代金の回収など、事業のことで頼んだ報酬は経費です。',
    },
    en: {
      title: 'Legal and consulting fees',
      terms: 'lawyer, attorney, legal fee, solicitor, scrivener, consultant, consulting',
      reason: 'Fees for business matters, such as contracts, permits or collecting debts, count.',
    },
  },
  {
    id: 'trademark',
    verdict: 'yes',
    accountId: 'fees',
    proof: 'invoice',
    ja: {
      title: '商標・特許の出願',
      terms: '商標、商標登録、特許、意匠登録、出願、特許年金',
      reason:
        '事業の商標や特許の出願・登録の費用は経費にできます。権利を10万円以上で買い取った場合は資産です。',
    },
    en: {
      title: 'Trademarks and patents',
      terms: 'trademark, patent',
      reason:
        'Filing and registering a business trademark or patent may be expensed. Rights bought for ¥100,000 or more are an asset.',
    },
  },
  {
    id: 'liabilityInsurance',
    verdict: 'yes',
    accountId: 'insurance',
    proof: 'policy',
    ja: {
      title: '事業の損害保険',
      terms:
        '賠償責任保険、賠償保険、損害賠償保険、pl保険、工事保険、貨物保険、運送保険、動産保険、機材保険、サイバー保険、事業保険、農業共済、収入保険、賠責、施設賠償、請負賠償、業務災害保険、情報漏洩保険、店舗休業保険、ドローン保険',
      reason: '仕事の事故や、商品・機材の損害に備える保険料は経費です。',
    },
    en: {
      title: 'Business insurance',
      terms:
        'liability insurance, indemnity insurance, business insurance, cargo insurance, equipment insurance',
      reason: 'Insurance against work accidents or damage to goods and equipment counts.',
    },
  },
  {
    id: 'lease',
    verdict: 'yes',
    accountId: 'leases',
    variants: {vehicle: 'vehicleLease'},
    proof: 'contract',
    ja: {
      title: 'リース',
      terms: 'リース、リース料、リース代',
      reason:
        '仕事に使う機器のリース料は経費です。最後に自分のものになる契約は、購入と同じ扱いです。',
    },
    en: {
      title: 'Leases',
      terms: 'lease, leasing, leased',
      reason:
        'Lease payments on work equipment count. A lease that ends in ownership is treated as a purchase.',
    },
  },
  {
    id: 'equipmentHire',
    verdict: 'depends',
    followUp: 'purpose',
    accountId: 'leases',
    variants: {familyPayee: 'familyRent', vehicle: 'carHire'},
    proof: 'receipt',
    ja: {
      title: '機材のレンタル',
      terms: 'レンタル、レンタル料、レンタル代、機材レンタル、足場代、足場、重機レンタル',
      reason: '仕事のために借りた機材や道具の料金は経費です。',
    },
    en: {
      title: 'Equipment hire',
      terms: 'equipment rental, equipment hire, rented, renting, rental, scaffolding',
      reason: 'Equipment hired for a job counts.',
    },
  },
  {
    id: 'damages',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'miscellaneous',
    proof: 'contract',
    ja: {
      title: '損害賠償・弁償',
      terms: '損害賠償、賠償金、弁償、示談金、慰謝料、和解金',
      reason:
        '仕事中の事故の賠償金は、わざとでも重い過失でもない場合に経費になります。保険で補われた分は除きます。',
    },
    en: {
      title: 'Damages',
      terms: 'damages, compensation, settlement',
      reason:
        'Damages for a work accident count unless it was deliberate or grossly negligent. Leave out what insurance paid.',
    },
  },
  {
    id: 'theft',
    verdict: 'depends',
    followUp: 'evidence',
    accountId: 'miscellaneous',
    proof: 'disposal',
    ja: {
      title: '盗難・災害の損失',
      terms: '盗難、盗まれ、空き巣、災害、被災、浸水、現金過不足、紛失した現金、持ち逃げ',
      reason:
        '事業のお金や資産の損失は、事業のものだと示せれば経費になります。私物の被害は、確定申告の雑損控除で扱います。',
    },
    en: {
      title: 'Theft and disaster losses',
      terms: 'theft, stolen, flood damage, cash shortage',
      reason:
        'A loss counts if you can show that the money or asset was the business’s. Private losses belong to the casualty deduction.',
    },
  },
  {
    id: 'costlySite',
    verdict: 'depends',
    followUp: 'siteFunctions',
    accountId: 'advertising',
    proof: 'works',
    ja: {
      title: '高額なホームページの制作',
      terms: '',
      reason:
        '事業の紹介が中心のサイトは、高額でも広告宣伝費です。予約・通販・会員管理などの機能に10万円以上かけた部分は、ソフトウェアとして5年で償却します。',
    },
    en: {
      title: 'Costly websites',
      terms: '',
      reason:
        'A site that mainly presents your business is advertising at any price. Booking, shop or member functions costing ¥100,000 or more are software, written off over five years.',
    },
  },
  {
    id: 'promotionalSite',
    verdict: 'yes',
    accountId: 'advertising',
    proof: 'invoice',
    ja: {
      title: '紹介サイト・ロゴ・宣材',
      terms: 'ロゴ、pr動画、宣材写真、宣材、プロフィール写真',
      reason: '自分の事業を紹介するサイト・ロゴ・写真の制作費は広告宣伝費です。',
    },
    en: {
      title: 'Promotional sites, logos and photos',
      terms: 'logo, promotional video, headshot',
      reason: 'A site, logo or photo that presents your business is advertising.',
    },
  },
];
