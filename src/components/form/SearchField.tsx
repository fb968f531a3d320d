import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {BareInput} from './TextField';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center gap-1 rounded-xl border border-outline bg-card pl-2.5">
      <Icon icon={Search} color="muted" size={18} />
      <BareInput
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={X} label={t('common.clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}
