import {IconDisc} from '@/components/ui/Icon';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import {View} from 'react-native';
import {useSessionState} from '../useSession';

export function BiometricsIcon() {
  const {biometricsKind} = useSessionState();
  return (
    <View className="items-center">
      <IconDisc icon={biometricsKind === 'faceId' ? ScanFace : Fingerprint} size={88} />
    </View>
  );
}
