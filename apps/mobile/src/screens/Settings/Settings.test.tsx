import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeFailure } from '../../../dev/fakes/api';
import { createTestEnvironment } from '../../../dev/testing/environment';
import { buildUser } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { createQueueItem } from '../../store/queue/queueThunks';

function createMemberEnvironment(user = buildUser()) {
  const environment = createTestEnvironment({ user });
  environment.api.respond('patch', '/me', ({ body }) => Object.assign(user, body));
  return environment;
}

describe('Settings', () => {
  it('sets the account’s language to the interface language', async () => {
    const user = buildUser({ language: 'en' });
    await renderApp(createMemberEnvironment(user), 'Settings');

    fireEvent.press(screen.getByText('فارسی'));

    await screen.findByText('تنظیمات');
    await waitFor(() => expect(user.language).toBe('fa'));
  });

  it('saves a switch', async () => {
    const user = buildUser({ emailsUnreadMessages: true });
    await renderApp(createMemberEnvironment(user), 'Settings');

    fireEvent(screen.getByLabelText('Email me unread messages'), 'valueChange', false);

    await waitFor(() => expect(user.emailsUnreadMessages).toBe(false));
  });

  it('reverts a switch that was not saved', async () => {
    const environment = createMemberEnvironment();
    environment.api.respond('patch', '/me', new FakeFailure(0));
    await renderApp(environment, 'Settings');

    fireEvent(screen.getByLabelText('Share new check-ins'), 'valueChange', true);

    await screen.findByText(/can’t reach Dorobar/);
    expect(screen.getByLabelText('Share new check-ins')).not.toBeChecked();
  });

  it('shares the export as a JSON file', async () => {
    const environment = createMemberEnvironment();
    environment.api.respond('get', '/me/export', { reviews: [] });
    await renderApp(environment, 'Settings');

    fireEvent.press(screen.getByText('Export my data'));

    await waitFor(() =>
      expect(environment.device.listEvents('share')).toEqual([
        'dorobar-data.json\n{\n  "reviews": []\n}',
      ]),
    );
  });

  it('opens the privacy page that the server names', async () => {
    const privacyUrl = 'https://dorobar.test/privacy';
    const environment = createTestEnvironment();
    environment.api.respond('get', '/config', { privacyUrl });
    await renderApp(environment, 'Settings');

    fireEvent.press(screen.getByText('Privacy policy'));

    await waitFor(() => expect(environment.device.listEvents('link')).toEqual([privacyUrl]));
  });

  it('warns about unsent writes before sign-out', async () => {
    const user = buildUser();
    const environment = createTestEnvironment({ user, device: { isOnline: false } });
    const item = createQueueItem(user.id, { kind: 'photo', fileName: 'photo.jpg' });
    await environment.storage.setItem('state:queue', JSON.stringify({ version: 1, state: [item] }));
    await renderApp(environment, 'Settings');

    fireEvent.press(screen.getByText('Sign out'));

    expect(
      await screen.findByText(/^One review, photo or message hasn’t been sent/),
    ).toBeOnTheScreen();
  });
});

describe('EditProfile', () => {
  async function saveNewAvatar(environment) {
    await renderApp(environment, 'EditProfile');
    fireEvent.press(screen.getByText('Add photo'));
    fireEvent.press(await screen.findByText('Choose from library'));
    await screen.findByText('Change photo');
    fireEvent.press(screen.getByText('Save'));
  }

  it('saves the trimmed display name', async () => {
    const user = buildUser();
    await renderApp(createMemberEnvironment(user), 'EditProfile');

    fireEvent.changeText(screen.getByLabelText('Display name'), ' Dara A. ');
    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Profile saved.');
    expect(user.displayName).toBe('Dara A.');
  });

  it('uploads the avatar and deletes its file', async () => {
    const user = buildUser();
    const environment = createMemberEnvironment(user);
    environment.api.respond('put', '/me/avatar', user);

    await saveNewAvatar(environment);

    await screen.findByText('Profile saved.');
    expect(environment.api.listRequests('put', '/me/avatar')).toHaveLength(1);
    await waitFor(() => expect(environment.services.photos.storedFileNames.size).toBe(0));
  });

  it('keeps the selected avatar after a failed upload', async () => {
    const environment = createMemberEnvironment();
    environment.api.respond('put', '/me/avatar', new FakeFailure(0));

    await saveNewAvatar(environment);

    await screen.findByText(/can’t reach Dorobar/);
    expect(screen.getByText('Change photo')).toBeOnTheScreen();
    expect(environment.services.photos.storedFileNames.size).toBe(1);
  });

  it('removes the avatar', async () => {
    const user = buildUser({ avatarUrl: '/media/avatar.jpg' });
    const environment = createMemberEnvironment(user);
    environment.api.respond('delete', '/me/avatar', { ...user, avatarUrl: undefined });
    await renderApp(environment, 'EditProfile');

    fireEvent.press(screen.getByText('Remove photo'));
    fireEvent.press(screen.getByText('Save'));

    await screen.findByText('Profile saved.');
    expect(environment.api.listRequests('delete', '/me/avatar')).toHaveLength(1);
  });
});
