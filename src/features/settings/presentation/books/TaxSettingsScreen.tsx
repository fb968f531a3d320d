import {ListCard} from '@/components/ui/Card';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {ListRow} from '@/components/ui/ListRow';
import {Text} from '@/components/ui/Text';
import {type TaxChoice, TaxStatusFields} from '@/features/onboarding/presentation/TaxStatusFields';
import {useBooks, useSelectedYear} from '@/store/hooks';
import type {Books, RecordWrite} from '@aotoji/books/books';
import {changeYearSettings, getYearSettings, getYearState, listYears} from '@aotoji/books/years';
import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ClosedYearNotice} from './ClosedYearNotice';
import {RecordFormScreen} from './RecordFormScreen';
import {useEdits} from './useEdits';

export function TaxSettingsScreen() {
  const {t} = useTranslation();
  const books = useBooks();
  const [year, setYear] = useState(useSelectedYear());
  const {edits: editsByYear, isEdited, applyEdits} = useEdits<Record<number, TaxChoice>>();
  const settings = {...getYearSettings(books, year), ...editsByYear[year]};
  const isClosed = getYearState(books, year) === 'closed';

  function buildWrites(currentBooks: Books): RecordWrite[] {
    return Object.entries(editsByYear).map(([editedYear, fields]) =>
      changeYearSettings(currentBooks, Number(editedYear), fields ?? {}),
    );
  }

  return (
    <RecordFormScreen
      title={t('settings.tax.title')}
      isEdited={isEdited}
      isReadOnly={isClosed && !isEdited}
      buildWrites={buildWrites}
    >
      <ChipRow>
        {listYears(books).map(option => (
          <Chip
            key={option}
            label={t('common.year', {year: option})}
            isSelected={option === year}
            onPress={() => setYear(option)}
          />
        ))}
      </ChipRow>
      {isClosed ? (
        <>
          <ClosedYearNotice year={year} />
          <ListCard>
            <ListRow
              icon={Lock}
              tone="neutral"
              title={t(`onboarding.tax.statuses.${settings.taxStatus}`)}
            />
          </ListCard>
        </>
      ) : (
        <>
          <Text variant="secondary" color="label">
            {t('onboarding.tax.subtitle')}
          </Text>
          <TaxStatusFields
            value={settings}
            onChange={taxChoice => applyEdits({[year]: taxChoice})}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
