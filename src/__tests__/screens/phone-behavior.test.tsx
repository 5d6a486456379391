import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { fillFields, pressButtons, renderApp } from "../helpers/render-app";

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([message]) => message,
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp();
  await pressButtons("Add tasting");
});

describe("a dialog", () => {
  beforeEach(async () => {
    await fillFields({ "Drink name": "Barolo" });
    await pressButtons("Cancel");
  });

  it("is sized in points on iOS", () => {
    const { maxHeight } = StyleSheet.flatten(
      screen.getByTestId("modal-surface").props.style,
    );

    expect(maxHeight).toBeGreaterThan(Dimensions.get("window").height / 2);
  });

  it("takes the screen reader's focus and hides the screen behind it", async () => {
    fireEvent(
      screen.getByRole("heading", { name: "Leave without saving?" }),
      "layout",
    );

    expect(
      AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(
        ([view, eventName]) => [view.props.role, eventName],
      ),
    ).toEqual([["heading", "focus"]]);
    expect(screen.queryByLabelText("Drink name")).not.toBeOnTheScreen();

    await pressButtons("Keep editing");
    expect(screen.getByLabelText("Drink name")).toBeOnTheScreen();
  });
});

it("announces each validation error once", async () => {
  await fillFields({ Year: "12" });
  await pressButtons("Save");
  await fillFields({ Producer: "Casa" });

  expect(listAnnouncements()).toEqual([
    "Enter a name.",
    "Enter a four-digit year, like 2012.",
  ]);
});

it("keeps the form's scroll offset when the keyboard closes", () => {
  expect(screen.getByTestId("form-scroll-view")).toHaveProp(
    "disableScrollOnKeyboardHide",
    true,
  );
});

it("lets the last search result scroll above the keyboard", async () => {
  useKeyboardState.mockImplementation((selectValue) =>
    selectValue({ height: 336 }),
  );
  await pressButtons("Cancel", /^Search/);
  await fillFields({ "Search tastings": "a" });

  expect(screen.getByTestId("list-bottom-spacer")).toHaveStyle({ height: 336 });
});
