import { useState } from "react";
import { View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { MutedText } from "@/components/ui/AppText";
import { useBoundField } from "@/hooks/form/use-bound-field";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import {
  addCalendarDays,
  findNamedDay,
  formatCalendarDate,
  NAMED_DAYS,
  toCalendarDate,
} from "@/lib/dates";
import { selectToday } from "@/store/clock/clock-slice";
import { readClock } from "@/store/clock/clock-thunks";
import { layout } from "@/styles/layout";
import { CalendarDialog } from "./CalendarDialog";

/** Bound to the enclosing AppField. */
export function DateInput({
  label,
  isOptional,
}: {
  label: string;
  isOptional?: boolean;
}) {
  const { value, setValue } = useBoundField<string | null>();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedDay = findNamedDay(value, today);
  const isOtherDate = value !== null && !selectedDay;

  // The day can have changed since the last render.
  const readToday = () => toCalendarDate(dispatch(readClock()));

  function openPicker() {
    readToday();
    setIsPickerOpen(true);
  }

  return (
    <View role="group" aria-label={label}>
      <MutedText variant="bodySmall">{label}</MutedText>
      <View style={layout.chipRow}>
        {NAMED_DAYS.map((day) => (
          <AppChip
            key={day.name}
            label={day.name}
            isSelected={day === selectedDay}
            onPress={() =>
              setValue(addCalendarDays(readToday(), day.dayOffset))
            }
          />
        ))}
        <AppChip
          icon="calendar-outline"
          label={isOtherDate ? formatCalendarDate(value) : "Pick a date"}
          isSelected={isOtherDate}
          onPress={openPicker}
        />
        {isOptional && value !== null && (
          <AppChip
            icon="close"
            label="Clear date"
            onPress={() => setValue(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <CalendarDialog
          title={label}
          value={value ?? today}
          today={today}
          onChange={setValue}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
