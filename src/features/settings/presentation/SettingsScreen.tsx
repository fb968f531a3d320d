import {ListCard} from '@/components/ui/Card';
import {ListRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {useFormatters} from '@/i18n/useFormatters';
import {useMainNavigation} from '@/navigation/routes';
import {useBooks, useSelectedYear, useUserRuntime} from '@/store/hooks';
import {usePlan} from '@/store/usePlan';
import {getBusiness} from '@aotoji/books/books';
import {getFirstYear} from '@aotoji/books/closing/openingAdjustment';
import {getYearSettings} from '@aotoji/books/years';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import ListTree from 'lucide-react-native/icons/list-tree';
import Percent from 'lucide-react-native/icons/percent';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {LanguageRow} from './LanguageRow';
import {SignOutButton} from './SignOutButton';

function BooksSection() {
  const {t} = useTranslation();
  const {joinParts} = useFormatters();
  const {navigate} = useMainNavigation();
  const books = useBooks();
  const year = useSelectedYear();
  const {taxStatus} = getYearSettings(books, year);
  return (
    <ListCard>
      <ListRow
        icon={Store}
        title={t('settings.profile.title')}
        subtitle={getBusiness(books).name}
        numberOfLines={2}
        onPress={() => navigate('BusinessProfile')}
      />
      <ListRow
        icon={Percent}
        title={t('settings.tax.title')}
        subtitle={joinParts(t('common.year', {year}), t(`onboarding.tax.statuses.${taxStatus}`))}
        onPress={() => navigate('TaxSettings')}
      />
      <ListRow
        icon={Wallet}
        title={t('settings.opening.title')}
        subtitle={t('onboarding.opening.title', {year: getFirstYear(books)})}
        onPress={() => navigate('OpeningBalances')}
      />
      <ListRow
        icon={ListTree}
        title={t('settings.accounts.title')}
        subtitle={t('settings.accounts.hint')}
        onPress={() => navigate('Accounts')}
      />
      <ListRow
        icon={Users}
        title={t('settings.counterparties.title')}
        subtitle={t('settings.counterparties.hint')}
        onPress={() => navigate('Counterparties')}
      />
    </ListCard>
  );
}

function UserSection() {
  const {t} = useTranslation();
  const {navigate} = useMainNavigation();
  const {user} = useUserRuntime();
  const {plan} = usePlan();
  return (
    <ListCard>
      <ListRow
        icon={Gem}
        title={t('plan.title')}
        subtitle={plan ? t(`plan.tiers.${plan.tier}`) : undefined}
        onPress={() => navigate('Plan')}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('auth.security.title')}
        subtitle={user.email}
        numberOfLines={2}
        onPress={() => navigate('Security')}
      />
      <ListRow
        icon={Download}
        title={t('settings.export.title')}
        subtitle={t('settings.export.hint')}
        onPress={() => navigate('DataExport')}
      />
    </ListCard>
  );
}

export function SettingsScreen() {
  const {t} = useTranslation();
  const {navigate} = useMainNavigation();
  return (
    <Screen title={t('settings.title')}>
      <SectionHeader title={t('settings.sections.books')} />
      <BooksSection />
      <SectionHeader title={t('settings.sections.user')} />
      <UserSection />
      <SectionHeader title={t('settings.sections.other')} />
      <ListCard>
        <LanguageRow />
        <ListRow
          icon={FileText}
          title={t('settings.licenses')}
          onPress={() => navigate('Licenses')}
        />
        <ListRow
          icon={UserRoundX}
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}
