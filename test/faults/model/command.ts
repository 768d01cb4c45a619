import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import type {Commit} from '../../../src/store/AppStore';
import type {TestApp} from '../testApp';
import type {Model, ModelGoal} from './Model';
import {verifyLoadedWeeks} from './verification';

/** One step of a sequence. It calls the app, and makes the same change to the model. */
export interface Command {
  run: (model: Model, app: TestApp) => unknown;
}

type Arbitraries<Input> = {[Key in keyof Input]: fc.Arbitrary<Input[Key]>};

export function defineCommand<Input>(
  name: string,
  arbitraries: Arbitraries<Input>,
  runCommand: (model: Model, app: TestApp, input: Input) => unknown,
): fc.Arbitrary<Command> {
  return fc.record<Input>(arbitraries).map(input => ({
    run: (model: Model, app: TestApp) => runCommand(model, app, input),
    [fc.toStringMethod]: () => `\n${name} ${JSON.stringify(input)}`,
  }));
}

/**
 * Defines a write by the user, which ends the Undo offer. `runWrite` resolves with the commit to offer next, or
 * with undefined for no offer. A quarter of the writes are the retry of one whose COMMIT failed.
 */
export function defineWrite<Input>(
  name: string,
  arbitraries: Arbitraries<Input>,
  runWrite: (model: Model, app: TestApp, input: Input) => Promise<Commit | undefined>,
): fc.Arbitrary<Command> {
  const isRetryArbitrary = fc.constantFrom(false, false, false, true);
  const inputArbitrary = fc.record<Input>(arbitraries) as fc.Arbitrary<Input>;
  return defineCommand(
    name,
    {input: inputArbitrary, isRetry: isRetryArbitrary},
    async (model, app, {input, isRetry}) => {
      if (isRetry) {
        app.databaseFile.failWrites();
        await Promise.allSettled([runWrite(cloneDeep(model), app, input)]);
        app.databaseFile.clearFaults();
        await verifyLoadedWeeks(model.data, app);
      }
      const earlierData = cloneDeep(model.data);
      const commit = await runWrite(model, app, input);
      model.undo = commit && {commit, earlierData};
    },
  );
}

/** Commands are generated before their targets exist, so they select a target by index. */
export const indexArbitrary = fc.nat(11);

export function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

export function listExistingGoals({data}: Model): ModelGoal[] {
  return data.goals.filter(goal => goal.deletedAt === null);
}

export function selectGoal(model: Model, index: number): ModelGoal | undefined {
  return selectItem(listExistingGoals(model), index);
}
