import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** The local calendar date of an instant, as YYYY-MM-DD. */
export function toCalendarDate(time: Date): string {
  return lightFormat(time, "yyyy-MM-dd");
}

export function addCalendarDays(
  calendarDate: string,
  dayCount: number,
): string {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

export function formatCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), "MMM d, yyyy");
}

/** The dates that have a name relative to currentTime. */
export function listRecentDates(currentTime: Date) {
  const today = toCalendarDate(currentTime);
  return [
    { name: "Today", calendarDate: today },
    { name: "Yesterday", calendarDate: addCalendarDays(today, -1) },
  ];
}

export function formatRelativeDate(
  calendarDate: string,
  currentTime: Date,
): string {
  return (
    listRecentDates(currentTime)
      .find((date) => date.calendarDate === calendarDate)
      ?.name.toLowerCase() ?? formatCalendarDate(calendarDate)
  );
}
