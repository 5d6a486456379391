import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";
import { PalatebookProviders } from "@/PalatebookProviders";
import { createAppRuntime } from "@/store/app-runtime";
import { createTestEnvironment } from "./test-environment";

/** Advances the fake timers, and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the real routes, store and SQLite, past onboarding unless options.entryCount is undefined. */
export async function renderApp({
  initialUrl = "/",
  configureEnvironment = (_environment) => {},
  ...options
} = {}) {
  const environment = await createTestEnvironment({
    entryCount: 0,
    ...options,
  });
  configureEnvironment(environment);
  const appStateListeners = new Set();
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const runtime = createAppRuntime(environment.services);
  let root;
  async function mountRoot() {
    root?.unmount();
    root = renderRouter("./src/app", {
      initialUrl,
      wrapper: ({ children }) => (
        <PalatebookProviders runtime={runtime}>{children}</PalatebookProviders>
      ),
    });
    await advanceTime();
  }
  await mountRoot();

  return {
    ...environment,
    mountRoot,
    getPathname: () => root.getPathname(),
    readTables: environment.database.readAllTables,
    async changeAppState(status) {
      act(() => appStateListeners.forEach((listener) => listener(status)));
      await advanceTime();
    },
  };
}

/** The last match is pressed, because a dialog renders after the screen beneath it. */
export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
    await advanceTime();
  }
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** What a screen reader's swipe up or down sends. */
export async function adjustScore(label, actionName = "increment") {
  fireEvent(
    screen.getByRole("adjustable", { name: label }),
    "accessibilityAction",
    { nativeEvent: { actionName } },
  );
  await advanceTime();
}

/** Neither the disabled state nor the tap filter can stop the second press, so only an in-flight guard does. */
export function pressTwiceBeforeRender(button) {
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
