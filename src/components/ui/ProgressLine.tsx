import { View } from "react-native";
import { createStylesHook } from "@/hooks/use-theme-tokens";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/styles/tokens";
import { MutedText } from "./AppText";

/** Paper's ProgressBar animates on every frame, which slows the work that it reports. */
export function ProgressLine({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const styles = useStyles();
  const percentText = `${Math.round(fraction * 100)}%` as const;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={percentText}
      style={styles.container}
    >
      <MutedText>
        {label}… {percentText}
      </MutedText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: percentText }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    width: "100%",
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    gap: SPACING.xs,
  },
  track: { borderRadius: RADIUS.full, backgroundColor: colors.outlineVariant },
  bar: {
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
