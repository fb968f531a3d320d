import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {SwitchRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {useAction} from '@/hooks/useAction';
import {validateText} from '@/i18n/validation';
import {getToday} from '@/services/today';
import {useSaveChange} from '@/store/hooks';
import {createPreset} from '@aotoji/books/imports/layout';
import {readStatement} from '@aotoji/books/imports/readStatement';
import {LIMITS} from '@aotoji/books/limits';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OpenedStatement} from '../../domain/importSteps';
import {ColumnFields} from './ColumnFields';
import {DateQuestionCards} from './DateQuestionCards';
import {SampleRows} from './SampleRows';

interface MappingStepProps {
  file: OpenedStatement;
  onContinue: (file: OpenedStatement) => void;
}

export function MappingStep({file, onContinue}: MappingStepProps) {
  const {t} = useTranslation();
  const saveChange = useSaveChange();
  const {table, evidence} = file;
  const [layout, setLayout] = useState(file.layout);
  const [isSavingPreset, setIsSavingPreset] = useState(false);
  const [presetName, setPresetName] = useState(
    layout.savedPreset?.name ?? evidence.fileName.replace(/\.\w+$/, ''),
  );
  const statement = useMemo(
    () => (layout === file.layout ? file.statement : readStatement(file.table, layout, getToday())),
    [file, layout],
  );
  const nameError = isSavingPreset ? validateText(presetName, LIMITS.nameLength) : null;

  const continueToPreview = useAction(async () => {
    if (isSavingPreset)
      await saveChange(() => [
        {collection: 'importPresets', record: createPreset(table, layout, presetName)},
      ]);
    onContinue({...file, layout, statement});
  });

  return (
    <Screen
      title={t('imports.mapping.title')}
      footer={
        <Button
          className="flex-1"
          label={t('common.next')}
          isDisabled={statement.rows.length === 0 || nameError !== null}
          isLoading={continueToPreview.isPending}
          onPress={continueToPreview.run}
        />
      }
    >
      <DateQuestionCards statement={statement} layout={layout} onChange={setLayout} />
      {!statement.isAnswerNeeded && <SampleRows statement={statement} />}
      <ColumnFields
        table={table}
        layout={layout}
        onChange={changes => setLayout({...layout, mapping: {...layout.mapping, ...changes}})}
      />
      <ListCard>
        <SwitchRow
          title={t('imports.mapping.savePreset')}
          subtitle={t('imports.mapping.savePresetHint')}
          isOn={isSavingPreset}
          onChange={setIsSavingPreset}
        />
      </ListCard>
      {isSavingPreset && (
        <TextField
          label={t('imports.mapping.presetName')}
          value={presetName}
          error={nameError}
          onChangeText={setPresetName}
        />
      )}
    </Screen>
  );
}
