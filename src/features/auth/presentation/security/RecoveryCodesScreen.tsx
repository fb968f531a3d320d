import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useMainNavigation} from '@/navigation/routes';
import {useApi} from '@/store/hooks';
import {replaceRecoveryCodesEndpoint} from '@aotoji/books/api/auth';
import Copy from 'lucide-react-native/icons/copy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PasswordPromptScreen} from './PasswordPromptScreen';
import {useCopyText} from './useCopyText';
import {useUser} from './useUser';

export function RecoveryCodesScreen({codes}: {codes: readonly string[]}) {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const copyText = useCopyText();
  return (
    <Screen
      title={t('auth.recovery.title')}
      footer={
        <Button className="flex-1" label={t('auth.recovery.done')} onPress={navigation.goBack} />
      }
    >
      <Notice tone="warning" message={t('auth.recovery.explanation')} />
      <Card>
        <View className="items-center rounded-xl bg-track py-3">
          <View className="gap-2">
            {codes.map(code => (
              <Text key={code} testID="recovery-code" selectable variant="secondary">
                {code}
              </Text>
            ))}
          </View>
        </View>
        <Button
          variant="secondary"
          size="compact"
          icon={Copy}
          label={t('auth.recovery.copy')}
          onPress={() => copyText(codes.join('\n'))}
        />
      </Card>
    </Screen>
  );
}

export function ReplaceRecoveryCodesScreen() {
  const {t} = useTranslation();
  const api = useApi();
  const {refetch: refetchUser} = useUser();
  const [codes, setCodes] = useState<string[] | null>(null);

  async function replaceCodes(password: string) {
    const {recoveryCodes} = await api.call(replaceRecoveryCodesEndpoint, {password});
    setCodes(recoveryCodes);
    await refetchUser();
  }

  if (codes) return <RecoveryCodesScreen codes={codes} />;
  return (
    <PasswordPromptScreen
      title={t('auth.recovery.title')}
      submitLabel={t('auth.recovery.replace')}
      onSubmit={replaceCodes}
    >
      <Notice tone="warning" message={t('auth.recovery.replaceWarning')} />
    </PasswordPromptScreen>
  );
}
