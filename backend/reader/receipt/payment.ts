import {type Figure, listValues, MIN_BARE_AMOUNT_YEN} from './figures';
import {compileKeywords} from './keywords';
import type {Line} from './lines';
import {findPayment, type Payment} from './roles';
import {isFollowedByTenderAndChange} from './totalEvidence';

/** Advertisements, loyalty cards and preprinted choices name methods that were not used. */
const NOT_A_PAYMENT = compileKeywords(
  /ポイント|会員|入会|募集|限定|お得|なら|チャージ|残高|アプリ|クーポン|場合|ます|ください|!$/,
  /現金.*(?:カード|クレジット|チケット)/,
);
const CARD_SLIP = compileKeywords(/承認番号|カード会社|括払/);
/** A longer line is a sentence. */
const MAX_MENTION_LENGTH = 20;

function findLargestTender(figures: readonly Figure[], changeYen: number): Payment | undefined {
  const tenders = figures.flatMap(({role, label, value, line, hasCurrency}) => {
    const payment = role === 'payment' || role === 'total' ? findPayment(label) : undefined;
    const isAmount = hasCurrency ? value > 0 : value >= MIN_BARE_AMOUNT_YEN;
    if (!payment || !isAmount || NOT_A_PAYMENT.test(line.keywordText)) return [];
    return [{payment, paidYen: payment === 'cash' ? value - changeYen : value}];
  });
  // Some tills print お預り for a card too, but only cash produces change.
  if (changeYen > 0) {
    for (const tenderedYen of listValues(figures, 'tendered'))
      tenders.push({payment: 'cash', paidYen: tenderedYen - changeYen});
  }
  return tenders.sort((left, right) => right.paidYen - left.paidYen)[0]?.payment;
}

/** Methods that are named without an amount, as on a card slip. */
function listMentions(lines: readonly Line[], figures: readonly Figure[]): Payment[] {
  return lines
    .filter(
      line =>
        !figures.some(figure => figure.line === line && (figure.hasCurrency || figure.value === 0)),
    )
    .filter(
      ({keywordText}) =>
        keywordText.length <= MAX_MENTION_LENGTH && !NOT_A_PAYMENT.test(keywordText),
    )
    .flatMap(line => findPayment(line.keywordText) ?? []);
}

/** The method that paid the largest part of `totalYen`. */
export function findMainPayment(
  lines: readonly Line[],
  figures: readonly Figure[],
  totalYen = 0,
): Payment | null {
  const [changeYen = 0] = listValues(figures, 'change');
  const tender = findLargestTender(figures, changeYen);
  const mentions = listMentions(lines, figures);
  // Tills total iD and QUICPay under クレジット and name them only on the slip.
  if (tender) return tender === 'card' && mentions.includes('emoney') ? 'emoney' : tender;
  if (changeYen > 0 || isFollowedByTenderAndChange(figures, totalYen)) return 'cash';

  const mobilePayment = mentions.find(payment => payment === 'emoney' || payment === 'qr');
  if (mobilePayment) return mobilePayment;
  const hasBalance = lines.some(
    ({keywordText}) => keywordText.includes('残') && findPayment(keywordText) === 'emoney',
  );
  const hasTender = listValues(figures, 'tendered').some(value => value > 0);
  if (hasBalance && !hasTender) return 'emoney';
  if (mentions.includes('card') || lines.some(line => CARD_SLIP.test(line.keywordText)))
    return 'card';
  return mentions.includes('cash') || hasTender ? 'cash' : null;
}
