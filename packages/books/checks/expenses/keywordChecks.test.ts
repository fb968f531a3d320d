import {buildBooks} from '../../../../test/support/books';
import {
  describeFindings,
  formatFixedLines,
  FUNDED,
  listFindings,
} from '../../../../test/support/checks';

function buildPaymentBooks(description, account, amountYen = 30_000) {
  return buildBooks(
    [
      [
        `2026-06-30 ${description} | ${account} ${amountYen} / 普通預金 ${amountYen}`,
        {evidence: 'slip'},
      ],
    ],
    {
      opening: {...FUNDED.opening, 未払金: -30_000},
    },
  );
}

test.each([
  ['市県民税 第1期', '租税公課', 'privateTax'],
  ['ｼﾝｺｸｼﾖﾄｸｾﾞｲ', '租税公課', 'privateTax'],
  ['源泉所得税 納付', '租税公課', 'staffTax'],
  ['駐車違反の反則金', '車両費', 'fine'],
  ['ｺｸﾐﾝﾈﾝｷﾝ', '福利厚生費', 'personalDeduction'],
  ['ﾖｺﾊﾏｼｺｸﾎ', '租税公課', 'personalDeduction'],
  ['建設国保 6月分', '損害保険料', 'personalDeduction'],
  ['ｉＤｅＣｏ 掛金', '支払手数料', 'personalDeduction'],
  ['小規模企業共済', '損害保険料', 'personalDeduction'],
  ['ﾆﾂﾎﾟﾝｾｲﾒｲ', '損害保険料', 'personalDeduction'],
  ['ふるさと納税', '雑費', 'personalDeduction'],
  ['自分の給料', '給料賃金', 'ownPay'],
  ['6月給与（オーナー分）', '給料賃金', 'ownPay'],
  ['生活費', '雑費', 'livingCost'],
  ['住宅ローン', '地代家賃', 'livingCost'],
  ['ｺﾞﾍﾝｻｲ', '利子割引料', 'loanPrincipal'],
  ['軽バンのローン', '車両費', 'loanPrincipal'],
  ['事務所の保証金', '地代家賃', 'depositExpensed'],
  ['PASMO ｵ-ﾄﾁﾔ-ｼﾞ', '旅費交通費', 'topUpExpensed'],
  ['PayPayチャージ', '消耗品費', 'topUpExpensed'],
  ['ICOCA 入金', '旅費交通費', 'topUpExpensed'],
  ['ﾗｸﾃﾝｶ-ﾄﾞｻ-ﾋﾞｽ', '消耗品費', 'cardBillExpensed'],
  ['ｶ)ｸﾚﾃﾞｲｾｿﾞﾝ', '雑費', 'cardBillExpensed'],
  ['地元信金カード 5月利用分', '支払手数料', 'cardBillExpensed'],
])('%s in %s is found', (description, account, cause) => {
  expect(describeFindings(buildPaymentBooks(description, account))).toEqual([`${cause} e1`]);
});

test.each([
  ['個人事業税 第1期', '租税公課'],
  ['消費税 確定納付', '租税公課'],
  ['経営セーフティ共済', '損害保険料'],
  ['店舗の火災保険', '損害保険料'],
  ['所得税の申告 税理士報酬', '支払手数料'],
  ['従業員の健康保険 事業主負担', '福利厚生費'],
  ['日本生命ビル 賃料', '地代家賃'],
  ['年金制度の解説書', '新聞図書費'],
  ['帝国ホテル ﾃｲｺｸﾎﾃﾙ', '接待交際費'],
  ['パート給与', '給料賃金'],
  ['借入金の利息', '利子割引料'],
  ['信用保証料', '支払手数料'],
  ['ドローンのバッテリー', '消耗品費'],
  ['敷金の償却', '地代家賃'],
  ['航空券 燃油サーチャージ込み', '旅費交通費'],
  ['JCBカード 年会費', '支払手数料'],
  ['ETCカード 5月利用分', '旅費交通費'],
  ['ショップカード 500枚', '広告宣伝費'],
])('%s in %s is a proper expense', (description, account) => {
  expect(describeFindings(buildPaymentBooks(description, account))).toEqual([]);
});

test.each([
  ['住民税', 'privateExpense', {}, '事業主貸 30000'],
  ['Suica チャージ', 'topUpExpensed', {}, '事業主貸 30000'],
  ['楽天カード', 'cardBillExpensed', {}, '未払金 30000'],
  ['敷金', 'depositExpensed', {}, '敷金 30000'],
  ['敷金・礼金', 'depositExpensed', {amountYen: 20_000}, '敷金 20000 + 雑費 10000'],
  ['公庫 返済', 'loanPrincipal', {amountYen: 28_000}, '借入金 28000 + 利子割引料 2000'],
])('the fix for %s moves it out of expenses', (description, check, userInput, expectedDebits) => {
  expect(formatFixedLines(buildPaymentBooks(description, '雑費'), check, userInput)).toBe(
    `${expectedDebits} / 普通預金 30000`,
  );
});

test('the loan fix proposes the principal of the other instalments', () => {
  const books = buildBooks([
    '2026-04-15 公庫 返済 | 借入金 50,000 + 利子割引料 4,500 / 普通預金 54,500',
    '2026-05-15 公庫 返済 | 利子割引料 54,425 / 普通預金 54,425',
  ]);
  expect(formatFixedLines(books, 'loanPrincipal')).toBe(
    '借入金 50000 + 利子割引料 4425 / 普通預金 54425',
  );
});

test('a top-up goes to the prepaid account if rides are paid from it', () => {
  const books = buildBooks([
    '2026-04-01 Suica チャージ | 旅費交通費 5,000 / 現金 5,000',
    '2026-04-02 電車 | 旅費交通費 420 / 前払金 420',
  ]);
  expect(formatFixedLines(books, 'topUpExpensed')).toBe('前払金 5000 / 現金 5000');
});

test('a card bill whose purchases were never booked is not moved to the card account', () => {
  expect(listFindings(buildPaymentBooks('楽天カード', '消耗品費', 80_000))).toMatchObject([
    {cause: 'cardBillUnitemized', fix: null},
  ]);
});

describe('likely fixed asset', () => {
  test.each([
    ['スライド丸ノコ', '消耗品費', 100_000],
    ['施術ベッド 2台', '雑費', 260_000],
    ['エアコン 新設', '修繕費', 180_000],
  ])('%s in %s for %d is found', (description, account, amountYen) => {
    expect(
      describeFindings(buildPaymentBooks(description, account, amountYen), 'likelyFixedAsset'),
    ).toEqual(['likelyFixedAsset e1']);
  });

  test.each([
    ['ワークチェア', '消耗品費', 99_999],
    ['紙袋 3,000枚', '消耗品費', 108_900],
    ['椅子 4脚', '消耗品費', 160_000],
    ['エアコン 修理', '修繕費', 180_000],
  ])('%s in %s for %d is an expense', (description, account, amountYen) => {
    expect(describeFindings(buildPaymentBooks(description, account, amountYen))).toEqual([]);
  });
});
