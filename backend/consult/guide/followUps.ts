import {MIN_ASSET_COST_YEN} from '@aotoji/books/closing/methods';
import {formatYen} from '@aotoji/books/yen';
import type {Fact} from '../question/facts';
import type {LocalizedText} from './topic';

/** 所令139の2: a smaller 繰延資産 is expensed at once. */
export const MIN_DEFERRED_CHARGE_YEN = 200_000;

interface Reply extends LocalizedText {
  facts: Fact[];
}

interface FollowUp {
  question: LocalizedText;
  replies: Reply[];
}

const PURPOSE_FOLLOW_UP: FollowUp = {
  question: {ja: '仕事のための支出ですか？', en: 'Is it for your work?'},
  replies: [
    {ja: 'はい、仕事のためだけ', en: 'Yes, for work only', facts: ['confirmed', 'business']},
    {ja: '仕事と私用の両方', en: 'Both work and private', facts: ['mixed', 'business']},
    {ja: 'いいえ、私用です', en: 'No, it is private', facts: ['notForWork']},
  ],
};

/** The price is read from these replies as from any typed text. */
function buildAmountFollowUp(thresholdYen: number): FollowUp {
  const threshold = formatYen(thresholdYen);
  return {
    question: {ja: '1つあたり、税込でいくらですか？', en: 'How much is one, with tax?'},
    replies: [
      {ja: `${threshold}未満`, en: `Under ${threshold}`, facts: []},
      {ja: `${threshold}以上`, en: `${threshold} or more`, facts: []},
    ],
  };
}

export const FOLLOW_UPS = {
  /** Settled by any business context in the question. */
  purpose: PURPOSE_FOLLOW_UP,
  /** Settled only by a statement that the item is used for work, since households buy it too. */
  workUse: PURPOSE_FOLLOW_UP,
  /** Settled only by a reply. */
  evidence: {
    question: {
      ja: '仕事だけのための支出だと、記録や成果物で示せますか？',
      en: 'Can your records or output show that it was for work only?',
    },
    replies: [
      {ja: 'はい、示せます', en: 'Yes, they can', facts: ['confirmed', 'business']},
      {ja: '一部は私用です', en: 'Part of it is private', facts: ['mixed', 'business']},
      {ja: 'いいえ、示せません', en: 'No, they cannot', facts: ['notForWork']},
    ],
  },
  companion: {
    question: {ja: '相手はどなたですか？', en: 'Who was it with, or for?'},
    replies: [
      {ja: '取引先・お客さま', en: 'A client or customer', facts: ['client', 'business']},
      {ja: '従業員', en: 'My employees', facts: ['staff', 'business']},
      {ja: '家族・友人', en: 'Family or friends', facts: ['family']},
      {ja: '自分ひとり', en: 'Just me', facts: ['alone']},
    ],
  },
  familyNotice: {
    question: {
      ja: '届出書を出していて、その家族は事業に専念していますか？',
      en: 'Have you filed the notice, and do they work mainly in the business?',
    },
    replies: [
      {ja: 'はい、どちらも満たします', en: 'Yes to both', facts: ['notified']},
      {
        ja: '生計が別の親族です',
        en: 'They have a separate household',
        facts: ['separateHousehold'],
      },
      {ja: 'いいえ、満たしません', en: 'No, not both', facts: ['notNotified']},
    ],
  },
  siteFunctions: {
    question: {
      ja: '予約・通販・会員管理などの機能がありますか？',
      en: 'Does it have booking, shop or member functions?',
    },
    replies: [
      {ja: 'はい、あります', en: 'Yes, it does', facts: ['siteFunctions']},
      {
        ja: 'いいえ、紹介が中心です',
        en: 'No, it presents the business',
        facts: ['siteWithoutFunctions'],
      },
    ],
  },
  improvement: {
    question: {
      ja: '前より性能や価値が上がりましたか？',
      en: 'Is it now better or worth more than before?',
    },
    replies: [
      {ja: 'はい、上がりました', en: 'Yes, it is improved', facts: ['improvement']},
      {ja: 'いいえ、元に戻しただけ', en: 'No, only restored', facts: ['restoring']},
    ],
  },
  taxKind: {
    question: {ja: 'どの税金ですか？', en: 'Which tax is it?'},
    replies: [
      {
        ja: '事業税・消費税・印紙税',
        en: 'Enterprise, consumption or stamp tax',
        facts: ['confirmed', 'business'],
      },
      {ja: '固定資産税・自動車税', en: 'Property or vehicle tax', facts: ['mixed', 'business']},
      {ja: '所得税・住民税', en: 'Income or resident tax', facts: ['notForWork']},
    ],
  },
  assetAmount: buildAmountFollowUp(MIN_ASSET_COST_YEN),
  deferredChargeAmount: buildAmountFollowUp(MIN_DEFERRED_CHARGE_YEN),
} satisfies Record<string, FollowUp>;

export type FollowUpKind = keyof typeof FOLLOW_UPS;

/** The reply whose label, or whose leading "yes" or "no", equals `text`. */
export function findReply(kind: FollowUpKind, text: string): Reply | undefined {
  const answer = text.toLowerCase().replace(/[。.!！]$/, '');
  const replies: Reply[] = FOLLOW_UPS[kind].replies;
  return replies.find(({ja, en}) =>
    [ja, en.toLowerCase()].some(label => answer === label || answer === label.split(/、|,? /)[0]),
  );
}
