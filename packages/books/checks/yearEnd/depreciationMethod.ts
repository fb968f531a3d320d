import {listMethodViolations} from '../../closing/methods';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';

export function checkDepreciationMethod({books, year}: CheckInput): Finding[] {
  return listMethodViolations(books, year).map(({asset, problem}) =>
    createFinding({
      cause: problem === 'businessMonthsUnknown' ? problem : 'methodNotAllowed',
      key: `${year}/${asset.id}/${problem}`,
      isError: problem !== 'costTooLow' && problem !== 'businessMonthsUnknown',
      amountYen: asset.costYen,
      details: {asset, methodProblem: problem},
    }),
  );
}
