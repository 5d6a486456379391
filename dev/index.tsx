// Fast Refresh on web requires this import to be first.
import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { PalatebookApp } from "@/PalatebookApp";
import { createAppRuntime } from "@/store/app-runtime";
import { adaptDocument } from "./browser/adapt-document";
import { createDevEnvironment } from "./dev-environment";
import { DevPanel } from "./DevPanel";
import { parseLaunchOptions } from "./launch-options";

if (Platform.OS === "web") adaptDocument();

const queryString = Platform.OS === "web" ? window.location.search : "";
const environment = createDevEnvironment(parseLaunchOptions(queryString));

const runtime = createAppRuntime(environment.services);

registerRootComponent(function DevRoot() {
  return (
    <SafeAreaProvider>
      <DevPanel environment={environment} />
      <PalatebookApp runtime={runtime} />
    </SafeAreaProvider>
  );
});
