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

export const NAMED_DAYS = [
  { name: "Today", dayOffset: 0 },
  { name: "Yesterday", dayOffset: -1 },
];

export function findNamedDay(calendarDate: string | null, today: string) {
  return NAMED_DAYS.find(
    ({ dayOffset }) => addCalendarDays(today, dayOffset) === calendarDate,
  );
}

export function formatRelativeDate(
  calendarDate: string,
  today: string,
): string {
  return (
    findNamedDay(calendarDate, today)?.name.toLowerCase() ??
    formatCalendarDate(calendarDate)
  );
}

/** Omits the current year, and shortens any other. */
export function formatShortDate(calendarDate: string, today: string): string {
  const isCurrentYear = calendarDate.slice(0, 4) === today.slice(0, 4);
  return format(parseISO(calendarDate), isCurrentYear ? "MMM d" : "MMM d, ’yy");
}
