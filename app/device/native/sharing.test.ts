import { sharing } from './sharing';

// Behaves as the library does when the user dismisses the share sheet.
jest.mock('react-native-share', () => ({
  open: async ({ failOnCancel = true }) =>
    failOnCancel ? Promise.reject(new Error('User did not share')) : { dismissedAction: true },
}));

it('resolves when sharing a file is dismissed', async () => {
  const file = { uri: 'file:///caches/a.pdf', name: 'a.pdf', type: 'application/pdf' };

  await expect(sharing.shareFile(file)).resolves.toBeUndefined();
});

it('resolves when sharing text is dismissed', async () => {
  await expect(sharing.shareText('Invite code')).resolves.toBeUndefined();
});
