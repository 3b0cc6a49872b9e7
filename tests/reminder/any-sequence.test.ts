import * as fc from 'fast-check';

import { rasiName } from '@/lib/tamil/rasis';

import * as app from '../support/app';
import { phone } from '../support/simulated-phone';
import {
  expectOff,
  expectOneRequestNaming,
  failCall,
  openReminderScreen,
  pickRasi,
  settingsLink,
  SIMMAM,
  sleep,
  SYSTEMS,
  toggle,
} from './steps';

const step = (kind: string, value: fc.Arbitrary<any> = fc.constant(null), weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), value }),
});

const anyStep = fc.oneof(
  step('toggle', fc.constantFrom(true, true, false), 4),
  step('rasi', fc.integer({ min: 1, max: 12 })),
  step('zone', fc.constantFrom('Asia/Kolkata', 'America/Toronto', 'Pacific/Auckland')),
  step('permission', fc.constantFrom('granted', 'granted', 'refused')),
  step('slow', fc.integer({ min: 1, max: 400 })),
  step('fail', fc.constantFrom('schedule', 'cancel', 'readPermission', 'none')),
  step('wait', fc.integer({ min: 1, max: 2000 })),
  step('reopen'),
  step('force-stop'),
);

test.each(SYSTEMS)(
  'after any sequence on %s, a healthy open leaves one right request or none, and the screen agrees',
  async (system) => {
    const endings = { on: 0, off: 0 };
    await fc.assert(
      fc.asyncProperty(fc.array(anyStep, { minLength: 3, maxLength: 10 }), async (steps) => {
        await app.freshPhone({ system });
        await openReminderScreen();
        let rasi = SIMMAM;
        let lastToggle = false;
        let wasHindered = false;

        const actions: Record<string, (value: any) => unknown> = {
          toggle: (on) => toggle((lastToggle = on)),
          rasi: (chosen) => pickRasi((rasi = chosen)),
          zone: (zone) => (phone.zone = zone),
          permission: (permission) => (phone.permission = permission),
          slow: (ms) => (phone.beforeCall = () => sleep(ms)),
          fail: failCall,
          wait: app.wait,
          reopen: app.reopen,
          'force-stop': async () => {
            app.kill();
            // Calls in flight die with the process.
            jest.clearAllTimers();
            phone.alarms.clear();
            await app.launch('/reminder');
          },
        };
        for (const { kind, value } of steps) {
          await actions[kind](value);
          wasHindered ||= kind === 'fail' || kind === 'force-stop' || value === 'refused';
        }

        failCall('none');
        await app.wait(30_000);
        await app.reopen();

        const isOn = phone.requests.size > 0;
        if (isOn) {
          expectOneRequestNaming(rasiName(rasi));
          expect(settingsLink()).toBeNull();
        } else expectOff();
        if (!lastToggle || phone.permission !== 'granted') expect(isOn).toBe(false);
        else if (!wasHindered) expect(isOn).toBe(true);
        expect(phone.shown).toEqual([]);
        endings[isOn ? 'on' : 'off']++;
        app.kill();
      }),
      { seed: 7, numRuns: 60 },
    );
    expect(Math.min(endings.on, endings.off)).toBeGreaterThan(10);
  },
);
