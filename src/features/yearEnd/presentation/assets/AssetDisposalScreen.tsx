import {EntryLinesCard} from '@/components/books/EntryLinesCard';
import {YearNotice} from '@/components/books/YearNotice';
import {AmountField} from '@/components/form/AmountField';
import {DateField} from '@/components/form/DateField';
import {SelectField} from '@/components/form/SelectField';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {Text} from '@/components/ui/Text';
import {showToast} from '@/components/ui/Toast';
import {useAction} from '@/hooks/useAction';
import {useDiscardGuard} from '@/hooks/useDiscardGuard';
import {type ScreenProps, useMainNavigation} from '@/navigation/routes';
import {useBooks, useSaveChange} from '@/store/hooks';
import {computeProfitYen, sumEntries} from '@aotoji/books/balances';
import {applyWrites} from '@aotoji/books/books';
import {planDisposalEntry} from '@aotoji/books/closing/depreciation';
import {saveAsset} from '@aotoji/books/closing/saveAsset';
import {computeAssetSchedule} from '@aotoji/books/closing/schedule';
import type {FixedAsset} from '@aotoji/books/records/fixedAsset';
import {formatYen} from '@aotoji/books/yen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DISPOSAL_KINDS, evaluateDisposalForm, readDisposalForm} from '../../domain/disposalForm';
import {formatSignedYen} from '../../domain/numberText';
import {FigureRow} from '../FigureRow';
import {MissingAssetScreen} from './MissingAssetScreen';
import {useAssetPaymentChoices} from './useAssetPaymentChoices';

function DisposalPreview({asset}: {asset: FixedAsset}) {
  const {t} = useTranslation();
  const books = applyWrites(useBooks(), [{collection: 'fixedAssets', record: asset}]);
  const row = computeAssetSchedule(books, asset).find(({disposal}) => disposal);
  const entry = row && planDisposalEntry(books, row);
  if (!entry) return null;
  return (
    <>
      <Card>
        <FigureRow
          label={t('yearEnd.disposal.depreciation', {year: row.year})}
          value={formatYen(row.depreciationYen)}
        />
        <FigureRow
          label={t('yearEnd.disposal.bookValue')}
          value={formatYen(row.disposal?.bookValueYen ?? 0)}
        />
        <FigureRow
          isTotal
          label={t('yearEnd.disposal.profitEffect')}
          value={formatSignedYen(computeProfitYen(books, sumEntries([entry])))}
        />
      </Card>
      {entry.lines.length > 0 && <EntryLinesCard lines={entry.lines} />}
    </>
  );
}

function DisposalForm({asset}: {asset: FixedAsset}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const saveChange = useSaveChange();
  const paymentChoices = useAssetPaymentChoices('in');
  const [initialValues] = useState(() => readDisposalForm(asset));
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(values !== initialValues);
  const {errors, disposedAsset} = evaluateDisposalForm(useBooks(), asset, values);

  const saveAndLeave = useAction(async (nextAsset: FixedAsset) => {
    await saveChange((books, {now}) => saveAsset(books, nextAsset, now));
    showToast({message: t('common.saved')});
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title={t('yearEnd.disposal.title')}
      footer={
        <Button
          className="flex-1"
          label={t('yearEnd.step.post')}
          isLoading={saveAndLeave.isPending}
          onPress={() => (disposedAsset ? saveAndLeave.run(disposedAsset) : setHasSubmitted(true))}
        />
      }
    >
      <Text variant="bodyStrong">{asset.name}</Text>
      <SegmentedControl
        options={DISPOSAL_KINDS.map(kind => ({
          value: kind,
          label: t(`yearEnd.disposal.kinds.${kind}`),
        }))}
        value={values.kind}
        onChange={kind => setValues({...values, kind})}
      />
      <DateField
        label={t(`yearEnd.disposal.dates.${values.kind}`)}
        value={values.date}
        error={hasSubmitted || values.date ? errors.date : null}
        onChange={date => setValues({...values, date})}
      />
      {values.date !== null && <YearNotice date={values.date} />}
      {values.kind === 'sale' && (
        <>
          <AmountField
            label={t('yearEnd.disposal.price')}
            value={values.priceText}
            error={hasSubmitted ? errors.price : null}
            onChangeText={priceText => setValues({...values, priceText})}
          />
          <SelectField
            label={t('accounts.payment.inLabel')}
            hint={t('yearEnd.disposal.paymentHint')}
            choices={paymentChoices}
            value={values.paymentAccountId}
            onChange={paymentAccountId => setValues({...values, paymentAccountId})}
          />
        </>
      )}
      <Notice
        message={t(
          `yearEnd.disposal.notes.${asset.method === 'lumpSum3y' ? 'lumpSum' : values.kind}`,
        )}
      />
      {disposedAsset && <DisposalPreview asset={disposedAsset} />}
      {asset.disposedOn !== null && (
        <Button
          variant="danger"
          size="compact"
          label={t('yearEnd.disposal.undo')}
          onPress={() => saveAndLeave.run({...asset, disposedOn: null, sale: null})}
        />
      )}
    </Screen>
  );
}

export function AssetDisposalScreen({route}: ScreenProps<'FixedAssetDisposal'>) {
  const asset = useBooks().fixedAssets.get(route.params.assetId);
  return asset ? <DisposalForm asset={asset} /> : <MissingAssetScreen reason="rejected" />;
}
