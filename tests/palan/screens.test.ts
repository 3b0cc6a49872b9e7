import axios from 'axios';
import { screen, within } from 'expo-router/testing-library';

import { palanCache } from '@/lib/palan/cache';
import { palanText } from '@/lib/tamil/palan';
import { composePalan } from '@/server/compose-palan';

import * as app from '../support/app';

const cardOrder = () => screen.getAllByTestId(/^rasi-card-/).map(({ props }) => props.testID);
const simmamOn = (date: string) => composePalan(date).items[4].textTa;
const serveFeed = () =>
  jest.mocked(axios.get).mockImplementation(async (url) => ({
    data: composePalan(url.slice(-15, -5)),
  }));

beforeEach(() => app.freshPhone({ zone: 'America/Toronto' }, '2027-01-07T04:58Z'));

test('home asks for a rasi, and the chosen one is pinned across relaunches', async () => {
  serveFeed();
  await app.launch();
  await app.pressLabel(palanText.pickAction);
  await app.press('choose-rasi-5');
  await app.relaunch();
  expect(screen.getByTestId('home-palan')).toHaveTextContent(simmamOn('2027-01-06'), {
    exact: false,
  });
  await app.pressLabel(palanText.allRasis);
  expect(cardOrder()).toEqual([5, 1, 2, 3, 4, 6, 7, 8, 9, 10, 11, 12].map((n) => `rasi-card-${n}`));
  expect(within(screen.getByTestId('rasi-card-5')).getByText('உங்கள் ராசி')).toBeOnTheScreen();
  expect(axios.get).toHaveBeenCalledTimes(1);
});

test('with no palan at all, the message shows and a rasi can still be chosen', async () => {
  await app.launch('/rasi-palan');
  expect(screen.getByText(palanText.unavailable)).toBeOnTheScreen();
  await app.press('choose-rasi-5');
  expect(cardOrder()[0]).toBe('rasi-card-5');
  serveFeed();
  await app.press('palan-retry');
  expect(screen.getByText(simmamOn('2027-01-06'))).toBeOnTheScreen();
  expect(screen.queryByTestId('palan-notice')).toBeNull();
});

test('a cached palan shows with its date while the network hangs', async () => {
  await palanCache.write({ ...composePalan('2027-01-05'), fetchedAt: 0 });
  await app.storePreferences({ selectedRasi: 5 });
  jest.mocked(axios.get).mockReturnValue(new Promise(() => {}));
  await app.launch();
  expect(screen.getByText(simmamOn('2027-01-05'))).toBeOnTheScreen();
  expect(screen.getByText('5 ஜனவரி 2027 அன்றைய பலன்')).toBeOnTheScreen();
});

test('the day turns over at the device’s midnight while the app is open', async () => {
  serveFeed();
  await app.launch('/rasi-palan');
  await app.wait(119_000);
  expect(screen.getByText(simmamOn('2027-01-06'))).toBeOnTheScreen();
  await app.wait(1000);
  expect(screen.getByText(simmamOn('2027-01-07'))).toBeOnTheScreen();
});
