export const recovery = {
  render: {
    title: 'Something went wrong',
    message: 'Airmark couldn’t show this screen. Your athletes and every counted jump are safe.',
  },
  storage: {
    title: 'Couldn’t open your data',
    message:
      'This phone may be out of space. Free some up and try again. Nothing has been deleted.',
  },
  newerFormat: {
    title: 'Update Airmark',
    message:
      'A newer version saved the data on this phone. Update the app to open it. Nothing has been deleted.',
  },
  switchAccount: 'Use another account',
} as const;
