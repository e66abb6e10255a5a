import { screen } from '@testing-library/react-native';

import { findCourseItem, STAGES } from '../../src/core/course/course';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderAppForLearner,
  setSwitch,
  typeItems,
} from '../support/renderApp';
import { createItemSession } from '../support/sessions';

describe('acceptance check 9: mistake resolution', () => {
  test('an item that is drilled without an error leaves the list', async () => {
    const session = createItemSession(['word-hello'], { substitutions: { ㄋ: 'ㄌ' } });
    await renderAppForLearner({ seed: ({ sessions }) => sessions.saveSession(session) });
    await pressButton('1 mistake');
    await pressButton('Drill');
    await typeItems([findCourseItem('word-hello')]);
    await pressButton('Review mistakes');
    expect(screen.getByText('No mistakes to review.')).toBeOnTheScreen();
  });
});

describe('acceptance check 10: reminder', () => {
  test('turning it on with permission schedules a notification for 20:00', async () => {
    const { services } = await renderAppForLearner({ url: '/settings' });
    await setSwitch('Daily reminder', true);
    expect(services.reminders.scheduledReminder).toMatchObject({ hour: 20, minute: 0 });
  });
});

describe('acceptance check 11: usage counts off', () => {
  /** Returns the reports that were sent by the day after a session. */
  async function listReportsAfterSession(analyticsOn) {
    const { services } = await renderAppForLearner({ url: '/settings' });
    await setSwitch('Anonymous usage counts', analyticsOn);
    await pressControl('tab', 'Library');
    await pressButton(/^Stage 1/);
    await typeItems(STAGES[0].rounds[0].items);
    await advanceTime(26 * 60 * 60 * 1000);
    return services.usageSink.sendReport.mock.calls.flat();
  }

  test('with usage counts off, completing a session sends nothing', async () => {
    expect(await listReportsAfterSession(false)).toEqual([]);
  });

  test('with usage counts on, the same session is reported', async () => {
    expect(await listReportsAfterSession(true)).toEqual([
      { date: expect.any(String), counts: { app_opened: 1, stage_session_finished: 1 } },
    ]);
  });
});
