import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import {groupBy} from '@aotoji/books/collections';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {findMentions, toSearchKey} from '../question/mentions';
import {normalizeQuestion} from '../question/patterns';
import {getTopic, listTerms, TOPICS} from './guide';

const TERMS = TOPICS.flatMap(topic =>
  listTerms(topic).map(term => ({topic, term: normalizeQuestion(term)})),
);

function listFailingIds(isValid) {
  return TOPICS.filter(topic => !isValid(topic)).map(topic => topic.id);
}

function hasVariantCycle(topic, ancestorIds: string[] = []) {
  return (
    ancestorIds.includes(topic.id) ||
    Object.values<string>(topic.variants ?? {}).some(id =>
      hasVariantCycle(getTopic(id), [...ancestorIds, topic.id]),
    )
  );
}

test('topic ids are unique', () => {
  assert.deepEqual(
    listFailingIds(topic => getTopic(topic.id) === topic),
    [],
  );
});

test('variants name existing topics and form no cycle', () => {
  assert.deepEqual(
    listFailingIds(topic => !hasVariantCycle(topic)),
    [],
  );
});

test('every topic is reachable by a term or as a variant', () => {
  const variantIds = TOPICS.flatMap(topic => Object.values(topic.variants ?? {}));

  assert.deepEqual(
    listFailingIds(topic => listTerms(topic).length > 0 || variantIds.includes(topic.id)),
    [],
  );
});

test('a topic has a follow-up exactly when its verdict is "depends"', () => {
  assert.deepEqual(
    listFailingIds(topic => (topic.verdict === 'depends') === (topic.followUp !== undefined)),
    [],
  );
});

test('a topic has an expense account exactly when it can be an expense', () => {
  const expenseIds = DEFAULT_ACCOUNTS.filter(({type}) => type === 'expense').map(({id}) => id);
  const canBeExpense = topic =>
    topic.verdict === 'asset' ? topic.assetAccountId !== undefined : topic.verdict !== 'no';

  assert.deepEqual(
    listFailingIds(topic => expenseIds.includes(topic.accountId) === canBeExpense(topic)),
    [],
  );
});

test('no term belongs to two topics', () => {
  const sharedKeys = [...groupBy(TERMS, ({term}) => toSearchKey(term))]
    .filter(([, terms]) => new Set(terms.map(({topic}) => topic)).size > 1)
    .map(([key]) => key);

  assert.deepEqual(sharedKeys, []);
});

test('the search finds every term', () => {
  const missedTerms = TERMS.filter(({topic, term}) => findMentions(term)[0]?.topic !== topic);

  assert.deepEqual(
    missedTerms.map(({term}) => term),
    [],
  );
});
