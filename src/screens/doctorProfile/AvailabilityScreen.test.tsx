import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createVisit } from '../../../dev/testing/appointments';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../dev/testing/screenActions';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createDoctor, type TestUser } from '../../../dev/testing/users';

const server = setUpTestServer();

const THURSDAY_WINDOW = { weekday: 4, start_time: '22:00', end_time: '23:00' };

function createThursdayDoctor(timeOffDate?: string) {
  return createDoctor(server, {
    availability: {
      slot_minutes: 30,
      windows: [THURSDAY_WINDOW],
      time_off: timeOffDate
        ? [{ start_date: timeOffDate, end_date: timeOffDate }]
        : [],
    },
  });
}

async function openFromProfile(user: TestUser, menuLabel: RegExp) {
  await renderApp(server, { user });
  await pressControl('tab', /Profile/);
  await pressButton(menuLabel);
}

async function pickDateTime(buttonName: RegExp, value: string) {
  await pressButton(buttonName);
  await userEvent.paste(screen.getByTestId('date-time-picker-input'), value);
  await userEvent.press(screen.getByTestId('date-time-picker-confirm'));
}

describe('weekly hours', () => {
  test('the week starts on Saturday', async () => {
    await openFromProfile(await createThursdayDoctor(), /Availability/);

    const [firstDay] = await screen.findAllByRole('switch');

    expect(firstDay).toHaveAccessibleName('Saturday');
  });

  test('a window past midnight adds its slots to the preview', async () => {
    await openFromProfile(await createThursdayDoctor(), /Availability/);

    await pickDateTime(/^Thursday until/, '01:00');

    expect(await screen.findByText(/^12 free times/)).toBeOnTheScreen();
  });

  test('a shorter visit length gives more slots', async () => {
    await openFromProfile(await createThursdayDoctor(), /Availability/);

    await pressControl('tab', '15 minutes');

    expect(await screen.findByText(/^8 free times/)).toBeOnTheScreen();
  });

  test('overlapping windows get an error at the window', async () => {
    await openFromProfile(await createThursdayDoctor(), /Availability/);

    await pressButton('Add hours on Thursday');
    await pickDateTime(/^Thursday until: 12:00/, '22:30');

    expect(
      await screen.findByText('These hours overlap another period.'),
    ).toBeOnTheScreen();
  });

  test('a day that is turned off and on keeps its hours', async () => {
    await openFromProfile(await createThursdayDoctor(), /Availability/);
    const thursday = await screen.findByRole('switch', { name: 'Thursday' });

    await fireEvent(thursday, 'valueChange', false);
    await fireEvent(thursday, 'valueChange', true);

    expect(
      screen.getByRole('button', { name: /^Thursday from: 10:00\sPM/ }),
    ).toBeOnTheScreen();
  });

  test('a first week without any hours cannot be saved', async () => {
    const doctor = await createDoctor(server, { status: 'pending_review' });

    await openFromProfile(doctor, /Availability/);

    expect(
      await screen.findByRole('button', { name: 'Turn on at least one day' }),
    ).toBeDisabled();
  });

  test('copied hours are saved for the chosen day', async () => {
    const doctor = await createThursdayDoctor();
    await openFromProfile(doctor, /Availability/);

    await pressButton('Copy Thursday’s hours');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Friday' }));
    await pressButton('Copy hours');
    await pressButton('Save hours');

    await screen.findByText(/Your profile is live/);
    expect((await doctor.api.get('/me/availability')).windows).toEqual([
      THURSDAY_WINDOW,
      { ...THURSDAY_WINDOW, weekday: 5 },
    ]);
  });

  test('affected appointments are listed before anything is saved', async () => {
    const { doctor } = await createVisit(server);
    await openFromProfile(doctor, /Availability/);

    const monday = await screen.findByRole('switch', { name: 'Monday' });
    await fireEvent(monday, 'valueChange', false);
    await pressButton('Save hours');

    expect(await screen.findByText('Omar Fathy')).toBeOnTheScreen();
    expect((await doctor.api.get('/me/availability')).windows).toHaveLength(7);
  });
});

describe('time off', () => {
  test('a day with a booked visit is saved after a confirmation', async () => {
    const { doctor } = await createVisit(server);
    await openFromProfile(doctor, /Time off/);

    await pickDateTime(/^First day/, '2027-03-08');
    await pressButton('Add time off');
    await pressButton('Save anyway');

    await screen.findByText('Planned');
    expect((await doctor.api.get('/me/availability')).time_off).toEqual([
      { start_date: '2027-03-08', end_date: '2027-03-08' },
    ]);
  });

  test('a removed period leaves the list', async () => {
    await openFromProfile(await createThursdayDoctor('2027-03-11'), /Time off/);

    await pressButton('Remove the time off of Thu 11 Mar');
    await pressButton('Remove time off');

    expect(await screen.findByText('No time off planned')).toBeOnTheScreen();
  });
});
