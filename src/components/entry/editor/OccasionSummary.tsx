import { StyleSheet } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppPressable } from "@/components/ui/AppPressable";
import { MutedText } from "@/components/ui/AppText";
import { useServices } from "@/contexts/runtime-context";
import { useParentScrollAnchors } from "@/contexts/scroll-anchors-context";
import type { EntryForm } from "@/hooks/entry/use-entry-editor";
import { useFormSelector } from "@/hooks/form/use-validated-form";
import { useThemeTokens } from "@/hooks/use-theme-tokens";
import { formatRelativeDate } from "@/lib/dates";
import { joinParts } from "@/lib/text";
import { layout } from "@/styles/layout";
import { MIN_TOUCH_SIZE, SPACING } from "@/styles/tokens";

/** The editor's first line; it scrolls to the fields that it summarizes. */
export function OccasionSummary({ form }: { form: EntryForm }) {
  const { colors } = useThemeTokens();
  const { getCurrentTime } = useServices();
  const { scrollToAnchor } = useParentScrollAnchors();
  const values = useFormSelector(form, ({ tastedOn, occasion, location }) => ({
    tastedOn,
    occasion,
    location,
  }));
  return (
    <AppPressable
      role="button"
      accessibilityHint="Goes to the date, occasion and location"
      onPress={() => scrollToAnchor("occasion")}
      style={[layout.row, styles.line]}
    >
      <AppIcon
        name="calendar-outline"
        size={16}
        color={colors.onSurfaceVariant}
      />
      <MutedText numberOfLines={1} style={layout.shrink}>
        {joinParts([
          `Tasted ${formatRelativeDate(values.tastedOn, getCurrentTime())}`,
          values.occasion.trim(),
          values.location.trim(),
        ])}
      </MutedText>
      <AppIcon name="chevron-down" size={16} color={colors.onSurfaceVariant} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The touch target takes up the screen padding above it and the gap below it.
  line: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
});
