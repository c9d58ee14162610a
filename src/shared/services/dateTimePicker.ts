export interface DateTimePickerProps {
  /** The picker is a dialog, shown while this is true. */
  open: boolean;
  mode: 'date' | 'time';
  value: Date;
  minimum?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  languageTag: string;
  dark: boolean;
  onConfirm(value: Date): void;
  onCancel(): void;
}
