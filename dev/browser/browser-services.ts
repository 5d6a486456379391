import { getErrorMessage } from "@/lib/errors";
import type { AppServices } from "@/services/app-services";
import { pickBrowserFiles } from "./browser-file-picker";
import { createBrowserFileSharing } from "./browser-file-sharing";

/** A browser lets only one tab hold the database file. */
function createDatabaseOpener({
  openDatabase,
}: AppServices): AppServices["openDatabase"] {
  let wasLocked = false;
  return () => {
    // expo-sqlite's web worker does not recover from a locked file.
    if (wasLocked) window.location.reload();
    return openDatabase().catch((error) => {
      wasLocked ||= getErrorMessage(error).includes(
        "NoModificationAllowedError",
      );
      throw wasLocked
        ? new Error(
            "It is open in another tab. Close that tab, then try again.",
          )
        : error;
    });
  };
}

/** A browser has one focus for the screen reader and the keyboard, so a focused field keeps it. */
function focusElement(element: HTMLElement) {
  if (element.parentElement?.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = "none";
  element.focus();
}

/** Replaces the device services that a browser lacks. */
export function createBrowserServices(
  deviceServices: AppServices,
): AppServices {
  return {
    ...deviceServices,
    openDatabase: createDatabaseOpener(deviceServices),
    fileSharing: createBrowserFileSharing(),
    pickFiles: pickBrowserFiles,
    shareText: async (text) => window.alert(text),
    applyColorScheme(colorScheme) {
      document.documentElement.style.colorScheme =
        colorScheme === "system" ? "light dark" : colorScheme;
    },
    screenReader: {
      // A browser announces each message itself, from its alert role.
      announceMessage() {},
      focusView: (view) => focusElement(view as unknown as HTMLElement),
    },
  };
}
