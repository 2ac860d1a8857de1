import { act, screen, waitFor } from '@testing-library/react-native';
import { rememberProfile } from '@/services/session';
import { openApp, press, PROFILE, type } from '../../../test/openApp';

test('the open form keeps what was typed, and takes what another device changed meanwhile', async () => {
  const save = jest.fn(({ data }) => ({ ...PROFILE, ...JSON.parse(data) }));
  await openApp({ routes: { 'PUT /me': save } });
  await press('More', 'tab');
  await press('Profile');
  await press('Edit profile');
  await type('Hourly rate', '14');
  const elsewhere = { displayName: 'Long Acre', region: 'AT-1', lat: 47.5, lon: 16.4 };
  await act(() => rememberProfile({ ...PROFILE, ...elsewhere, hourlyRateEur: 9 }));
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Long Acre');
  await press('Save');
  await waitFor(() => expect(save).toHaveBeenCalled());
  expect(JSON.parse(save.mock.lastCall[0].data)).toMatchObject({ ...elsewhere, hourlyRateEur: 14 });
});
