import type { ComponentType } from 'react';

/** Dates are "yyyy-MM-dd". */
export interface DatePickerProps {
  label: string;
  date: string;
  minDate: string;
  maxDate: string;
  onChange: (date: string) => void;
  /** Called when a picker that is a dialog closes. The caller must then unmount it. */
  onClose: () => void;
}

/** A calendar that is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
