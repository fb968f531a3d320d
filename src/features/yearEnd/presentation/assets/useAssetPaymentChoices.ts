import {usePaymentChoices} from '@/components/books/choices';
import type {Choice} from '@/components/ui/ChoiceSheet';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import type {Direction} from '@aotoji/books/records/entry';
import {useTranslation} from 'react-i18next';

/** 買掛金 and 売掛金 are for trade only. An asset is owed for in 未払金 or 未収入金. */
export function useAssetPaymentChoices(direction: Direction): Choice<string>[] {
  const {t} = useTranslation();
  return usePaymentChoices(direction).flatMap(choice => {
    switch (choice.value) {
      case ACCOUNT_ID.accountsPayable:
        return [];
      case ACCOUNT_ID.otherPayables:
        return direction === 'out'
          ? [{value: choice.value, label: t('yearEnd.asset.cardOrLater')}]
          : [];
      case ACCOUNT_ID.accountsReceivable:
        return [{...choice, value: ACCOUNT_ID.otherReceivables}];
      default:
        return [choice];
    }
  });
}
