import {TextField} from '@/components/form/TextField';
import {IconButton} from '@/components/ui/Button';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Shows the rules, and lets a password manager suggest one. */
  isNew?: boolean;
  onSubmitEditing?: () => void;
}

export function PasswordField<Values extends FieldValues>({
  control,
  name,
  isNew = false,
  ...input
}: PasswordFieldProps<Values>) {
  const {t} = useTranslation();
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name});
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      hint={isNew ? t('auth.passwordHint') : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      trailing={
        <View className="-mr-3">
          <IconButton
            icon={isVisible ? EyeOff : Eye}
            label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
}
