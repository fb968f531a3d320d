import type {Books} from '../books';
import {memoizeByIdentity, memoizeByKey} from '../collections';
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

/** Entries with the same description and counterparty share one instance, and so its results. */
export class EntryText {
  /** Description and counterparty in the form that compileKeywords matches. */
  readonly searchText: string;
  private payeeKey: string | undefined;

  constructor(
    readonly description: ComparableText,
    /** Null for an entry without a counterparty. */
    readonly counterparty: ComparableText | null,
  ) {
    this.searchText = counterparty
      ? `${description.normalized} ${counterparty.normalized}`
      : description.normalized;
  }

  /** Groups a payee's entries across spellings. It is "" for an entry with no text. */
  getPayeeKey(): string {
    const {description, counterparty} = this;
    this.payeeKey ??= counterparty
      ? (counterparty.getChainName() ?? counterparty.folded)
      : (description.getChainName() ?? description.getWording());
    return this.payeeKey;
  }
}

// Keyed on the chart, which rarely changes, so that a save does not fold every text again.
const getTextLookup = memoizeByIdentity<
  Books['accounts'],
  (name: string) => (description: string) => EntryText
>(() => {
  const getComparableText = memoizeByKey((raw: string) => new ComparableText(raw));
  return memoizeByKey((name: string) => {
    const counterparty = name === '' ? null : getComparableText(name);
    return memoizeByKey(
      (description: string) => new EntryText(getComparableText(description), counterparty),
    );
  });
});

export function getEntryText(books: Books, entry: Entry): EntryText {
  const getTextByDescription = getTextLookup(books.accounts)(getCounterpartyName(books, entry));
  return getTextByDescription(entry.description);
}
