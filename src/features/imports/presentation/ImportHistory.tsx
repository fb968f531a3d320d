import {Badge} from '@/components/ui/Badge';
import {Button, IconButton} from '@/components/ui/Button';
import {Card, ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {showToast} from '@/components/ui/Toast';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {useFormatters} from '@/i18n/useFormatters';
import {useBooks, useSaveChange} from '@/store/hooks';
import type {RecordWrite} from '@aotoji/books/books';
import {listImportBatches} from '@aotoji/books/imports/statementAccounts';
import type {ImportBatch} from '@aotoji/books/records/importBatch';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const RECENT_IMPORT_COUNT = 5;

function useUndoableWrite() {
  const {t} = useTranslation();
  const saveChange = useSaveChange();
  return useAction(async (write: RecordWrite, undoWrite: RecordWrite, message: string) => {
    await saveChange(() => [write]);
    showToast({
      message,
      action: {
        label: t('common.undo'),
        onPress: () => saveChange(() => [undoWrite]).catch(showErrorToast),
      },
    });
  }).run;
}

export function UnfinishedImports({onResume}: {onResume: (batch: ImportBatch) => void}) {
  const {t} = useTranslation();
  const {formatTimestamp, joinParts} = useFormatters();
  const saveUndoable = useUndoableWrite();
  return listImportBatches(useBooks())
    .filter(batch => batch.unprocessedLines.length > 0)
    .map(batch => (
      <Card key={batch.id}>
        <View className="-my-2">
          <ListRow
            icon={FileClock}
            tone="warning"
            title={batch.fileName}
            subtitle={joinParts(
              t('imports.unprocessedCount', {count: batch.unprocessedLines.length}),
              formatTimestamp(batch.importedAt),
            )}
            numberOfLines={2}
          />
        </View>
        <View className="flex-row gap-2">
          <Button
            size="compact"
            className="flex-1"
            label={t('imports.history.resume')}
            onPress={() => onResume(batch)}
          />
          <Button
            size="compact"
            variant="secondary"
            label={t('imports.history.dismiss')}
            onPress={() =>
              saveUndoable(
                {collection: 'importBatches', record: {...batch, unprocessedLines: []}},
                {collection: 'importBatches', record: batch},
                t('imports.history.dismissed'),
              )
            }
          />
        </View>
      </Card>
    ));
}

export function RecentImports() {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const batches = listImportBatches(useBooks()).filter(batch => batch.draftsCreated > 0);
  if (batches.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('imports.history.recent')} />
      <ListCard>
        {batches.slice(0, RECENT_IMPORT_COUNT).map(batch => (
          <ListRow
            key={batch.id}
            icon={FileCheck}
            tone="neutral"
            title={batch.fileName}
            subtitle={formatTimestamp(batch.importedAt)}
            numberOfLines={1}
            trailing={<Badge label={t('imports.rowCount', {count: batch.draftsCreated})} />}
          />
        ))}
      </ListCard>
    </>
  );
}

export function SavedPresets() {
  const {t} = useTranslation();
  const saveUndoable = useUndoableWrite();
  const presets = [...useBooks().importPresets.values()].filter(preset => !preset.archived);
  if (presets.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('imports.history.presets')} />
      <ListCard>
        {presets.map(preset => (
          <ListRow
            key={preset.id}
            icon={Columns3}
            tone="neutral"
            title={preset.name}
            subtitle={preset.headerNames.filter(Boolean).join(', ')}
            numberOfLines={1}
            trailing={
              <IconButton
                icon={X}
                label={t('imports.history.deletePreset', {name: preset.name})}
                onPress={() =>
                  saveUndoable(
                    {collection: 'importPresets', record: {...preset, archived: true}},
                    {collection: 'importPresets', record: preset},
                    t('imports.history.presetDeleted'),
                  )
                }
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
