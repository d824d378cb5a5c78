import { BackHandler } from 'react-native';

import { runAction } from './interactions';

/** Call before a sheet opens. The returned function presses Android's back button on that sheet. */
export function spyOnBackButton(): () => Promise<void> {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  return async () => {
    const listener = addListenerSpy.mock.lastCall?.[1];
    if (!listener) throw new Error('No hardwareBackPress listener was added');
    await runAction(() => listener({ type: 'hardwareBackPress', timeStamp: Date.now() }));
  };
}
