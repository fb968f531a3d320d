import {AccountPicker} from '@/components/books/AccountPicker';
import {Chip, ChipRow} from '@/components/ui/Chip';
import {Notice} from '@/components/ui/Notice';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {Text} from '@/components/ui/Text';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {getAccount} from '@aotoji/books/books';
import {isAccountSelectable} from '@aotoji/books/drafts/selectableAccounts';
import {useTranslation} from 'react-i18next';
import {toAccountEdits} from '../../domain/draftEdits';
import type {DraftForm} from './useDraftForm';

export function AccountChoices({form}: {form: DraftForm}) {
  const {t} = useTranslation();
  const {formatAccount, explainAccount} = useFormatters();
  const navigation = useMainNavigation();
  const books = useBooks();
  const picker = useSheet();
  const {entry, direction, suggestions, accountId, isAccountGuessed} = form.review;
  const account = getAccount(books, accountId);
  const offeredAccountIds = new Set([
    ...suggestions.map(suggestion => suggestion.accountId),
    accountId,
  ]);
  const reason = suggestions.find(suggestion => suggestion.accountId === accountId)?.reason;
  const explanation = explainAccount(account);
  const selectAccount = (id: string) =>
    form.editDraft(toAccountEdits(account, getAccount(books, id)));

  return (
    <>
      <SectionHeader
        title={t(direction === 'out' ? 'receipts.detail.purposeOut' : 'receipts.detail.purposeIn')}
        action={{
          label: t('receipts.detail.askAi'),
          onPress: () => navigation.navigate('Consult', {draftId: entry.id}),
        }}
      />
      {isAccountGuessed && <Notice tone="warning" message={t('receipts.detail.accountGuessed')} />}
      <ChipRow>
        {[...offeredAccountIds].map(id => (
          <Chip
            key={id}
            label={formatAccount(getAccount(books, id))}
            isSelected={id === accountId}
            onPress={() => selectAccount(id)}
          />
        ))}
        <Chip label={t('receipts.detail.otherAccount')} onPress={picker.open} />
      </ChipRow>
      <Text variant="caption" color="muted" className="-mt-1">
        {reason
          ? t(`receipts.reasons.${reason}`, {account: formatAccount(account), explanation})
          : explanation}
      </Text>
      <AccountPicker
        {...picker.control}
        books={books}
        selectedAccountId={accountId}
        isSelectable={candidate => isAccountSelectable(form.review, candidate)}
        onSelect={({id}) => selectAccount(id)}
      />
    </>
  );
}
