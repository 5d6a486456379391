import { execSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "store-products.json",
  "assets",
  "modules",
];
const PREBUILD_TIMEOUT_MS = 300_000;

describe("prebuild output", () => {
  let projectDirectory;

  function readGeneratedFile(filePath) {
    return readFileSync(path.join(projectDirectory, filePath), "utf8");
  }

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), "palatebook-prebuild-"));
    for (const input of PREBUILD_INPUTS)
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    symlinkSync(
      path.resolve("node_modules"),
      path.join(projectDirectory, "node_modules"),
      "junction",
    );
    execSync("npx expo prebuild --no-install", {
      cwd: projectDirectory,
      stdio: "pipe",
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    });
  }, PREBUILD_TIMEOUT_MS);

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  it("removes every location, storage and overlay permission on Android", () => {
    const manifest = readGeneratedFile(
      "android/app/src/main/AndroidManifest.xml",
    );
    const listPermissions = (isRemoved) =>
      manifest
        .match(/<uses-permission[^>]+>/g)
        .filter(
          (element) => element.includes('tools:node="remove"') === isRemoved,
        )
        .map((element) => element.match(/android:name="[\w.]+\.(\w+)"/)[1])
        .sort();
    expect(listPermissions(false)).toEqual(["BILLING", "INTERNET", "VIBRATE"]);
    expect(listPermissions(true)).toEqual(
      expect.arrayContaining([
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
        "SYSTEM_ALERT_WINDOW",
      ]),
    );
    expect(manifest).toContain('android:allowBackup="true"');
  });

  it("keeps the purchase sheet open across a switch to another app on Android", () => {
    expect(
      readGeneratedFile("android/app/src/main/AndroidManifest.xml").match(
        /android:launchMode="\w+"/g,
      ),
    ).toEqual(['android:launchMode="singleTop"']);
  });

  it("declares no tracking and no collected data on iOS", () => {
    const privacyManifest = readGeneratedFile(
      "ios/Palatebook/PrivacyInfo.xcprivacy",
    );
    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(privacyManifest).toMatch(
      /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });
});

it.each(["apple", "android"])(
  "autolinks the billing module for %s",
  (platform) => {
    const { modules } = JSON.parse(
      execSync(
        `npx expo-modules-autolinking resolve --platform ${platform} --json`,
      ),
    );
    expect(
      JSON.stringify(
        modules.find(({ packageName }) => packageName === "store-billing"),
      ),
    ).toContain("StoreBillingModule");
  },
);

it("gives the dev project the release's application ids", () => {
  const { applicationId } = JSON.parse(readFileSync("store-products.json"));

  expect(JSON.parse(execSync("npx expo config dev --json"))).toMatchObject({
    ios: { bundleIdentifier: applicationId },
    android: { package: applicationId },
  });
});
