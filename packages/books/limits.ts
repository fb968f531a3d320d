/** Input limits. The app and the backend both reject input that exceeds one. */
export const LIMITS = {
  evidenceBytes: 20 * 1024 * 1024,
  imagePixels: 50_000_000,
  pdfPages: 50,
  statementRows: 20_000,
  entryLines: 100,
  amountYen: 99_999_999_999,
  descriptionLength: 500,
  nameLength: 100,
  questionLength: 2_000,
  changeRevisions: 2_000,
} as const;
