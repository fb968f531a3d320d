import {EntryLinesCard} from '@/components/books/EntryLinesCard';
import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {type ScreenProps, useMainNavigation} from '@/navigation/routes';
import {useServices} from '@/services/context';
import {useBooks, useSaveChange, useSelectedYear} from '@/store/hooks';
import {saveAsset} from '@aotoji/books/closing/saveAsset';
import type {FixedAsset} from '@aotoji/books/records/fixedAsset';
import {listOpenYears} from '@aotoji/books/years';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AssetFormValues,
  createAssetForm,
  readAssetForm,
  readExpenseForm,
} from '../../domain/assetForm';
import {evaluateAssetForm} from '../../domain/evaluateAssetForm';
import {LifeFields} from './LifeFields';
import {MethodFields} from './MethodFields';
import {MissingAssetScreen} from './MissingAssetScreen';
import {OriginFields} from './OriginFields';
import {PurchaseFields} from './PurchaseFields';

/** The entries that saving the asset would create or revise. */
function EntryPreviews({asset}: {asset: FixedAsset}) {
  return saveAsset(useBooks(), asset, new Date().toISOString()).map(
    ({collection, record}) =>
      collection === 'entries' &&
      record.status === 'posted' && <EntryLinesCard key={record.id} lines={record.lines} />,
  );
}

function AssetForm({
  initialValues,
  ratioYear,
}: {
  initialValues: AssetFormValues;
  ratioYear: number;
}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const saveChange = useSaveChange();
  const [isNew] = useState(() => !books.fixedAssets.has(initialValues.id));
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(values !== initialValues);
  const state = evaluateAssetForm(books, values, ratioYear);
  const {asset} = state;
  const fieldProps = {values, state, hasSubmitted, onChange: setValues};

  const submitForm = useAction(async () => {
    setHasSubmitted(true);
    if (!asset) {
      // The payment method is the last field and usually off screen, so the toast names it.
      const {payment, ...otherErrors} = state.errors;
      const isOnlyError = payment !== null && !Object.values(otherErrors).some(Boolean);
      return showToast({
        message: isOnlyError ? payment : t('yearEnd.validation.checkFields'),
        isError: true,
      });
    }
    await saveChange((currentBooks, {now}) => saveAsset(currentBooks, asset, now));
    showToast({message: t(isNew ? 'yearEnd.asset.registered' : 'common.saved')});
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title={t(isNew ? 'yearEnd.asset.newTitle' : 'yearEnd.asset.editTitle')}
      footer={
        <Button
          className="flex-1"
          label={t(isNew ? 'yearEnd.asset.register' : 'common.save')}
          isLoading={submitForm.isPending}
          onPress={submitForm.run}
        />
      }
    >
      {state.isLocked && <Notice tone="warning" message={t('yearEnd.asset.lockedNotice')} />}
      <PurchaseFields {...fieldProps} />
      <LifeFields {...fieldProps} />
      <MethodFields {...fieldProps} ratioYear={ratioYear} />
      <OriginFields {...fieldProps} />
      {asset && <EntryPreviews asset={asset} />}
    </Screen>
  );
}

export function AssetFormScreen({route}: ScreenProps<'FixedAssetForm'>) {
  const {assetId, expenseEntryId} = route.params ?? {};
  const books = useBooks();
  const {createId} = useServices();
  const selectedYear = useSelectedYear();
  const ratioYear = listOpenYears(books).find(year => year >= selectedYear) ?? selectedYear;
  const [initialValues] = useState(() => {
    if (expenseEntryId !== undefined) return readExpenseForm(books, expenseEntryId);
    if (assetId === undefined) return createAssetForm(createId());
    const asset = books.fixedAssets.get(assetId);
    return asset && readAssetForm(asset, ratioYear);
  });
  if (!initialValues)
    return (
      <MissingAssetScreen reason={expenseEntryId === undefined ? 'rejected' : 'notConvertible'} />
    );
  return <AssetForm initialValues={initialValues} ratioYear={ratioYear} />;
}
