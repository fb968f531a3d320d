import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks, useSaveChange, useSelectYear} from '@/store/hooks';
import {startFiscalYear} from '@aotoji/books/businessSetup';
import {getFirstYear} from '@aotoji/books/closing/openingAdjustment';
import {getYearSettings} from '@aotoji/books/years';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  areOpeningBalancesValid,
  type OpeningBalanceTexts,
  parseOpeningBalances,
  readOpeningBalanceTexts,
} from '../domain/openingBalanceForm';
import {OpeningBalanceFields} from './OpeningBalanceFields';
import {type TaxChoice, TaxStatusFields} from './TaxStatusFields';

export function StartYearScreen({navigation, route}: ScreenProps<'StartYear'>) {
  const {year} = route.params;
  const {t} = useTranslation();
  const books = useBooks();
  const saveChange = useSaveChange();
  const selectYear = useSelectYear();
  const [isEarlierYear] = useState(() => year < getFirstYear(books));
  const adjacentSettings = getYearSettings(books, isEarlierYear ? year + 1 : year - 1);
  const [taxChoice, setTaxChoice] = useState<TaxChoice>(adjacentSettings);
  const [editedTexts, setEditedTexts] = useState<OpeningBalanceTexts | null>(null);
  const balanceTexts = editedTexts ?? (isEarlierYear ? readOpeningBalanceTexts(books) : {});
  const allowLeaving = useDiscardGuard(editedTexts !== null);

  const startYear = useAction(async () => {
    await saveChange((currentBooks, {now}) =>
      startFiscalYear(currentBooks, {
        year,
        settings: {...adjacentSettings, ...taxChoice},
        openingBalances: parseOpeningBalances(currentBooks, balanceTexts),
        now,
      }),
    );
    await selectYear(year);
    showToast({message: t('onboarding.startYear.started', {year})});
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('common.years.start', {year})}
      footer={
        <Button
          className="flex-1"
          label={t('onboarding.finish')}
          isDisabled={!areOpeningBalancesValid(books, balanceTexts)}
          isLoading={startYear.isPending}
          onPress={startYear.run}
        />
      }
    >
      {isEarlierYear ? (
        <>
          <Notice
            tone="warning"
            message={t('onboarding.startYear.earlierMessage', {year, nextYear: year + 1})}
          />
          <SectionHeader title={t('onboarding.opening.title', {year})} />
          <OpeningBalanceFields books={books} texts={balanceTexts} onChange={setEditedTexts} />
        </>
      ) : (
        <Notice message={t('onboarding.startYear.laterMessage', {previousYear: year - 1})} />
      )}
      <SectionHeader title={t('onboarding.startYear.taxTitle', {year})} />
      <TaxStatusFields value={taxChoice} onChange={setTaxChoice} />
    </Screen>
  );
}
