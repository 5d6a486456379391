import { pick } from "es-toolkit/object";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppChip } from "@/components/ui/AppChip";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { MutedText } from "@/components/ui/AppText";
import { useEditorSession } from "@/contexts/editor-session-context";
import { useEntryForm, useEntryValues } from "@/hooks/entry/use-entry-form";
import { useHasError } from "@/hooks/form/use-bound-field";
import { useAppSelector } from "@/hooks/use-store";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { formatRelativeDate } from "@/lib/dates";
import type { EntryFormValues } from "@/lib/form/entry-form";
import { isOngoing } from "@/lib/form/entry-prefills";
import { joinParts } from "@/lib/text";
import type { Entry } from "@/lib/types";
import { selectToday } from "@/store/clock/clock-slice";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";
import { OccasionFields } from "./OccasionFields";

const SUMMARIZED_FIELDS = [
  "tastedOn",
  "occasion",
  "location",
] satisfies (keyof EntryFormValues)[];

/** The editor's first line, which expands to the fields that it summarizes. */
export function OccasionSection() {
  const { colors } = useThemeTokens();
  const form = useEntryForm();
  const { ongoingEntry } = useEditorSession();
  const today = useAppSelector(selectToday);
  const { tastedOn, occasion, location } = useEntryValues((values) =>
    pick(values, SUMMARIZED_FIELDS),
  );
  const isStillOngoing = useAppSelector(
    ({ clock }) =>
      ongoingEntry !== undefined && isOngoing(ongoingEntry, clock.timeMs),
  );
  const hasError = useHasError(form, SUMMARIZED_FIELDS);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  const isBlank = (occasion + location).trim() === "";
  const offeredEntry = isBlank && isStillOngoing ? ongoingEntry : undefined;
  const summary = joinParts([
    `Tasted ${formatRelativeDate(tastedOn, today)}`,
    occasion.trim(),
    location.trim(),
  ]);

  function continueOccasion(entry: Entry) {
    form.setFieldValue("occasion", entry.occasion ?? "");
    form.setFieldValue("location", entry.location ?? "");
  }

  return (
    <>
      <View style={[layout.row, styles.line]}>
        <AppPressable
          aria-label={summary}
          aria-expanded={isExpanded}
          accessibilityHint="Shows the date, occasion and location"
          onPress={() => setIsExpanded(!isExpanded)}
          style={[layout.row, styles.toggle, !offeredEntry && layout.fill]}
        >
          <AppIcon
            name="calendar-outline"
            size={16}
            color={colors.onSurfaceVariant}
          />
          <MutedText numberOfLines={1} style={layout.shrink}>
            {isBlank && !offeredEntry
              ? `${summary} · Add occasion or place`
              : summary}
          </MutedText>
          <AppIcon
            name={isExpanded ? "chevron-up" : "chevron-down"}
            size={16}
            color={colors.onSurfaceVariant}
          />
        </AppPressable>
        {offeredEntry && (
          <AppChip
            label={`Still at ${joinParts([offeredEntry.occasion, offeredEntry.location])}?`}
            onPress={() => continueOccasion(offeredEntry)}
            style={layout.shrink}
          />
        )}
      </View>
      {isExpanded && <OccasionFields />}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target takes up the screen padding above it and the gap below it.
  line: {
    justifyContent: "space-between",
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  toggle: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.sm },
});
