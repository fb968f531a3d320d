import {type Figure, listValues} from './figures';
import {compileKeywords} from './keywords';
import type {Line} from './lines';
import {findPayment, type Payment} from './roles';

/** Advertisements, loyalty cards and preprinted choices name methods that were not used. */
const NOT_A_PAYMENT = compileKeywords(
  /ポイント|会員|入会|募集|限定|お得|なら|チャージ|残高|アプリ|クーポン|場合|ます|ください|!|現金.*(?:カード|クレジット|チケット)|[a-z]id|id[:a-z]/,
);
const CARD_SLIP = compileKeywords(/承認番号|カード会社|括払/);

/** Methods that are named without an amount, as on a card slip. */
function listMentionedPayments(lines: readonly Line[]): Payment[] {
  return lines
    .filter(line => !NOT_A_PAYMENT.test(line.keywordText))
    .flatMap(line => findPayment(line.keywordText) ?? []);
}

/** The method that paid the largest part. */
export function findMainPayment(
  lines: readonly Line[],
  figures: readonly Figure[],
): Payment | null {
  const [changeYen = 0] = listValues(figures, 'change');
  const [largestTender] = figures
    .filter(
      ({role, label, value}) =>
        (role === 'payment' || role === 'total') && value > 0 && findPayment(label),
    )
    .filter(({line}) => !NOT_A_PAYMENT.test(line.keywordText))
    .map(({label, value}) => {
      const payment = findPayment(label);
      return {payment, paidYen: payment === 'cash' ? value - changeYen : value};
    })
    .sort((left, right) => right.paidYen - left.paidYen);
  const linesWithAmounts = new Set(
    figures.filter(figure => figure.hasCurrency).map(({line}) => line),
  );
  const mentions = listMentionedPayments(lines.filter(line => !linesWithAmounts.has(line)));
  const mobilePayment = mentions.find(payment => payment === 'emoney' || payment === 'qr');

  // Tills total iD and QUICPay under クレジット and name them only on the slip.
  if (largestTender?.payment)
    return largestTender.payment === 'card' && mobilePayment === 'emoney'
      ? 'emoney'
      : largestTender.payment;
  if (changeYen > 0) return 'cash';
  if (mobilePayment) return mobilePayment;
  if (mentions.includes('card') || lines.some(line => CARD_SLIP.test(line.keywordText)))
    return 'card';
  return mentions.includes('cash') || listValues(figures, 'tendered').some(value => value > 0)
    ? 'cash'
    : null;
}
