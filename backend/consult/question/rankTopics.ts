import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import type {Topic} from '../guide/topic';
import {findMentions, type Mention} from './mentions';
import {detectLanguage} from './patterns';
import {hasIncidentalCost} from './price';

/** How likely a term in each grammatical role is to name what was paid for. */
const ROLE_WEIGHTS = {
  /** The asker's own trade (美容室を経営), an excluded item (家賃ではなく) or a verb ("how do I book"). */
  unrelated: 0,
  /** What the purchase serves: 美容室で使う, "for my camera". */
  purpose: 0.2,
  /** Qualifies another noun: パソコンの修理, "laptop repair". */
  modifier: 0.5,
  /** Where the asker went or what they rode: 美容院に行った. */
  destination: 0.7,
  /** Describes the circumstances: 仕事にも使う車です. */
  background: 0.8,
  subject: 1,
  /** Opens the question, and the rest describes it: 月極駐車場、車は兼用です. */
  heading: 1.1,
  /** Names a cost, or carries the price or the question: 駐車場代, 車検で12万, 家賃は経費？ */
  focus: 1.2,
};
type Role = keyof typeof ROLE_WEIGHTS;

/** Below `modifier`, so that ジムの会費 is about the gym, and above `purpose`. */
const GENERIC_TOPIC_WEIGHT = 0.4;
/** Lifts a `modifier` above an ordinary topic's `focus`. */
const DECISIVE_TOPIC_WEIGHT = 2.5;
const CONTEXT_LENGTH = 30;
/** The trade in ペットシッターです。… */
const SELF_INTRODUCTION = /^[^、。]*(?:シッター|士|ント)(?=です。.)/;
const SHARED_USE_PREFIX = /(?:[兼共]用の|半々の|\d割の|乗る|も使(?:う|ってい?る))$/;
const ASSET_PURCHASE =
  /^(?!.*(?:返済|利息|金利|元[本金]|タイヤ|住宅ローン)).*(?:買い[替換]え(?![ずなる])|新しく買|新調|ローン(?:で|を組んで))/;

const EXPENSE_ACCOUNT_NAMES = DEFAULT_ACCOUNTS.filter(({type}) => type === 'expense').map(
  ({name}) => name,
);
/** An account that the asker proposes, as in ○○は旅費交通費？ */
const PROPOSED_ACCOUNT = new RegExp(
  `(?<=[はもてを、。])(?:${EXPENSE_ACCOUNT_NAMES.join('|')})`,
  'g',
);

/** Tested against the text after a term. The first match decides. */
const JAPANESE_ROLES: [RegExp, Role][] = [
  [
    /^[ァ-ー\p{sc=Han}]{0,5}を(?:経営|営[んみむ]|運営|開業(?![前時])|開い|やって|教え|(?:販売|製造)?して(?:い|お|ま|る))|^(?:制作)?の仕事|^の[ァ-ー\p{sc=Han}]{1,6}の(?:仕事|案件)で|^(?:開業|作業[がでの])|^の?(?:[屋店師士家業院]|農家|作家|講師|教室|職人|ライター|カメラマン|インストラクター)(?:です|で、|。|を|として)/u,
    'unrelated',
  ],
  [/^[代費料]?(?:じゃなく|ではなく|でなく|以外|とは別|は別として)/, 'unrelated'],
  [
    /^料?(?:で(?:落と|ok|いい|よい|良い|処理|計上|合って)|に(?:して(?:いい|も)|したい|できま|できる|しちゃ)|扱い)/,
    'purpose',
  ],
  [
    /^(?:代|費|料)?(?:[でにはがを、]{0,2}(?:税[込抜])?[¥\d][\d,.]*(?:万|千|円|,)|(?:は|って|も)、?(?:経費|どう|何|なに|\?|$))/,
    'focus',
  ],
  [/^(?:に出)?し(?:(?:まし)?た(?:[。、んら]|$)|てもら)/, 'focus'],
  [/^[代費料](?![一-鿿]|の\D)|^[代費料]?の(?:ほう|方)/, 'focus'],
  [
    /^の?(?:購入|利用|使用|作成|制作|参加|契約|場)?(?:代金?|費用?|料金?|月額|年額|掛け?金|保険料|支払|納付|一式|本体|セット|など|類)(?![一-鿿]|の[^\d])/,
    'subject',
  ],
  [
    /^(?:専?用|向け|のため|に備え|の(?:確定)?申告|に(?:聞|言)|込|抜|控除|記念|から(?:差し)?引|して払|[はを]持って[いまる]|した[a-zァ-ヶ]|みたい|のよう|代わり|業者|屋|として|中|先|時|[でに](?:使|置|飾|着|履|出す|必要)|に(?:付|つ|取り付)け|を(?:入れ|運ぶ|置く|作る|撮る|送る|包む|保管|収納))/,
    'purpose',
  ],
  [/^[にへ](?:行|通|乗|泊|入|加入|参加|出|頼|依頼|お願い|相談|払|支払)/, 'destination'],
  [/^(?:です|でし)/, 'background'],
  [/^(?:について|にかかっ|の[\d¥]|の(?:勘定)?科目|の仕訳|の扱い|の場合|のうち)/, 'subject'],
  [/^(?:[のでにへや]|から|まで|との|が(?:壊|故障)|[ァ-ヶa-z\p{sc=Han}])/u, 'modifier'],
];

const ENGLISH_TRADE_PREFIX = /\b(?:i run|i own|i am|i'm|i teach|as(?= an? )) (?:an? )?(?:\w+ )?$/;
/** A container that only measures the item, as in "a box of sweets". */
const ENGLISH_QUANTITY = /^(?:box|bag|cup|pot|plate)(?:e?s)? of /;
const ENGLISH_SUBJECT_PREFIX =
  /(?:\b(?:paid|pay|paying|spent|cost|price|yen)|\d) (?:for|on|of) (?:\w+ ){0,2}$/;
const ENGLISH_PURPOSE_PREFIX = /\b(?:for|with|to|at|on|in|from|of|during|while) (?:\w+ ){0,2}$/;

function getJapaneseRole(text: string, {startIndex, endIndex}: Mention): Role {
  const isProposedAccount = [...text.matchAll(PROPOSED_ACCOUNT)].some(
    ({0: name, index}) => index <= startIndex && endIndex <= index + name.length,
  );
  if (isProposedAccount) return 'purpose';
  const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
  if (endIndex === SELF_INTRODUCTION.exec(text)?.[0].length) return 'unrelated';
  const role = JAPANESE_ROLES.find(([pattern]) => pattern.test(suffix))?.[1] ?? 'subject';
  if (role !== 'subject') return role;
  if (/[代費料]/.test(text.charAt(endIndex - 1))) return 'focus';
  const prefix = text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  if (SHARED_USE_PREFIX.test(prefix)) return 'background';
  return endIndex === text.indexOf('、') ? 'heading' : role;
}

function getEnglishRole(
  text: string,
  {startIndex, endIndex, topic}: Mention,
  mentions: readonly Mention[],
): Role {
  const prefix = text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  const isVerb =
    /\b(?:i|to|it|that) $/.test(prefix) &&
    /^(?:book|fine|watch)$/.test(text.slice(startIndex, endIndex));
  const isQuantity = ENGLISH_QUANTITY.test(text.slice(startIndex, endIndex + CONTEXT_LENGTH));
  // "an illustrator" and "a client's office" are not the software of those names.
  const isCommonNoun =
    /(?:\b(?:an|the|my|our|their)|'s) $/.test(prefix) &&
    /^(?:office|illustrator)(?! (?:subscription|licen|plan))/.test(text.slice(startIndex)) &&
    topic.id === 'softwareSubscription';
  if (isVerb || isQuantity || isCommonNoun || ENGLISH_TRADE_PREFIX.test(prefix)) return 'unrelated';
  if (ENGLISH_PURPOSE_PREFIX.test(prefix) && !ENGLISH_SUBJECT_PREFIX.test(prefix)) return 'purpose';
  return mentions.some(other => other.startIndex === endIndex + 1) ? 'modifier' : 'subject';
}

function computeWeight({isGeneric, isDecisive, verdict}: Topic, role: Role): number {
  if (!isGeneric) return ROLE_WEIGHTS[role] * (isDecisive ? DECISIVE_TOPIC_WEIGHT : 1);
  // An occasion, as in 出張先で買った○○, must not vouch for an item that the guide does not know.
  const isMereOccasion = verdict === 'yes' && (role === 'purpose' || role === 'modifier');
  return isMereOccasion ? 0 : ROLE_WEIGHTS[role] * GENERIC_TOPIC_WEIGHT;
}

/** The topics that a normalized question mentions, the likeliest subject first. */
export function rankTopics(text: string): Topic[] {
  const mentions = findMentions(text);
  const isJapanese = detectLanguage(text) === 'ja';
  const getRole = isJapanese ? getJapaneseRole : getEnglishRole;
  // Japanese puts the subject after its context, and English before it.
  const positionSign = isJapanese ? 1 : -1;
  const rankedTopics = mentions
    .map(mention => ({
      ...mention,
      weight: computeWeight(mention.topic, getRole(text, mention, mentions)),
    }))
    .filter(({weight}) => weight > 0)
    .sort(
      (left, right) =>
        right.weight - left.weight || positionSign * (right.startIndex - left.startIndex),
    )
    .map(({topic}) => topic);
  // Delivery, setup, the loan and the old item's breakdown are all context for the asset bought.
  const assetTopics =
    hasIncidentalCost(text) || ASSET_PURCHASE.test(text)
      ? rankedTopics.filter(topic => topic.assetAccountId && !topic.isGeneric)
      : [];
  return [...new Set([...assetTopics, ...rankedTopics])];
}
