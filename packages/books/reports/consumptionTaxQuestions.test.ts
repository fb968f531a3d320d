import {buildBooks} from '../../../test/support/books';
import {setYearSettings} from '../../../test/support/reports';
import {closeYears} from '../../../test/support/yearEnd';
import {getYearRange} from '../dates';
import {computeConsumptionTaxSummary} from './consumptionTax';
import {isYearTaxEstimated, listTaxQuestions} from './consumptionTaxQuestions';

const GENERAL = {taxStatus: 'general'};
const WHOLE_YEAR = {taxableFrom: {date: '2026-01-01', stockYen: 0}};
const SERVICES = {...WHOLE_YEAR, taxStatus: 'simplified', simplifiedCategory: 5};

function buildSalesYear(year, amountYen) {
  const sale = `${year}-03-01 売上 | 現金 ${amountYen} / 売上高 ${amountYen}`;
  return setYearSettings(buildBooks([sale], {year, ...GENERAL}), 2025, GENERAL);
}

function listQuestions(earlierBooks, settings) {
  const books = setYearSettings(earlierBooks, 2026, settings);
  return listTaxQuestions(books, 2026, computeConsumptionTaxSummary(books, getYearRange(2026)));
}

describe.each([
  {
    situation: 'an exempt previous year',
    books: buildBooks([], {year: 2025}),
    settings: GENERAL,
    question: 'taxableFrom',
    answer: WHOLE_YEAR,
  },
  {
    situation: 'a first year of books',
    books: buildBooks(),
    settings: GENERAL,
    question: 'taxableFrom',
    answer: {taxableFrom: {date: '2026-10-01', stockYen: 0}},
  },
  {
    situation: 'a posted interim payment',
    books: buildBooks(['2026-08-31 消費税 中間納付 | 租税公課 400,000 / 普通預金 400,000']),
    settings: {...GENERAL, ...WHOLE_YEAR},
    question: 'interimTax',
    answer: {interimTax: {nationalYen: 312_000, localYen: 88_000}},
  },
  {
    situation: 'national tax over ¥480,000 in the previous year',
    books: buildSalesYear(2025, 7_700_000),
    settings: GENERAL,
    question: 'interimTax',
    answer: {interimTax: {nationalYen: 0, localYen: 0}},
  },
  {
    situation: 'a food sale by a service business',
    books: buildBooks(['2026-03-01 菓子 | 現金 10,800 / 売上高 10,800 taxable8']),
    settings: SERVICES,
    question: 'salesCategory',
    answer: {
      salesCategories: [{accountId: 'sales', taxCategory: 'taxable8', simplifiedCategory: 2}],
    },
  },
  {
    situation: 'a base year over ¥50,000,000',
    books: buildSalesYear(2024, 55_000_002),
    settings: SERVICES,
    question: 'simplifiedLimit',
    answer: GENERAL,
  },
  {
    situation: 'a base year over ¥10,000,000',
    books: buildSalesYear(2024, 11_000_002),
    settings: {...GENERAL, isSpecialRuleEligible: true},
    question: 'specialRuleLimit',
    answer: {isSpecialRuleEligible: false},
  },
])('$situation', ({books, settings, question, answer}) => {
  test(`raises ${question}`, () => {
    expect(listQuestions(books, settings)).toEqual([question]);
  });

  test('raises nothing once answered', () => {
    expect(listQuestions(books, {...settings, ...answer})).toEqual([]);
  });
});

test('closing a year with an unanswered question leaves its tax an estimate', () => {
  expect(isYearTaxEstimated(closeYears(buildBooks([], GENERAL), 2026), 2026)).toBe(true);
});

test('an exempt year has no estimate', () => {
  expect(isYearTaxEstimated(buildBooks(), 2026)).toBe(false);
});
