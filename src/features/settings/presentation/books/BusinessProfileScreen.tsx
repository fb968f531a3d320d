import {TextField} from '@/components/form/TextField';
import {Card, ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {validateText} from '@/i18n/validation';
import {useBooks} from '@/store/hooks';
import {getBusiness} from '@aotoji/books/books';
import {LIMITS} from '@aotoji/books/limits';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordFormScreen} from './RecordFormScreen';

export function BusinessProfileScreen() {
  const {t} = useTranslation();
  const business = getBusiness(useBooks());
  const [name, setName] = useState(business.name);
  const nameError = validateText(name, LIMITS.nameLength);
  return (
    <RecordFormScreen
      title={t('settings.profile.title')}
      isEdited={name !== business.name}
      isValid={!nameError}
      buildWrites={books => [{collection: 'businesses', record: {...getBusiness(books), name}}]}
    >
      <Card>
        <TextField
          label={t('onboarding.business.name')}
          hint={t('settings.profile.nameHint')}
          error={nameError}
          value={name}
          onChangeText={setName}
        />
      </Card>
      <ListCard>
        <ListRow
          icon={CalendarDays}
          tone="neutral"
          title={t('settings.profile.fiscalYear')}
          subtitle={t('settings.profile.fiscalYearHint')}
        />
        <ListRow
          icon={BookOpen}
          tone="neutral"
          title={t('settings.profile.method')}
          subtitle={t('settings.profile.methodHint')}
        />
      </ListCard>
    </RecordFormScreen>
  );
}
