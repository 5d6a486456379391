import { useState, useSyncExternalStore } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { BILLING_MODES } from "./billing.fake";
import type { DevEnvironment } from "./dev-environment";

type PanelButtonProps = {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
};

function PanelButton({ label, isSelected, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      aria-pressed={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

/** A strip above the app. It takes its own space in the layout, so it covers no control. */
export function DevPanel({ environment }: { environment: DevEnvironment }) {
  const { fakeStore } = environment;
  const { mode, subscription } = useSyncExternalStore(
    fakeStore.subscribe,
    fakeStore.getState,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const [offsetDays, setOffsetDays] = useState(environment.getClockOffsetDays);

  function changeClockOffset(dayCount: number) {
    setOffsetDays(dayCount);
    environment.setClockOffsetDays(dayCount);
  }

  return (
    <SafeAreaView edges={["top"]} style={styles.panel} testID="dev-panel">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text style={styles.text}>Dev panel</Text>
      </Pressable>
      {isExpanded && (
        <View style={styles.controls}>
          <Text style={[styles.text, styles.status]}>
            subscription: {subscription}, clock: +{offsetDays} d
          </Text>
          {BILLING_MODES.map((billingMode) => (
            <PanelButton
              key={billingMode}
              label={billingMode}
              isSelected={billingMode === mode}
              onPress={() => fakeStore.setMode(billingMode)}
            />
          ))}
          <PanelButton
            label="Activate subscription"
            onPress={() => fakeStore.setSubscription("purchased")}
          />
          <PanelButton
            label="Lapse subscription"
            onPress={() => fakeStore.setSubscription("none")}
          />
          <PanelButton
            label="Advance clock 1 day"
            onPress={() => changeClockOffset(offsetDays + 1)}
          />
          <PanelButton
            label="Advance clock 8 days"
            onPress={() => changeClockOffset(offsetDays + 8)}
          />
          <PanelButton
            label="Reset clock"
            onPress={() => changeClockOffset(0)}
          />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: "#20262E" },
  toggle: { height: 24, alignItems: "center", justifyContent: "center" },
  controls: { flexDirection: "row", flexWrap: "wrap", gap: 4, padding: 8 },
  status: { width: "100%" },
  button: { padding: 8, borderRadius: 4, backgroundColor: "#39434F" },
  selectedButton: { backgroundColor: "#1B5FAE" },
  text: { color: "#FFFFFF", fontSize: 11 },
});
