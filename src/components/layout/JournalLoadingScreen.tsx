import { View } from "react-native";
import { BusyIndicator } from "@/components/ui/BusyIndicator";
import { layout } from "@/styles/layout";
import { ScreenLayout } from "./ScreenLayout";

/** For a screen that needs entries beyond the first page, until they have loaded. */
export function JournalLoadingScreen() {
  return (
    <ScreenLayout title="Palatebook" hasBackButton>
      <JournalLoadingView />
    </ScreenLayout>
  );
}

export function JournalLoadingView() {
  return (
    <View style={layout.screenContent}>
      <BusyIndicator label="Loading your journal" />
    </View>
  );
}
