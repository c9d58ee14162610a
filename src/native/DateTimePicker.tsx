import DatePicker from 'react-native-date-picker';
import type {DateTimePickerProps} from '../shared/services/dateTimePicker';

export function DateTimePicker(props: DateTimePickerProps) {
  // On Android a picker that renders again removes every other picker's listeners.
  if (!props.open) {
    return null;
  }
  return (
    <DatePicker
      modal
      open
      mode={props.mode}
      date={props.value}
      minimumDate={props.minimum}
      title={props.title}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      // On Android it cuts zh-Hant-TW down to zh, which is Simplified.
      locale={props.languageTag.startsWith('zh') ? 'zh-TW' : props.languageTag}
      theme={props.dark ? 'dark' : 'light'}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}
