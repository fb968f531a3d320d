import {ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {findConvertibleExpense} from '@aotoji/books/closing/acquisition';
import {MIN_ASSET_COST_YEN} from '@aotoji/books/closing/methods';
import type {Entry} from '@aotoji/books/records/entry';
import {parseLines} from '@aotoji/books/simpleEntry/parseLines';
import {toTemplateContent} from '@aotoji/books/simpleEntry/templates';
import {REFUND_TYPES} from '@aotoji/books/simpleEntry/transactionTypes';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Monitor from 'lucide-react-native/icons/monitor';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';

/** What can be started from a posted entry. Only making it an asset changes the entry itself. */
export function RelatedActions({entry}: {entry: Entry}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const books = useBooks();
  const simpleEntry = parseLines(books, entry.lines);
  const expenseYen = findConvertibleExpense(books, entry)?.amountYen ?? 0;
  return (
    <ListCard>
      <ListRow
        icon={CopyPlus}
        title={t('journal.actions.copy')}
        subtitle={t('journal.actions.copyHint')}
        onPress={() => navigation.push('SimpleEntry', {copyOfEntryId: entry.id})}
      />
      <ListRow
        icon={Bookmark}
        title={t('journal.actions.template')}
        subtitle={t('journal.actions.templateHint')}
        onPress={() => navigation.push('TemplateForm', {content: toTemplateContent(books, entry)})}
      />
      {simpleEntry && REFUND_TYPES[simpleEntry.type] && (
        <ListRow
          icon={Undo2}
          title={t('journal.actions.refund')}
          subtitle={t('journal.actions.refundHint')}
          onPress={() => navigation.push('SimpleEntry', {refundOfEntryId: entry.id})}
        />
      )}
      {expenseYen >= MIN_ASSET_COST_YEN && (
        <ListRow
          icon={Monitor}
          title={t('journal.actions.fixedAsset')}
          subtitle={t('journal.actions.fixedAssetHint')}
          onPress={() => navigation.navigate('FixedAssetForm', {expenseEntryId: entry.id})}
        />
      )}
    </ListCard>
  );
}
