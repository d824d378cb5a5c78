import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { Protocol } from '@/domain/protocols/protocol';
import type {
  Athlete,
  Jump,
  JumpSet,
  Roster,
  Session,
  SyncFields,
  Target,
} from '@/domain/records/records';
import { buildJump, buildSession, buildSet, buildTarget } from '@dev/builders/recordBuilders';

import { generateAthleteModel, simulateAbility, type AthleteModel } from './athleteModel';
import { simulateFlights, type Ability } from './jumpModel';
import { DEMO_ROSTER_PLANS, planLargeRoster, type RosterPlan } from './rosterPlans';
import { createSeededRandom, type SeededRandom } from './seededRandom';

/** Each roster's sessions, sets and jumps are in time order. */
export type Season = {
  rosters: Roster[];
  athletes: Athlete[];
  sessions: Session[];
  targets: Target[];
  sets: JumpSet[];
  jumps: Jump[];
};

type LargeSeasonOptions = { now: Date; athleteCount: number; jumpCount: number };
type Context = { season: Season; random: SeededRandom; now: Date };
type RosterModel = {
  plan: RosterPlan;
  rosterId: string;
  modelsByAthleteId: Map<string, AthleteModel>;
};
type Attendee = { athleteId: string; ability: Ability };

const RANDOM_SEED = 1;
const CHANGEOVER_MS = 20_000;

/** Three rosters with six months of sessions before `now`. Equal dates give equal records. */
export function generateDemoSeason(now: Date): Season {
  return generateSeason(DEMO_ROSTER_PLANS, now);
}

/** One roster of `athleteCount` athletes with exactly `jumpCount` jumps. */
export function generateLargeSeason({ now, athleteCount, jumpCount }: LargeSeasonOptions): Season {
  const season = generateSeason([planLargeRoster(athleteCount, jumpCount)], now);
  const jumps = season.jumps.slice(season.jumps.length - jumpCount);
  const setIds = new Set(jumps.map(jump => jump.setId));
  return { ...season, jumps, sets: season.sets.filter(set => setIds.has(set.id)) };
}

function generateSeason(plans: RosterPlan[], now: Date): Season {
  const season = { rosters: [], athletes: [], sessions: [], targets: [], sets: [], jumps: [] };
  const context: Context = { season, random: createSeededRandom(RANDOM_SEED), now };
  for (const plan of plans) {
    const rosterModel = addRoster(context, plan);
    for (let sessionsAgo = plan.sessionCount - 1; sessionsAgo >= 0; sessionsAgo--) {
      addSession(context, rosterModel, sessionsAgo);
    }
  }
  return context.season;
}

function addRoster({ season, random, now }: Context, plan: RosterPlan): RosterModel {
  const createdAt = subDays(getSessionStart(plan, plan.sessionCount - 1, now), 10);
  const roster = {
    ...createSyncFields(random, createdAt),
    name: plan.name,
    createdAt: createdAt.toISOString(),
  };
  season.rosters.push(roster);

  const modelsByAthleteId = new Map<string, AthleteModel>();
  for (let inRoster = 0; inRoster < plan.athleteCount; inRoster++) {
    const indexes = { inRoster, inSeason: season.athletes.length };
    const model = generateAthleteModel(random, plan, indexes, now);
    const syncFields = createSyncFields(random, createdAt);
    season.athletes.push({ ...syncFields, ...model.fields, rosterId: roster.id });
    modelsByAthleteId.set(syncFields.id, model);
  }
  return { plan, rosterId: roster.id, modelsByAthleteId };
}

function addSession(context: Context, rosterModel: RosterModel, sessionsAgo: number): void {
  const { season, random, now } = context;
  const { plan } = rosterModel;
  const delayMinutes = Math.floor(random.nextBetween(0, 20));
  const startedAt = addMinutes(getSessionStart(plan, sessionsAgo, now), delayMinutes);
  const protocols = plan.protocolCycle[sessionsAgo % plan.protocolCycle.length] ?? [];
  const attendees = simulateAttendees(random, rosterModel, sessionsAgo);
  const sessionId = random.nextUuid();

  let nextSetStart = startedAt;
  for (const protocol of protocols) {
    for (const attendee of attendees) {
      nextSetStart = addSet(context, { sessionId, protocol, attendee, startedAt: nextSetStart });
    }
  }
  for (const target of plan.targets) {
    if (protocols.some(protocol => protocol.metrics.includes(target.metric))) {
      const syncFields = createSyncFields(random, startedAt);
      season.targets.push(buildTarget({ ...syncFields, ...target, sessionId }));
    }
  }
  season.sessions.push(
    buildSession({
      ...createSyncFields(random, nextSetStart),
      id: sessionId,
      rosterId: rosterModel.rosterId,
      athleteIds: attendees.map(attendee => attendee.athleteId),
      startedAt: startedAt.toISOString(),
      endedAt: nextSetStart.toISOString(),
    }),
  );
}

/** Returns the time at which the next set starts. */
function addSet(
  { season, random }: Context,
  options: { sessionId: string; protocol: Protocol; attendee: Attendee; startedAt: Date },
): Date {
  const { sessionId, protocol, attendee, startedAt } = options;
  const set = buildSet({
    ...createSyncFields(random, startedAt),
    sessionId,
    athleteId: attendee.athleteId,
    protocolSnapshot: protocol,
    startedAt: startedAt.toISOString(),
  });
  season.sets.push(set);

  let takeoffAt = startedAt;
  for (const [index, flight] of simulateFlights(random, protocol, attendee.ability).entries()) {
    takeoffAt = addMilliseconds(startedAt, flight.takeoffOffsetMs);
    season.jumps.push(
      buildJump({
        ...createSyncFields(random, takeoffAt),
        setId: set.id,
        index: index + 1,
        airMs: flight.airMs,
        groundMs: flight.groundMs,
        takeoffAt: takeoffAt.toISOString(),
      }),
    );
  }
  return addMilliseconds(takeoffAt, CHANGEOVER_MS);
}

function simulateAttendees(
  random: SeededRandom,
  rosterModel: RosterModel,
  sessionsAgo: number,
): Attendee[] {
  const { plan, modelsByAthleteId } = rosterModel;
  const progress = 1 - sessionsAgo / Math.max(1, plan.sessionCount - 1);
  return [...modelsByAthleteId]
    .filter(() => sessionsAgo === 0 || random.nextBetween(0, 1) >= plan.absenceRate)
    .map(([athleteId, model]) => ({
      athleteId,
      ability: simulateAbility(random, model, progress),
    }));
}

function getSessionStart(plan: RosterPlan, sessionsAgo: number, now: Date): Date {
  const daysAgo = plan.daysSinceLastSession + Math.round(sessionsAgo * plan.sessionIntervalDays);
  return setHours(startOfDay(subDays(now, daysAgo)), plan.startHour);
}

function createSyncFields(random: SeededRandom, updatedAt: Date): SyncFields {
  return {
    id: random.nextUuid(),
    updatedAt: updatedAt.toISOString(),
    deletedAt: null,
    changeId: random.nextUuid(),
  };
}
