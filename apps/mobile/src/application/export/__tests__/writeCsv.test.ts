import { CSV_HEADER } from '@/domain/export/csvRows';

import { writeCsv } from '../writeCsv';

const sessions = [{ text: 'first\r\n' }, { text: 'second\r\n' }];

it('writes the header, then each session', async () => {
  const file = { appendText: jest.fn(), openShareSheet: jest.fn() };

  await writeCsv(file, sessions, new AbortController().signal);

  expect(file.appendText.mock.calls).toEqual([[CSV_HEADER], ['first\r\n'], ['second\r\n']]);
});

it('stops writing when its signal aborts', async () => {
  const controller = new AbortController();
  const file = { appendText: jest.fn(() => controller.abort()), openShareSheet: jest.fn() };

  await expect(writeCsv(file, sessions, controller.signal)).rejects.toThrow('aborted');

  expect(file.appendText).not.toHaveBeenCalledWith('second\r\n');
});
