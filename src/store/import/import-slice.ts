import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PickedFile } from "@/lib/import/decode-file";
import type { FileChoices } from "@/lib/import/table-mapping";

export type ChosenFile = { file: PickedFile; choices: FileChoices };

/** The files in the import preview. They are picked before its screen opens, and released when it closes. */
export const importSlice = createSlice({
  name: "import",
  initialState: [] as ChosenFile[],
  reducers: {
    /** A file replaces an earlier one of the same name. */
    filesPicked: (state, { payload }: PayloadAction<PickedFile[]>) => [
      ...state.filter(
        ({ file }) => !payload.some(({ name }) => name === file.name),
      ),
      ...payload.map((file) => ({ file, choices: {} })),
    ],
    fileRemoved: (state, { payload }: PayloadAction<number>) =>
      state.filter((_, index) => index !== payload),
    choicesChanged(
      state,
      { payload }: PayloadAction<{ fileIndex: number; choices: FileChoices }>,
    ) {
      Object.assign(state[payload.fileIndex]?.choices ?? {}, payload.choices);
    },
    filesReleased: () => [],
  },
  selectors: { selectChosenFiles: (state) => state },
});

export const { filesPicked, fileRemoved, choicesChanged, filesReleased } =
  importSlice.actions;
export const { selectChosenFiles } = importSlice.selectors;
