import {Card} from '@/components/ui/Card';
import {IconDisc} from '@/components/ui/Icon';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {describeErrorCode} from '@/i18n/describeError';
import {useFormatters} from '@/i18n/useFormatters';
import {useLocalBooksState} from '@/store/hooks';
import type {Entry} from '@aotoji/books/records/entry';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {HistoryItem} from '../../domain/entryHistory';
import {type SnapshotField, useSnapshotFields} from './useSnapshotFields';

const ACTION_STYLES = {
  create: {icon: Plus, tone: 'success'},
  post: {icon: Check, tone: 'success'},
  update: {icon: Pencil, tone: 'accent'},
  delete: {icon: Trash, tone: 'danger'},
  restore: {icon: RotateCcw, tone: 'accent'},
} as const;

function ValueRow({label, text, isStrong = false}: SnapshotField & {isStrong?: boolean}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Text variant="secondary" color="muted" className="min-w-14">
        {label}
      </Text>
      <Text variant={isStrong ? 'label' : 'secondary'} className="flex-1">
        {text || t('journal.none')}
      </Text>
    </View>
  );
}

function Snapshot({title, snapshot}: {title?: string; snapshot: Entry}) {
  const fields = useSnapshotFields()(snapshot).filter(field => field.text !== '');
  return (
    <View className="gap-1 rounded-xl bg-page p-3">
      {title !== undefined && <Text variant="label">{title}</Text>}
      {fields.map(field => (
        <ValueRow key={field.label} {...field} />
      ))}
    </View>
  );
}

function ChangedFields({before, after}: {before: Entry; after: Entry}) {
  const {t} = useTranslation();
  const listFields = useSnapshotFields();
  const fieldsBefore = listFields(before);
  return listFields(after)
    .map((field, index) => ({...field, textBefore: fieldsBefore[index]?.text ?? ''}))
    .filter(({text, textBefore}) => text !== textBefore)
    .map(({label, text, textBefore}) => (
      <View key={label} className="gap-1 rounded-xl bg-page p-3">
        <Text variant="label">{label}</Text>
        <ValueRow label={t('journal.history.before')} text={textBefore} />
        <ValueRow label={t('journal.history.after')} text={text} isStrong />
      </View>
    ));
}

function RevisionContent({item: {revision, previous}}: {item: HistoryItem}) {
  const {t} = useTranslation();
  if (previous && revision.action === 'delete')
    return <Snapshot title={t('journal.history.beforeDeletion')} snapshot={previous} />;
  if (previous && revision.action === 'update')
    return <ChangedFields before={previous} after={revision.snapshot} />;
  return <Snapshot snapshot={revision.snapshot} />;
}

export function RevisionCard({item}: {item: HistoryItem}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {revision, previous, state, isLost, receivedAt} = item;
  const isThisDevice = useLocalBooksState(({deviceId}) => deviceId === revision.deviceId);
  const isRestoration = previous?.status === 'voided' && revision.snapshot.status !== 'voided';
  const action = isRestoration ? 'restore' : revision.action;
  return (
    <Card testID="revision">
      <View className="flex-row items-center gap-3">
        <IconDisc {...ACTION_STYLES[action]} />
        <View className="flex-1">
          <Text variant="bodyStrong">{t(`journal.history.actions.${action}`)}</Text>
          <Text variant="caption" color="muted">
            {formatTimestamp(revision.at)}
          </Text>
          <Text variant="caption" color="muted">
            {isThisDevice
              ? t('journal.history.thisDevice', {name: revision.deviceName})
              : revision.deviceName}
          </Text>
        </View>
      </View>
      {isLost && <Notice tone="warning" message={t('journal.history.lost')} />}
      {state !== 'pending' && state !== 'accepted' && (
        <Notice
          tone="warning"
          message={t('journal.history.rejected', {reason: describeErrorCode(state)})}
        />
      )}
      <RevisionContent item={item} />
      {(receivedAt !== null || state === 'pending') && (
        <Text variant="caption" color="muted">
          {receivedAt === null
            ? t('journal.history.pending')
            : t('journal.history.receivedAt', {time: formatTimestamp(receivedAt)})}
        </Text>
      )}
    </Card>
  );
}
