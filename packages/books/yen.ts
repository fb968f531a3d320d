export function sumYen<Item>(items: Iterable<Item>, getYen: (item: Item) => number): number {
  let totalYen = 0;
  for (const item of items) totalYen += getYen(item);
  return totalYen;
}

/**
 * Returns amountYen × numerator ÷ denominator, truncated toward zero. All arguments are integers.
 * BigInt keeps the product exact; in floating point, 66000 / 1.1 truncates to 59999.
 */
export function prorateYen(amountYen: number, numerator: number, denominator: number): number {
  return Number((BigInt(amountYen) * BigInt(numerator)) / BigInt(denominator));
}

/** Parses typed amounts such as "１，２００円" or "¥1,200". Returns null for any other text. */
export function parseYen(text: string): number | null {
  const compactText = text.normalize('NFKC').replace(/\s/g, '');
  const digits = /^[¥\\]?(\d+|\d{1,3}(?:[,、]\d{3})+)円?$/.exec(compactText)?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ''));
}

/** 1200 → "1,200"; -1200 → "−1,200". */
export function formatNumber(value: number): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, ',');
  return value < 0 ? `−${digits}` : digits;
}

/** 1200 → "¥1,200"; -1200 → "−¥1,200". */
export function formatYen(amountYen: number): string {
  return `${amountYen < 0 ? '−' : ''}¥${formatNumber(Math.abs(amountYen))}`;
}
