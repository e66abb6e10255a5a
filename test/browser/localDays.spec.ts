import { expect, openAppForLearner, playFirstStage, test } from './support/app';

const CASES = [
  {
    name: 'local midnight in Taipei separates two sessions of one UTC day',
    timezoneId: 'Asia/Taipei',
    instants: ['2027-01-07T15:50:00Z', '2027-01-07T16:10:00Z'],
    expectedDays: [
      'Wednesday, January 6: no practice',
      'Thursday, January 7: 100%',
      'Friday, January 8: 100%',
    ],
  },
  {
    name: 'UTC midnight does not separate two sessions in Honolulu',
    timezoneId: 'Pacific/Honolulu',
    instants: ['2027-01-07T23:50:00Z', '2027-01-08T00:10:00Z'],
    expectedDays: [
      'Tuesday, January 5: no practice',
      'Wednesday, January 6: no practice',
      'Thursday, January 7: 100%',
    ],
  },
  {
    name: 'the 23-hour day of a clock change is not skipped',
    timezoneId: 'America/New_York',
    instants: ['2027-03-14T05:10:00Z', '2027-03-15T04:10:00Z'],
    expectedDays: [
      'Saturday, March 13: no practice',
      'Sunday, March 14: 100%',
      'Monday, March 15: 100%',
    ],
  },
  {
    name: 'the 25-hour day of a clock change is not repeated',
    timezoneId: 'America/New_York',
    instants: ['2027-11-07T04:10:00Z', '2027-11-08T04:50:00Z'],
    expectedDays: [
      'Friday, November 5: no practice',
      'Saturday, November 6: no practice',
      'Sunday, November 7: 100%',
    ],
  },
];

for (const { name, timezoneId, instants, expectedDays } of CASES) {
  test.describe(() => {
    test.use({ timezoneId });

    test(name, async ({ page }) => {
      await page.clock.setFixedTime(instants[0]);
      await openAppForLearner(page);
      for (const instant of instants) {
        await page.clock.setFixedTime(instant);
        await playFirstStage(page);
      }
      await page.getByRole('tab', { name: 'Records' }).click();

      const bars = page.getByRole('img', { name: /day, / });
      await expect(bars).toHaveCount(14);
      const labels = await bars.evaluateAll((elements) =>
        elements.map(({ ariaLabel }) => ariaLabel.replace(/%.*/, '%')),
      );
      expect(labels.slice(0, 3).reverse()).toEqual(expectedDays);
    });
  });
}
