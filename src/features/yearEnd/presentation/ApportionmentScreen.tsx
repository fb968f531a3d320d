import {Button} from '@/components/ui/Button';
import {ChoiceSheet} from '@/components/ui/ChoiceSheet';
import {EmptyState} from '@/components/ui/EmptyState';
import {Screen} from '@/components/ui/Screen';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {useSheet} from '@/hooks/useSheet';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks, useSaveChange, useSelectedYear} from '@/store/hooks';
import type {BuildWrites} from '@/sync/localBooks';
import {applyWrites} from '@aotoji/books/books';
import {listApportionmentRows, setBusinessUse} from '@aotoji/books/closing/apportionment';
import {planStep, postStep} from '@aotoji/books/closing/steps';
import {getYearState} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  areRatioEditsValid,
  canAddRow,
  isShownByDefault,
  parseRatioEdits,
  type RatioEdits,
  readRatioForm,
} from '../domain/apportionmentForm';
import {getGuidedStatus} from '../domain/guidedStatus';
import {PostStepButton} from './PostStepButton';
import {RatioCard} from './RatioCard';
import {StepBadge} from './StepBadge';
import {StepEntries} from './StepEntries';
import {StepSummary} from './StepSummary';

export function ApportionmentScreen() {
  const {t} = useTranslation();
  const {formatAccount} = useFormatters();
  const books = useBooks();
  const year = useSelectedYear();
  const saveChange = useSaveChange();
  const accountSheet = useSheet();
  const [edits, setEdits] = useState<RatioEdits>({});
  const [addedAccountIds, setAddedAccountIds] = useState<string[]>([]);
  const hasEdits = Object.keys(edits).length > 0;
  const allowLeaving = useDiscardGuard(hasEdits);

  const isOpen = getYearState(books, year) === 'open';
  const isValid = areRatioEditsValid(edits);
  const changes = parseRatioEdits(edits);
  const previewBooks = applyWrites(books, [setBusinessUse(books, year, changes)]);
  const plan = planStep(previewBooks, year, 'apportion');
  const rows = listApportionmentRows(previewBooks, year);
  // The saved ratios decide which cards show, so that typing never removes one.
  const defaultAccountIds = listApportionmentRows(books, year)
    .filter(isShownByDefault)
    .map(row => row.account.id);
  const shownAccountIds = [...new Set([...defaultAccountIds, ...addedAccountIds])];
  const shownRows = shownAccountIds.flatMap(accountId =>
    rows.filter(row => row.account.id === accountId),
  );

  const saveRatios = useAction(async () => {
    await saveChange(currentBooks => [setBusinessUse(currentBooks, year, changes)]);
    setEdits({});
    showToast({message: t('common.saved')});
  });

  const buildPostingWrites: BuildWrites = (currentBooks, {now}) => {
    // Storing an untouched 100% records that the user has reviewed the account.
    const reviewedRatios = shownRows.map(({account, ratio, basis}) => [account.id, {ratio, basis}]);
    const settingsWrite = setBusinessUse(currentBooks, year, Object.fromEntries(reviewedRatios));
    return [
      settingsWrite,
      ...postStep(applyWrites(currentBooks, [settingsWrite]), year, 'apportion', now),
    ];
  };

  return (
    <Screen
      title={t('yearEnd.steps.apportion.title')}
      headerRight={
        <StepBadge status={getGuidedStatus(previewBooks, year, 'apportion', plan.status)} />
      }
      footer={
        isOpen && (
          <>
            {hasEdits && (
              <Button
                variant="secondary"
                label={t('yearEnd.step.saveOnly')}
                isDisabled={!isValid}
                onPress={saveRatios.run}
              />
            )}
            <PostStepButton
              status={plan.status}
              isDisabled={!isValid}
              buildWrites={buildPostingWrites}
              onSaved={allowLeaving}
            />
          </>
        )
      }
    >
      <StepSummary step="apportion" year={year} plan={plan} />
      {shownRows.length === 0 && (
        <EmptyState
          icon={House}
          title={t('yearEnd.apportion.emptyTitle')}
          message={t('yearEnd.apportion.emptyMessage')}
        />
      )}
      {shownRows.map(row => (
        <RatioCard
          key={row.account.id}
          row={row}
          values={edits[row.account.id] ?? readRatioForm(row)}
          isEditable={isOpen}
          onChange={values => setEdits({...edits, [row.account.id]: values})}
        />
      ))}
      {isOpen && (
        <Button
          variant="secondary"
          size="compact"
          icon={Plus}
          label={t('yearEnd.apportion.addAccount')}
          onPress={accountSheet.open}
        />
      )}
      <StepEntries plan={plan} />
      <ChoiceSheet
        {...accountSheet.control}
        title={t('yearEnd.apportion.addAccount')}
        choices={rows
          .filter(row => canAddRow(row) && !shownAccountIds.includes(row.account.id))
          .sort((left, right) => right.totalYen - left.totalYen)
          .map(({account, totalYen}) => ({
            value: account.id,
            label: formatAccount(account),
            description: t('yearEnd.apportion.yearTotal', {amount: formatYen(totalYen)}),
          }))}
        value={null}
        onSelect={accountId => setAddedAccountIds([...addedAccountIds, accountId])}
      />
    </Screen>
  );
}
