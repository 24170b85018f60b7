import { sumValues } from '../../math/statistics';
import { type Nutrients, sumNutrients } from '../../nutrition/food';
import type { Meal } from '../../nutrition/foodOptions';
import type { Targets } from '../../records/schemas/goal';
import { computeDayCost } from './dayFit';
import type { PlanSource } from './plannedMeals';

const RESTART_COUNT = 4;
const PASS_COUNT = 3;
const SAME_DAY_REPEAT_COST = 1;

/** One way to fill a slot of a day. */
export interface SlotOption {
  meal: Meal;
  /** Null leaves the slot empty. */
  source: PlanSource | null;
  servings: number;
  nutrients: Nutrients;
  /** The part of the cost that does not depend on the other slots. */
  cost: number;
}

interface DayProblem {
  /** The options of each slot. */
  slots: SlotOption[][];
  /** What the member has already planned for the day. */
  plannedTotals: Nutrients;
  targets: Targets;
}

function findCheapest<Item>(items: readonly Item[], getCost: (item: Item) => number): Item | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

function sumOptions(problem: DayProblem, options: SlotOption[]): Nutrients {
  return sumNutrients([problem.plannedTotals, ...options.map((option) => option.nutrients)]);
}

function computeOptionCost(option: SlotOption, otherOptions: SlotOption[]): number {
  const isRepeated = option.source !== null && otherOptions.some((other) => other.source === option.source);
  return option.cost + (isRepeated ? SAME_DAY_REPEAT_COST : 0);
}

function computeSelectionCost(problem: DayProblem, selection: SlotOption[]): number {
  const optionCosts = selection.map((option, slotIndex) => computeOptionCost(option, selection.slice(0, slotIndex)));
  return computeDayCost(sumOptions(problem, selection), problem.targets) + sumValues(optionCosts);
}

/** Coordinate descent: each slot in turn takes its cheapest option, given the others. */
function improveSelection(problem: DayProblem, initialSelection: SlotOption[]): SlotOption[] {
  const selection = [...initialSelection];
  for (let pass = 0; pass < PASS_COUNT; pass += 1) {
    problem.slots.forEach((options, slotIndex) => {
      const otherOptions = selection.filter((_, otherIndex) => otherIndex !== slotIndex);
      const otherTotals = sumOptions(problem, otherOptions);
      const cheapestOption = findCheapest(
        options,
        (option) =>
          computeDayCost(sumNutrients([otherTotals, option.nutrients]), problem.targets) +
          computeOptionCost(option, otherOptions),
      );
      if (cheapestOption) selection[slotIndex] = cheapestOption;
    });
  }
  return selection;
}

/** Picks one option for each of `problem.slots`, none of which may be empty. `getRandom` returns a number in [0, 1). */
export function chooseDayOptions(problem: DayProblem, getRandom: () => number): SlotOption[] {
  const selections = Array.from({ length: RESTART_COUNT }, () => {
    const initialSelection = problem.slots.flatMap(
      (options) => findCheapest(options, ({ cost }) => cost + getRandom()) ?? [],
    );
    return improveSelection(problem, initialSelection);
  });
  return findCheapest(selections, (selection) => computeSelectionCost(problem, selection)) ?? [];
}
