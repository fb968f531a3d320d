import {validateAmountText} from '@/i18n/validation';
import {type Fix, getAmountRange} from '@aotoji/books/checks/fixes';
import {formatNumber, formatYen, parseYen} from '@aotoji/books/yen';
import {t} from 'i18next';
import {useState} from 'react';

function validateFixAmount(fix: Fix, amountText: string): string | null {
  const {minYen, maxYen} = getAmountRange(fix);
  const amountYen = parseYen(amountText) ?? 0;
  const rangeError = t('check.fix.amountRange', {min: formatYen(minYen), max: formatYen(maxYen)});
  return (
    validateAmountText(amountText) ?? (amountYen < minYen || amountYen > maxYen ? rangeError : null)
  );
}

/** The proposed fix with the user's amount, account or date in it. */
export function useFixForm(proposedFix: Fix) {
  const proposedYen = 'amountYen' in proposedFix ? proposedFix.amountYen : null;
  const [chosenFix, setFix] = useState(proposedFix);
  const [amountText, setAmountText] = useState(proposedYen ? formatNumber(proposedYen) : '');
  const hasAmount = 'amountYen' in chosenFix;
  const fix: Fix = hasAmount ? {...chosenFix, amountYen: parseYen(amountText)} : chosenFix;
  const lacksAccount = fix.kind === 'moveAccount' && fix.accountId === null;
  return {
    fix,
    setFix,
    amountText,
    setAmountText,
    amountError: hasAmount ? validateFixAmount(fix, amountText) : null,
    accountError: lacksAccount ? t('check.fix.accountRequired') : null,
  };
}

export type FixForm = ReturnType<typeof useFixForm>;
