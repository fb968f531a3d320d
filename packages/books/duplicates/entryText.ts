import type {Books} from '../books';
import {memoizeByIdentity} from '../collections';
import {getCounterpartyName} from '../counterparties';
import type {Entry} from '../records/entry';
import {findChain} from '../shops/chains';
import {foldText} from '../text';

/** Company forms as they are written in full, abbreviated, and in bank kana such as "ｶ)". */
const LEGAL_FORMS = /株式会社|有限会社|合同会社|\([株有同]\)|(?:^|[\s(])[カユド]\)|\([カユド]$/g;
const NUMBERS = /\d+(?:[年月]分?)?/g;

/** A description or a name, with the forms that comparisons need computed at most once. */
export class ComparableText {
  /** NFKC and lower case. Unlike `folded`, it still tells ビール from ビル. */
  readonly normalized: string;
  /** After foldText, without the company form. */
  readonly folded: string;
  private chainName: string | null | undefined;
  private wording: string | undefined;

  constructor(raw: string) {
    this.normalized = raw.normalize('NFKC').toLowerCase();
    this.folded = foldText(this.normalized.replace(LEGAL_FORMS, ' '));
  }

  getChainName(): string | null {
    if (this.chainName === undefined) this.chainName = findChain(this.normalized)?.name ?? null;
    return this.chainName;
  }

  /** Equal for texts that differ only in a month or another number. */
  getWording(): string {
    this.wording ??= this.folded.replace(NUMBERS, '');
    return this.wording;
  }

  /** Folded words. */
  listWords({hasNumbers = true} = {}): string[] {
    const text = this.normalized.replace(LEGAL_FORMS, ' ');
    return (hasNumbers ? text : text.replace(NUMBERS, ' '))
      .split(/[\s()、,/*]+/)
      .map(foldText)
      .filter(word => word !== '');
  }
}

export interface EntryText {
  description: ComparableText;
  /** Null for an entry without a counterparty. */
  counterparty: ComparableText | null;
}

// Keyed on the chart, which rarely changes, so that a save does not fold every text again.
const getTextCache = memoizeByIdentity<Books['accounts'], Map<string, ComparableText>>(
  () => new Map(),
);

function getComparableText(cache: Map<string, ComparableText>, raw: string): ComparableText {
  let text = cache.get(raw);
  if (!text) {
    text = new ComparableText(raw);
    cache.set(raw, text);
  }
  return text;
}

export function getEntryText(books: Books, entry: Entry): EntryText {
  const cache = getTextCache(books.accounts);
  const name = getCounterpartyName(books, entry);
  return {
    description: getComparableText(cache, entry.description),
    counterparty: name === '' ? null : getComparableText(cache, name),
  };
}

/** Groups a payee's entries across spellings. It is "" for an entry with no text. */
export function getEntryPayeeKey({description, counterparty}: EntryText): string {
  if (!counterparty) return description.getChainName() ?? description.getWording();
  return counterparty.getChainName() ?? counterparty.folded;
}
