export const rosters = {
  create: 'New roster',
  rename: 'Rename roster',
  form: {
    name: 'Roster name',
    namePlaceholder: 'Team or group',
    nameRequired: 'Give the roster a name.',
    create: 'Create roster',
  },
  picker: { title: 'Choose a roster', all: 'All rosters' },
} as const;
