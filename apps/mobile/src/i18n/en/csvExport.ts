export const csvExport = {
  title: 'Export',
  scope: 'What to export',
  scopes: { athlete: 'Athlete', roster: 'Roster', session: 'Session' },
  choose: { athlete: 'Choose an athlete', roster: 'Choose a roster', session: 'Choose a session' },
  noAthletes: 'No athletes yet',
  noSessions: 'No sessions yet',
  dates: 'Dates',
  contents: 'Metric units · deleted jumps left out',
  totals: { jumpCount: 'Jumps', athleteCount: 'Athletes', sessionCount: 'Sessions' },
  total: '{{total, number}}',
  loading: 'Preparing the file…',
  share: 'Share CSV',
  empty: {
    title: 'Nothing to export',
    period: 'There are no jumps on these dates. Try a longer period.',
    athlete: 'This athlete has no jumps yet.',
    roster: 'This roster has no jumps yet.',
    session: 'This session has no jumps.',
  },
  failure: {
    write: {
      title: 'Couldn’t write the file',
      message: 'Free up space on this phone and try again. Your jumps are safe.',
    },
    share: { title: 'Couldn’t share the file', message: 'The share sheet didn’t open. Try again.' },
  },
} as const;
