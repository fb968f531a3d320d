import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import {getJapanDate} from '@aotoji/books/dates';
import {readFile} from 'node:fs/promises';
import {formatAdvice} from '../../backend/consult/advice';
import {answerFromGuide} from '../../backend/consult/guideAnswer';
import {detectLanguage} from '../../backend/consult/question/patterns';

const ACCOUNTS = new Map(DEFAULT_ACCOUNTS.map(account => [account.id, account]));

function inspectQuestion(text: string) {
  const consultation = {
    text,
    language: detectLanguage(text),
    accounts: ACCOUNTS,
    today: getJapanDate(new Date()),
  };
  const {advice} = answerFromGuide(consultation);
  return {
    q: text,
    verdict: advice.verdict,
    account: advice.suggestedAccount?.name ?? null,
    topic: advice.topic,
    text: formatAdvice(advice, consultation),
  };
}

/** Each file has one question a line. The guide answers alone, as for a new user. */
export async function* inspectFiles(filePaths: string[]): AsyncIterable<object> {
  for (const filePath of filePaths) {
    const lines = (await readFile(filePath, 'utf8')).split('\n').map(line => line.trim());
    yield* lines.filter(line => line !== '').map(inspectQuestion);
  }
}
