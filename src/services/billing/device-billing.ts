import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { Linking, Platform } from "react-native";
import { getStoreBillingModule } from "../../../modules/store-billing";
import type { BillingDependencies } from "./create-billing-service";
import { STORE_CATALOGS } from "./store-catalog";

export function getDeviceBillingDependencies(): BillingDependencies {
  return {
    nativeModule: getStoreBillingModule(),
    catalog: STORE_CATALOGS[Platform.OS === "ios" ? "ios" : "android"],
    getNetworkState: getNetworkStateAsync,
    addNetworkListener: addNetworkStateListener,
    openUrl: (url) => Linking.openURL(url),
  };
}
