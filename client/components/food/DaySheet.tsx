import { DateField } from '@/components/lifeMode/DateField';
import { Sheet } from '@/components/ui';
import { addDaysToDate, formatRelativeDate, MIN_LOG_DATE } from '@/utils/dates';

const CHOICE_COUNT = 6;

interface DaySheetProps {
  visible: boolean;
  date: string;
  today: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function DaySheet({ visible, date, today, onSelect, onClose }: DaySheetProps) {
  const choices = Array.from({ length: CHOICE_COUNT }, (_, dayCount) => {
    const choiceDate = addDaysToDate(today, -dayCount);
    return { date: choiceDate, label: formatRelativeDate(choiceDate, today) };
  });

  return (
    <Sheet visible={visible} title="Pick a day" onClose={onClose}>
      <DateField
        label="Day"
        value={date}
        minDate={MIN_LOG_DATE}
        maxDate={today}
        choices={choices}
        onChange={onSelect}
      />
    </Sheet>
  );
}
