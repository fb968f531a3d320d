import {FieldError, getFieldBoxClass} from '@/components/form/FormField';
import {BareInput} from '@/components/form/TextField';
import {IconButton} from '@/components/ui/Button';
import {validateText} from '@/i18n/validation';
import {LIMITS} from '@aotoji/books/limits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

interface ComposerProps {
  text: string;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

export function Composer({text, canSend, onChangeText, onSend}: ComposerProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const error = validateText(text, LIMITS.questionLength, {isOptional: true});
  return (
    <View className="gap-1.5">
      <View className={getFieldBoxClass(error, isFocused)}>
        <BareInput
          multiline
          aria-label={t('consult.inputLabel')}
          placeholder={t('consult.placeholder')}
          style={styles.input}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        <View className="-mr-2.5">
          <IconButton
            variant="primary"
            icon={ArrowUp}
            label={t('consult.send')}
            isDisabled={!canSend || error !== null || text.trim() === ''}
            onPress={onSend}
          />
        </View>
      </View>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({input: {maxHeight: 120}});
