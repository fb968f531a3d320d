import {buildBooks} from '../../../../test/support/books';
import {CheckRunner} from './checkRunner';

const INPUT = {books: buildBooks(), year: 2026, today: '2027-01-08', conflicts: []};

beforeAll(() => {
  globalThis.requestAnimationFrame = callback => setTimeout(callback, 0);
});

async function listPublishedCounts(inputs) {
  const runner = new CheckRunner();
  const counts = [];
  runner.resultsByYear.subscribe(results => counts.push(results[2026].report.openCount));
  await Promise.all(inputs.map(input => runner.requestReport(input)));
  return counts;
}

test('two screens asking about the same books share one computation', async () => {
  expect(await listPublishedCounts([INPUT, {...INPUT}])).toEqual([0]);
});

test('a report on books that have since changed is never published', async () => {
  const books = buildBooks(['2026-08-17 利息 | 普通預金 80 / 雑収入 80']);
  expect(await listPublishedCounts([INPUT, {...INPUT, books}])).toEqual([1]);
});
