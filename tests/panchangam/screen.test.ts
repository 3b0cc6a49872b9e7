import { screen } from 'expo-router/testing-library';

import { dateEntryText } from '@/lib/tamil/date-entry';
import { panchangamText } from '@/lib/tamil/panchangam';

import * as app from '../support/app';

const fact = (name: string) => screen.getByTestId(`fact-${name}`);

async function showDate(day: string, month: string, year: string) {
  await app.press('date-picker');
  await app.typeDate(day, month, year);
  await app.pressLabel(dateEntryText.show);
}

beforeEach(() => app.freshPhone({ zone: 'Asia/Calcutta' }, '2025-11-22T04:00Z'));

test('a phone in India starts at Chennai, and lists each thithi with its end', async () => {
  await app.launch('/panchangam');
  expect(screen.getByTestId('place-picker')).toHaveTextContent(/சென்னை/);
  expect(screen.getByTestId('panchangam-date')).toHaveTextContent(
    'கார்த்திகை 6சனிக்கிழமைவிசுவாவசு வருடம்',
  );
  expect(fact('thithi')).toHaveTextContent(
    /வளர்பிறை துவிதியைமாலை 5:11 வரைவளர்பிறை திருதியைமறுநாள் இரவு 7:2\d வரை/,
  );
  expect(screen.queryByText(panchangamText.beforeSunrise)).toBeNull();
});

test('the date and times are the place’s, whatever zone the phone is in', async () => {
  await app.launch('/panchangam');
  await app.pickPlace('toronto');
  expect(screen.getByTestId('date-picker')).toHaveTextContent(/21 நவம்பர் 2025/);
  expect(fact('sunrise')).toHaveTextContent(/காலை 7:19/);
  await app.relaunch();
  expect(screen.getByTestId('home-panchangam')).toHaveTextContent(/21 நவம்பர் 2025/);
});

test('before sunrise it says that yesterday’s is in force, until the Sun is up', async () => {
  jest.setSystemTime(new Date('2025-11-22T00:30Z'));
  await app.launch('/panchangam');
  expect(screen.getByText(panchangamText.beforeSunrise)).toBeOnTheScreen();
  await app.wait(15 * 60_000);
  expect(screen.queryByText(panchangamText.beforeSunrise)).toBeNull();
});

test('a polar night shows the message and still lists the elements', async () => {
  await app.launch('/panchangam');
  await app.pickPlace('Tromso');
  await showDate('21', 'டிசம்பர்', '2025');
  expect(screen.getByText(panchangamText.noSunrise)).toBeOnTheScreen();
  expect(fact('nakshatra')).toHaveTextContent(/பூராடம்/);
});

test('previous, next and today move the date, within 1900 to 2060', async () => {
  await app.launch('/panchangam');
  await showDate('31', 'டிசம்பர்', '1899');
  expect(screen.getByText(/1 ஜனவரி 1900 முதல் 31 டிசம்பர் 2060/)).toBeOnTheScreen();
  await app.typeDate(' 02', 'ஜனவரி', '1900');
  await app.pressLabel(dateEntryText.show);
  await app.pressLabel(panchangamText.previousDay);
  expect(screen.getByLabelText(panchangamText.previousDay)).toBeDisabled();
  await app.pressLabel(panchangamText.today);
  await app.pressLabel(panchangamText.nextDay);
  expect(screen.getByTestId('date-picker')).toHaveTextContent(/23 நவம்பர் 2025/);
});

test('a phone whose clock is past 2060 still opens', async () => {
  jest.setSystemTime(new Date('2099-01-01'));
  await app.launch();
  expect(screen.getByTestId('home-panchangam')).toHaveTextContent(/31 டிசம்பர் 2060/);
});
