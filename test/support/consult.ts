import {DEFAULT_ACCOUNTS} from '@aotoji/books/accounts/defaultChart';
import {answerFromGuide} from '../../backend/consult/guideAnswer';
import {detectLanguage} from '../../backend/consult/question/patterns';

const ACCOUNTS = new Map(DEFAULT_ACCOUNTS.map(account => [account.id, account]));

export function buildAttachedDraft(fields = {}) {
  return {id: 'draft-1', shop: '', description: '', amountYen: 1320, date: '2026-12-18', ...fields};
}

/** Sends the texts as one conversation and returns the guide's last advice. */
export function askGuide(texts: string[], options = {}) {
  let answer;
  for (const text of texts) {
    answer = answerFromGuide({
      text,
      language: detectLanguage(text),
      accounts: ACCOUNTS,
      today: '2027-01-08',
      previousInquiry: answer?.inquiry,
      ...options,
    });
  }
  return answer.advice;
}

/** "yes 消耗品費", or the verdict alone if no account is suggested. */
export function formatVerdict({verdict, suggestedAccount}) {
  return [verdict, suggestedAccount?.name].filter(Boolean).join(' ');
}
