import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/services/context';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {type FieldText, FormField, getFieldBoxClass} from './FormField';

interface DateFieldProps extends FieldText {
  value: string | null;
  onChange: (date: string) => void;
}

export function DateField({value, onChange, ...field}: DateFieldProps) {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatters();
  const {DateInput} = useServices();
  return (
    <FormField {...field}>
      <DateInput value={value} onChange={onChange} accessibilityLabel={field.label}>
        <View className={getFieldBoxClass(field.error)}>
          <Text color={value ? 'ink' : 'muted'} className="flex-1">
            {value ? formatFullDate(value) : t('common.choose')}
          </Text>
          <Icon icon={CalendarDays} color="muted" />
        </View>
      </DateInput>
    </FormField>
  );
}
