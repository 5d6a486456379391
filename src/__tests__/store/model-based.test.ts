import { millisecondsInDay } from "date-fns/constants";
import { alea } from "seedrandom";
import {
  createModel,
  listCommands,
  projectState,
} from "../helpers/journal-model";
import {
  createTestStore,
  launchStore,
  selectStoredState,
} from "../helpers/test-environment";

const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 1_000);
const RANDOM_SEED = process.env.MODEL_RANDOM_SEED ?? "1";
const FAULT_PROBABILITY = 0.2;
const RESTART_PROBABILITY = 0.03;
const TIMEOUT_PER_STEP_MS = 200;

it(
  `keeps the model, the store and the database equal over ${STEP_COUNT} random writes with SQL failures`,
  async () => {
    // The timers never advance, so the draft writer retries nothing between steps.
    jest.useFakeTimers();
    const random = alea(RANDOM_SEED);
    const pickItem = (items) => items[Math.floor(random() * items.length)];
    const model = createModel();
    const seenOutcomes = new Set();
    let app = await createTestStore();
    let limitStepCount = 0;

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      app.device.timeMs +=
        random() < 0.02 ? 4 * millisecondsInDay : pickItem([0, 1_000]);
      const commands = listCommands(model, app, pickItem);
      const commandName = pickItem(
        Object.entries(commands).flatMap(([name, { weight }]) =>
          Array(weight).fill(name),
        ),
      );
      const { thunk, isAllowed = true, updateModel } = commands[commandName];
      const step = `${stepIndex} ${commandName}`;
      const previousState = selectStoredState(app.getState());
      const maxOwnEntryCount =
        app.device.timeMs <= model.proUntilMs
          ? Infinity
          : Math.max(25, model.ownEntries.size);
      if (model.ownEntries.size === maxOwnEntryCount) limitStepCount++;

      const hasFault = random() < FAULT_PROBABILITY;
      app.database.failStatement(hasFault ? Math.floor(random() * 7) : -1);
      const result = await app.dispatch(thunk);
      app.database.failStatement(-1);
      seenOutcomes.add(result.ok ? commandName : result.reason);

      const state = selectStoredState(app.getState());
      const isInjectedFailure = hasFault && result.reason === "storage";
      expect({ step, ok: result.ok }).toEqual({
        step,
        ok: isAllowed && !isInjectedFailure,
      });
      if (result.ok) updateModel?.();
      else expect({ step, ...state }).toEqual({ step, ...previousState });

      const restartedApp = await launchStore(app);
      expect({ step, ...selectStoredState(restartedApp.getState()) }).toEqual({
        step,
        ...state,
      });
      expect({ step, ...projectState(app.getState()) }).toEqual({
        step,
        ...model,
      });
      expect(app.database.queryRows("pragma foreign_key_check")).toEqual([]);
      expect(
        app.database.queryRows("select id from entries where not isExample")
          .length,
      ).toBeLessThanOrEqual(maxOwnEntryCount);
      jest.clearAllTimers();
      if (random() < RESTART_PROBABILITY) app = restartedApp;
    }

    expect(seenOutcomes).toEqual(
      new Set([
        ...Object.keys(listCommands(model, app, pickItem)),
        "storage",
        "invalid",
        "pro-required",
      ]),
    );
    expect(limitStepCount).toBeGreaterThan(STEP_COUNT / 20);
  },
  STEP_COUNT * TIMEOUT_PER_STEP_MS,
);
