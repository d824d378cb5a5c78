import { pressButton } from '@dev/testing/interactions';

import * as resultQueries from '@/application/history/resultQueries';

import { renderLiveSession } from './sessionSteps';

const loadSpy = jest.spyOn(resultQueries, 'loadEarlierResults');

beforeEach(() => loadSpy.mockClear());

it('does not read an athlete’s history again for later jumps or the set’s end', async () => {
  const { sendEvents } = await renderLiveSession();
  await sendEvents('T0 L500');
  loadSpy.mockClear();

  await sendEvents('T8000 L8520 T16000 L16510');

  expect(loadSpy).not.toHaveBeenCalled();
});

it('reads the history of the next athlete', async () => {
  await renderLiveSession();

  await pressButton('Next: Elena Petrov');

  expect(loadSpy).toHaveBeenCalledTimes(2);
});
