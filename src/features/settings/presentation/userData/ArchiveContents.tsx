import {Badge} from '@/components/ui/Badge';
import {ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import type {ExportSummary} from '@aotoji/books/api/userData';
import {formatNumber} from '@aotoji/books/yen';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {useTranslation} from 'react-i18next';

const CONTENTS = [
  {key: 'postedEntryCount', icon: BookOpen},
  {key: 'revisionCount', icon: Clock},
  {key: 'fileCount', icon: Paperclip},
] as const;

export function ArchiveContents({summary}: {summary: ExportSummary | undefined}) {
  const {t} = useTranslation();
  return (
    <ListCard>
      {CONTENTS.map(({key, icon}) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`settings.export.contents.${key}`)}
          subtitle={t(`settings.export.contentHints.${key}`)}
          trailing={
            summary && (
              <Badge
                label={t('settings.export.itemCount', {formattedCount: formatNumber(summary[key])})}
              />
            )
          }
        />
      ))}
    </ListCard>
  );
}
