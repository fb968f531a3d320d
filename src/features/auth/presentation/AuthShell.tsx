import {BrandMark} from '@/components/ui/BrandMark';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface AuthShellProps {
  title: string;
  subtitle?: string;
  /** Shown under the card. */
  secondaryActions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that is shown before the books are open. */
export function AuthShell({title, subtitle, secondaryActions, children}: AuthShellProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <View className="grow justify-center gap-5 pt-5">
        <View className="flex-row items-center justify-center gap-2.5">
          <BrandMark size={40} />
          <Text variant="title">{t('common.appName')}</Text>
        </View>
        <View className="gap-1">
          <Text role="heading" variant="figure" className="text-center">
            {title}
          </Text>
          <Text variant="secondary" color="muted" className="text-center">
            {subtitle}
          </Text>
        </View>
        <View className="gap-4 rounded-3xl border border-border bg-card p-5">{children}</View>
        <View className="gap-2">{secondaryActions}</View>
      </View>
    </Screen>
  );
}
