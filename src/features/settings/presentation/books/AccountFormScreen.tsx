import {useTaxCategoryChoices} from '@/components/books/choices';
import {SelectField} from '@/components/form/SelectField';
import {TextField} from '@/components/form/TextField';
import {Card, ListCard} from '@/components/ui/Card';
import {ListRow, SwitchRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {useFormatters} from '@/i18n/useFormatters';
import {validateText} from '@/i18n/validation';
import type {ScreenProps} from '@/navigation/routes';
import {useServices} from '@/services/context';
import {useBooks} from '@/store/hooks';
import {isProfitAndLossAccount} from '@aotoji/books/accounts/accounts';
import {
  ACCOUNT_KINDS,
  type AccountKind,
  createAccount,
  findArchiveBlocker,
  isAccountNameTaken,
} from '@aotoji/books/accounts/chartEdits';
import {isDefaultAccountId} from '@aotoji/books/accounts/defaultChart';
import type {Books} from '@aotoji/books/books';
import {LIMITS} from '@aotoji/books/limits';
import type {Account} from '@aotoji/books/records/account';
import Lock from 'lucide-react-native/icons/lock';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordFormScreen} from './RecordFormScreen';
import {useEdits} from './useEdits';

function ArchiveSwitch({
  account,
  onChange,
}: {
  account: Account;
  onChange: (archived: boolean) => void;
}) {
  const {t} = useTranslation();
  const books = useBooks();
  const blocker = useMemo(() => findArchiveBlocker(books, account.id), [books, account.id]);
  if (blocker && !books.accounts.get(account.id)?.archived)
    return (
      <Notice tone="neutral" icon={Lock} message={t(`settings.accounts.blockers.${blocker}`)} />
    );
  return (
    <ListCard>
      <SwitchRow
        title={t('settings.archive')}
        subtitle={t('settings.archiveHint')}
        isOn={account.archived}
        onChange={onChange}
      />
    </ListCard>
  );
}

export function AccountFormScreen({route}: ScreenProps<'AccountForm'>) {
  const {t} = useTranslation();
  const {formatAccount, explainAccount} = useFormatters();
  const {createId} = useServices();
  const books = useBooks();
  const taxCategoryChoices = useTaxCategoryChoices();
  const [accountId] = useState(() => route.params?.accountId ?? createId());
  const [kind, setKind] = useState<AccountKind>('expense');
  const {edits, isEdited, applyEdits} = useEdits<Account>();
  const isNew = !route.params;

  function buildAccount(currentBooks: Books): Account {
    const base =
      currentBooks.accounts.get(accountId) ?? createAccount(currentBooks, accountId, kind, '');
    // A category chosen before switching to a bank or card kind no longer applies.
    const taxDefault = (isProfitAndLossAccount(base) && edits.taxDefault) || base.taxDefault;
    return {...base, ...edits, taxDefault};
  }

  const account = buildAccount(books);
  const nameError =
    validateText(account.name, LIMITS.nameLength) ??
    (isAccountNameTaken(books, account) ? t('settings.nameTaken') : null);

  return (
    <RecordFormScreen
      title={t(isNew ? 'settings.accounts.add' : 'settings.accounts.edit')}
      isEdited={isEdited}
      isValid={!nameError}
      isReadOnly={isDefaultAccountId(accountId) && !isProfitAndLossAccount(account)}
      buildWrites={currentBooks => [{collection: 'accounts', record: buildAccount(currentBooks)}]}
    >
      <Card>
        {isNew && (
          <SelectField
            label={t('settings.accounts.kind')}
            hint={t('settings.accounts.kindHint')}
            choices={ACCOUNT_KINDS.map(value => ({
              value,
              label: t(`settings.accounts.kinds.${value}`),
              description: t(`settings.accounts.examples.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        )}
        {isDefaultAccountId(accountId) ? (
          <ListRow title={formatAccount(account)} subtitle={explainAccount(account)} />
        ) : (
          <TextField
            label={t('settings.name')}
            placeholder={isNew ? t(`settings.accounts.examples.${kind}`) : undefined}
            error={edits.name === undefined ? null : nameError}
            value={account.name}
            onChangeText={name => applyEdits({name})}
          />
        )}
        {isProfitAndLossAccount(account) && (
          <SelectField
            label={t('settings.accounts.taxDefault')}
            hint={t('settings.accounts.taxDefaultHint')}
            choices={taxCategoryChoices}
            value={account.taxDefault}
            onChange={taxDefault => applyEdits({taxDefault})}
          />
        )}
      </Card>
      {!isNew && <ArchiveSwitch account={account} onChange={archived => applyEdits({archived})} />}
    </RecordFormScreen>
  );
}
