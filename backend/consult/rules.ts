import {ACCOUNT_ID, type DefaultAccountId} from '@aotoji/books/accounts/defaultChart';
import {MIN_ASSET_COST_YEN} from '@aotoji/books/closing/methods';
import {type FollowUpKind, MIN_DEFERRED_CHARGE_YEN} from './guide/followUps';
import type {Topic} from './guide/topic';
import type {RuleName} from './guide/wording';
import type {Inquiry} from './inquiry';
import {type Fact, hasAnyFact} from './question/facts';
import type {Price} from './question/price';
import {resolveTopic} from './resolveTopic';

export interface Ruling {
  topic: Topic;
  verdict: Topic['verdict'];
  accountId: DefaultAccountId;
  /** Set exactly when the verdict is "depends". */
  followUp?: FollowUpKind;
  /** The general rules that the answer must explain. */
  ruleNames: RuleName[];
}

type Rule = (ruling: Ruling, inquiry: Inquiry) => Ruling;

/** Each `hints` fact suggests a private cost, unless the question also states an `unless` fact. */
const PRIVATE_COST_HINTS: {hints: Fact[]; unless: Fact[]}[] = [
  {hints: ['personal', 'family', 'friend'], unless: []},
  {hints: ['home', 'self', 'privateOccasion'], unless: ['business']},
  {hints: ['wellbeing'], unless: ['workUse', 'client', 'staff', 'meeting', 'errand', 'research']},
  {hints: ['eating'], unless: ['client', 'staff', 'meeting', 'guests', 'crew', 'trial']},
];

const WORK_SIGNS: Fact[] = [
  'business',
  'workTask',
  'trade',
  'performance',
  'creator',
  'instructor',
  'fieldWork',
  'trial',
  'promotion',
  'branded',
];

function reviseRuling(
  ruling: Ruling,
  changes: Pick<Ruling, 'verdict'> & Partial<Pick<Ruling, 'accountId' | 'followUp'>>,
  ...ruleNames: RuleName[]
): Ruling {
  return {
    ...ruling,
    followUp: undefined,
    ...changes,
    ruleNames: [...ruling.ruleNames, ...ruleNames],
  };
}

const applyPrivateUse: Rule = (ruling, inquiry) => {
  const privateCost = {verdict: 'no', accountId: ACCOUNT_ID.ownerDrawings} as const;
  if (ruling.accountId === ACCOUNT_ID.employeeBenefits && !hasAnyFact(inquiry, 'staff')) {
    return reviseRuling(ruling, privateCost, 'noStaff');
  }
  // Other topics go on to ask when both private and business use are mentioned; a fixed one cannot.
  const isForPrivateLife =
    hasAnyFact(inquiry, 'personal') &&
    (ruling.topic.isVerdictFixed || !hasAnyFact(inquiry, 'business', 'mixed'));
  const isForPrivatePerson =
    (hasAnyFact(inquiry, 'family') ||
      (hasAnyFact(inquiry, 'friend') && !hasAnyFact(inquiry, 'peer'))) &&
    !hasAnyFact(inquiry, 'workUse', 'mixed', 'notified', 'separateHousehold');
  const isSharedCost = ruling.verdict === 'partly' && hasAnyFact(inquiry, 'business');
  const isForHousehold =
    (ruling.verdict === 'depends' || ruling.verdict === 'asset') &&
    hasAnyFact(inquiry, 'home') &&
    !hasAnyFact(inquiry, 'business', 'trade', 'mixed');
  return hasAnyFact(inquiry, 'notForWork') ||
    isForPrivateLife ||
    (isForPrivatePerson && !isSharedCost) ||
    isForHousehold
    ? reviseRuling(ruling, privateCost, 'privateUse')
    : ruling;
};

const applyBusinessUse: Rule = (ruling, inquiry) => {
  if (ruling.verdict === 'partly') {
    const isAtPremises = hasAnyFact(inquiry, 'premises') && !hasAnyFact(inquiry, 'home');
    return isAtPremises || hasAnyFact(inquiry, 'dedicated', 'confirmed')
      ? reviseRuling(ruling, {verdict: 'yes'}, 'businessOnly')
      : ruling;
  }
  const isSettled =
    (ruling.followUp === 'purpose' && hasAnyFact(inquiry, 'business', 'trade')) ||
    (ruling.followUp === 'workUse' && hasAnyFact(inquiry, 'workUse')) ||
    (ruling.followUp === 'workUse' &&
      !ruling.topic.isGeneric &&
      hasAnyFact(inquiry, 'shopkeeper')) ||
    (ruling.verdict === 'depends' && hasAnyFact(inquiry, 'confirmed'));
  return isSettled ? reviseRuling(ruling, {verdict: 'yes'}) : ruling;
};

function isUseMixed({topic}: Ruling, inquiry: Inquiry): boolean {
  const isHouseholdItem = topic.followUp === 'workUse' || topic.accountId === ACCOUNT_ID.repairs;
  const isSharedAtHome =
    isHouseholdItem &&
    hasAnyFact(inquiry, 'home') &&
    hasAnyFact(inquiry, 'business') &&
    !hasAnyFact(inquiry, 'dedicated', 'confirmed', 'treatment');
  return hasAnyFact(inquiry, 'mixed') || isSharedAtHome;
}

const applyBusinessShare: Rule = (ruling, inquiry) =>
  isUseMixed(ruling, inquiry)
    ? reviseRuling(ruling, {verdict: ruling.verdict === 'asset' ? 'asset' : 'partly'}, 'mixedUse')
    : applyBusinessUse(ruling, inquiry);

/** Asks instead of answering "yes" while anything suggests that the cost may be private. */
const applyDoubt: Rule = (ruling, inquiry) => {
  if (ruling.verdict !== 'yes' || hasAnyFact(inquiry, 'confirmed')) return ruling;
  const askPurpose = {verdict: 'depends', followUp: 'purpose'} as const;
  if (inquiry.isTopicFromShop && !hasAnyFact(inquiry, 'business')) {
    return reviseRuling(ruling, askPurpose, 'shopOnly');
  }
  const mayBePrivate = PRIVATE_COST_HINTS.some(
    ({hints, unless}) => hasAnyFact(inquiry, ...hints) && !hasAnyFact(inquiry, ...unless),
  );
  // Private purposes cannot all be listed, so any purpose that is not recognized as work is doubted.
  const hasUnknownPurpose =
    ruling.topic.isAlsoBoughtPrivately &&
    hasAnyFact(inquiry, 'statedPurpose') &&
    !hasAnyFact(inquiry, ...WORK_SIGNS);
  return mayBePrivate || hasUnknownPurpose
    ? reviseRuling(ruling, askPurpose, 'unclearUse')
    : ruling;
};

/** Whether one unit reaches the topic's threshold, or null if the user has to be asked. */
function reachesThreshold(topic: Topic, price: Price | null): boolean | null {
  const isUsuallyAsset = topic.verdict === 'asset';
  if (!price) return topic.isAmountRequired ? null : isUsuallyAsset;
  if (price.amountYen < (topic.isDeferredCharge ? MIN_DEFERRED_CHARGE_YEN : MIN_ASSET_COST_YEN))
    return false;
  const mayBeSeveralUnits = price.kind === 'total' && !topic.isAmountRequired && !isUsuallyAsset;
  return mayBeSeveralUnits ? null : true;
}

/** A costly camera is presumed to be for work; a costly sofa is not. */
function isWorkPresumed({topic, followUp}: Ruling, inquiry: Inquiry): boolean {
  const isUseUnstated = !hasAnyFact(inquiry, 'business');
  if (isUseUnstated && (inquiry.isTopicFromShop || hasAnyFact(inquiry, 'home'))) return false;
  return (
    followUp === 'purpose' || (topic.isGeneric === true && hasAnyFact(inquiry, 'business', 'trade'))
  );
}

const applyPrice: Rule = (ruling, inquiry) => {
  const {assetAccountId, isDeferredCharge} = ruling.topic;
  if (!assetAccountId) return ruling;
  if (ruling.verdict === 'yes' && hasAnyFact(inquiry, 'shortLived'))
    return reviseRuling(ruling, {verdict: 'yes'}, 'shortLived');
  const isCapitalized = reachesThreshold(ruling.topic, inquiry.price);
  if (ruling.verdict === 'depends' && !(isCapitalized && isWorkPresumed(ruling, inquiry)))
    return ruling;
  if (isCapitalized === null) {
    return reviseRuling(ruling, {
      verdict: 'depends',
      followUp: isDeferredCharge ? 'deferredChargeAmount' : 'assetAmount',
    });
  }

  const assetRuleName = hasAnyFact(inquiry, 'converted') ? 'converted' : 'fixedAsset';
  // A deferred charge's own reason states its threshold.
  const ruleNames: RuleName[] = isDeferredCharge
    ? []
    : [isCapitalized ? assetRuleName : 'belowThreshold'];
  if (isCapitalized)
    return reviseRuling(ruling, {verdict: 'asset', accountId: assetAccountId}, ...ruleNames);
  const isShared = ruling.verdict === 'partly' || isUseMixed(ruling, inquiry);
  return reviseRuling(ruling, {verdict: isShared ? 'partly' : 'yes'}, ...ruleNames);
};

const applyTiming: Rule = (ruling, inquiry) => {
  if (ruling.verdict !== 'yes') return ruling;
  if (hasAnyFact(inquiry, 'beforeOpening') && ruling.accountId !== ACCOUNT_ID.purchases) {
    return {
      ...ruling,
      verdict: 'asset',
      accountId: ACCOUNT_ID.startupCosts,
      ruleNames: ['beforeOpening'],
    };
  }
  return hasAnyFact(inquiry, 'multiYear')
    ? reviseRuling(ruling, {verdict: 'partly'}, 'multiYear')
    : ruling;
};

const RULES = [applyPrivateUse, applyBusinessShare, applyDoubt, applyPrice, applyTiming];

export function decideRuling(inquiry: Inquiry): Ruling {
  const topic = resolveTopic(inquiry);
  const {verdict, accountId, followUp} = topic;
  let ruling: Ruling = {topic, verdict, accountId, followUp, ruleNames: []};
  if (topic.isVerdictFixed) {
    return verdict === 'yes' || verdict === 'asset' || hasAnyFact(inquiry, 'notForWork')
      ? applyPrivateUse(ruling, inquiry)
      : ruling;
  }
  for (const applyRule of RULES) {
    if (ruling.verdict !== 'no') ruling = applyRule(ruling, inquiry);
  }
  return ruling;
}
