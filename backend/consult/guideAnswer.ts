import type {Advice, AttachedDraft} from '@aotoji/books/api/consult';
import {type AdviceContext, describeRefusal, describeRuling} from './advice';
import type {Topic} from './guide/topic';
import type {Refusal} from './guide/wording';
import {continueInquiry, type Inquiry, parseQuestion, startInquiry} from './inquiry';
import {findRefusal, isAboutBookkeeping} from './question/scope';
import {decideRuling} from './rules';

export interface Consultation extends AdviceContext {
  text: string;
  draft?: AttachedDraft;
  /** From the conversation's last answer. */
  previousInquiry?: Inquiry | null;
}

export interface GuideAnswer {
  advice: Advice;
  inquiry: Inquiry | null;
  /** The topic that decided the verdict, then the others that the question mentions. */
  topics: Topic[];
  refusal: Refusal | null;
}

function refuseQuestion(refusal: Refusal, {language}: Consultation): GuideAnswer {
  return {advice: describeRefusal(refusal, language), inquiry: null, topics: [], refusal};
}

export function answerFromGuide(consultation: Consultation): GuideAnswer {
  const {text, draft, previousInquiry} = consultation;
  const question = parseQuestion(text);
  const refusal = findRefusal(question.text);
  if (refusal) return refuseQuestion(refusal, consultation);

  const inquiry =
    (previousInquiry && continueInquiry(previousInquiry, question, draft)) ??
    startInquiry(question, draft);
  if (!inquiry) {
    return refuseQuestion(
      isAboutBookkeeping(question.text) ? 'notInGuide' : 'offTopic',
      consultation,
    );
  }
  const ruling = decideRuling(inquiry);
  const advice = describeRuling(ruling, inquiry, consultation);
  // In 住民税と事業税は経費？, the verdict on one cost must not be taken for both.
  const caveats = question.topics
    .slice(1)
    .filter(({isDecisive, verdict}) => isDecisive && verdict === 'no' && ruling.verdict === 'yes')
    .map(topic => topic[consultation.language].reason);
  return {
    advice: {...advice, explanation: [advice.explanation, ...caveats].join('\n')},
    inquiry,
    topics: [...new Set([ruling.topic, ...question.topics])],
    refusal: null,
  };
}
