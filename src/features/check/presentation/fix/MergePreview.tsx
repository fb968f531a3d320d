import {Badge} from '@/components/ui/Badge';
import {Notice} from '@/components/ui/Notice';
import {Text} from '@/components/ui/Text';
import {EvidenceThumbnail} from '@/features/evidence/presentation/EvidenceThumbnail';
import {useFormatters} from '@/i18n/useFormatters';
import {type Books, getAccount} from '@aotoji/books/books';
import {mergeDuplicates} from '@aotoji/books/duplicates/mergeDuplicates';
import {listEvidence} from '@aotoji/books/entries/readings';
import type {Entry} from '@aotoji/books/records/entry';
import {formatNumber} from '@aotoji/books/yen';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EntryFacts} from '../EntryTiles';
import {EntryVersionCard} from './FixPreview';

const THUMBNAIL_WIDTH = 56;
const MAX_THUMBNAIL_COUNT = 2;

function DuplicateColumn({books, entry, isKept}: {books: Books; entry: Entry; isKept: boolean}) {
  const {t} = useTranslation();
  const {formatAccount, joinParts} = useFormatters();
  const accountNames = entry.lines.map(line => formatAccount(getAccount(books, line.accountId)));
  return (
    <View className="flex-1 gap-2 rounded-xl bg-page p-3">
      <View className="flex-row">
        <Badge
          tone={isKept ? 'success' : 'neutral'}
          label={t(isKept ? 'check.fix.kept' : 'check.fix.voided')}
        />
      </View>
      <EntryFacts entry={entry} />
      <Text variant="caption" color="muted">
        {joinParts(...new Set(accountNames))}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {listEvidence(books, entry)
          .slice(0, MAX_THUMBNAIL_COUNT)
          .map(evidence => (
            <EvidenceThumbnail key={evidence.id} evidence={evidence} width={THUMBNAIL_WIDTH} />
          ))}
      </View>
    </View>
  );
}

/** Two duplicates side by side, and the entry that merging them leaves. */
export function MergePreview({books, entries}: {books: Books; entries: readonly [Entry, Entry]}) {
  const {t} = useTranslation();
  const [merged] = mergeDuplicates(books, ...entries);
  return (
    <>
      <View className="flex-row gap-2">
        {entries.map(entry => (
          <DuplicateColumn
            key={entry.id}
            books={books}
            entry={entry}
            isKept={entry.id === merged.id}
          />
        ))}
      </View>
      {merged.evidenceIds.length > 0 && (
        <Notice
          tone="success"
          icon={Paperclip}
          message={t('check.fix.evidenceKept', {total: formatNumber(merged.evidenceIds.length)})}
        />
      )}
      <EntryVersionCard books={books} entry={merged} label={t('check.fix.after')} />
    </>
  );
}
