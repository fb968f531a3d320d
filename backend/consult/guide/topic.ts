import type {DefaultAccountId} from '@aotoji/books/accounts/defaultChart';
import type {Verdict} from '@aotoji/books/api/consult';
import type {Language} from '@aotoji/books/language';
import type {Fact} from '../question/facts';
import type {FollowUpKind} from './followUps';
import type {ProofKind} from './proofs';

export type LocalizedText = Record<Language, string>;

interface TopicText {
  title: string;
  /** Everyday words for the topic, separated by "、" or ", ". Case, width and spaces are ignored. */
  terms: string;
  reason: string;
}

export interface Topic extends Record<Language, TopicText> {
  id: string;
  /** The verdict when the question states no fact that changes it. No rule changes "no". */
  verdict: Exclude<Verdict, 'information' | 'out-of-scope'>;
  /** Households buy it too, so "yes" becomes a question if a purpose other than work is stated. */
  isAlsoBoughtPrivately?: true;
  /** What to ask while the verdict is "depends". */
  followUp?: FollowUpKind;
  accountId: DefaultAccountId;
  /** Replaces accountId when the price reaches the capitalization threshold. */
  assetAccountId?: DefaultAccountId;
  /** A 繰延資産, which has a higher threshold than a fixed asset. */
  isDeferredCharge?: true;
  /** The price is often over the threshold, so there is no verdict without it. */
  isAmountRequired?: true;
  /** A rule for a kind of purchase. A topic for the item itself outranks it. */
  isGeneric?: true;
  /** Settles the answer wherever it is mentioned, so it outranks the items named beside it. */
  isDecisive?: true;
  /** The general rules on business share, price and timing do not apply. */
  isVerdictFixed?: true;
  /** The id of the topic that answers instead when the question states a fact. The first match wins. */
  variants?: Partial<Record<Fact, string>>;
  proof?: ProofKind;
}
