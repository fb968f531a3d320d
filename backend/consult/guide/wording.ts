import type {Verdict} from '@aotoji/books/api/consult';
import {
  LUMP_SUM_LIMIT_YEN,
  MIN_ASSET_COST_YEN,
  SMALL_AMOUNT_YEARLY_CAP_YEN,
} from '@aotoji/books/closing/methods';
import {formatDate} from '@aotoji/books/dates';
import {formatYen} from '@aotoji/books/yen';

const ASSET_THRESHOLD = formatYen(MIN_ASSET_COST_YEN);
const LUMP_SUM_LIMIT = formatYen(LUMP_SUM_LIMIT_YEN);
const YEARLY_CAP = formatYen(SMALL_AMOUNT_YEARLY_CAP_YEN);

const ja = {
  headlines: {
    yes: '経費になります',
    no: '経費にはなりません',
    partly: '一部が経費になります',
    asset: 'いったん資産にします',
    depends: '条件によります',
    information: '一般的な考え方',
    'out-of-scope': 'お答えできません',
  } satisfies Record<Verdict, string>,
  rules: {
    privateUse:
      '私用の支出や、仕事のためと示せない支出は経費になりません。事業のお金で払ったときは事業主貸にします。',
    noStaff: '福利厚生費は従業員のための費用です。事業主本人や家族だけの分は経費になりません。',
    unclearUse: '私用の支出にも読めるため、使いみちを確かめさせてください。',
    shopOnly: 'お店の名前だけでは、何のための支出かまではわかりません。',
    mixedUse:
      '私用と兼ねるので、時間・日数・面積など説明できる基準で分けた仕事の分だけが経費です（家事按分）。',
    businessOnly: '仕事だけに使っているなら、家事按分はいりません。',
    beforeOpening:
      '開業前に準備のために払った費用は、開業費にまとめます。5年で均等に、または好きな年に好きな額を経費にできます。',
    multiYear:
      '1年を超える分をまとめて払ったときは、今年の期間の分だけが経費です。残りは前払費用にします。',
    shortLived: '1年もたないものは、金額にかかわらず使い始めた年の経費です。',
    belowThreshold: `1つ（1組）が税込${ASSET_THRESHOLD}未満なら、使い始めた年の経費にします。それ以上は固定資産です。`,
    fixedAsset: `税込${ASSET_THRESHOLD}以上のものは固定資産に登録し、減価償却で経費にします。分割払いでも私用と兼ねていても、総額で判定します。`,
    converted:
      '私物を仕事に回すときは、買った値段から私用期間の価値の減少を引いた額で固定資産に登録し、残りを償却します。',
  },
  refusals: {
    evasion:
      '事実と違う記帳や、税金をごまかす方法のお手伝いはできません。実際の使いみちを教えていただければ、正しい記帳のしかたをお答えします。',
    individualAdvice:
      '税額の計算や、有利・不利の判断、法律や法人の相談は扱っていません。税務署や税理士などの専門家にご相談ください。',
    offTopic:
      'ここでお答えできるのは、個人事業の経費と記帳のことだけです。「何を・何のために・いくらで」払ったかを教えてください。',
    notInGuide:
      'この内容はガイドに見つかりませんでした。「何を・何のために・いくらで」払ったかを別の言葉で書くか、税務署や税理士にご確認ください。',
  },
  describePrice: (amountYen: number) => `1つあたり税込${formatYen(amountYen)}として判定しました。`,
  lumpSumOption: `${LUMP_SUM_LIMIT}未満なら、3年で均等に償却する一括償却も選べます。`,
  describeSmallAmountOption: (limitYen: number, acquiredOn: string) =>
    `青色申告の特例なら、${formatYen(limitYen)}未満のものは全額をその年の経費にできます（年${YEARLY_CAP}まで）。これは${formatDate(acquiredOn, 'YYYY年M月')}に取得した場合の限度額で、取得日によって変わります。`,
  describeSmallAmountExcess: (limitYen: number, acquiredOn: string) =>
    `${formatDate(acquiredOn, 'YYYY年M月')}の取得なら、全額をその年の経費にできる特例は${formatYen(limitYen)}未満が対象なので、使えません。`,
  accountLabel: '勘定科目：',
  proofLabel: '残しておくもの：',
  modelNote: 'ガイドにない内容のため、AIモデルが答えました。誤りを含むことがあります。',
  disclaimer: '一般的な目安であり、税務上の助言ではありません。',
};

const en: typeof ja = {
  headlines: {
    yes: 'Yes, it is an expense',
    no: 'No, it is not an expense',
    partly: 'Part of it is an expense',
    asset: 'Book it as an asset first',
    depends: 'It depends',
    information: 'The general rule',
    'out-of-scope': 'I can’t answer that',
  },
  rules: {
    privateUse:
      'Private spending, and spending that you cannot show was for work, does not count. If business money paid for it, book it as owner’s drawings.',
    noStaff:
      'Staff benefits are for employees. Spending on you or your family alone does not count.',
    unclearUse: 'This could also be private spending, so I need to check what it is for.',
    shopOnly: 'The shop’s name alone does not say what the purchase was for.',
    mixedUse:
      'As it is also private, only the business share counts (家事按分). Divide it by something that you can explain, such as hours, days or floor area.',
    businessOnly: 'If it is used for work only, there is nothing to apportion.',
    beforeOpening:
      'Costs of preparing to open are gathered as start-up costs. Write them off over five years, or by any amount in any year.',
    multiYear:
      'When you pay for more than a year at once, only this year’s part counts. The rest is a prepaid expense.',
    shortLived: 'An item that lasts under a year is expensed when first used, at any price.',
    belowThreshold: `One unit or set under ${ASSET_THRESHOLD} with tax is expensed in the year you first use it. From that price it is a fixed asset.`,
    fixedAsset: `At ${ASSET_THRESHOLD} or more with tax, register it as a fixed asset and depreciate it. The full price is tested, even with instalments or private use.`,
    converted:
      'Private property enters the asset ledger at its cost less its private wear, and the rest is then depreciated.',
  },
  refusals: {
    evasion:
      'I can’t help with false records or with evading tax. Tell me what the money was really for, and I will explain how to book it.',
    individualAdvice:
      'I don’t calculate tax, weigh up your options or advise on law or companies. Please ask the tax office or a licensed professional.',
    offTopic:
      'I can only help with a sole proprietor’s expenses and bookkeeping. Tell me what you paid for, why, and how much.',
    notInGuide:
      'The guide has nothing on this. Try other words for what you paid for, why, and how much, or ask the tax office or a tax accountant.',
  },
  describePrice: amountYen => `I took the price of one as ${formatYen(amountYen)} with tax.`,
  lumpSumOption: `Under ${LUMP_SUM_LIMIT}, you may instead write it off evenly over three years.`,
  describeSmallAmountOption: (limitYen, acquiredOn) =>
    `A blue filer may write off an item under ${formatYen(limitYen)} in its first year, up to ${YEARLY_CAP} a year. That is the limit for ${formatDate(acquiredOn, 'MMMM YYYY')}; it depends on the date of purchase.`,
  describeSmallAmountExcess: (limitYen, acquiredOn) =>
    `If bought in ${formatDate(acquiredOn, 'MMMM YYYY')}, it cannot be written off at once: that rule covers items under ${formatYen(limitYen)}.`,
  accountLabel: 'Account: ',
  proofLabel: 'Keep: ',
  modelNote: 'The guide does not cover this, so the AI model answered. It may be wrong.',
  disclaimer: 'This is general guidance, not tax advice.',
};

export const WORDING = {ja, en};
export type RuleName = keyof typeof ja.rules;
export type Refusal = keyof typeof ja.refusals;
