import {validateAmountText} from '@/i18n/validation';
import {listAmountParts} from '@aotoji/books/checks/amountFix';
import {type Fix, getAmountRange, isAmountChange} from '@aotoji/books/checks/fixes';
import {formatNumber, formatYen, parseYen} from '@aotoji/books/yen';
import {t} from 'i18next';
import {useState} from 'react';

function validateFixAmount(fix: Fix, amountText: string): string | null {
  const {minYen, maxYen} = getAmountRange(fix);
  const amountYen = parseYen(amountText) ?? 0;
  const rangeError = isAmountChange(fix)
    ? t('check.fix.belowParts', {amount: formatYen(minYen - 1)})
    : t('check.fix.amountRange', {min: formatYen(minYen), max: formatYen(maxYen)});
  return (
    validateAmountText(amountText) ?? (amountYen < minYen || amountYen > maxYen ? rangeError : null)
  );
}

/** Null for text that is no amount, or one past the limit. An empty field is ¥0. */
function parseAmountText(text: string): number | null {
  return validateAmountText(text, {isOptional: true}) === null ? (parseYen(text) ?? 0) : null;
}

function applyTexts(fix: Fix, amountText: string, partTexts: Record<number, string>): Fix {
  if (!('amountYen' in fix)) return fix;
  const amountYen = parseAmountText(amountText);
  if (!isAmountChange(fix)) return {...fix, amountYen};
  const typedParts = Object.entries(partTexts).map(
    ([lineIndex, text]) => [lineIndex, parseAmountText(text) ?? 0] as const,
  );
  return {...fix, amountYen, typedPartsYen: Object.fromEntries(typedParts)};
}

/** The proposed fix with the user's amounts, account or date in it. */
export function useFixForm(proposedFix: Fix) {
  const proposedYen = 'amountYen' in proposedFix ? proposedFix.amountYen : null;
  const [chosenFix, setFix] = useState(proposedFix);
  const [amountText, setAmountText] = useState(proposedYen ? formatNumber(proposedYen) : '');
  const [partTexts, setPartTexts] = useState<Record<number, string>>({});
  const fix = applyTexts(chosenFix, amountText, partTexts);
  const lacksAccount = fix.kind === 'moveAccount' && fix.accountId === null;
  const partFields = (isAmountChange(fix) ? listAmountParts(fix) : []).map(
    ({lineIndex, line, amountYen}) => {
      const text = partTexts[lineIndex] ?? formatNumber(amountYen);
      return {
        lineIndex,
        line,
        text,
        error: validateAmountText(text, {isOptional: true}),
        setText: (typedText: string) => setPartTexts({...partTexts, [lineIndex]: typedText}),
      };
    },
  );
  return {
    fix,
    setFix,
    amountText,
    setAmountText,
    partFields,
    amountError: 'amountYen' in fix ? validateFixAmount(fix, amountText) : null,
    accountError: lacksAccount ? t('check.fix.accountRequired') : null,
  };
}

export type FixForm = ReturnType<typeof useFixForm>;
