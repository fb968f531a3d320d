import {Card} from '@/components/ui/Card';
import {Screen} from '@/components/ui/Screen';
import type {ScreenProps} from '@/navigation/routes';
import {useBooks} from '@/store/hooks';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AttachToEntryButtons} from './AttachToEntryButtons';
import {EntryTiles} from './EntryTiles';
import {PassedState} from './PassedState';

/** One payee's expenses without evidence. Each leaves the list once something is attached. */
export function MissingEvidenceScreen({route}: ScreenProps<'MissingEvidence'>) {
  const {t} = useTranslation();
  const books = useBooks();
  const entries = route.params.entryIds
    .flatMap(entryId => books.entries.get(entryId) ?? [])
    .filter(entry => entry.status === 'posted' && entry.evidenceIds.length === 0);
  return (
    <Screen title={t('check.links.attach')} isScrollable={false}>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        ListEmptyComponent={PassedState}
        renderItem={({item}) => (
          <View className="px-5 pb-3">
            <Card>
              <EntryTiles entries={[item]} />
              <AttachToEntryButtons key={item.id} entryId={item.id} />
            </Card>
          </View>
        )}
      />
    </Screen>
  );
}
