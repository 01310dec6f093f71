import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type IsoDate } from '@rigwright/domain';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../../components/common';
import { useLanguage } from '../../hooks/common/useLanguage';
import { useTheme } from '../../theme';
import { type DatePickerProps } from './DeviceDependencies';

// The native pickers work in the device's time zone. Day.js reads a date without a time in that zone too.
function convertToIsoDate(date: Date): IsoDate {
  return dayjs(date).format('YYYY-MM-DD');
}

function getMaximumDate({ maxDate }: DatePickerProps): Date | undefined {
  return maxDate === undefined ? undefined : dayjs(maxDate).endOf('day').toDate();
}

/** Uses the imperative API, because the component reopens its dialog on each render with new callbacks. */
function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dayjs(props.initialDate).toDate(),
      maximumDate: getMaximumDate(props),
      onValueChange(_event, date) {
        props.onSelect(convertToIsoDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
      onError: props.onClose,
    }),
  );

  useEffect(() => {
    if (props.visible) openDialog();
  }, [props.visible]);
  return null;
}

function IosCalendar(props: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const language = useLanguage();
  const [date, setDate] = useState(() => dayjs(props.initialDate).toDate());

  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        maximumDate={getMaximumDate(props)}
        locale={language === 'da' ? 'da-DK' : 'en-GB'}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.calendar}
      />
      <Button
        label={t('ui.done')}
        onPress={() => {
          props.onSelect(convertToIsoDate(date));
          props.onClose();
        }}
      />
    </>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidDatePicker {...props} />;

  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <IosCalendar {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
