import { tapFilter } from "@/lib/tap-filter";

// The web stack hides a covered screen with display: none, where FlashList measures every
// row as 0 high and mounts them all. A native stack keeps the layout of a covered screen.
const COVERED_SCREEN_RULE = `[role="main"] [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
  content-visibility: hidden;
}`;

// Chromium redirects a touch to a button up to 10 px away, unless the touched element has an :active rule.
const SCORE_SCALE_RULE =
  '[role="slider"] > :active { -webkit-tap-highlight-color: transparent; }';

/** Makes the page behave as a phone does, where the app depends on it. */
export function adaptDocument(): void {
  document.head.append(
    Object.assign(document.createElement("style"), {
      textContent: COVERED_SCREEN_RULE + SCORE_SCALE_RULE,
    }),
  );

  // A browser moves the focus to any tapped element. On a phone, a tap on a button or a
  // repeated tap leaves it in the text field.
  window.addEventListener("mousedown", (event) => {
    const target = event.target as Element;
    if (target === document.activeElement) return;
    if (tapFilter.isRepeatedTouch() || target.closest("button"))
      event.preventDefault();
  });
}
