import {useIsOnline} from '@/api/network';
import {Button, IconButton} from '@/components/ui/Button';
import {ListCard} from '@/components/ui/Card';
import {HeroCard} from '@/components/ui/HeroCard';
import {ListRow} from '@/components/ui/ListRow';
import {Notice} from '@/components/ui/Notice';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {Text} from '@/components/ui/Text';
import {describeError} from '@/i18n/describeError';
import {usePlan} from '@/store/usePlan';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import ImageIcon from 'lucide-react-native/icons/image';
import Landmark from 'lucide-react-native/icons/landmark';
import Sheet from 'lucide-react-native/icons/sheet';
import TrainFront from 'lucide-react-native/icons/train-front';
import {useTranslation} from 'react-i18next';
import {RecentImports, SavedPresets, UnfinishedImports} from './ImportHistory';
import {ProgressCard} from './ProgressCard';
import {type OpenFileHandlers, useOpenFile} from './useOpenFile';

const SOURCES = [
  {key: 'bank', icon: Landmark},
  {key: 'card', icon: CreditCard},
  {key: 'travel', icon: TrainFront},
  {key: 'other', icon: Sheet},
] as const;

function QuotaHero() {
  const {t} = useTranslation();
  const {plan, remainingCount} = usePlan();
  if (!plan || remainingCount === null) return null;
  return (
    <HeroCard
      label={t('imports.pick.quotaLabel')}
      value={t('imports.pick.quotaLeft', {count: remainingCount})}
    >
      <ProgressBar
        isOnHero
        fraction={remainingCount / plan.limit}
        label={t('imports.pick.quotaLabel')}
      />
      <Text variant="caption" color="hero-label">
        {t('imports.pick.quotaHint')}
      </Text>
    </HeroCard>
  );
}

export function PickStep(handlers: OpenFileHandlers) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {progress, error, cancelTask, openDocument, openPhoto, resumeBatch} = useOpenFile(handlers);

  if (progress) {
    return (
      <Screen title={t('imports.title')}>
        <ProgressCard progress={progress} onCancel={cancelTask} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('imports.title')}
      footer={
        <>
          <IconButton
            variant="secondary"
            icon={ImageIcon}
            label={t('imports.pick.fromPhotos')}
            onPress={openPhoto}
          />
          <Button
            className="flex-1"
            icon={FileDown}
            label={t('imports.pick.fromFiles')}
            onPress={openDocument}
          />
        </>
      }
    >
      {error !== null && <Notice tone="danger" message={describeError(error)} />}
      {!isOnline && <Notice tone="warning" message={t('imports.pick.offline')} />}
      <QuotaHero />
      <UnfinishedImports onResume={resumeBatch} />
      <SectionHeader title={t('imports.pick.sourcesTitle')} />
      <ListCard>
        {SOURCES.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`imports.pick.sources.${key}.title`)}
            subtitle={t(`imports.pick.sources.${key}.examples`)}
          />
        ))}
      </ListCard>
      <RecentImports />
      <SavedPresets />
    </Screen>
  );
}
