export const REPEAT_INTERVAL_MS = 350;
export const REPEAT_DISTANCE = 24;

/** The start of a touch, in window coordinates. */
type TouchStart = { timeMs: number; x: number; y: number };

/** Drops a tap that starts within REPEAT_INTERVAL_MS and REPEAT_DISTANCE of the last accepted one. */
export function createTapFilter() {
  let latestTouch: TouchStart | undefined;
  let isTouchConsumed = true;
  let acceptedTouch: TouchStart | undefined;
  let acceptedRepeatKey: string | undefined;

  function isRepeatedTouch(): boolean {
    if (!latestTouch || !acceptedTouch || latestTouch === acceptedTouch)
      return false;
    return (
      latestTouch.timeMs - acceptedTouch.timeMs < REPEAT_INTERVAL_MS &&
      Math.hypot(
        latestTouch.x - acceptedTouch.x,
        latestTouch.y - acceptedTouch.y,
      ) <= REPEAT_DISTANCE
    );
  }

  return {
    isRepeatedTouch,
    startTouch(touch: TouchStart): void {
      latestTouch = touch;
      isTouchConsumed = false;
    },
    /**
     * Returns whether the calling control may act on the latest touch. A control that passes
     * a repeatKey accepts repeats of its own taps. An activation without a touch, from a
     * keyboard or a screen reader, is always accepted.
     */
    acceptTap(repeatKey?: string): boolean {
      if (isTouchConsumed) return true;
      isTouchConsumed = true;
      const isOwnRepeat =
        repeatKey !== undefined && repeatKey === acceptedRepeatKey;
      if (isRepeatedTouch() && !isOwnRepeat) return false;
      acceptedTouch = latestTouch;
      acceptedRepeatKey = repeatKey;
      return true;
    },
  };
}

/** One instance, because a repeated tap can reach another screen or a dialog. */
export const tapFilter = createTapFilter();
