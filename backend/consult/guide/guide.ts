import type {Topic} from './topic';
import {EQUIPMENT_TOPICS} from './topics/equipment';
import {GENERAL_TOPICS} from './topics/general';
import {HOSPITALITY_TOPICS} from './topics/hospitality';
import {LIVING_TOPICS} from './topics/living';
import {PEOPLE_TOPICS} from './topics/people';
import {PREMISES_TOPICS} from './topics/premises';
import {SERVICES_TOPICS} from './topics/services';
import {SUPPLIES_TOPICS} from './topics/supplies';
import {TAXES_AND_MONEY_TOPICS} from './topics/taxesAndMoney';
import {TRADES_TOPICS} from './topics/trades';
import {TRAVEL_TOPICS} from './topics/travel';

export const TOPICS: readonly Topic[] = [
  EQUIPMENT_TOPICS,
  GENERAL_TOPICS,
  HOSPITALITY_TOPICS,
  LIVING_TOPICS,
  PEOPLE_TOPICS,
  PREMISES_TOPICS,
  SERVICES_TOPICS,
  SUPPLIES_TOPICS,
  TAXES_AND_MONEY_TOPICS,
  TRADES_TOPICS,
  TRAVEL_TOPICS,
].flat();

const TOPICS_BY_ID = new Map(TOPICS.map(topic => [topic.id, topic]));

export function hasTopic(topicId: string): boolean {
  return TOPICS_BY_ID.has(topicId);
}

export function getTopic(topicId: string): Topic {
  const topic = TOPICS_BY_ID.get(topicId);
  if (!topic) throw new Error(`Unknown guide topic "${topicId}"`);
  return topic;
}

/** The terms of both languages: questions mix them. */
export function listTerms({ja, en}: Topic): string[] {
  return [...ja.terms.split('、'), ...en.terms.split(', ')].filter(term => term !== '');
}
