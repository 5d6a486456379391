import { router } from "expo-router";

/** Goes to the Journal when a deep link left no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
