import {ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {Skeleton} from '@/components/ui/Skeleton';
import {Text} from '@/components/ui/Text';
import {
  areOpeningBalancesValid,
  listOpeningBalances,
  type OpeningBalanceTexts,
  parseOpeningBalances,
  readOpeningBalanceTexts,
} from '@/features/onboarding/domain/openingBalanceForm';
import {OpeningBalanceFields} from '@/features/onboarding/presentation/OpeningBalanceFields';
import {showErrorToast} from '@/hooks/useAction';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks, useLocalBooksState, useUserRuntime} from '@/store/hooks';
import type {BuildWrites} from '@/sync/localBooks';
import {getAccount} from '@aotoji/books/books';
import {getFirstYear} from '@aotoji/books/closing/openingAdjustment';
import {reviseOpeningEntry} from '@aotoji/books/entries/opening';
import {getYearState} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ClosedYearNotice} from './ClosedYearNotice';
import {RecordFormScreen} from './RecordFormScreen';

function ReadOnlyBalances({year}: {year: number}) {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const {localBooks} = useUserRuntime();
  const books = useBooks();
  const isLoaded = useLocalBooksState(state => state.firstLoadedYear <= year);
  useEffect(() => {
    localBooks.loadYear(year).catch(showErrorToast);
  }, [localBooks, year]);
  return (
    <Screen title={t('settings.opening.title')}>
      <ClosedYearNotice year={year} />
      <SectionHeader title={t('onboarding.opening.title', {year})} />
      {isLoaded ? (
        <ListCard>
          {listOpeningBalances(books).map(([accountId, amountYen]) => (
            <ListRow
              key={accountId}
              title={formatAccount(getAccount(books, accountId))}
              trailing={<Text variant="bodyStrong">{formatYen(amountYen)}</Text>}
            />
          ))}
        </ListCard>
      ) : (
        <Skeleton heights={[228]} />
      )}
    </Screen>
  );
}

function BalancesForm({year}: {year: number}) {
  const {t} = useTranslation();
  const books = useBooks();
  const [editedTexts, setEditedTexts] = useState<OpeningBalanceTexts | null>(null);
  const texts = editedTexts ?? readOpeningBalanceTexts(books);

  const buildWrites: BuildWrites = (currentBooks, {now}) => [
    reviseOpeningEntry(currentBooks, year, parseOpeningBalances(currentBooks, texts), now),
  ];

  return (
    <RecordFormScreen
      title={t('settings.opening.title')}
      isEdited={editedTexts !== null}
      isValid={areOpeningBalancesValid(books, texts)}
      buildWrites={buildWrites}
    >
      <Text variant="secondary" color="label">
        {t('settings.opening.explanation', {year})}
      </Text>
      <OpeningBalanceFields books={books} texts={texts} onChange={setEditedTexts} />
    </RecordFormScreen>
  );
}

/** Only the first year has opening balances of its own; later years carry them over. */
export function OpeningBalancesScreen() {
  const books = useBooks();
  const year = getFirstYear(books);
  return getYearState(books, year) === 'closed' ? (
    <ReadOnlyBalances year={year} />
  ) : (
    <BalancesForm year={year} />
  );
}
