import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];

function readExportedJson(fileName: string) {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, fileName), "utf8"),
  );
}

const platformFlags = PLATFORMS.map(
  (platform) => `--platform ${platform}`,
).join(" ");
execSync(
  `expo export ${platformFlags} --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: "inherit" },
);

for (const platform of PLATFORMS) {
  const bundlePath: string =
    readExportedJson("metadata.json").fileMetadata[platform].bundle;
  if (!bundlePath.endsWith(".hbc"))
    throw new Error(`${bundlePath} is not Hermes bytecode.`);

  const sources: string[] = readExportedJson(`${bundlePath}.map`).sources;
  // Guards the dev/ check below against a change in the format of source paths.
  if (!sources.includes("/src/PalatebookApp.tsx"))
    throw new Error(
      `The ${platform} source map does not list /src/PalatebookApp.tsx.`,
    );

  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  if (devSources.length > 0)
    throw new Error(
      `The ${platform} bundle contains modules from dev/: ${devSources.join(", ")}`,
    );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
