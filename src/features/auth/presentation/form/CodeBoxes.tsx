import {Text} from '@/components/ui/Text';
import {CODE_LENGTH, normalizeCode} from '@aotoji/books/api/auth';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

interface CodeBoxesProps {
  value: string;
  onChange: (digits: string) => void;
  hasError: boolean;
  autoFocus: boolean;
}

/** One transparent input lies over the boxes, so that paste and autofill work as in any field. */
export function CodeBoxes({value, onChange, hasError, autoFocus}: CodeBoxesProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const inactiveClass = hasError ? 'border-danger bg-card' : 'border-outline bg-card';
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            className={`min-h-14 flex-1 items-center justify-center rounded-xl border ${isFocused && index === value.length ? 'border-primary bg-accent-tint' : inactiveClass}`}
          >
            <Text variant="title">{value.charAt(index)}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        onChangeText={text =>
          onChange(normalizeCode(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        className="absolute h-full w-full text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
