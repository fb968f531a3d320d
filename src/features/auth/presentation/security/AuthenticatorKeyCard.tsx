import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {showToast} from '@/components/ui/Toast';
import {useColors} from '@/theme/colors';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {useCopyText} from './useCopyText';

/** Groups of four characters, four groups to a line. */
function formatKey(secret: string): string {
  const lines = secret.match(/.{1,16}/g) ?? [];
  return lines.map(line => line.match(/.{1,4}/g)?.join(' ')).join('\n');
}

export function AuthenticatorKeyCard({secret, uri}: {secret: string; uri: string}) {
  const {t} = useTranslation();
  const colors = useColors();
  const copyText = useCopyText();

  function openAuthenticator() {
    Linking.openURL(uri).catch(() => showToast({message: t('auth.totp.noApp'), isError: true}));
  }

  return (
    <Card>
      <Text variant="caption" color="muted">
        {t('auth.totp.scanHint')}
      </Text>
      {/* Dark on white in both themes: many scanners cannot read an inverted code. */}
      <View
        accessible
        role="img"
        aria-label={t('auth.totp.qrCode')}
        className="self-center rounded-xl bg-on-primary p-4"
      >
        <QRCode
          value={uri}
          size={192}
          color={colors.viewer}
          backgroundColor={colors['on-primary']}
        />
      </View>
      <Text variant="caption" color="muted">
        {t('auth.totp.keyHint')}
      </Text>
      <View className="rounded-xl bg-track p-3">
        <Text testID="totp-key" selectable variant="bodyStrong" className="text-center">
          {formatKey(secret)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="secondary"
          size="compact"
          icon={Copy}
          label={t('auth.totp.copyKey')}
          onPress={() => copyText(secret)}
        />
        <Button
          className="grow"
          variant="secondary"
          size="compact"
          icon={ExternalLink}
          label={t('auth.totp.openApp')}
          onPress={openAuthenticator}
        />
      </View>
    </Card>
  );
}
