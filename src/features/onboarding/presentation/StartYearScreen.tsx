import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks, useSaveChange, useSelectYear} from '@/store/hooks';
import {startFiscalYear} from '@aotoji/books/businessSetup';
import {getYearSettings, listYears} from '@aotoji/books/years';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  areOpeningBalancesValid,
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
  const [isEarlierYear] = useState(() => year < Math.min(...listYears(books)));
  const adjacentSettings = getYearSettings(books, isEarlierYear ? year + 1 : year - 1);
  const [taxChoice, setTaxChoice] = useState<TaxChoice>(adjacentSettings);
  const [balanceTexts, setBalanceTexts] = useState(() => readOpeningBalanceTexts(books));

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
    navigation.goBack();
  });

  return (
    <Screen
      title={t('common.years.start', {year})}
      footer={
        <Button
          className="flex-1"
          label={t('onboarding.finish')}
          isDisabled={!areOpeningBalancesValid(balanceTexts)}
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
          <OpeningBalanceFields books={books} texts={balanceTexts} onChange={setBalanceTexts} />
        </>
      ) : (
        <Notice message={t('onboarding.startYear.laterMessage', {previousYear: year - 1})} />
      )}
      <SectionHeader title={t('onboarding.startYear.taxTitle', {year})} />
      <TaxStatusFields value={taxChoice} onChange={setTaxChoice} />
    </Screen>
  );
}
