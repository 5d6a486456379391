import { performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { createDeviceServices } from "@/services/device-services";

jest.mock("expo-haptics");
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it.each([
  ["android", [["clock-tick"]], []],
  ["ios", [], [[]]],
])(
  "plays a short tick for a score on %s",
  (platform, expectedAndroidCalls, expectedSelectionCalls) => {
    jest.replaceProperty(Platform, "OS", platform);
    createDeviceServices().playHaptic("score");

    expect(performAndroidHapticsAsync.mock.calls).toEqual(expectedAndroidCalls);
    expect(selectionAsync.mock.calls).toEqual(expectedSelectionCalls);
  },
);

it("opens a connection that no other wrapper can close", () => {
  createDeviceServices().openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith("palatebook.db", {
    useNewConnection: true,
  });
});
