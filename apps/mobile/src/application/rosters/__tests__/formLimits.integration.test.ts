import {
  buildAthlete,
  buildCustomProtocol,
  buildRoster,
  buildSet,
} from '@dev/builders/recordBuilders';
import { toChanges, type SeedRecords } from '@dev/builders/seedRecords';
import { postSync, signUp, type ApiSession } from '@dev/server/apiRequests';
import { startTestServer, type TestServer } from '@dev/server/testServer';
import fc from 'fast-check';
import type { z } from 'zod';

import { METRICS } from '@/domain/metrics/metric';
import type { LengthUnit } from '@/domain/metrics/units';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import { createProtocolFormSchema } from '@/domain/protocols/protocolFormSchema';
import { JUMP_TYPES, MODES } from '@/domain/protocols/protocolFormValues';
import { createProtocolSnapshot } from '@/domain/protocols/protocolSnapshot';
import { ATHLETE_FORM_MESSAGES } from '@/domain/rosters/__tests__/formMessages';
import { createAthleteFormSchema } from '@/domain/rosters/athleteForm';
import { createRosterFormSchema } from '@/domain/rosters/rosterForm';

const SERVER_START_TIMEOUT_MS = 180_000;
const SAMPLE_COUNT = 400;
const NAME_MESSAGES = { required: 'required', tooLong: 'tooLong' };

let server: TestServer;
let session: ApiSession;

beforeAll(async () => {
  server = await startTestServer();
  session = await signUp(server.baseUrl, { email: 'coach@example.com', password: 'correct horse' });
}, SERVER_START_TIMEOUT_MS);

afterAll(() => server.stop());

/** Values beyond a limit are included, so that a form which starts to accept one fails here. */
function createBoundaryArbitrary<T>(valuesAtLimit: T[], valuesBeyondLimit: T[]) {
  return fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...valuesAtLimit) },
    { weight: 1, arbitrary: fc.constantFrom(...valuesBeyondLimit) },
  );
}

function createTextArbitrary(maxLength: number) {
  const longestTexts = ['a', 'é', 'e\u0301', '🏐'].map(character => character.repeat(maxLength));
  return createBoundaryArbitrary(
    ['a', ...longestTexts, 'a\u0000b', 'a\ud800', '\\u0000', '"\'<%>'],
    // U+0958 becomes two code points when it is normalized, and only Go trims U+0085.
    ['', ' ', '\u0085', '\u0000', 'a'.repeat(maxLength + 1), '\u0958'.repeat(maxLength)],
  );
}

function createNumberArbitrary(min: number, max: number) {
  return createBoundaryArbitrary(
    [`${min}`, `${min + 1}`, `${max - 1}`, `${max},0`],
    ['', `${min - 1}`, `${min}.5`, `${max}.01`, `${max + 1}`],
  );
}

function sampleSavedValues<Output, Input>(
  schema: z.ZodType<Output, Input>,
  arbitrary: fc.Arbitrary<Input>,
) {
  const acceptedArbitrary = arbitrary.filter(values => schema.safeParse(values).success);
  return fc
    .sample(acceptedArbitrary, { seed: 4301, numRuns: SAMPLE_COUNT })
    .map(values => schema.parse(values));
}

function sampleProtocols(units: LengthUnit) {
  const schema = createProtocolFormSchema(
    { source: COUNTERMOVEMENT, units },
    {
      name: NAME_MESSAGES,
      metricsRequired: 'metricsRequired',
      formatOutOfRange: () => 'outOfRange',
    },
  );
  const heightArbitrary =
    units === 'cm' ? createNumberArbitrary(5, 150) : createNumberArbitrary(2, 59);
  const valuesArbitrary = fc.record({
    name: createTextArbitrary(60),
    jumpType: fc.constantFrom(...JUMP_TYPES),
    boxHeight: heightArbitrary,
    hurdleHeight: heightArbitrary,
    mode: fc.constantFrom(...MODES),
    jumpCount: createNumberArbitrary(1, 50),
    durationSec: createNumberArbitrary(5, 60),
    restSec: createNumberArbitrary(0, 600),
    metrics: fc.shuffledSubarray([...METRICS]),
    excludeFirst: fc.boolean(),
    hasBestN: fc.boolean(),
    bestN: createNumberArbitrary(1, 50),
    showDropOff: fc.boolean(),
  });
  return sampleSavedValues(schema, valuesArbitrary).map(fields => buildCustomProtocol(fields));
}

async function pushRecords(records: SeedRecords) {
  const { pushResults } = await postSync(session, { cursor: null, changes: toChanges(records) });
  return {
    appliedCount: pushResults.filter(result => result.status === 'applied').length,
    errors: pushResults.flatMap(result => result.error ?? []),
  };
}

describe('POST /sync', () => {
  const ALL_APPLIED = { appliedCount: SAMPLE_COUNT, errors: [] };

  it('accepts every roster that the form saves', async () => {
    const values = sampleSavedValues(
      createRosterFormSchema(NAME_MESSAGES),
      fc.record({ name: createTextArbitrary(60) }),
    );

    expect(await pushRecords({ rosters: values.map(fields => buildRoster(fields)) })).toEqual(
      ALL_APPLIED,
    );
  });

  it('accepts every athlete that the form saves', async () => {
    const values = sampleSavedValues(
      createAthleteFormSchema(ATHLETE_FORM_MESSAGES, '2026-03-02'),
      fc.record({
        firstName: createTextArbitrary(60),
        lastName: createTextArbitrary(60),
        bib: createTextArbitrary(10),
        birthDate: createBoundaryArbitrary(
          [null, '1900-01-01', '2008-02-29', '2026-03-02'],
          ['0000-01-01', '2009-02-29', ''],
        ),
        sex: fc.constantFrom(null, 'F', 'M', 'X'),
        massKg: createNumberArbitrary(20, 250),
        notes: createTextArbitrary(2000),
      }),
    );

    expect(await pushRecords({ athletes: values.map(fields => buildAthlete(fields)) })).toEqual(
      ALL_APPLIED,
    );
  });

  it.each(['cm', 'in'] as const)(
    'accepts every protocol that the form saves with units %j',
    async units => {
      expect(await pushRecords({ protocols: sampleProtocols(units) })).toEqual(ALL_APPLIED);
    },
  );

  it('accepts a set under every protocol that the form saves', async () => {
    const sets = sampleProtocols('in').map(protocol =>
      buildSet({ protocolSnapshot: createProtocolSnapshot(protocol) }),
    );

    expect(await pushRecords({ sets })).toEqual(ALL_APPLIED);
  });
});
