import {useIsOnline} from '@/api/network';
import {usePaymentChoices} from '@/components/books/choices';
import {SelectField} from '@/components/form/SelectField';
import {Button, IconButton} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {OptionRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {describeError} from '@/i18n/describeError';
import {useMainNavigation} from '@/navigation/routes';
import {useServices} from '@/services/context';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import Columns3 from 'lucide-react-native/icons/columns-3';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportOutcome, OpenedStatement} from '../../domain/importSteps';
import {ProgressCard} from '../ProgressCard';
import {PreviewList} from './PreviewList';
import {PreviewSummary} from './PreviewSummary';
import {usePreviewRows} from './usePreviewRows';
import {useRowSelection} from './useRowSelection';
import {useSaveImport} from './useSaveImport';

interface PreviewStepProps {
  file: OpenedStatement;
  /** Receives the chosen account, so that it is kept while the mapping is edited. */
  onEditMapping: (accountId: string) => void;
  onSaved: (outcome: ImportOutcome) => void;
}

function AccountPreview({
  file,
  accountId,
  accountField,
  onEditMapping,
  onSaved,
}: PreviewStepProps & {accountId: string; accountField: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const [requestId] = useState(useServices().createId);
  const {rows, fraction} = usePreviewRows(file, accountId, requestId);
  const selection = useRowSelection(rows, file.resumedBatch);
  const {progress, error, cancelTask, saveRows} = useSaveImport(file, requestId, onSaved);

  if (progress || !rows) {
    return (
      <Screen title={t('imports.preview.title')}>
        <ProgressCard
          progress={progress ?? {stage: 'comparing', fraction}}
          onCancel={progress ? cancelTask : navigation.goBack}
        />
      </Screen>
    );
  }
  const draftCount = selection.processedRows.length;
  const isOnlyDeferring = draftCount === 0 && selection.deferredRows.size > 0;
  return (
    <Screen
      title={t('imports.preview.title')}
      headerRight={
        <IconButton
          variant="secondary"
          icon={Columns3}
          label={t('imports.preview.editMapping')}
          onPress={() => onEditMapping(accountId)}
        />
      }
      isScrollable={false}
      footer={
        <View className="flex-1 gap-2">
          {!isOnline && <Notice tone="warning" message={t('imports.preview.offline')} />}
          {isOnline && error !== null && <Notice tone="danger" message={describeError(error)} />}
          <Button
            label={
              isOnlyDeferring
                ? t('imports.preview.keepForLater')
                : t('imports.preview.save', {count: draftCount})
            }
            isDisabled={!isOnline || selection.chosenRows.size === 0}
            onPress={() => saveRows(accountId, selection)}
          />
        </View>
      }
    >
      <PreviewList statement={file.statement} rows={rows} selection={selection}>
        <PreviewSummary file={file} rows={rows} selection={selection} accountField={accountField} />
      </PreviewList>
    </Screen>
  );
}

export function PreviewStep(props: PreviewStepProps) {
  const {t} = useTranslation();
  const choices = usePaymentChoices('out').filter(
    ({value}) => value !== ACCOUNT_ID.accountsPayable,
  );
  const [accountId, setAccountId] = useState(props.file.accountId);
  const label = t('imports.preview.account');

  if (accountId !== null) {
    return (
      <AccountPreview
        {...props}
        accountId={accountId}
        accountField={
          <SelectField label={label} choices={choices} value={accountId} onChange={setAccountId} />
        }
      />
    );
  }
  return (
    <Screen title={t('imports.preview.title')}>
      <SectionHeader title={label} />
      <ListCard>
        {choices.map(choice => (
          <OptionRow
            key={choice.value}
            title={choice.label}
            subtitle={choice.description}
            isSelected={false}
            onPress={() => setAccountId(choice.value)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
