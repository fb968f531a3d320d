import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {MIN_ASSET_COST_YEN} from '@aotoji/books/closing/methods';
import {getTopic} from './guide/guide';
import type {Topic} from './guide/topic';
import type {Inquiry} from './inquiry';
import {type Fact, hasAnyFact} from './question/facts';
import type {Price} from './question/price';

const PRICE_FACTS: {fact: Fact; minYen: number}[] = [
  {fact: 'overAssetThreshold', minYen: MIN_ASSET_COST_YEN},
  // 所基通37-12: a smaller job may be booked as a repair whatever it improves.
  {fact: 'overRepairThreshold', minYen: 200_000},
];
const GOODS_ACCOUNT_IDS: readonly string[] = [ACCOUNT_ID.supplies, ACCOUNT_ID.publications];
const STORABLE_TOPIC_IDS = [
  'stationery',
  'printingSupplies',
  'postage',
  'stampDuty',
  'giftVoucher',
  'packaging',
  'shopSupplies',
  'goods',
];

function listPriceFacts(price: Price | null): Fact[] {
  return PRICE_FACTS.filter(({minYen}) => price && price.amountYen >= minYen).map(({fact}) => fact);
}

function resolveVariant(topic: Topic, facts: readonly string[]): Topic {
  const [, variantId] =
    Object.entries(topic.variants ?? {}).find(([fact]) => facts.includes(fact)) ?? [];
  return variantId ? resolveVariant(getTopic(variantId), facts) : topic;
}

/** An item's state, such as scrapped, sold, prepaid or unused, outranks what the item is. */
function resolveItemState(topic: Topic, inquiry: Inquiry): Topic {
  if (topic.isVerdictFixed) return topic;
  const isScrapped = hasAnyFact(inquiry, 'discarded') && hasAnyFact(inquiry, 'undepreciated');
  if (topic.assetAccountId && isScrapped) return getTopic('scrapping');
  const isSold = hasAnyFact(inquiry, 'sold') && !hasAnyFact(inquiry, 'resale');
  if (topic.assetAccountId && !topic.isGeneric && isSold) return getTopic('assetSale');
  if (topic.verdict !== 'no' && hasAnyFact(inquiry, 'reimbursed')) return getTopic('paidForClient');
  if (topic.verdict !== 'no' && hasAnyFact(inquiry, 'prepaid')) return getTopic('advancePayment');
  const isForSale = hasAnyFact(inquiry, 'resale') && GOODS_ACCOUNT_IDS.includes(topic.accountId);
  if (!hasAnyFact(inquiry, 'unused')) return isForSale ? getTopic('merchandise') : topic;
  if (isForSale || topic.accountId === ACCOUNT_ID.purchases) return getTopic('unsoldStock');
  return STORABLE_TOPIC_IDS.includes(topic.id) ? getTopic('unusedSupplies') : topic;
}

/** The topic that answers: the one asked about, or another that the facts select. */
export function resolveTopic(inquiry: Inquiry): Topic {
  const facts = [...inquiry.facts, ...listPriceFacts(inquiry.price)];
  return resolveItemState(resolveVariant(getTopic(inquiry.topicId), facts), inquiry);
}
