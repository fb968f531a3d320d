import {listMethodViolations} from '../../closing/methods';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';

export function checkDepreciationMethod({books, year}: CheckInput): Finding[] {
  return listMethodViolations(books, year).map(({asset, problem}) =>
    createFinding({
      cause: 'methodNotAllowed',
      key: `${year}/${asset.id}/${problem}`,
      isError: problem !== 'costTooLow',
      amountYen: asset.costYen,
      details: {asset, methodProblem: problem},
    }),
  );
}
