import {CIRCUMSTANCE_PATTERNS, OVERRIDING_PATTERNS, PURPOSE_PATTERNS} from './factPatterns';
import {matchesAny} from './patterns';

/** Something that a question states and that can change the answer. */
export type Fact =
  | keyof typeof OVERRIDING_PATTERNS
  | keyof typeof PURPOSE_PATTERNS
  | keyof typeof CIRCUMSTANCE_PATTERNS;

type PatternTable = Partial<Record<Fact, RegExp[]>>;

/** Each fact follows from any of its premises. Applied in this order. */
const IMPLICATIONS: {fact: Fact; premises: Fact[]}[] = [
  {fact: 'trade', premises: ['shopkeeper']},
  {fact: 'dedicated', premises: ['exclusive', 'guests']},
  {
    fact: 'workUse',
    premises: ['dedicated', 'premises', 'treatment', 'resale', 'beforeOpening', 'converted'],
  },
  {fact: 'business', premises: ['workUse', 'client', 'staff', 'meeting', 'errand', 'research']},
];

function listPatterns(table: PatternTable): [Fact, RegExp[]][] {
  return Object.entries(table) as [Fact, RegExp[]][];
}

/** `text` is a normalized question. */
export function readFacts(text: string): Fact[] {
  const facts = new Set<Fact>();
  let remainingText = text;
  for (const [fact, patterns] of listPatterns(OVERRIDING_PATTERNS)) {
    if (matchesAny(remainingText, patterns)) facts.add(fact);
    for (const pattern of patterns) remainingText = remainingText.split(pattern).join(' ');
  }
  for (const [fact, patterns] of listPatterns({...PURPOSE_PATTERNS, ...CIRCUMSTANCE_PATTERNS})) {
    if (matchesAny(remainingText, patterns)) facts.add(fact);
  }
  for (const {fact, premises} of IMPLICATIONS) {
    if (premises.some(premise => facts.has(premise))) facts.add(fact);
  }
  facts.delete('irrelevant');
  return [...facts];
}

function isPurposeFact(fact: Fact): boolean {
  return fact in PURPOSE_PATTERNS || fact in OVERRIDING_PATTERNS;
}

/** Adds a reply's facts. A reply about the purpose replaces what was said about it before. */
export function mergeFacts(earlierFacts: readonly Fact[], replyFacts: readonly Fact[]): Fact[] {
  const retainedFacts = replyFacts.some(isPurposeFact)
    ? earlierFacts.filter(fact => !isPurposeFact(fact))
    : earlierFacts;
  return [...new Set([...retainedFacts, ...replyFacts])];
}

export function hasAnyFact({facts}: {facts: readonly Fact[]}, ...candidates: Fact[]): boolean {
  return candidates.some(fact => facts.includes(fact));
}
