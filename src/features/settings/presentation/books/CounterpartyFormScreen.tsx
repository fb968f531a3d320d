import {DateField} from '@/components/form/DateField';
import {TextField} from '@/components/form/TextField';
import {Card, ListCard} from '@/components/ui/Card';
import {SwitchRow} from '@/components/ui/ListRow';
import {validateText} from '@/i18n/validation';
import type {ScreenProps} from '@/navigation/routes';
import {getToday} from '@/services/today';
import {useBooks} from '@/store/hooks';
import {applyWrites, type Books, getRecord, type RecordWrite} from '@aotoji/books/books';
import {ensureCounterparty, findCounterpartyByName} from '@aotoji/books/counterparties';
import {LIMITS} from '@aotoji/books/limits';
import type {Counterparty} from '@aotoji/books/records/counterparty';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RecordFormScreen} from './RecordFormScreen';
import {useEdits} from './useEdits';

const EMPTY_FIELDS = {name: '', isUnregisteredSupplier: false, registeredOn: null, archived: false};

function findOrCreateCounterparty(books: Books, name: string): Counterparty {
  const {counterpartyId, writes} = ensureCounterparty(books, name);
  return getRecord(applyWrites(books, writes), 'counterparties', counterpartyId ?? '');
}

export function CounterpartyFormScreen({route}: ScreenProps<'CounterpartyForm'>) {
  const id = route.params?.counterpartyId;
  const {t} = useTranslation();
  // As on opening: in the live books, a counterparty just added would collide with its own name.
  const [initialBooks] = useState(useBooks());
  const {edits, isEdited, applyEdits} = useEdits<Counterparty>();
  const fields = {...(id ? getRecord(initialBooks, 'counterparties', id) : EMPTY_FIELDS), ...edits};
  const sameNameId = findCounterpartyByName(initialBooks, fields.name)?.id;
  const nameError =
    validateText(fields.name, LIMITS.nameLength) ??
    (sameNameId && sameNameId !== id ? t('settings.nameTaken') : null);

  function buildWrites(books: Books): RecordWrite[] {
    const base = id
      ? getRecord(books, 'counterparties', id)
      : findOrCreateCounterparty(books, fields.name);
    return [{collection: 'counterparties', record: {...base, ...edits}}];
  }

  return (
    <RecordFormScreen
      title={t(id ? 'settings.counterparties.edit' : 'settings.counterparties.add')}
      isEdited={isEdited}
      isValid={!nameError}
      buildWrites={buildWrites}
    >
      <Card>
        <TextField
          label={t('settings.name')}
          error={edits.name === undefined ? null : nameError}
          value={fields.name}
          onChangeText={name => applyEdits({name})}
        />
      </Card>
      <ListCard>
        <SwitchRow
          title={t('settings.counterparties.unregistered')}
          subtitle={t('settings.counterparties.unregisteredHint')}
          isOn={fields.isUnregisteredSupplier}
          onChange={isUnregisteredSupplier =>
            applyEdits({isUnregisteredSupplier, registeredOn: null})
          }
        />
        {fields.isUnregisteredSupplier && (
          <SwitchRow
            title={t('settings.counterparties.registeredLater')}
            isOn={fields.registeredOn !== null}
            onChange={isOn => applyEdits({registeredOn: isOn ? getToday() : null})}
          />
        )}
        {fields.registeredOn !== null && (
          <View className="py-3">
            <DateField
              label={t('settings.counterparties.registrationDate')}
              hint={t('settings.counterparties.registrationDateHint')}
              value={fields.registeredOn}
              onChange={registeredOn => applyEdits({registeredOn})}
            />
          </View>
        )}
        {id !== undefined && (
          <SwitchRow
            title={t('settings.archive')}
            subtitle={t('settings.archiveHint')}
            isOn={fields.archived}
            onChange={archived => applyEdits({archived})}
          />
        )}
      </ListCard>
    </RecordFormScreen>
  );
}
