import {Button} from '@/components/ui/Button';
import {Sheet} from '@/components/ui/Sheet';
import {useFormatters} from '@/i18n/useFormatters';
import {getJapanDate} from '@aotoji/books/dates';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, View} from 'react-native';
import {getToday} from '../today';
import type {DateInputProps} from '../types';

const SHEET_HEIGHT = 500;

/** The picker works in Japan time, so the device's zone cannot shift the day. */
function getPickerOptions(date: string) {
  return {
    mode: 'date',
    value: new Date(`${date}T12:00:00+09:00`),
    timeZoneName: 'Asia/Tokyo',
  } as const;
}

/** Android's date dialog, or on iOS the system calendar in a sheet. */
export function PhoneDateInput({value, onChange, accessibilityLabel, children}: DateInputProps) {
  const {t} = useTranslation();
  const {language, formatFullDate} = useFormatters();
  const [sheetDate, setSheetDate] = useState<string | null>(null);

  function openPicker() {
    const initialDate = value ?? getToday();
    if (Platform.OS !== 'android') return setSheetDate(initialDate);
    DateTimePickerAndroid.open({
      ...getPickerOptions(initialDate),
      onValueChange: (_event, instant) => onChange(getJapanDate(instant)),
    });
  }

  function confirmDate(date: string) {
    setSheetDate(null);
    onChange(date);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={value ? formatFullDate(value) : undefined}
        onPress={openPicker}
        className="active:opacity-70"
      >
        {children}
      </Pressable>
      {sheetDate !== null && (
        <Sheet
          isOpen
          onClose={() => setSheetDate(null)}
          title={accessibilityLabel}
          height={SHEET_HEIGHT}
          footer={
            <Button
              className="flex-1"
              label={t('common.done')}
              onPress={() => confirmDate(sheetDate)}
            />
          }
        >
          <View className="items-center">
            <DateTimePicker
              {...getPickerOptions(sheetDate)}
              display="inline"
              locale={language}
              onValueChange={(_event, instant) => setSheetDate(getJapanDate(instant))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
