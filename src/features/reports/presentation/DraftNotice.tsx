import {Notice} from '@/components/ui/Notice';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {type DateRange, isInRange} from '@aotoji/books/dates';
import {listDraftReviews} from '@aotoji/books/drafts/review';
import {useTranslation} from 'react-i18next';

/** Says that the period's drafts are in no figure. Renders nothing where it has none. */
export function DraftNotice({range}: {range: DateRange}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const drafts = listDraftReviews(useBooks()).filter(
    ({entry}) => entry.date !== null && isInRange(entry.date, range),
  );
  if (drafts.length === 0) return null;
  return (
    <Notice
      message={t('reports.draftsExcluded', {count: drafts.length})}
      action={{label: t('reports.openDrafts'), onPress: () => navigation.navigate('DraftList')}}
    />
  );
}
