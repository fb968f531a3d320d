import {useSheet} from '@/hooks/useSheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {type Choice, ChoiceSheet} from '../ui/ChoiceSheet';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {type FieldText, FormField, getFieldBoxClass} from './FormField';

/** A field that shows its value and opens a picker of the caller's. */
export function PickerField({
  valueLabel,
  onPress,
  ...field
}: FieldText & {valueLabel: string | undefined; onPress: () => void}) {
  const {t} = useTranslation();
  const text = valueLabel ?? t('common.choose');
  return (
    <FormField {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${text}`}
        onPress={() => onPress()}
        className={`${getFieldBoxClass(field.error)} py-2 active:opacity-70`}
      >
        <Text color={valueLabel ? 'ink' : 'muted'} className="flex-1">
          {text}
        </Text>
        <Icon icon={ChevronDown} color="muted" />
      </Pressable>
    </FormField>
  );
}

interface SelectFieldProps<Value> extends FieldText {
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  choices,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const sheet = useSheet();
  return (
    <>
      <PickerField
        {...field}
        valueLabel={choices.find(choice => choice.value === value)?.label}
        onPress={sheet.open}
      />
      <ChoiceSheet
        {...sheet.control}
        title={field.label}
        choices={choices}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
