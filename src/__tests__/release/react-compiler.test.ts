import { transformFileSync } from "@babel/core";
import { readdirSync } from "node:fs";
import { LabeledRow } from "@/components/ui/LabeledRow";

it("runs the tests on compiled components", () => {
  expect(LabeledRow.toString()).toContain("compilerRuntime");
});

// The compiler reports neither a skipped function nor a discarded memo block.
it("memoizes every component and hook in full", () => {
  const failures = [];
  let compiledFunctionCount = 0;
  const logger = {
    logEvent(filePath, { kind, prunedMemoBlocks, detail }) {
      if (kind === "CompileSuccess" && prunedMemoBlocks === 0)
        compiledFunctionCount++;
      else
        failures.push(
          `${filePath}: ${detail?.reason ?? "a memo block spans a hook call"}`,
        );
    },
  };
  for (const directory of ["app", "components", "contexts", "hooks"]) {
    for (const fileName of readdirSync(`src/${directory}`, {
      recursive: true,
    })) {
      if (!/\.tsx?$/.test(fileName)) continue;
      transformFileSync(`src/${directory}/${fileName}`, {
        configFile: false,
        code: false,
        parserOpts: { plugins: ["typescript", "jsx"] },
        plugins: [["react-compiler", { logger }]],
      });
    }
  }
  expect(failures).toEqual([]);
  expect(compiledFunctionCount).toBeGreaterThan(100);
});
