import {PickerField} from '@/components/form/SelectField';
import type {Choice} from '@/components/ui/ChoiceSheet';
import {SearchSheet} from '@/components/ui/SearchSheet';
import {useSheet} from '@/hooks/useSheet';
import {useBooks} from '@/store/hooks';
import type {EntryQuery} from '@aotoji/books/search/searchEntries';
import {compareText} from '@aotoji/books/text';
import {useTranslation} from 'react-i18next';

type CounterpartyCondition = EntryQuery['counterpartyId'];

export function CounterpartyFilterField({
  value,
  onChange,
}: {
  value: CounterpartyCondition;
  onChange: (counterpartyId: CounterpartyCondition) => void;
}) {
  const {t} = useTranslation();
  const {counterparties} = useBooks();
  const sheet = useSheet();
  const choices: Choice<CounterpartyCondition>[] = [
    {value: undefined, label: t('journal.filter.any')},
    {value: null, label: t('journal.filter.noCounterparty')},
    ...[...counterparties.values()]
      .map(({id, name}) => ({value: id, label: name}))
      .sort((left, right) => compareText(left.label, right.label)),
  ];
  return (
    <>
      <PickerField
        label={t('common.counterparty')}
        valueLabel={choices.find(choice => choice.value === value)?.label}
        onPress={sheet.open}
      />
      {sheet.control.isOpen && (
        <SearchSheet
          title={t('common.counterparty')}
          placeholder={t('journal.filter.searchCounterparty')}
          choices={choices}
          value={value}
          onSelect={onChange}
          onClose={sheet.control.onClose}
        />
      )}
    </>
  );
}
