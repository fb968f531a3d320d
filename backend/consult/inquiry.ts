import {ACCOUNT_ID, type DefaultAccountId} from '@aotoji/books/accounts/defaultChart';
import type {AttachedDraft} from '@aotoji/books/api/consult';
import {buildDate, convertEraYear} from '@aotoji/books/dates';
import {findChain} from '@aotoji/books/shops/chains';
import {findReply} from './guide/followUps';
import {getTopic, hasTopic} from './guide/guide';
import type {Topic} from './guide/topic';
import {type Fact, hasAnyFact, mergeFacts, readFacts} from './question/facts';
import {normalizeQuestion} from './question/patterns';
import {type Price, readPrice} from './question/price';
import {rankTopics} from './question/rankTopics';
import {isAboutBookkeeping, isCostQuestion, isTaskRequest} from './question/scope';
import {decideRuling} from './rules';

/** What is known about one cost, from the question, its draft and later replies. Stored as JSON. */
export interface Inquiry {
  topicId: string;
  /** The topic was inferred from the draft's shop, not from anything that the user wrote. */
  isTopicFromShop: boolean;
  facts: Fact[];
  price: Price | null;
  acquiredOn: string | null;
}

export interface ParsedQuestion {
  /** Normalized. */
  text: string;
  /** The likeliest subject first. */
  topics: Topic[];
  facts: Fact[];
  price: Price | null;
}

const GENERIC_PURCHASE_TOPIC_ID = 'goods';
const TOPIC_IDS_BY_CHAIN_ACCOUNT: Partial<Record<DefaultAccountId, string>> = {
  advertising: 'advertising',
  communication: 'subscription',
  entertainment: 'meal',
  fees: 'service',
  insurance: 'otherInsurance',
  meetings: 'meal',
  outsourcing: 'outsourcing',
  publications: 'books',
  purchases: 'merchandise',
  rent: 'coworking',
  shipping: 'shipping',
  training: 'seminar',
  travel: 'journey',
  utilities: 'electricity',
  vehicleCosts: 'vehicleUpkeep',
};

const PURCHASE_MONTH = /(令和)?(20\d\d|(?<=令和)\d\d?)(?:年の?|\/)(1[0-2]|0?[1-9])[月/]/;

const MAX_REPLY_LENGTH = 80;
const HYPOTHETICAL =
  /^(?:じゃあ|では|もし|それ|その|ちなみに|what if|and if|if )|なら|だったら|場合/;
const NEW_QUESTION = /を|経費|科目|か[。?]?$|\?$|\bbought\b/;

function isOftenPrivate({accountId, followUp}: Topic): boolean {
  return (
    accountId === ACCOUNT_ID.ownerDrawings || followUp === 'companion' || followUp === 'evidence'
  );
}

/** Whether the cost is that of getting to something private, as in キャンプで入れたガソリン代. */
function isPrivateJourney(
  [subject, ...occasions]: readonly Topic[],
  facts: readonly Fact[],
): boolean {
  return (
    (subject?.accountId === ACCOUNT_ID.travel || subject?.accountId === ACCOUNT_ID.vehicleCosts) &&
    occasions.some(({accountId}) => accountId === ACCOUNT_ID.ownerDrawings) &&
    !hasAnyFact({facts}, 'business', 'trade', 'creator', 'performance')
  );
}

export function parseQuestion(rawText: string): ParsedQuestion {
  const text = normalizeQuestion(rawText);
  const topics = isTaskRequest(text) ? [] : rankTopics(text);
  const facts = readFacts(text);
  if (topics.slice(1).some(isOftenPrivate)) facts.push('privateOccasion');
  if (isPrivateJourney(topics, facts)) facts.push('personal');
  return {text, topics, facts, price: readPrice(text)};
}

function findShopTopic(shop: string): Topic {
  const [chainAccountId] = findChain(shop)?.accountIds ?? [];
  // A word in a shop's name is too weak a reason to call its receipt private.
  const namedTopic = rankTopics(normalizeQuestion(shop)).find(
    ({verdict}) => verdict !== 'no' && verdict !== 'asset',
  );
  const chainTopicId = chainAccountId && TOPIC_IDS_BY_CHAIN_ACCOUNT[chainAccountId];
  // ヨドバシカメラ sells more than cameras, so a known retailer's name says nothing about the item.
  const isRetailer = chainAccountId !== undefined && !chainTopicId;
  return (
    (isRetailer ? undefined : namedTopic) ?? getTopic(chainTopicId ?? GENERIC_PURCHASE_TOPIC_ID)
  );
}

function readPurchaseMonth(text: string): string | null {
  const [, era, yearText, month] = PURCHASE_MONTH.exec(text) ?? [];
  const year = era ? convertEraYear(era, Number(yearText)) : Number(yearText);
  return year ? buildDate(year, Number(month), 1) : null;
}

function getDraftPrice(draft: AttachedDraft | undefined): Price | null {
  return draft?.amountYen ? {amountYen: draft.amountYen, kind: 'total'} : null;
}

/** Whether the general rule for purchases applies, even to an item that the guide does not know. */
function isWorkPurchase(question: ParsedQuestion): boolean {
  const {text, price} = question;
  if (hasAnyFact(question, 'workUse')) return isAboutBookkeeping(text) || /[でに]使う/.test(text);
  return (
    hasAnyFact(question, 'trade', 'performance') &&
    (price !== null || isCostQuestion(text)) &&
    !/売上|収入|年収|所得/.test(text)
  );
}

/** Null if neither the question nor a draft names anything in the guide. */
export function startInquiry(question: ParsedQuestion, draft?: AttachedDraft): Inquiry | null {
  const note = parseQuestion(draft?.description ?? '');
  const writtenTopics = [question.topics[0], note.topics[0]];
  const shop =
    draft?.shop ?? (question.topics.length === 0 ? findChain(question.text)?.name : undefined);
  const shopTopic = shop === undefined ? undefined : findShopTopic(shop);
  const unknownItemTopic = isWorkPurchase(question)
    ? getTopic(GENERIC_PURCHASE_TOPIC_ID)
    : undefined;
  const candidates = [...writtenTopics, shopTopic, unknownItemTopic].filter(
    topic => topic !== undefined,
  );
  const topic = candidates.find(({isGeneric}) => !isGeneric) ?? candidates[0];
  if (!topic) return null;
  return {
    topicId: topic.id,
    isTopicFromShop: topic === shopTopic,
    facts: mergeFacts(note.facts, question.facts),
    price: question.price ?? getDraftPrice(draft),
    acquiredOn: readPurchaseMonth(question.text) ?? draft?.date ?? null,
  };
}

function isTypedReply({text, topics, facts, price}: ParsedQuestion): boolean {
  return (
    text.length <= MAX_REPLY_LENGTH &&
    (facts.length > 0 || price !== null) &&
    topics.every(topic => topic.isGeneric) &&
    (HYPOTHETICAL.test(text) || !NEW_QUESTION.test(text))
  );
}

/** `previous` with what `question` adds to it, or null if `question` is about something else. */
export function continueInquiry(
  previous: Inquiry,
  question: ParsedQuestion,
  draft?: AttachedDraft,
): Inquiry | null {
  // A stored inquiry may name a topic that a later guide no longer has.
  if (!hasTopic(previous.topicId)) return null;
  const {followUp} = decideRuling(previous);
  const reply = followUp && findReply(followUp, question.text);
  if (!reply && !isTypedReply(question)) return null;
  // The draft's amount is read again, because the user may have corrected it.
  const statedPrice = previous.price?.kind === 'total' ? null : previous.price;
  return {
    ...previous,
    facts: mergeFacts(previous.facts, reply ? reply.facts : question.facts),
    price: question.price ?? statedPrice ?? getDraftPrice(draft),
  };
}
