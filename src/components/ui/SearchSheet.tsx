import {foldText} from '@aotoji/books/text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SearchField} from '../form/SearchField';
import type {Choice} from './ChoiceSheet';
import {OptionRow} from './ListRow';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

const MAX_ROW_COUNT = 50;

interface SearchSheetProps<Value> {
  title: string;
  placeholder: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A choice among more options than fit in a ChoiceSheet. Mount it only while it is open. */
export function SearchSheet<Value>({
  title,
  placeholder,
  choices,
  value,
  onSelect,
  onClose,
}: SearchSheetProps<Value>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query);
  const matches = choices.filter(({label, description = ''}) =>
    foldText(label + description).includes(foldedQuery),
  );

  function selectChoice(choice: Choice<Value>) {
    onClose();
    onSelect(choice.value);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      header={<SearchField placeholder={placeholder} value={query} onChangeText={setQuery} />}
    >
      <View role="radiogroup">
        {matches.slice(0, MAX_ROW_COUNT).map((choice, index) => (
          <OptionRow
            key={index}
            title={choice.label}
            subtitle={choice.description}
            numberOfLines={2}
            isSelected={choice.value === value}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </View>
      {matches.length === 0 && <Notice tone="neutral" message={t('accounts.picker.noMatch')} />}
      {matches.length > MAX_ROW_COUNT && (
        <Notice tone="neutral" message={t('journal.filter.moreChoices')} />
      )}
    </Sheet>
  );
}
