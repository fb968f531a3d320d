import type {DefaultAccountId} from '../accounts/defaultChart';
import {foldText} from '../text';

export interface Chain {
  name: string;
  /** Other spellings, as receipts and statements print them. */
  aliases: readonly string[];
  /** Usual accounts, most likely first. */
  accountIds: readonly DefaultAccountId[];
}

const CHAINS: readonly Chain[] = [
  {name: 'ヨドバシカメラ', aliases: ['ヨドバシ', 'YODOBASHI'], accountIds: ['supplies']},
  {
    name: 'セブン-イレブン',
    aliases: ['SEVEN-ELEVEN', '7-ELEVEN'],
    accountIds: ['supplies', 'meetings'],
  },
  {name: 'スターバックス', aliases: ['STARBUCKS'], accountIds: ['meetings']},
  {name: 'Amazon', aliases: ['アマゾン', 'AMZN'], accountIds: ['supplies', 'publications']},
];

/** The chain named in a payee or a description. */
export function findChain(text: string): Chain | undefined {
  const foldedText = foldText(text);
  return CHAINS.find(chain =>
    [chain.name, ...chain.aliases].some(name => foldedText.includes(foldText(name))),
  );
}
