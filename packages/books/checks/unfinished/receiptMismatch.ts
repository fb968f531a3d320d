import {isFieldTrusted} from '../../records/receiptReading';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import {type CheckInput, listTransactions} from '../transactions';

/** Several documents agree with an entry if one of them, or their sum, equals it or one line. */
export function checkReceiptMismatch(input: CheckInput): Finding[] {
  const findings: Finding[] = [];
  for (const {entry, amountYen} of listTransactions(input)) {
    const readAmounts: number[] = [];
    for (const evidenceId of entry.evidenceIds) {
      const reading = input.books.evidence.get(evidenceId)?.extracted;
      if (reading?.amountYen && isFieldTrusted(reading, 'amountYen'))
        readAmounts.push(reading.amountYen);
    }
    if (readAmounts.length === 0) continue;
    const expectedYen = sumYen(readAmounts, readYen => readYen);
    const isBooked = (readYen: number) =>
      readYen === amountYen || entry.lines.some(line => line.amountYen === readYen);
    if (isBooked(expectedYen) || readAmounts.some(isBooked)) continue;
    findings.push(
      createFinding({
        cause: 'receiptMismatch',
        entries: [entry],
        amountYen: Math.abs(amountYen - expectedYen),
        details: {actualYen: amountYen, expectedYen},
        fix: {kind: 'setAmount', entry, amountYen: expectedYen},
      }),
    );
  }
  return findings;
}
