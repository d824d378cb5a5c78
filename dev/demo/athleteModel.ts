import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import type { Athlete, RecordFields } from '@/domain/records/records';

import { selectName } from './athleteNames';
import type { Ability } from './jumpModel';
import type { RosterPlan } from './rosterPlans';
import type { SeededRandom } from './seededRandom';

export type AthleteModel = {
  fields: Omit<RecordFields<Athlete>, 'rosterId'>;
  initialAbility: Ability;
  /** The relative gain in height from the first session to the latest. */
  seasonGain: number;
  /** Scales the height in the latest session. */
  latestForm: number;
};

const MALE_HEIGHT_RATIO = 1.25;
const MEAN_MASS_KG = { F: 64, M: 76 };
const NOTES_BY_INDEX: Record<number, string> = {
  0: 'Team captain. Prefers to test first.',
  3: 'Left ankle sprain last season. Watch her landings.',
  10: 'Patellar tendon is sore after match days.',
  16: 'Tends to tuck in the air. Cue straight legs.',
};

export function generateAthleteModel(
  random: SeededRandom,
  plan: RosterPlan,
  indexes: { inRoster: number; inSeason: number },
  now: Date,
): AthleteModel {
  const sex = plan.isMixedSex && indexes.inRoster % 2 === 0 ? 'M' : 'F';
  const ageDays = random.nextBetween(plan.ageYears.min, plan.ageYears.max) * 365.25;
  const meanHeightCm = plan.meanHeightCm * (sex === 'M' ? MALE_HEIGHT_RATIO : 1);
  return {
    fields: {
      ...selectName(indexes.inSeason, sex),
      bib: String(plan.firstBib + indexes.inRoster),
      birthDate: format(subDays(now, Math.ceil(ageDays)), 'yyyy-MM-dd'),
      sex,
      massKg: Math.round(random.nextNormal(MEAN_MASS_KG[sex], 5.5) * 2) / 2,
      notes: NOTES_BY_INDEX[indexes.inRoster] ?? null,
    },
    initialAbility: {
      heightCm: meanHeightCm * random.nextNormal(1, 0.1),
      groundMs: plan.meanGroundMs * random.nextNormal(1, 0.08),
    },
    seasonGain: random.nextNormal(0.08, 0.035),
    latestForm: selectLatestForm(indexes.inRoster),
  };
}

/** `progress` runs from 0 in the first session to 1 in the latest. */
export function simulateAbility(
  random: SeededRandom,
  model: AthleteModel,
  progress: number,
): Ability {
  // Gains slow down over a season, and each of its three training blocks starts with a dip.
  const gain = model.seasonGain * Math.sin((progress * Math.PI) / 2);
  const trainingLoadEffect = -0.012 * Math.sin(progress * 6 * Math.PI);
  const form = random.nextNormal(progress === 1 ? model.latestForm : 1, 0.014);
  const scale = (1 + gain + trainingLoadEffect) * form;
  return {
    heightCm: model.initialAbility.heightCm * scale,
    groundMs: model.initialAbility.groundMs / Math.sqrt(scale),
  };
}

/** A few athletes of each roster are fatigued, and a few set a personal best. */
function selectLatestForm(indexInRoster: number): number {
  if (indexInRoster % 7 === 3) {
    return 0.85;
  }
  return indexInRoster % 7 === 0 ? 1.06 : 0.995;
}
