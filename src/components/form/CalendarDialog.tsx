import { parseISO } from "date-fns/parseISO";
import { StyleSheet, View } from "react-native";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";
import { AppDialog } from "@/components/layout/AppDialog";
import { DialogButtons } from "@/components/layout/DialogButtons";
import { AppButton } from "@/components/ui/AppButton";
import { toCalendarDate } from "@/lib/dates";
import { tapFilter } from "@/lib/tap-filter";
import { SPACING } from "@/styles/tokens";

registerTranslation("en", en);

// The library scrolls its year list once, when only the first 30 years are certain to have rendered.
const EARLIER_YEAR_COUNT = 29;

type CalendarDialogProps = {
  title: string;
  value: string;
  today: string;
  onChange: (calendarDate: string) => void;
  onClose: () => void;
};

export function CalendarDialog({
  title,
  value,
  today,
  onChange,
  onClose,
}: CalendarDialogProps) {
  const selectedDate = parseISO(value);
  // A date stored in a time zone further east can be later than today.
  const endDate = parseISO(value > today ? value : today);

  function pickDate({ date }: { date: Date | undefined }) {
    if (!tapFilter.acceptTap()) return;
    onClose();
    if (date) onChange(toCalendarDate(date));
  }

  return (
    <AppDialog title={title} isFullWidth onDismiss={onClose}>
      <View style={styles.calendar}>
        <Calendar
          locale="en"
          mode="single"
          date={selectedDate}
          startYear={selectedDate.getFullYear() - EARLIER_YEAR_COUNT}
          endYear={endDate.getFullYear()}
          validRange={{ endDate }}
          onChange={pickDate}
        />
      </View>
      <DialogButtons>
        <AppButton onPress={onClose}>Close</AppButton>
      </DialogButtons>
    </AppDialog>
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
