import type {DefaultAccountId} from '../accounts/defaultChart';

export interface ChainGroup {
  /** Usual accounts, most likely first. */
  accountIds: readonly DefaultAccountId[];
  /** One row per chain. Width, case, kana script, small kana and punctuation need no alias. */
  spellings: readonly (readonly [name: string, ...aliases: string[]])[];
}
