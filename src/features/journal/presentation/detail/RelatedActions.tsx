import {ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {summarizeEntry} from '@aotoji/books/entries/summary';
import type {Entry} from '@aotoji/books/records/entry';
import Monitor from 'lucide-react-native/icons/monitor';
import {useTranslation} from 'react-i18next';

export function RelatedActions({entry, isEditable}: {entry: Entry; isEditable: boolean}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {effect} = summarizeEntry(useBooks(), entry);
  if (!isEditable || effect !== 'cost') return null;
  return (
    <ListCard>
      <ListRow
        icon={Monitor}
        title={t('journal.actions.fixedAsset')}
        subtitle={t('journal.actions.fixedAssetHint')}
        onPress={() => navigation.navigate('FixedAssetForm', {expenseEntryId: entry.id})}
      />
    </ListCard>
  );
}
