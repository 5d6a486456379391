import { max } from "date-fns/max";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";
import { AppDialog } from "@/components/layout/AppDialog";
import { DialogButtons } from "@/components/layout/DialogButtons";
import { AppButton } from "@/components/ui/AppButton";
import { AppChip } from "@/components/ui/AppChip";
import { MutedText } from "@/components/ui/AppText";
import { useServices } from "@/contexts/runtime-context";
import {
  formatCalendarDate,
  listRecentDates,
  toCalendarDate,
} from "@/lib/dates";
import { tapFilter } from "@/lib/tap-filter";
import { layout } from "@/styles/layout";
import { SPACING } from "@/styles/tokens";

registerTranslation("en", en);

type DateInputProps = {
  label: string;
  value: string | null;
  onChange: (calendarDate: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
};

export function DateInput({ label, value, onChange, onClear }: DateInputProps) {
  const { getCurrentTime } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentTime = getCurrentTime();
  const recentDates = listRecentDates(currentTime);
  const isOtherDate =
    value !== null &&
    recentDates.every(({ calendarDate }) => calendarDate !== value);
  const selectedDate = value === null ? currentTime : parseISO(value);

  const closePicker = () => setIsPickerOpen(false);

  function pickDate({ date }: { date: Date | undefined }) {
    if (!tapFilter.acceptTap()) return;
    closePicker();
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
          onPress={() => setIsPickerOpen(true)}
        />
        {onClear && value !== null && (
          <AppChip icon="close" label="Clear date" onPress={onClear} />
        )}
      </View>
      {isPickerOpen && (
        <AppDialog title={label} isFullWidth onDismiss={closePicker}>
          <View style={styles.calendar}>
            <Calendar
              locale="en"
              mode="single"
              date={selectedDate}
              // A date stored in a time zone further east can be later than today.
              validRange={{ endDate: max([currentTime, selectedDate]) }}
              onChange={pickDate}
            />
          </View>
          <DialogButtons>
            <AppButton onPress={closePicker}>Close</AppButton>
          </DialogButtons>
        </AppDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a month that spans six weeks.
  calendar: {
    height: 416,
    marginHorizontal: -SPACING.xl,
    marginVertical: -SPACING.md,
  },
});
