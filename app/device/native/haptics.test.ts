import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it("overrides Android's silent mode", () => {
  haptics.triggerFeedback('success');

  expect(trigger).toHaveBeenCalledWith('notificationSuccess', {
    ignoreAndroidSystemSettings: true,
  });
});
