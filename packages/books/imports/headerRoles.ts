const MAX_HEADER_NAME_LENGTH = 40;

/**
 * Column names by role, tried in order; an earlier pattern also ranks higher within its role.
 * They are matched against simplifyHeaderName's output.
 */
const ROLE_PATTERNS = [
  ['ignored', /現地|海外|外貨|通貨|レート|割引|ポイント|消費税|税額|税抜|源泉|単価|数量|番号|通番/],
  ['ignored', /^手数料|foreign|currency|rate$|tax|^(no|id)$/],
  ['year', /^(年|year)$|\(年\)$/],
  ['month', /^(月|month)$|\(月\)$/],
  ['day', /^(日|day)$|\(日\)$/],
  ['date', /^[おご]?(利用|取り?引き?|取り?扱い?|購入|使用|発生)(年月日|月日|日)|^trans\w*date/],
  ['date', /^(日付け?|年月日|月\/?日|日時|日にち|date(time)?)$/],
  ['date', /(注文|売上|計上|勘定|入出金|決済|操作|異動)(年月)?日/],
  ['date', /[^曜期]日$|日付|日時|date/],
  ['instalment', /^(今回回数|何回目)$/],
  ['balance', /^(?!.*(繰越|支払)).*(残高|残額|残金)$|^現在高$|balance/],
  ['signedIn', /^(入出金|入金・?利用|入払|受払|増減|収支|差|異動)(金?額)?$/],
  ['signedOut', /^ご?利用金?額$/],
  ['out', /^お?(出金|支出|支払い?|引き?出し?|払い?出し?|引き?落と?し?|経費)(金?額|高)?$/],
  ['out', /^(debit|withdrawal|outflow|(money|paid)?out|expense|payment|spent)s?(amount)?$/],
  [
    'in',
    /^お?(入金|収入|預け?入れ?|預か?り|受け?入れ?|受け?取り?|払い?戻し?|返金|売上)(金?額|高)?$/,
  ],
  ['in', /^チャージ(金?額)?$|^(credit|deposit|inflow|(money|paid)?in|income|received)s?(amount)?$/],
  ['amount', /税込/],
  ['amount', /^(お?取引|決済)?金額$|^(transaction)?amount(jpy|yen)?$/],
  ['amount', /金額|料金|運賃|代金|価格|値段|費用|交通費|請求額|総額|^合計$|total|price|cost/],
  [
    'payee',
    /店名|店舗|店$|(利用|支払い?|取引|購入|仕入れ?|得意|請求|振込)先|利用箇所|相手[先方]?$|宛先/,
  ],
  ['payee', /顧客|依頼人|会社名|業者|payee|merchant|vendor|shop|store|counterparty/],
  ['description', /^(摘要|詳細1)$/],
  ['payee', /^(摘要内容|詳細2)$/],
  [
    'description',
    /摘要|適用|内容|詳細|明細$|品名|品目|件名|用途|項目|内訳|商品|場所|区間|駅|^処理$/,
  ],
  ['description', /先$|目的|経路|出発|到着|^名称|^名前|名目|使途|事項|もの$|品$/],
  ['description', /description|detail|particular|narrative|item|^name$/],
  ['note', /メモ|備考|種別|科目|費目|カテゴリ|memo|note|remark|category/],
] as const;

export type HeaderRole = (typeof ROLE_PATTERNS)[number][0];

/** For comparing header cells across case, spacing and underscores. */
export function normalizeHeaderName(cell: string): string {
  return cell.toLowerCase().replace(/[\s_]/g, '');
}

/** Drops a bracket that does not affect the role: "出金金額(円)" → "出金金額". */
function simplifyHeaderName(cell: string): string {
  return normalizeHeaderName(cell)
    .replace(/^金額\((税込み?)\)$/, '$1')
    .replace(/[([【](?!税抜|[年月日]\))[^)\]】]*[)\]】]|[.*:]/g, '');
}

/** The role that a column name suggests. A lower `rank` is the better match. */
export function findHeaderRole(cell: string): {role: HeaderRole; rank: number} | undefined {
  if (cell.length > MAX_HEADER_NAME_LENGTH || /\d{3}|\d ?日/.test(cell)) return undefined;
  const name = simplifyHeaderName(cell);
  const rank = ROLE_PATTERNS.findIndex(([, pattern]) => pattern.test(name));
  const role = ROLE_PATTERNS[rank]?.[0];
  return role && {role, rank};
}

/** The columns of a header with one of these roles, best first. */
export function listRoleColumns(headerCells: readonly string[], ...roles: HeaderRole[]): number[] {
  return headerCells
    .flatMap((cell, column) => {
      const match = findHeaderRole(cell);
      return match && roles.includes(match.role) ? [{column, rank: match.rank}] : [];
    })
    .sort((left, right) => left.rank - right.rank || left.column - right.column)
    .map(({column}) => column);
}
