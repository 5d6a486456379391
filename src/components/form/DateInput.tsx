import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import {
  DatePickerModal,
  en,
  registerTranslation,
} from "react-native-paper-dates";
import { useServices } from "@/hooks/use-services";
import {
  formatCalendarDate,
  listRecentDates,
  toCalendarDate,
} from "@/lib/dates";
import { layout } from "@/styles/layout";
import { AppChip } from "../AppChip";
import { MutedText } from "../MutedText";

registerTranslation("en", en);

type DateInputProps = {
  label: string;
  value: string | null;
  onChange: (calendarDate: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
};

export function DateInput({ label, value, onChange, onClear }: DateInputProps) {
  const currentTime = useServices().getCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentDates = listRecentDates(currentTime);
  const isOtherDate =
    value !== null &&
    recentDates.every(({ calendarDate }) => calendarDate !== value);
  const selectedDate = value === null ? currentTime : parseISO(value);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate({ date }: { date: Date | undefined }) {
    setIsPickerOpen(false);
    if (date) onChange(toCalendarDate(date));
  }

  return (
    <View role="group" aria-label={label}>
      <MutedText variant="bodySmall">{label}</MutedText>
      <View style={layout.chipRow}>
        {recentDates.map(({ name, calendarDate }) => (
          <AppChip
            key={name}
            label={name}
            isSelected={calendarDate === value}
            onPress={() => onChange(calendarDate)}
          />
        ))}
        <AppChip
          icon="calendar-outline"
          label={isOtherDate ? formatCalendarDate(value) : "Pick a date"}
          isSelected={isOtherDate}
          onPress={openPicker}
        />
        {onClear && value !== null && (
          <AppChip icon="close" label="Clear date" onPress={onClear} />
        )}
      </View>
      {isPickerOpen && (
        <DatePickerModal
          visible
          locale="en"
          mode="single"
          label={label}
          saveLabel="Done"
          date={selectedDate}
          // A date stored in a time zone further east can be later than today.
          validRange={{ endDate: max([currentTime, selectedDate]) }}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
