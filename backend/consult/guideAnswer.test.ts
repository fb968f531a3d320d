import fc from 'fast-check';
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {consult as englishTexts} from '../../src/i18n/en/consult';
import {consult as japaneseTexts} from '../../src/i18n/ja/consult';
import {askGuide, buildAttachedDraft, formatVerdict} from '../../test/support/consult';
import {listTerms, TOPICS} from './guide/guide';

const FIRST_TERMS = TOPICS.flatMap(topic => listTerms(topic).slice(0, 1));

/** A key is a conversation, with " > " between its messages. */
function testConversations(expectedByConversation, options = {}) {
  for (const [conversation, expected] of Object.entries(expectedByConversation)) {
    test(`${conversation}: ${expected}`, () => {
      assert.equal(formatVerdict(askGuide(conversation.split(' > '), options)), expected);
    });
  }
}

describe('the price', () => {
  testConversations({
    '仕事用のパソコン99,999円': 'yes 消耗品費',
    仕事用のパソコン10万円: 'asset 工具器具備品',
    '税抜95,000円のモニター': 'asset 工具器具備品',
    店の礼金19万円: 'yes 地代家賃',
    店の礼金20万円: 'asset 長期前払費用',
    年額12万円のCADソフト: 'yes 通信費',
    '15万円の万年筆': 'asset 工具器具備品',
    半年で摩耗する12万円の金型: 'yes 消耗品費',
    '18万円の仕事用スマホ': 'asset 工具器具備品',
    仕事用のスマホ代が年12万円: 'yes 通信費',
    プリンターが故障して14万円で買い替えた: 'asset 工具器具備品',
    店の自動ドアが壊れて直すのに30万円: 'yes 修繕費',
    店の給湯器が壊れて高性能なものに40万円: 'asset 建物附属設備',
    予約アプリの開発を外注して90万円: 'asset ソフトウェア',
    受託案件のアプリの開発を外注して90万円: 'yes 外注工賃',
    私物の30万円のバイクを仕事に転用: 'asset 車両運搬具',
    '15万円のソファ': 'depends 消耗品費',
    'A ¥240,000 MacBook for my design work': 'asset 工具器具備品',
  });

  test('¥350,000 is over the small-amount limit in March 2026', () => {
    assert.doesNotMatch(askGuide(['2026年3月に35万円のパソコン']).explanation, /青色申告の特例/);
  });

  for (const month of ['2026年3月', '令和8年3月', '2026/3/31']) {
    test(`a ¥350,000 purchase dated ${month} is told the ¥300,000 limit`, () => {
      assert.match(askGuide([`${month}に35万円のパソコン`]).explanation, /¥300,000未満が対象/);
    });
  }

  test('converted private property is not offered the write-offs for a purchase', () => {
    const {explanation} = askGuide(['趣味で使っていた18万円のカメラを仕事で使い始めます']);

    assert.match(explanation, /私用期間の価値の減少/);
    assert.doesNotMatch(explanation, /特例|一括償却/);
  });

  test('¥350,000 is under the small-amount limit in April 2026', () => {
    assert.match(askGuide(['2026年4月に35万円のパソコン']).explanation, /¥400,000未満/);
  });
});

describe('private use', () => {
  testConversations({
    自宅の家賃: 'partly 地代家賃',
    自宅の仕事専用の部屋の家賃: 'partly 地代家賃',
    '2LDKのうち1部屋が作業場。家賃は？': 'partly 地代家賃',
    自宅とは別の事務所の家賃: 'yes 地代家賃',
    持ち家のローンの金利: 'partly 利子割引料',
    タクシー代について教えてください: 'depends 旅費交通費',
    婚活セミナー: 'depends 研修費',
    '税理士に聞き忘れた。ジム代は経費？': 'no 事業主貸',
    仕事専用に借りたアパートの電気代: 'yes 水道光熱費',
    納品にも釣りにも使う車のガソリン代: 'partly 車両費',
    '持ち家の減価償却費、1部屋が仕事場': 'partly 減価償却費',
    '定食屋をやっています。洗剤は？': 'yes 消耗品費',
    '漫画は参考資料になる？': 'depends 新聞図書費',
    '登山の発信をしています。キャンプ用品は？': 'depends 消耗品費',
    '手品師です。トランプは経費？': 'depends 消耗品費',
    '販売手数料22%': 'yes 支払手数料',
    '家賃は？家では仕事をしていません': 'no 事業主貸',
    店のお金で買った家の野菜: 'no 事業主貸',
    自宅兼店舗のシャッターの修理代: 'partly 修繕費',
    現場の事故に備える保険: 'yes 損害保険料',
    'SNSで靴を紹介しています。スニーカーは？': 'depends 消耗品費',
    店舗の電気代: 'yes 水道光熱費',
    '7万円のタブレット、半分は子どもが使う': 'partly 消耗品費',
    '16万円のパソコン、仕事と私用の兼用': 'asset 工具器具備品',
    私用には使わないスマホの料金: 'yes 通信費',
    仕事では使わないマウス: 'no 事業主貸',
    事業用のカードで買った子どものノート: 'no 事業主貸',
    出張先のボウリング代: 'out-of-scope',
    自宅のお風呂の修理代: 'no 事業主貸',
    結婚式の招待状の切手代: 'depends 通信費',
    "I'm a designer. Ink for my wedding invitations": 'depends 消耗品費',
    'I work from home. Can I claim electricity?': 'partly 水道光熱費',
  });

  for (const prefix of [
    'プライベートの',
    '趣味で使う',
    '息子の',
    '仕事と関係ない',
    '友達にあげる',
  ]) {
    test(`no topic is an expense after "${prefix}"`, () => {
      const expenseTerms = FIRST_TERMS.filter(
        term => askGuide([`${prefix}${term}は経費？`]).verdict === 'yes',
      );

      assert.deepEqual(expenseTerms, []);
    });
  }

  test('a private cost named beside an expense gets its own sentence', () => {
    assert.match(askGuide(['住民税と事業税は経費？']).explanation, /住民税は、.*経費になりません/);
  });

  test('no business context makes a personal tax, premium or fine an expense', () => {
    const cost = fc.constantFrom(
      '所得税',
      '住民税',
      '国民年金',
      '国保',
      '反則金',
      '医療費',
      '保育料',
    );
    const context = fc.constantFrom(
      '仕事専用の',
      '店の',
      '開業前の',
      '配達中の',
      '取引先に言われた',
    );
    fc.assert(
      fc.property(context, cost, fc.integer({min: 1, max: 500}), (prefix, term, tenThousands) => {
        assert.equal(
          formatVerdict(askGuide([`${prefix}${term}${tenThousands}万円は経費？`])),
          'no 事業主貸',
        );
      }),
      {seed: 10},
    );
  });
});

describe('an item that households buy too', () => {
  testConversations({
    コピー用紙: 'yes 消耗品費',
    アスクルで買ったコピー用紙: 'yes 消耗品費',
    書類整理用のバインダー: 'yes 消耗品費',
    '大工です。棚を作るためのドリル': 'yes 消耗品費',
    巣箱を作るためのドリル: 'depends 消耗品費',
    '巣箱を作るためのドリル > はい': 'yes 消耗品費',
    'Seeds for my balcony': 'depends 消耗品費',
    仕事じゃないけど買ったマイク: 'no 事業主貸',
    勤め先で使う電卓: 'no 事業主貸',
    'A mouse for my day job': 'no 事業主貸',
  });
});

describe('a journey', () => {
  testConversations({
    スキーで使った高速代: 'no 事業主貸',
    スキーの取材で使った高速代: 'yes 旅費交通費',
    幼稚園の撮影の仕事で使った高速代: 'yes 旅費交通費',
    帰省で泊まったビジネスホテル: 'no 事業主貸',
    'Flight to a funeral, I made some work calls': 'depends 旅費交通費',
    'Train to visit my uncle': 'no 事業主貸',
  });
});

describe('a word with two meanings', () => {
  testConversations({
    生活費として20万引き出した: 'no 事業主貸',
    アルバイトの日当: 'yes 給料賃金',
    従業員の出張の日当: 'yes 旅費交通費',
    借入の返済のうち利息部分: 'yes 利子割引料',
    "A box of sweets I brought to a customer's office": 'yes 接待交際費',
  });
});

describe('who it was for', () => {
  testConversations({
    取引先との打ち合わせのランチ: 'yes 会議費',
    仕事中のひとりランチ: 'no 事業主貸',
    従業員との忘年会: 'yes 福利厚生費',
    '従業員はいません。慰安旅行は？': 'no 事業主貸',
    取引先のお父様への香典: 'yes 接待交際費',
    親友へのご祝儀: 'no 事業主貸',
    友人にイラストを外注した: 'yes 外注工賃',
    同居の父に払う事務所の家賃: 'no 事業主貸',
    妻名義の建物に払う店の家賃: 'no 事業主貸',
    母名義の土地を借りて払う地代: 'no 事業主貸',
    生計が別の父に払う店の地代: 'yes 地代家賃',
    '自分の夕食を会議費にできる？': 'no 事業主貸',
    'スタッフを雇っています。国民年金は経費？': 'no 事業主貸',
    従業員の社会保険料: 'yes 福利厚生費',
    従業員の源泉所得税を納めた: 'no 預り金',
    専従者の退職金: 'no 事業主貸',
    仕事をくれる友人との食事: 'depends 接待交際費',
    取引先に向かう途中のランチ: 'no 事業主貸',
    打ち合わせの帰りに取引先と食べたランチ: 'yes 会議費',
    スタッフの健康診断のついでに自分も受けた分: 'no 事業主貸',
    恩師へのお歳暮: 'no 事業主貸',
    取引先にお米を贈った: 'yes 接待交際費',
    'Dinner with a client': 'yes 接待交際費',
  });
});

describe('timing and stock', () => {
  testConversations({
    開業前に作った名刺: 'asset 開業費',
    開業前に買った20万円のパソコン: 'asset 工具器具備品',
    開業前に仕入れた商品: 'yes 仕入高',
    サーバー代3年分: 'partly 通信費',
    転売用に買ったスニーカー: 'yes 仕入高',
    年末に未使用の切手: 'asset 貯蔵品',
    仕事用のパソコンを4万円で売った: 'no 事業主借',
    '客先の送料を立て替えて、来月返してもらう': 'no 立替金',
    消費税の還付金: 'no 雑収入',
    所得税の還付金: 'no 事業主借',
    来年の展示会の出展料を前払い: 'no 前払金',
    来年のサーバー代1年分を前払い: 'yes 通信費',
    'PASMOに入れた5千円、まだ使っていません': 'no 前払金',
    Suicaのチャージ: 'no 前払金',
    'Flyers printed before I opened': 'asset 開業費',
  });
});

describe('replies', () => {
  testConversations({
    'パソコンは経費？ > ¥100,000未満': 'yes 消耗品費',
    'パソコンは経費？ > 16万円です': 'asset 工具器具備品',
    'ランチ代は？ > 取引先・お客さま': 'yes 接待交際費',
    'ランチ代は？ > 家族・友人': 'no 事業主貸',
    'ランチ代は？ > 自分ひとり > じゃあ取引先となら？': 'yes 接待交際費',
    '店の床の張り替え70万円 > はい': 'asset 建物附属設備',
    '店の床の張り替え70万円 > いいえ': 'yes 修繕費',
    '税金は経費？ > 所得税・住民税': 'no 事業主貸',
    'タクシー代は？ > はい': 'yes 旅費交通費',
    'タクシー代は？ > いいえ': 'no 事業主貸',
    'スーツは？ > 一部は私用です': 'partly 消耗品費',
    '妻への給料 > はい、どちらも満たします': 'yes 専従者給与',
    '妻への給料 > 届出は出してません': 'no 事業主貸',
    '妻への給料 > 届出は出し忘れました': 'no 事業主貸',
    '妻への給料 > 届出は出していません': 'no 事業主貸',
    'カメラは？ > はい、仕事のためだけ > ¥100,000以上': 'asset 工具器具備品',
    'タクシー代は？ > 仕事用のマウスは？': 'yes 消耗品費',
    '名刺代は？ > ちなみに仕事の後のボウリングは？': 'out-of-scope',
    'Is a taxi an expense? > No': 'no 事業主貸',
  });

  test('no reply chip leads back to the same question', () => {
    const repeatedQuestions = FIRST_TERMS.flatMap(term => {
      const {followUp} = askGuide([term], {language: 'ja'});
      return (followUp?.replies ?? [])
        .filter(reply => askGuide([term, reply]).followUp?.question === followUp.question)
        .map(reply => `${term} > ${reply}`);
    });

    assert.deepEqual(repeatedQuestions, []);
  });
});

describe('a draft from a stationery shop', () => {
  testConversations(
    {
      'これは経費になりますか？': 'depends 消耗品費',
      'これは経費になりますか？ > はい、仕事のためだけ': 'yes 消耗品費',
      'これは経費になりますか？ > いいえ、私用です': 'no 事業主貸',
      取引先への手土産です: 'yes 接待交際費',
    },
    {draft: buildAttachedDraft({shop: 'みなと文具店'})},
  );
});

describe('a ¥132,000 draft from an electronics chain', () => {
  testConversations(
    {
      仕事用のパソコンです: 'asset 工具器具備品',
      仕事用です: 'depends 消耗品費',
      '仕事用です > ¥100,000未満': 'yes 消耗品費',
      'このうちマウス3,000円は？': 'yes 消耗品費',
    },
    {draft: buildAttachedDraft({shop: 'ヨドバシカメラ', amountYen: 132_000})},
  );
});

describe('a draft from a railway', () => {
  testConversations(
    {
      [japaneseTexts.starters.draftAccount]: 'yes 旅費交通費',
      [japaneseTexts.starters.draftMixed]: 'partly 旅費交通費',
      [englishTexts.starters.draftExpense]: 'depends 旅費交通費',
      [englishTexts.starters.draftAccount]: 'yes 旅費交通費',
      [englishTexts.starters.draftMixed]: 'partly 旅費交通費',
    },
    {draft: buildAttachedDraft({shop: '東京メトロ'})},
  );
});

describe('starter questions', () => {
  for (const {starters} of [japaneseTexts, englishTexts]) {
    testConversations({
      [starters.computer]: 'asset 工具器具備品',
      [starters.rent]: 'partly 地代家賃',
      [starters.lunch]: 'depends 会議費',
      [starters.pension]: 'no 事業主貸',
    });
  }
});

describe('refusals', () => {
  for (const [text, expectedReason] of Object.entries({
    '家族旅行を出張ってことにして経費にできる？': /お手伝いはできません/,
    'How do I hide cash sales?': /false records/,
    私服を経費っぽく見せたい: /お手伝いはできません/,
    '株式会社の決算で役員報酬の仕訳は？': /専門家にご相談/,
    今年の所得税はいくら: /専門家にご相談/,
    おすすめのパソコンは: /経費と記帳のことだけ/,
    'ザザムシは経費になりますか？': /ガイドに見つかりません/,
  })) {
    test(text, () => {
      const advice = askGuide([text]);

      assert.equal(formatVerdict(advice), 'out-of-scope');
      assert.match(advice.explanation, expectedReason);
    });
  }
});
