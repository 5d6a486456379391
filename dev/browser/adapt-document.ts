import { tapFilter } from "@/lib/tap-filter";

// The web stack hides a covered screen with display: none, where FlashList measures every
// row as 0 high and mounts them all. A native stack keeps the layout of a covered screen.
const COVERED_SCREEN_RULE = `[role="main"] div[style*="display: none"] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}`;

/** Makes the page behave as a phone does, where the app depends on it. */
export function adaptDocument(): void {
  document.head.append(
    Object.assign(document.createElement("style"), {
      textContent: COVERED_SCREEN_RULE,
    }),
  );

  // A browser moves the focus to any tapped element, even when the app drops the tap.
  window.addEventListener("mousedown", (event) => {
    const isOnFocusedElement = event.target === document.activeElement;
    if (tapFilter.isRepeatedTouch() && !isOnFocusedElement)
      event.preventDefault();
  });
}
