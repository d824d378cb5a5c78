export const mat = {
  unnamed: 'Jump mat',
  status: {
    disconnected: 'Disconnected',
    scanning: 'Scanning',
    connecting: 'Connecting',
    connected: 'Connected',
    connectFailed: 'Disconnected',
    reconnecting: 'Reconnecting',
    reconnectFailed: 'Disconnected',
  },
  bar: {
    start: 'Start session',
    startShort: 'Start',
    resume: 'Resume',
    nameWithBattery: '{{name}} · {{batteryPercent}}%',
    tapToPair: 'Tap to pair a mat',
    tapToConnect: 'Tap to connect',
    poweredOff: 'Bluetooth is off',
    permissionDenied: 'Allow Bluetooth',
    unsupported: 'No Bluetooth',
    label: 'Mat: {{title}}. {{description}}',
  },
  pairing: {
    title: 'Pair a mat',
    nearby: 'Nearby',
    openSettings: 'Open settings',
    searchAgain: 'Search again',
    notNow: 'Not now',
    notRemembered: 'This phone is full, so Airmark can’t remember this mat for next time.',
    battery: 'Battery {{batteryPercent}}%',
    connectedWithBattery: 'Connected · {{batteryPercent}}%',
    signal: {
      strong: 'Strong signal',
      fair: 'Fair signal',
      weak: 'Weak signal',
    },
    contact: {
      unknown: 'Step on the mat to test it',
      land: 'On the mat',
      takeoff: 'Mat is clear',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Turn it on in your phone’s settings.',
    },
  },
  phases: {
    requestingPermission: {
      title: 'Allow Bluetooth',
      message: 'Airmark uses Bluetooth to find your mat and time each jump.',
    },
    permissionDenied: {
      title: 'Bluetooth isn’t allowed',
      message:
        'Airmark needs it to reach your mat. In settings, allow Bluetooth or Nearby devices. Everything but live testing works without it.',
    },
    poweredOff: {
      title: 'Waiting for Bluetooth',
      message: 'Airmark looks for your mat as soon as Bluetooth is on.',
    },
    unsupported: {
      title: 'This device can’t use a mat',
      message: 'It has no Bluetooth Low Energy. Rosters, history and export still work.',
    },
    locationPermissionDenied: {
      title: 'Allow location to find mats',
      message:
        'This version of Android only finds Bluetooth devices for apps with location access. Airmark never reads your location.',
    },
    locationOff: {
      title: 'Turn on Location',
      message:
        'This version of Android only finds Bluetooth devices while Location is on. Swipe down from the top of the screen to turn it on.',
    },
    scanFailed: {
      title: 'Couldn’t look for mats',
      message: 'Turn Bluetooth off and on in your phone’s settings, then search again.',
    },
    scanning: {
      title: 'Looking for mats',
      message: 'Switch the mat on and keep it close by.',
    },
    found: {
      title: 'Choose your mat',
      message: 'A strong signal means it’s close by.',
    },
    noneFound: {
      title: 'No mats found',
      message: 'Check that the mat is on and close by.',
    },
    connecting: {
      title: 'Connecting to {{name}}',
      message: 'Keep the mat on and close by.',
    },
    connectFailed: {
      title: 'Couldn’t connect to {{name}}',
      message: 'Move closer, and check that no other phone is connected to it.',
    },
    connected: {
      title: '{{name}} is ready',
      message: 'Next time, Airmark connects by itself.',
    },
  },
  help: {
    title: 'Can’t find your mat?',
    dismiss: 'Got it',
    power: {
      title: 'Switch it off and on',
      message: 'Charge it if it doesn’t start.',
    },
    range: {
      title: 'Move closer',
      message: 'Stay within a few steps of the mat.',
    },
    otherDevice: {
      title: 'Disconnect other devices',
      message: 'A mat that’s connected to another phone or computer won’t show here.',
    },
    chronopic: {
      title: 'Using a Chronojump Chronopic 4?',
      message: 'Its name starts with CJ-CP4. Plug the mat into input\u00A01.',
    },
  },
} as const;
