import {SearchField} from '@/components/form/SearchField';
import {PickerField} from '@/components/form/SelectField';
import {OptionRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {Sheet} from '@/components/ui/Sheet';
import {useSheet} from '@/hooks/useSheet';
import {useBooks} from '@/store/hooks';
import type {EntryQuery} from '@aotoji/books/search/searchEntries';
import {compareText, foldText} from '@aotoji/books/text';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const MAX_OPTION_COUNT = 50;

interface CounterpartyFilterFieldProps {
  value: EntryQuery['counterpartyId'];
  onChange: (counterpartyId: EntryQuery['counterpartyId']) => void;
}

export function CounterpartyFilterField({value, onChange}: CounterpartyFilterFieldProps) {
  const {t} = useTranslation();
  const {counterparties} = useBooks();
  const sheet = useSheet();
  const [text, setText] = useState('');
  const matches = useMemo(() => {
    const foldedText = foldText(text);
    return [...counterparties.values()]
      .filter(({name}) => foldText(name).includes(foldedText))
      .sort((left, right) => compareText(left.name, right.name));
  }, [counterparties, text]);
  const fixedOptions = [
    {id: undefined, name: t('journal.filter.any')},
    {id: null, name: t('journal.filter.noCounterparty')},
  ];
  const selected = value ? counterparties.get(value) : fixedOptions.find(({id}) => id === value);

  return (
    <>
      <PickerField
        label={t('common.counterparty')}
        valueLabel={selected?.name}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.control}
        title={t('common.counterparty')}
        header={
          <SearchField
            placeholder={t('journal.filter.searchCounterparty')}
            value={text}
            onChangeText={setText}
          />
        }
      >
        <View role="radiogroup">
          {[...fixedOptions, ...matches.slice(0, MAX_OPTION_COUNT)].map(({id, name}) => (
            <OptionRow
              key={String(id)}
              title={name}
              isSelected={id === value}
              onPress={() => {
                sheet.control.onClose();
                onChange(id);
              }}
            />
          ))}
        </View>
        {matches.length > MAX_OPTION_COUNT && (
          <Notice tone="neutral" message={t('journal.filter.moreCounterparties')} />
        )}
      </Sheet>
    </>
  );
}
