import {
  type Advice,
  askEndpoint,
  consultHistoryEndpoint,
  type Exchange,
} from '@aotoji/books/api/consult';
import {getJapanDate} from '@aotoji/books/dates';
import {createRateLimit} from '../auth/rateLimits';
import type {BackendContext} from '../context';
import {defineRoute, type Route} from '../http/route';
import {loadBooks} from '../sync/revisionRows';
import {formatAdvice} from './advice';
import {answerWithModel} from './chatModel';
import {answerFromGuide, type Consultation, type GuideAnswer} from './guideAnswer';
import {insertExchange, listExchanges, loadConversation} from './history';
import {detectLanguage} from './question/patterns';

const HISTORY_PAGE_SIZE = 30;
const QUESTION_RATE_LIMIT = {name: 'consult', maxCount: 30, windowSeconds: 60};

/** The model's answer where one is configured and valid, and otherwise the guide's. */
async function chooseAdvice(
  {chatEndpoint, logger}: BackendContext,
  consultation: Consultation,
  guideAnswer: GuideAnswer,
  history: readonly Exchange[],
): Promise<Advice> {
  const isRefusalFinal = guideAnswer.refusal !== null && guideAnswer.refusal !== 'notInGuide';
  if (!chatEndpoint || isRefusalFinal) return guideAnswer.advice;
  try {
    return await answerWithModel(chatEndpoint, consultation, guideAnswer, history);
  } catch (error) {
    logger.warn({err: error}, 'Chat endpoint failed; answering from the guide');
    return guideAnswer.advice;
  }
}

export function createConsultRoutes(context: BackendContext): Route[] {
  const {pool} = context;
  const questionLimit = createRateLimit(context, QUESTION_RATE_LIMIT);
  return [
    defineRoute(askEndpoint, async ({input: {text, language, draft}, userId}) => {
      await questionLimit.consume(userId);
      const now = context.getNow();
      const entryId = draft?.id ?? null;
      const [{accounts}, conversation] = await Promise.all([
        loadBooks(pool, userId, {collections: ['accounts']}),
        loadConversation(pool, userId, entryId),
      ]);
      const consultation: Consultation = {
        text,
        draft,
        accounts,
        language: language ?? detectLanguage(text),
        today: getJapanDate(now),
        previousInquiry: conversation.lastInquiry,
      };
      const guideAnswer = answerFromGuide(consultation);
      const advice = await chooseAdvice(context, consultation, guideAnswer, conversation.exchanges);
      return insertExchange(pool, userId, {
        question: text,
        text: formatAdvice(advice, consultation),
        entryId,
        at: now,
        advice,
        inquiry: guideAnswer.inquiry,
      });
    }),

    defineRoute(consultHistoryEndpoint, async ({input, userId}) => {
      const exchanges = await listExchanges(pool, userId, {...input, limit: HISTORY_PAGE_SIZE + 1});
      return {
        exchanges: exchanges.slice(0, HISTORY_PAGE_SIZE),
        hasMore: exchanges.length > HISTORY_PAGE_SIZE,
      };
    }),
  ];
}
