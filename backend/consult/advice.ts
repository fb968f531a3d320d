import {formatAccountName} from '@aotoji/books/accounts/accounts';
import type {Advice, Verdict} from '@aotoji/books/api/consult';
import type {Books} from '@aotoji/books/books';
import {
  getSmallAmountLimitYen,
  LUMP_SUM_LIMIT_YEN,
  MIN_ASSET_COST_YEN,
} from '@aotoji/books/closing/methods';
import type {Language} from '@aotoji/books/language';
import {FOLLOW_UPS} from './guide/followUps';
import {PROOFS} from './guide/proofs';
import {type Refusal, WORDING} from './guide/wording';
import type {Inquiry} from './inquiry';
import type {Ruling} from './rules';

export interface AdviceContext {
  language: Language;
  accounts: Books['accounts'];
  today: string;
}

/** Advice with a verdict and an explanation only. */
export function buildBareAdvice(verdict: Verdict, explanation: string, language: Language): Advice {
  const {headlines, disclaimer} = WORDING[language];
  return {
    verdict,
    headline: headlines[verdict],
    topic: null,
    explanation,
    proof: null,
    suggestedAccount: null,
    followUp: null,
    source: 'guide',
    disclaimer,
  };
}

export function describeRefusal(refusal: Refusal, language: Language): Advice {
  return buildBareAdvice('out-of-scope', WORDING[language].refusals[refusal], language);
}

function listWriteOffOptions(
  {price, acquiredOn}: Inquiry,
  {language, today}: AdviceContext,
): string[] {
  const wording = WORDING[language];
  const costYen = price?.amountYen ?? MIN_ASSET_COST_YEN;
  const date = acquiredOn ?? today;
  const limitYen = getSmallAmountLimitYen(date);
  const options = [];
  if (limitYen) {
    const describeLimit =
      costYen < limitYen ? wording.describeSmallAmountOption : wording.describeSmallAmountExcess;
    options.push(describeLimit(limitYen, date));
  }
  if (costYen < LUMP_SUM_LIMIT_YEN) options.push(wording.lumpSumOption);
  return options;
}

function listRuleSentences(
  {ruleNames}: Ruling,
  inquiry: Inquiry,
  context: AdviceContext,
): string[] {
  const wording = WORDING[context.language];
  const priceSentences =
    inquiry.price && inquiry.price.kind !== 'bound'
      ? [wording.describePrice(inquiry.price.amountYen)]
      : [];
  return ruleNames.flatMap(name =>
    name === 'fixedAsset'
      ? [...priceSentences, wording.rules[name], ...listWriteOffOptions(inquiry, context)]
      : [wording.rules[name]],
  );
}

export function describeRuling(ruling: Ruling, inquiry: Inquiry, context: AdviceContext): Advice {
  const {language, accounts} = context;
  const {topic, verdict} = ruling;
  // The topic's reason and proof describe a business cost, which a rule has found this not to be.
  const isOverruled = verdict === 'no' && topic.verdict !== 'no';
  const paragraphs = [
    isOverruled ? '' : topic[language].reason,
    ...listRuleSentences(ruling, inquiry, context),
  ];
  const account = accounts.get(ruling.accountId);
  const followUp = ruling.followUp && FOLLOW_UPS[ruling.followUp];
  return {
    ...buildBareAdvice(verdict, paragraphs.filter(Boolean).join('\n'), language),
    topic: topic[language].title,
    proof: topic.proof && !isOverruled ? PROOFS[topic.proof][language] : null,
    suggestedAccount: account && !account.archived ? {id: account.id, name: account.name} : null,
    followUp: followUp
      ? {
          question: followUp.question[language],
          replies: followUp.replies.map(reply => reply[language]),
        }
      : null,
  };
}

/** The whole answer as plain text: the verdict first and the disclaimer last. */
export function formatAdvice(advice: Advice, {language, accounts}: AdviceContext): string {
  const {accountLabel, proofLabel} = WORDING[language];
  const account = advice.suggestedAccount && accounts.get(advice.suggestedAccount.id);
  return [
    advice.headline,
    advice.explanation,
    account && accountLabel + formatAccountName(account, language),
    advice.proof && proofLabel + advice.proof,
    advice.followUp?.question,
    advice.disclaimer,
  ]
    .filter(Boolean)
    .join('\n');
}
