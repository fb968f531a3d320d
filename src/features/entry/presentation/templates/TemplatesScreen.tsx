import {getAccountIcon} from '@/components/books/accountIcons';
import {Button, IconButton} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {EmptyState} from '@/components/ui/EmptyState';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/i18n/useFormatters';
import {type ScreenProps, useMainNavigation} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import {findMainAccount} from '@aotoji/books/entries/summary';
import type {Template} from '@aotoji/books/records/template';
import {listTemplates} from '@aotoji/books/simpleEntry/templates';
import {formatYen} from '@aotoji/books/yen';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

function TemplateRow({template}: {template: Template}) {
  const {t} = useTranslation();
  const {formatAccount, joinParts} = useFormatters();
  const navigation = useMainNavigation();
  const mainAccount = findMainAccount(useBooks(), template);
  const amountYen = getEntryAmountYen(template);
  const templateId = template.id;
  return (
    <View className="-mr-2 flex-row items-center">
      <View className="flex-1">
        <ListRow
          icon={getAccountIcon(mainAccount)}
          title={template.name}
          subtitle={joinParts(
            amountYen > 0 ? formatYen(amountYen) : t('entry.templates.openAmount'),
            mainAccount && formatAccount(mainAccount),
            template.isTransportRoute && t('entry.calendar.route'),
          )}
          numberOfLines={2}
          hasChevron={false}
          onPress={() => navigation.push('SimpleEntry', {templateId})}
        />
      </View>
      <IconButton
        variant="text"
        icon={Pencil}
        label={t('entry.templates.editNamed', {name: template.name})}
        onPress={() => navigation.push('TemplateForm', {templateId})}
      />
    </View>
  );
}

export function TemplatesScreen({navigation}: ScreenProps<'Templates'>) {
  const {t} = useTranslation();
  const templates = listTemplates(useBooks());
  return (
    <Screen
      title={t('home.templates')}
      footer={
        <Button
          className="flex-1"
          icon={Plus}
          label={t('entry.templates.create')}
          onPress={() => navigation.push('TemplateForm')}
        />
      }
    >
      {templates.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          title={t('entry.templates.emptyTitle')}
          message={t('entry.templates.emptyMessage')}
        />
      ) : (
        <>
          <Text variant="secondary" color="muted">
            {t('entry.templates.hint')}
          </Text>
          <ListCard>
            {templates.map(template => (
              <TemplateRow key={template.id} template={template} />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
