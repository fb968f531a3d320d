import type {DefaultAccountId} from '../accounts/defaultChart';
import {groupBy} from '../collections';
import {foldText} from '../text';
import {AMBIGUOUS_NAMES} from './data/ambiguousNames';
import {GROCERY_CHAINS} from './data/groceries';
import {ONLINE_CHAINS} from './data/onlineServices';
import {RESTAURANT_CHAINS} from './data/restaurants';
import {RETAIL_CHAINS} from './data/retailers';
import {TRANSPORT_CHAINS} from './data/transport';
import {UTILITY_CHAINS} from './data/utilities';

export interface Chain {
  name: string;
  /** Other spellings, as receipts and statements print them. */
  aliases: readonly string[];
  /** Usual accounts, most likely first. */
  accountIds: readonly DefaultAccountId[];
}

export interface ChainSpelling {
  chain: Chain;
  /** The name or an alias after foldText. */
  key: string;
  isAmbiguous: boolean;
}

const PREFIX_LENGTH = 2;
/** A run of one script. Statements write ー as a hyphen. */
const WORD = /[a-z]+|\d+|[ァ-ヶ][ァ-ヶー-]*|[ぁ-ゖ][ぁ-ゖー]*|[^a-z\d\sぁ-ー!-~]+/gi;
/** Keys this short occur by chance inside other words. */
const SHORT_KEY = /^(?:[a-z\d]{1,6}|[ァ-ヶ]{1,4}|.{1,2})$/;
// The next three patterns apply to folded text.
const BRANCH_NAME = /.[^商務](?:店|テン)\d*$/;
const LEGAL_FORM = /^(?:株式会社|株|カ)?$/;
const FINANCIAL_AFFILIATE =
  /^(?:銀行|ギンコウ|bank|カド$|card|pay(?!ment)|ペイ|クレジツト|フイナンシヤル)/;

export function listChainSpellings(): ChainSpelling[] {
  const ambiguousKeys = new Set(AMBIGUOUS_NAMES.map(foldText));
  return [
    GROCERY_CHAINS,
    RETAIL_CHAINS,
    RESTAURANT_CHAINS,
    TRANSPORT_CHAINS,
    UTILITY_CHAINS,
    ONLINE_CHAINS,
  ]
    .flat()
    .flatMap(({accountIds, spellings}) =>
      spellings.map(([name, ...aliases]): Chain => ({name, aliases, accountIds})),
    )
    .flatMap(chain =>
      [chain.name, ...chain.aliases]
        .map(foldText)
        .map(key => ({chain, key, isAmbiguous: ambiguousKeys.has(key)})),
    );
}

let spellingsByPrefix: Map<string, ChainSpelling[]> | undefined;

/** Offsets into foldText(text) at which a word starts or ends. */
function listWordBoundaries(text: string): number[] {
  let offset = 0;
  const words = text.normalize('NFKC').match(WORD) ?? [];
  return [0, ...words.map(word => (offset += foldText(word).length))];
}

function isChainMention(
  text: string,
  foldedText: string,
  startIndex: number,
  {key, isAmbiguous}: ChainSpelling,
): boolean {
  const endIndex = startIndex + key.length;
  const suffix = foldedText.slice(endIndex);
  if (FINANCIAL_AFFILIATE.test(suffix)) return false;
  if (isAmbiguous) {
    if (!LEGAL_FORM.test(foldedText.slice(0, startIndex))) return false;
    if (LEGAL_FORM.test(suffix)) return true;
    return BRANCH_NAME.test(suffix) && listWordBoundaries(text).includes(endIndex);
  }
  if (key === foldedText || !SHORT_KEY.test(key)) return true;
  const boundaries = listWordBoundaries(text);
  return (
    boundaries.includes(startIndex) && (boundaries.includes(endIndex) || BRANCH_NAME.test(suffix))
  );
}

/** The longest chain spelling in the text that is not a fragment of another word. */
export function findChainSpelling(text: string): ChainSpelling | undefined {
  spellingsByPrefix ??= groupBy(listChainSpellings(), ({key}) => key.slice(0, PREFIX_LENGTH));
  const foldedText = foldText(text);
  let longest: ChainSpelling | undefined;
  for (let index = 0; index + PREFIX_LENGTH <= foldedText.length; index++) {
    const spellings = spellingsByPrefix.get(foldedText.slice(index, index + PREFIX_LENGTH));
    if (!spellings) continue;
    for (const spelling of spellings) {
      if (
        spelling.key.length > (longest?.key.length ?? 0) &&
        foldedText.startsWith(spelling.key, index) &&
        isChainMention(text, foldedText, index, spelling)
      ) {
        longest = spelling;
      }
    }
  }
  return longest;
}

/** The chain named in a payee or a description. */
export function findChain(text: string): Chain | undefined {
  return findChainSpelling(text)?.chain;
}
