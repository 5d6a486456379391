import type { CDPSession, Page } from "@playwright/test";
import { REPEAT_DISTANCE, REPEAT_INTERVAL_MS } from "@/lib/tap-filter";
import { waitForTimeout } from "@/lib/timers";

const DOUBLE_TAP_INTERVAL_MS = 200;
const DRAG_STEP_COUNT = 12;
const DRAG_END_PAUSE_MS = 200;

export type Point = { x: number; y: number };

/** timestamp is the time that the touch events report, in epoch seconds. */
export async function sendTap(
  session: CDPSession,
  point: Point,
  timestamp: number,
) {
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [point],
    timestamp,
  });
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp,
  });
}

/** Sends touches at page coordinates. */
export class TouchScreen {
  private readonly page: Page;
  private previousTap = { x: 0, y: 0, timeMs: 0 };

  constructor(page: Page) {
    this.page = page;
  }

  /** Runs performTap late enough that the app cannot take it for a repeat of the previous tap. */
  async separateTap(point: Point, performTap: () => Promise<void>) {
    const { x, y, timeMs } = this.previousTap;
    if (Math.hypot(point.x - x, point.y - y) <= 2 * REPEAT_DISTANCE)
      await waitForTimeout(
        Math.max(0, timeMs + REPEAT_INTERVAL_MS - Date.now()),
      );
    await performTap();
    this.previousTap = { ...point, timeMs: Date.now() };
  }

  /** The events carry explicit times, because a busy page delays the delivery of the second tap. */
  async sendDoubleTap(point: Point) {
    const session = await this.page.context().newCDPSession(this.page);
    const startTimeMs = Date.now();
    for (const delayMs of [0, DOUBLE_TAP_INTERVAL_MS]) {
      await waitForTimeout(delayMs);
      await sendTap(session, point, (startTimeMs + delayMs) / 1_000);
    }
    await session.detach();
    // Lets a wrongly accepted second tap take effect before the caller asserts.
    await waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  async sendDrag({ x, y }: Point, deltaX: number, deltaY: number) {
    const session = await this.page.context().newCDPSession(this.page);
    for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
      const fraction = stepIndex / DRAG_STEP_COUNT;
      await session.send("Input.dispatchTouchEvent", {
        type: stepIndex === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x: x + deltaX * fraction, y: y + deltaY * fraction }],
      });
    }
    // Without a pause the drag becomes a fling, and Chromium suppresses the next tap.
    await waitForTimeout(DRAG_END_PAUSE_MS);
    await session.send("Input.dispatchTouchEvent", {
      type: "touchEnd",
      touchPoints: [],
    });
    await session.detach();
  }
}
