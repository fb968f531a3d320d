import {describeError} from '@/i18n/describeError';
import type {Tone} from '@/theme/colors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type ButtonAction} from './Button';
import {type IconComponent, IconDisc} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyState({icon, title, message, tone, action}: EmptyStateProps) {
  return (
    <View className="items-center gap-2 rounded-2xl border border-border bg-card px-6 py-8">
      <IconDisc icon={icon} tone={tone} size={56} />
      <Text variant="bodyStrong" className="mt-1 text-center">
        {title}
      </Text>
      <Text variant="secondary" color="muted" className="text-center">
        {message}
      </Text>
      {action && <Button size="compact" className="mt-2 self-stretch" {...action} />}
    </View>
  );
}

export function ErrorState({error, onRetry}: {error: unknown; onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
