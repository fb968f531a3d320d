const RELATIVE =
  '(?:家族|妻|(?<![丈工])夫|嫁|旦那|主人|奥さん|配偶者|子ども|子供|こども|息子|娘|孫|両親|親戚|親族|身内|親|[父母]親?|兄弟|兄|姉|弟|妹|[甥姪](?:っ子)?|いとこ|[叔伯][父母]|お[じば]あ?い?ちゃん|[長次][男女]|(?:うち|上|下)の子|赤ちゃん|家内|婚約者|恋人|彼女|彼氏)(?:たち|達)?';
const ENGLISH_RELATIVE =
  '(?:family|wife|husband|spouse|kids?|child|children|son|daughter|parents?|mother|father|mom|mum|dad|brother|sister|relatives?|cousins?|aunt|uncle|nieces?|nephews?|grand(?:ma|pa|mother|father|parents?|kids?|children|son|daughter)|in-laws|toddler|fianc[eé]e?|girlfriend|boyfriend)';
const STAFF = '(?:従業員|スタッフ|(?<!会)社員|バイト|(?<![アデ])パート(?!ナ))';
const DWELLING = '(?:アパート|ワンルーム|(?:賃貸)?マンション(?:の[一1]室)?)';
const NOT_LIVING_THERE = '住んで[はも]?(?:い?ない|い?ません|おら)';
const IMPROVEMENT =
  '新設|増設|増築|グレードアップ|用途変更|性能を(?:上げ|高め)|高性能|改良|改造|全面|[良よ]くし|最新式';
/** Anchors a pattern to a question that is not about work for a client. */
const NOT_FOR_CLIENT = '^(?!.*(?:案件|クライアント|受注|受託|納品)).*';
/** Matches where the person just named is a supplier, not someone whom the spending benefits. */
const AS_SUPPLIER = '[^。]{0,20}(?:手伝|頼|依頼|外注|発注|お願い|てもら|紹介|から|譲)';
/** Excludes relatives of a business contact. */
const NOT_A_CONTACTS =
  '(?<!(?:先|客様|さん|さま|社長|担当者|クライアント|従業員|スタッフ|生徒)の[ごお]?.?)';

/**
 * Phrases whose words would otherwise be read as the opposite fact. Each is removed from the text
 * once it is read, in this order.
 */
export const OVERRIDING_PATTERNS = {
  notForWork: [
    /(?:仕事|事業|業務)(?:と|に|で)?は?(?:まったく|全く|一切|特に|直接|ほとんど|ほぼ)?(?:無関係|関係[のがは]?(?:な|無|あり?ませ)|使わ[なず]|使いませ|使ってい?(?:な|ませ)|用では(?:な|あり))/,
    /(?:仕事|事業|業務|副業)用?(?:じゃ|では)(?:な[いく](?!と)|ありません)/,
    // A cost of the asker's employment is not a cost of their business.
    /(?:勤め先|勤務先|本業の会社|(?:パート|バイト)先)(?:の会社)?(?:で[使着履]|[へに]の?通|の(?:飲み会|同僚|上司|制服))|\b(?:for|to|at) my (?:day job|employer)\b/,
    /(?:住む|住んでい?る)だけ|(?:家|自宅)では仕事[はを]?し(?:てい?)?(?:ない|ません)|(?:私用|プライベート|趣味|生活)(?:専用|(?:で|に)?(?:しか|だけ(?!で(?:は)?なく|じゃ)|のみ))/,
    new RegExp(`${RELATIVE}の?(?:分|旅費|航空券|宿泊|交通費)`),
    /\b(?:not|never|n't|nothing|unrelated)(?: \w+){0,3} (?:for|to|with) (?:my |the )?(?:work|business|job)\b|\bnot work.related/,
  ],
  exclusive: [
    /(?:私用|私的|プライベート|私生活|普段|ふだん|日常|個人的)(?:使い|利用)?[でにと]?は?(?:まったく|全く|一切)?(?:(?:使|着|履|乗|でき|し)[^、。]{0,4}?)?(?:ない|ません|なし|ず)/,
    /\b(?:no|not|never|n't)(?: \w+){0,3} (?:private|personal)(?:ly)?\b/,
  ],
  /** Private property brought into the business. Its earlier use no longer matters. */
  converted: [
    /(?:私用|私物|プライベート|個人|趣味|自宅|家|会社員|開業前から|以前から|前から)(?=.*(?:転用|(?:仕事|事業|業務|配達|営業)用?(?:で|に|として)(?:も?使い始|使うこと|回[しす]|切り替)))/,
    /転用/,
    /\bconvert\w* (?:\w+ ){0,4}to business use/,
  ],
  /** Read only to be removed: the proposed account, when, how or by whom something was paid, and work done in passing say nothing of its purpose. */
  irrelevant: [
    /(?:仕事|作業|打ち合わせ)(?:(?=帰り|終わり)|の(?=合間)|の後|のあと|の前|の休憩|が終わ)|個人事業主?|(?:自宅|住まい|家)(?:とは?別|以外)/,
    /(?:事業|仕事|店|個人|プライベート|私用|家族|妻|夫)(?:用|名義)?の?(?:口座|通帳|[a-zァ-ー]{0,6}カード|クレカ|suica|paypay|アカウント|財布|お金|現金)(?:で|から)/,
    /ビジネス(?=ホテル|クラス)|編集(?=ソフト)|(?:仕事|事業|店)[はをに]は?(?:手伝|関わ|かかわ)ってい?(?:な|ませ)|仕事の(?:話|メール|電話|連絡)も/,
    /\bbusiness(?= (?:hotel|class))|\bprivate(?= (?:lesson|tutor|student))|\b(?:a couple of|a few|a bit of|some) work (?:e-?mails?|calls?|talk)\b/,
    /(?:従業員|スタッフ|社員)[はがのも]?(?:い(?:ない|ません)|おらず|なし|ゼロ|雇って(?:い?な|い?ませ|おら))/,
    /会議費|接待(?:交際)?費|(?:広告)?宣伝費|事業主[貸借]|(?:取材|資料|研究)[費代](?=[にで]|として)/,
    new RegExp(`${DWELLING}(?=.*${NOT_LIVING_THERE})|${NOT_LIVING_THERE}`),
    new RegExp(`(?<=(?:用に|として|別に)借り(?:た|てい?る))${DWELLING}`),
    /(?:一人|ひとり|1人)(?:親方|で(?:事業|経営|営業|やって|営んで))/,
    /\b(?:after|before) work\b|\b(?:with|from|on) (?:my|the) (?:business|personal|private) (?:credit )?(?:card|account)\b|\bno (?:employees|staff)\b/,
  ],
};

/** What the spending is for, and for whom. A later statement replaces all earlier ones. */
export const PURPOSE_PATTERNS = {
  /** Set only by a reply chip. */
  confirmed: [],
  /** Any business activity. */
  business: [
    /仕事|業務|事業|副業|商売|ビジネス|事務|注文|購入者|売れた|図面|帳簿|領収書の|案件|納品|受注|常駐|営業|集客|宣伝|取材|撮影|ロケ|収録|制作|製作|開発|執筆|編集|配信|施術|施工|工事[でに]|作業|商品|作品|販売|出荷|出品|出店|出展|仕入|請求書|見積|(?<!(?:ホーム|宅|家|ローン)の)契約書|屋号|本業|専門(?:書|分野)|原稿|売上|報酬|入金|引かれ|業界|実務|技術|スキル|(?:セミナー|研修|勉強会|展示会)(?:に行|への|まで|会場)|(?:確定|青色)申告|経理|税務|融資|(?:レッスン|授業)で|指導|教え(?:る|て[いまる])|演奏|メニュー|デザイン|プログラミング|マーケティング|開業|(?:在宅|テレ|リモート|デスク)ワーク|教室の|在庫|せどり|動画の|フリーランス[のにへ]/,
    /\b(?:work|working|business|job|project|gig|shoot|professional|invoices?|contracts?|orders|buyers?|freelanc\w+|bookkeeping|coding|editing)\b/,
  ],
  /** The asker names their trade, which is weaker evidence than an activity. */
  trade: [
    /経営|営んで|運営|屋(?:です|。|をや)|デザイナー|エンジニア|プログラマ|ライター|編集者です|カメラマン|フォトグラファー|イラストレーター|クリエイター|youtuber|ユーチューバー|コンサル|講師|インストラクター|トレーナー|美容師|理容師|ネイリスト|整体師|大工|職人|ドライバー|配達員|農家|作家|小説家|接客業|漫画家|翻訳|通訳|作曲|ミュージシャン|ナレーター|[一-鿿]業(?:です|を|で)|[師士優](?:です|をして|をやって)/,
    /\b(?:i run|i teach|designer|engineer|developer|programmer|writer|photographer|illustrator|videographer|teacher|instructor|builder|carpenter|driver|farmer|translator)\b/,
  ],
  /** The asker runs a shop, which needs the same goods as a household. */
  shopkeeper: [
    /(?:店|(?<!部)屋|サロン|カフェ|バー|食堂|教室|[体療骨]院|美容[室院]|民宿)(?:を?(?:経営|運営|営ん)|を(?:やって|して)|です|主です)/,
    /\bi (?:run|own) an? (?:\w+ )?(?:shop|store|salon|caf[eé]|restaurant|bar|bakery)/,
  ],
  /** The item itself is used in the work. */
  workUse: [
    /(?:仕事|業務|事業|作業|制作|製作|開発|撮影|収録|配信|編集|施術|工事|配達|営業|接客|調理|製造|栽培|収穫|出荷|レッスン|授業|指導|検証|現場|イベント|出店|案件|作り|づくり)(?:で|に|のために?|上)(?:だけ|のみ)?(?:使|必要|利用|用い|欠かせ|買|購入|導入|契約|加入|入っ|登録)|の小道具[にと]/,
    /(?:仕事|業務|事業|工事|現場)[^、。]{0,8}に備え|(?:売上|報酬)から(?:差し)?引かれ/,
    /\b(?:for|in|at) (?:my |the |a |our )?(?:work|business|job|shoots?|filming|editing|lessons?|class(?:es)?|deliveries)\b|\bfor (?:\w+ ){1,2}(?:work|business)\b/,
  ],
  /** Kept for the work, as in 仕事用. */
  dedicated: [
    /(?:仕事|業務|事業|ビジネス|作業|制作|開発|撮影|収録|配信|編集|施術|工事|配達|配送|営業|接客|農業|出荷|レッスン|検証|テスト|現場)用|社用|軽トラ|軽バン|軽貨物|トラック|ダンプ|トラクター|農機|重機|キッチンカー|営業車|[黒緑]ナンバー|個人タクシー|ビジネスカード/,
    /\b(?:work|business|delivery|company) (?:phone|line|van|car|truck|vehicle|laptop|computer|credit card)\b/,
  ],
  exclusive: [
    /(?:仕事|業務|事業|作業|撮影|配信|配達|配送|営業|店|店舗|現場|レッスン)(?:専用|(?:で|に|のとき|の時)?(?:だけ|のみ|しか))|100%(?:仕事|事業)|(?:仕事|事業)[^、。]{0,4}100%/,
    /\b(?:only|solely|exclusively|purely) (?:\w+ ){0,2}for (?:my )?(?:work|business)|\b(?:work|business).only\b|\bdedicated\b/,
  ],
  mixed: [
    /兼用|共用|併用|両方|半々|ごちゃ[ま混]ぜ|まざって|按分|公私|(?:私用|プライベート)と(?:一緒|同じ)|ついでに|兼ねて(?:観光|旅行|帰省)|(?:観光|旅行|帰省|趣味|実益)[をも]兼ね/,
    /(?:仕事|事業|業務|私用|私的|プライベート|趣味|普段|ふだん|家族|家庭|個人|自宅|家|家のこと|遊び|買い物|送迎|営業|配達)(?:使い|用)?(?:でも|にも|も)[^、。]{0,8}(?:使|乗|着|履|見|読|利用|行)/,
    /[にで]も[^、。]{1,12}[にで]も(?:使|乗|着)/,
    /(?:仕事|事業)と(?:家族|家庭|私用|プライベート|趣味|生活)|(?:私用|プライベート|趣味|生活)と(?:仕事|事業)|出張[^。]*(?:観光|帰省|延泊)/,
    /(?:自家用車|マイカー|(?:個人|私物|私用)の(?:車|スマホ|携帯))[^。]*(?:仕事|納品|配達|営業|現場|客)/,
    /(?<![\d.]|(?:手数料|売上|報酬|代金)[のはが]?)(?:[1-9]割|[2-9]\d%|半分)(?!引|特例|オフ|を?[前先]|の手数料)/,
    /\b(?:both|partly|half|mixed use)\b|\b(?:also|sometimes)(?: \w+){0,4} (?:private|personal|work|family)|\b(?:private|personal)(?:ly| use)? (?:too|as well)|\b(?:work|business) and (?:for )?(?:private|personal|play|leisure)|(?:^| )[2-9]\d%/,
  ],
  personal: [
    /私用|私的|私物|プライベート|個人的|個人用|趣味|娯楽|遊び|遊ぶ|休日|休暇|休みの日|レジャー|(?:夕飯|夕食|晩ご飯|晩ごはん)の(?:材料|食材|買い|おかず)|送り迎え|普段使い|ふだん使い|自宅用|自分用|家用(?!車)|観光|帰省|通院|デート|ご褒美|暇つぶし|別荘|(?:ペット|ゲーム)用|(?:愛|飼い)[犬猫]|推し|晩酌|[にて]あげ[るた]|墓参|草野球|部活|不用品を|寝る前|実家[にへ]送|相続|離婚|運動会|入学式|卒業式|七五三|家庭菜園|日曜大工|diy|(?:病院|歯医者|ジム|美容院|保育園|幼稚園)(?:[にへ](?:行|通|送)|まで|への)|旅行[で用のにし先中]|(?:週末|土日)は|ドライブ[にで]|に(?:ハマ|はま)っ|が好きで|を習って|法事|宿題|自由研究|[卒入]園|成人式|(?:ゲーム|映画|動画|ドラマ|アニメ)(?:鑑賞|視聴|を?(?:する|やる|見る|観る)(?:ため|用))/,
    /\b(?:personal|personally|private|privately|hobby|for fun|leisure|vacation|holiday|honeymoon|sightseeing|divorce|inheritance|homework|because i (?:love|like|enjoy)|to (?:unwind|relax)|for (?:gaming|pleasure)|to (?:play|watch) (?:games|movies|films|tv|netflix|anime))\b/,
  ],
  family: [
    new RegExp(
      `${NOT_A_CONTACTS}(?:${RELATIVE}|夫婦)(?:[とのでを]|[へに](?!${AS_SUPPLIER})|が(?![^。]{0,8}(?:払|契約|所有))|用|部屋|だけ|[\\d二]人|ふたり)|家族旅行`,
    ),
    new RegExp(`(?<!(?:client|customer|employee)'s )\\b${ENGLISH_RELATIVE}\\b`),
  ],
  friend: [
    new RegExp(
      `(?<!(?:同業者?|取引先)の)(?:友人|友達|友だち|親友|ママ友|同級生|幼なじみ|恩師|ご近所|お隣|(?:知人|知り合い)(?!の(?:社長|経営者|業者|フリーランス)))(?!${AS_SUPPLIER})`,
    ),
    /\b(?:with|for|to) (?:an? |my |some )?(?:old |best )?(?:friends?|mates?|budd(?:y|ies)|neighbou?rs?)\b|\b(?:friend|mate|buddy)'s\b/,
  ],
  client: [
    /取引先|得意[先様さ]|仕入先|外注(?:先|さん)|発注元|依頼主|元請|下請|協力会社|協力業者|客先|顧客|クライアント|お客|常連|見込み客|担当者|編集者|施主|生徒|接待|仕事相手|仕事関係|仕事の相手|取材(?:相手|先|協力)/,
    /\b(?:clients?|customers?|suppliers?|prospects?|business partners?|editor|students?)\b/,
  ],
  staff: [
    new RegExp(`${STAFF}|弟子|雇っ|雇用|労働保険|法定福利|事業主負担|[中建]退共`),
    /\b(?:employees?|staff|part-timers?|employer|employment|labou?r insurance)\b/,
  ],
  alone: [
    /一人(?!あたり|当たり)|ひとり|(?<!\d)1人(?:で|の)|自分だけ|自分への/,
    /\b(?:alone|by myself|on my own|solo|for myself)\b/,
  ],
  meeting: [
    /打ち?合わ?せ|商談|会議|ミーティング|面談|面接|インタビュー|mtg/,
    /\b(?:meetings?|met|interview)\b/,
  ],
};

export const CIRCUMSTANCE_PATTERNS = {
  // Where it is used.
  home: [
    /自宅|在宅|マイホーム|持ち家|実家|住まい|住居|住宅|住んで|リビング|寝室|台所|子供部屋|賃貸マンション|\d[sld]*dk|[一1](?:室|部屋)|一角|仕事部屋|作業部屋|部屋の一部|アパート|ワンルーム|(?<![一-鿿])家[のでに]/,
    /\b(?:home|house|apartment|living room|bedroom)\b/,
  ],
  premises: [
    /事務所|オフィス(?!チェア)|事業所|仕事場|作業場|仕事部屋|作業部屋|工房|アトリエ|工場|倉庫|厨房|客席|待合|受付|応接|テナント|施術室|畑|田んぼ|農園|ハウスの|階[がは]お?店/,
    /店(?:舗|内|先|頭|用|の|に(?:置|飾|付|つけ|取|設|入)|で(?:使|出|流|着|履|提供|販売|売))/,
    /(?:サロン|教室|カフェ|美容室|整体院|治療院|スタジオ|居酒屋|食堂|塾|(?<![部床本酒])屋)(?:で(?:使|出|流|提供)|に(?![行通寄泊入こい])|用)|(?:サロン|(?<![部床本酒古])屋)の|(?:美容室|[体療骨]院|カフェ|食堂)の(?:水道|電気|ガス|光熱|家賃)/,
    /\b(?:my|our|the) (?:\w+ )?(?:shop|store|office|salon|studio|workshop|caf[eé]|restaurant|bakery|classroom|farm|waiting room)\b|\b(?:office|shop) (?:rent|electricity|internet)/,
  ],
  cafe: [
    /(?:カフェ|喫茶店|スタバ|スターバックス|ドトール|コメダ|タリーズ|ファミレス)[でのに]/,
    /\b(?:at|in) (?:an? )?(?:caf[eé]|coffee shop|starbucks)/,
  ],
  vehicle: [
    /(?<![電駐台列乗]|作業)車|クルマ|マイカー|バイク|原付|トラック|軽トラ|軽バン/,
    /\b(?:car|van|truck|vehicle|motorbike|scooter|bicycle|bike)\b/,
  ],

  // The occasion.
  /** The question says what the cost was for, in whatever words. */
  statedPurpose: [
    /ため|と思って|(?<![費利使専務])用[のにで]|[にで](?:使[うっい]|借り|必要|履く|着る)|[ぁ-ん][にで]買|に[一-鿿]{1,2}(?:する|[すくるむう])(?![のとかんこ。、?]|$)|[るうくす]のに[^、。]*を/,
    /\bfor (?![¥\d]|(?:my|the) (?:printer|laptop|computer|pc)\b)|\bso (?:that )?(?:i|we) can\b|\bbecause\b|\buse (?:\w+ )?(?:as|to)\b|(?<!how|ok|need|have|want) to (?:\w+ ){1,2}(?:my|our|the|an?|up)\b/,
  ],
  /** A purpose that is usually work, though too weak to make a doubtful item an expense. */
  workTask: [
    /書類|レシート|伝票|データ|バックアップ|プレゼン|zoom|コード|コーディング|イラスト|作画|ラフ|製図|録音|発送|梱包|包装|dm|募集|授業|レッスン|講座|セミナー|ワークショップ|高所|足場|養生|内装|栽培|収穫|作物|稲|防除/,
    /\b(?:programming|design|documents?|receipts|presentations?|zoom|calls|products|lessons|teaching|podcast|my (?:\w+ )?school)\b/,
  ],
  trip: [/出張|遠征|仕事で行/, /\b(?:business|work) trip/],
  routine: [
    /仕事中|作業中|勤務中|配達中|移動中|休憩|毎日|毎朝|日々|残業|徹夜|夜食|ながら|合間|終わりの|帰りの|コンビニ|現場で|外回り/,
    /\b(?:while working|every day|daily|working late|at my desk|convenience store)\b/,
  ],
  /** A client or meeting is named only as the time or place, and nobody as company. */
  unaccompanied: [
    /^(?!.*(?:[先客トんま様者長人方フ員]と(?!の?電話)|接待|ごちそう|ご馳走|一緒|人分|差し入れ|に出[すし])).*(?:途中|帰り|常駐|向かう|の近く|[のくう]日の|合間|ながら(?:食べる|飲む|家)|自分[の用])/,
    /^(?!.*\bwith\b).*\bon (?:my|the) way\b/,
  ],
  errand: [
    /出張|現場|配達|配送|納品|客先|訪問|(?:仕入れ|取材|撮影|打ち合わせ|営業|取引先)(?:先)?(?:[にへで]|まで|のため)/,
    /\b(?:deliver\w*|business trip|job site|client visits?)\b/,
  ],
  fieldWork: [/現場|配達|配送|農作業/, /\b(?:deliver\w*|job site|building site|farm work)\b/],
  research: [
    /取材|資料|参考|研究(?!家)|調査|リサーチ|視察|偵察|レビュー|記事|ブログ|ネタ|企画|実況|批評|題材|競合|動画(?:で|の|用|に)|勉強のため/,
    /\b(?:research|reviews?|article|blog|reference|competitors?|for (?:a|my) video)\b/,
  ],
  creator: [
    /発信|youtuber|ユーチューバー|ブロガー|インフルエンサー|配信者|(?:インスタ|sns|tiktok)で[^。]{0,10}(?:紹介|投稿)/,
    /\b(?:blogger|influencer|streamer)\b/,
  ],
  trial: [/試作|検証|動作確認|テスト|デバッグ|開発/, /\b(?:testing|prototyp\w+|develop\w*)\b/],
  performance: [
    /撮影|出演|舞台|ステージ|本番|収録|演奏会|宣材|モデル|俳優|役者|司会|人前|登壇|講演|発信|配信|インフルエンサー|youtube|動画に出|顔出し/,
    /\b(?:shoots?|on stage|on camera|performances?|filming|actor)\b/,
  ],
  stageOnly: [
    /(?:撮影|舞台|ステージ|出演|演奏会|本番|ライブ)(?:専用|(?:で|に)?(?:しか|だけ|のみ))|(?:舞台|ステージ)(?:用|で着)/,
    /\bonly (?:\w+ ){0,2}(?:on stage|on camera|for shoots)/,
  ],
  treatment: [
    /施術|(?:客|客様|さん|さま)に(?:使|塗)|業務用/,
    /\bon (?:my )?(?:clients|customers)\b|\btreatments?\b/,
  ],
  /** Derived from the topics: the question also mentions something that is often private. */
  privateOccasion: [],
  eating: [/食べる|食べた|飲む|飲んで|つまむ/, /\bi (?:eat|ate|drink|drank)\b/],
  wellbeing: [
    /健康(?!保険)|体力|体調|腰痛|肩こり|疲れ|疲労|眠気|睡眠|ストレス|気分転換|息抜き|リフレッシュ|リラックス|癒|ダイエット|身だしなみ|モチベ|やる気|集中力|花粉|病気|けが|ケガ|怪我/,
    /\b(?:health|back pain|stress|relax\w*|sleep|stay awake|motivation|illness|injury)\b/,
  ],

  // Other people involved.
  guests: [
    /来客|来店|待合|客(?:様|さま|さん)?(?:用|向け|が(?:使|読)|に(?:お?出|提供|サービス|使))|店(?:で出|に置)|生徒(?:さん)?(?:用|に(?:出|配))/,
    /\b(?:for|to) (?:my |our )?(?:visitors|guests|customers)\b|\bwaiting (?:room|area)\b/,
  ],
  crew: [/差し入れ|職人(?:さん|たち)?[にへ]|出演者|モデルさん/, /\bcrew\b/],
  helper: [
    /応援|手伝|職人|外注|アシスタント|助手/,
    /\b(?:helper|subcontractor|freelancer)\b|\bpaid an? (?:\w+ )?\w+(?:er|tor|ist)\b/,
  ],
  peer: [
    /同業|仕事仲間|フリーランス(?:の)?(?:仲間|同士)|情報交換|人脈|(?:仕事|案件|受注)[をがにの]?(?:くれ|もらえ|紹介|つなが|繋が)/,
    /\b(?:peers?|fellow|other freelancers)\b/,
  ],
  instructor: [
    /インストラクター|トレーナー|コーチ|講師|指導|教え(?:る|て[いまる])|選手|ダンサー/,
    /\b(?:instructor|trainer|athlete|dancer)\b/,
  ],
  self: [/自分|自身|本人|事業主[のにへ]/, /\b(?:myself|my own|my salary)\b/],
  familyPayee: [
    new RegExp(
      `${RELATIVE}(?:[にへ]|を雇|が手伝|が?所有|から借|(?:名義|が持って?い?る)の?[^。、]{1,8}を借|(?:名義の|が持って?い?る)(?:持ち家|家|土地|建物|物件|店舗|ビル)[にへの]|の(?:給|バイト|アルバイト|時給|ボーナス|持ち家|家|物件|土地))|(?:実家|自分)[にへ]|専従者`,
    ),
    new RegExp(
      `\\b(?:pay|pays|paid|paying|to|hired?|employ) my ${ENGLISH_RELATIVE}\\b|\\b${ENGLISH_RELATIVE}'s (?:salary|wages?)`,
    ),
  ],
  /** The cost is the employees', not that of an owner who mentions having some. */
  forStaff: [
    new RegExp(
      `^(?!.*(?:自分|私|本人|事業主)[もの](?!負担)).*${STAFF}(?:さん|たち|全員|みんな|\\d+[人名]){0,2}(?:[のにへ]|分|向け|で行|と(?!一緒|同じ)|から|を連れ|が(?:受|使|通))`,
    ),
    /事業主負担|法定福利/,
    /\b(?:for|of|from|with) (?:all )?(?:my |our |the |an )?(?:employees?|staff)\b|\b(?:employee'?s?'?|staff) (?:health|check|flu|social|pension|insurance)/,
  ],
  /** A 日当 that pays for a day's work and not for a trip. */
  dayWage: [new RegExp(`^(?!.*(?:出張|遠征|旅費)).*${STAFF}.*日当`)],
  staffPayee: [new RegExp(`${STAFF}(?:さん|の子|の人)?[にへ]`)],
  separateHousehold: [
    /生計[がはをの]?別|別生計|生計を一にし(?:てい)?ない|独立して暮/,
    /\bseparate household/,
  ],
  notNotified: [
    /届(?:け?出|[はをも])[^。、]{0,10}(?:な[いしくか]|無[いし]|ません|せず|さず|おらず|忘れ|まだ|これから)|未提出|外注費|[中高大]学生|高校生|会社員の/,
    /\b(?:not|n't|never|without) (?:\w+ )?(?:filed?|filing|notice|notif\w+)/,
  ],
  notified: [/届け?出|届を|青色(?:事業)?専従者(?:の|である|として)/, /\b(?:filed|notified)\b/],

  // What happens to the item.
  resale: [
    /(?:販売|転売|店販|物販|せどり|ショップ|通販)(?:用|目的|する(?:ため)?)(?!の?(?:商品|作品))|売るため|で売る|を輸入|(?:店|居酒屋|カフェ|バー|食堂|レストラン)で(?:出す|提供)|で販売(?:し|する)|[をて]仕入れ|仕入れた|の仕入|完売|作って(?:売|販売)|(?:業者|問屋|卸|市場)(?:から|で)[^。]{0,10}(?:まとめて|大量に)/,
    /\b(?:to|for) (?:resell|resale|sell)\b/,
  ],
  ownUse: [
    /(?:商品|食材|売り物|在庫|売れ残|余っ|店の)[^。]{0,20}(?:自分|家族|自宅|家)(?:で|が|の|用)[^。]{0,4}(?:食|使|飲|消費|夕)/,
    /\b(?:ate|used|took) (?:\w+ ){0,3}(?:stock|ingredients|merchandise) (?:\w+ )?(?:myself|home)/,
  ],
  gift: [
    /贈|プレゼント|ギフト|土産|お祝い|祝い|お礼|お詫び|見舞|渡し|渡す|持参|持って(?:い|行)/,
    /\b(?:gifts?|presents?|gave|brought (?:\w+ ){0,3}to)\b/,
  ],
  promotion: [
    /配る|配っ|配布|キャンペーン|抽選|販促|フォロワー|視聴者/,
    /\b(?:hand out|campaign|followers|viewers)\b/,
  ],
  branded: [
    /(?:ロゴ|店名|屋号|社名|名前)[がをの]?(?:入|載|掲|プリント|刺繍)/,
    /\b(?:logo|shop name|trade name)\b/,
  ],
  workwear: [
    /作業着|作業服|制服|ユニフォーム|白衣|エプロン|コックコート|舞台衣装/,
    /\b(?:uniforms?|workwear|work clothes|aprons?)\b/,
  ],
  unused: [
    /未使用|まだ使って|(?:買って|買ったが|買ったけど)使ってい?(?:な|ませ)|渡してい?(?:な|ませ)|使い切れ|使わずに残|売れ残|売れてい?な|(?:年末|期末)[^。]{0,12}(?:残|在庫)|来年(?:以降に?)?使う/,
    /\b(?:unused|unsold|left over)\b/,
  ],
  sold: [
    /^(?!.*(?:買い[替換]|手数料|送料|仕入)).*を[^。、]{0,12}(?:売っ(?:た|て(?![いまるお]))|売りました|手放し)/,
    /\bsold (?:my|an?|the)\b/,
  ],
  shortLived: [
    /使い捨て|使用可能期間[がは]?[1一]年未満|(?:半年|数[かヶカ]月|[1一]年(?:未満|以内))で[^。、]{0,4}(?:使えなく|だめ|ダメ|摩耗|消耗)|[1一]年[はも]?(?:もた|持た)な/,
    /\blasts? (?:less than|under) a year/,
  ],
  discarded: [/廃棄|(?<!使い)捨て|処分|腐|傷ん/, /\b(?:threw|thrown|discarded)\b/],
  undepreciated: [/償却|固定資産|帳簿/, /\bdepreciat/],
  restoring: [
    new RegExp(
      `^(?!.*(?:${IMPROVEMENT})).*(?:元(?:どおり|通り|に戻|の状態)|原状|壊れ|故障|割れ|破れ|破損|剥がれ|はがれ|雨漏り|水漏れ|同じ(?:もの|物|材|グレード)|同等)`,
    ),
    /\b(?:broke|broken|restore\w*|leak\w*)\b/,
  ],
  customSoftware: [
    new RegExp(
      `${NOT_FOR_CLIENT}(?:アプリ|システム|ソフト)[をの][^。]{0,10}(?:開発(?!の一部)|作って|構築)`,
    ),
    /\b(?:build|develop) (?:an?|my) (?:\w+ )?(?:app|system)\b/,
  ],
  improvement: [new RegExp(IMPROVEMENT), /\bupgrad/],

  game: [/switch|ps5|プレステ|ゲーム(?!開発|制作|エンジン)/],
  ownSite: [
    new RegExp(`${NOT_FOR_CLIENT}(?:ホームページ|自社サイト|ecサイト)`),
    /\bmy (?:own )?website\b/,
  ],
  siteFunctions: [
    /(?:予約|決済|通販|ec|会員|カート|ログイン)[^、。]{0,4}(?:機能|システム)|ecサイト|通販サイト/,
    /\b(?:booking system|online shop|e-commerce)\b/,
  ],
  siteWithoutFunctions: [
    /(?:会社|店舗?|事業)(?:案内|紹介)|紹介(?:だけ|用|のみ)|(?:宣伝|集客|pr)用|名刺代わり|機能[はのが]?(?:な|あり?ませ)|ポートフォリオ|ランディングページ/,
  ],

  // How and when it is paid.
  /** These two are derived from the price. */
  overAssetThreshold: [],
  overRepairThreshold: [],
  card: [/カード|クレカ/, /\bcard\b/],
  bought: [/買(?!い物)|購入|本体|端末[代を]/, /\b(?:bought|buy|buying|purchased?)\b/],
  rented: [/借り|賃/, /\b(?:rent|rented|lease|leased)\b/],
  recurring: [
    /毎月|月々|月額|年額|月極|月\d|年間(?:契約|プラン|ライセンス|\d)|年払|サブスク|利用料/,
    /\b(?:monthly|yearly|annual|subscription|(?:a|per) (?:month|year))\b/,
  ],
  multiYear: [
    /(?<!\d)(?:[2-9]|10|[二三四五])年(?:間)?(?:分|一括|契約[^。]{0,8}(?:一括|前払|まとめ))|複数年/,
    /\b(?:[2-9]|two|three|four|five).years?(?: \w+){0,4} (?:upfront|up front|in advance)|\bprepaid (?:[2-9]|two|three|four|five) years/,
  ],
  /** A one-off payment for next year. A year of a continuing service may be expensed when paid. */
  prepaid: [
    /^(?!.*(?:年分|年額|年会費|毎年|月分)).*[来翌]年[^。]*(?:前払|先に?払)/,
    /\bin advance for (?:\w+ ){0,3}next year/,
  ],
  beforeOpening: [
    /(?:開業|開店|オープン|起業|独立|創業)(?:届を出す|日|する)?(?:より|の)?(?:[\d半数]+[かヶカ]?[月年週日]間?)?(?:前|準備)|(?:事業|店|商売)を(?:始める|開く)前|開業(?:のため|に向け)/,
    /\bbefore (?:i |we )?(?:open|start|launch)\w*|\bpre.opening/,
  ],
  reimbursed: [
    /立て?替.*(?:返してもら|返って|戻って|実費で?精算)/,
    /\bwill (?:pay me back|reimburse)/,
  ],
  insured: [/保険/, /\binsur/],
  loan: [/返済/, /\brepay/],
  interest: [/利息|利子|金利/, /\binterest\b/],
  interestOnly: [/(?:利息|利子)の?(?:部?分|だけ)/, /\binterest (?:part|portion)\b/],
  principal: [
    /元本|元金|返済[額\d]|うち利息(?!の?(?:部?分|だけ))|利息込|利息を含/,
    /\bprincipal\b/,
  ],
  received: [/預金|口座に|受け取|入金|付い|ついた|つきま/, /\b(?:earned|received|savings)\b/],
  bankrupt: [/倒産|破産/, /\b(?:bankrupt\w*|insolvent)\b/],
};
