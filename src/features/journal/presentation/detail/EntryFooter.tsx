import {Button} from '@/components/ui/Button';
import {confirmAction} from '@/components/ui/Dialog';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useMainNavigation} from '@/navigation/routes';
import {useSelectYear, useUserRuntime} from '@/store/hooks';
import {getYear} from '@aotoji/books/dates';
import {isYearEndEntry} from '@aotoji/books/entries/entries';
import type {Entry, EntrySource} from '@aotoji/books/records/entry';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {buildHistory, findStatusBeforeDeletion} from '../../domain/entryHistory';
import {useUpdateEntry} from './useUpdateEntry';

const YEAR_END_SCREENS: Partial<
  Record<EntrySource, 'Apportionment' | 'FixedAssets' | 'Inventory'>
> = {apportion: 'Apportionment', depreciation: 'FixedAssets', inventory: 'Inventory'};

/** Edit and delete, or whichever single action applies to an entry that cannot be edited here. */
export function EntryFooter({entry, isYearClosed}: {entry: Entry; isYearClosed: boolean}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {localBooks} = useUserRuntime();
  const selectYear = useSelectYear();
  const entryId = entry.id;
  const updateEntry = useUpdateEntry(entryId);

  const openYearEnd = useAction(async () => {
    if (entry.date) await selectYear(getYear(entry.date));
    navigation.navigate(isYearClosed ? 'YearEnd' : (YEAR_END_SCREENS[entry.source] ?? 'YearEnd'));
  });

  const deleteEntry = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('journal.detail.deleteTitle'),
      message: t('journal.detail.deleteMessage'),
      confirmLabel: t('journal.detail.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateEntry(() => ({status: 'voided'}));
    showToast({message: t('journal.detail.deleted')});
  });

  const restoreEntry = useAction(async () => {
    const rows = await localBooks.readHistory({collection: 'entries', recordId: entryId});
    await updateEntry(() => ({status: findStatusBeforeDeletion(buildHistory(rows))}));
    showToast({message: t('journal.detail.restored')});
  });

  function getOnlyAction() {
    if (entry.status === 'draft') {
      const onPress = () => navigation.replace('DraftDetail', {entryId});
      return {label: t('journal.detail.openDraft'), onPress};
    }
    if (isYearClosed || isYearEndEntry(entry))
      return {label: t('common.years.openYearEnd'), onPress: openYearEnd.run};
    if (entry.source === 'opening') {
      const onPress = () => navigation.navigate('OpeningBalances');
      return {label: t('journal.detail.editOpening'), onPress};
    }
    if (entry.status === 'voided')
      return {label: t('journal.detail.restore'), icon: RotateCcw, onPress: restoreEntry.run};
    return null;
  }

  const onlyAction = getOnlyAction();
  if (onlyAction) return <Button variant="secondary" className="flex-1" {...onlyAction} />;
  return (
    <>
      <Button
        variant="danger"
        className="min-w-24"
        label={t('common.delete')}
        onPress={deleteEntry.run}
      />
      <Button
        className="flex-1"
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => navigation.push('SimpleEntry', {entryId})}
      />
    </>
  );
}
