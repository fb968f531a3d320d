import {Card} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import type {ScreenProps} from '@/navigation/routes';
import {useTranslation} from 'react-i18next';
import {listLicenseNotices} from '../data/licenses';
import {CardList} from './CardList';

export function LicenseListScreen({navigation}: ScreenProps<'Licenses'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.licenses')} isScrollable={false}>
      <CardList
        items={listLicenseNotices()}
        getKey={({name}) => name}
        renderRow={({name, licenseId}) => (
          <ListRow
            title={name}
            subtitle={licenseId}
            onPress={() => navigation.navigate('LicenseDetail', {packageName: name})}
          />
        )}
      />
    </Screen>
  );
}

export function LicenseDetailScreen({route}: ScreenProps<'LicenseDetail'>) {
  const {packageName} = route.params;
  const notice = listLicenseNotices().find(({name}) => name === packageName);
  return (
    <Screen title={packageName}>
      <Card>
        <Text variant="label">{notice?.copyright || notice?.licenseId}</Text>
        <Text selectable variant="secondary" color="label">
          {notice?.terms}
        </Text>
      </Card>
    </Screen>
  );
}
