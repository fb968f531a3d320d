import {computeClosingBalances, computeProfitYen} from '@aotoji/books/balances';
import {getAccount} from '@aotoji/books/books';
import {readFile} from 'node:fs/promises';
import {buildDeviceStorage, openLocalBooks} from '../books/deviceStorage';
import {buildBooksFromYearFile, type YearFile} from '../books/yearFile';
import {getConsumptionTaxYen} from './books/consumptionTax';
import {listFindings} from './books/findings';
import {postYearEndSteps} from './books/yearEnd';

async function measureCall<Result>(
  run: () => Result | Promise<Result>,
): Promise<[result: Result, durationMs: number]> {
  const startMs = performance.now();
  const result = await run();
  return [result, Math.round((performance.now() - startMs) * 10) / 10];
}

async function inspectYear(file: string) {
  const yearFile = JSON.parse(await readFile(file, 'utf8')) as YearFile;
  const {year} = yearFile.business;
  const storage = await buildDeviceStorage(
    postYearEndSteps(buildBooksFromYearFile(yearFile), yearFile),
  );

  const [localBooks, open] = await measureCall(() => openLocalBooks(storage));
  const {books} = localBooks.getState();
  const [balances, trialBalance] = await measureCall(() => computeClosingBalances(books, year));
  const [findings, check] = await measureCall(() => listFindings(books, year));
  const namedBalances = [...balances]
    .filter(([, balanceYen]) => balanceYen !== 0)
    .map(([accountId, balanceYen]) => [getAccount(books, accountId).name, balanceYen]);
  return {
    file,
    balances: Object.fromEntries(namedBalances),
    profitYen: computeProfitYen(books, balances),
    consumptionTaxYen: getConsumptionTaxYen(books, year),
    findings,
    ms: {open, trialBalance, check},
  };
}

export async function* inspectFiles(filePaths: string[]) {
  for (const file of filePaths)
    yield inspectYear(file).catch((error: Error) => ({file, error: error.message}));
}
