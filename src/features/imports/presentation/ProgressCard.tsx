import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Spinner} from '@/components/ui/Icon';
import {ProgressBar} from '@/components/ui/ProgressBar';
import {Text} from '@/components/ui/Text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TaskProgress} from './useCancellableTask';

/** Once the request that saves has been sent, cancelling could not undo it. */
const IRREVERSIBLE_STAGES: readonly TaskProgress['stage'][] = ['saving', 'syncing'];

export function ProgressCard({progress, onCancel}: {progress: TaskProgress; onCancel: () => void}) {
  const {t} = useTranslation();
  const label = t(`imports.stages.${progress.stage}`);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Spinner />
        <Text variant="bodyStrong" aria-live="polite" className="flex-1">
          {label}
        </Text>
      </View>
      <ProgressBar fraction={progress.fraction} label={label} />
      {progress.page && (
        <Text variant="secondary" color="muted" aria-live="polite">
          {t('imports.pageProgress', progress.page)}
        </Text>
      )}
      {!IRREVERSIBLE_STAGES.includes(progress.stage) && (
        <Button variant="secondary" size="compact" label={t('common.cancel')} onPress={onCancel} />
      )}
    </Card>
  );
}
