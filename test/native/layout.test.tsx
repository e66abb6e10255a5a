import { screen } from '@testing-library/react-native';
import { Errata } from 'yoga-layout/load';

import { STAGES } from '../../src/core/course/course';
import { seedLessonFolder } from '../support/items';
import {
  enterText,
  mockFullStorage,
  pressButton,
  renderAppForLearner,
  typeItems,
} from '../support/renderApp';
import { setWindowSize } from './windowSize';
import { computeViewSizes } from './yogaLayout';

// React Native runs Yoga with its errata, which are deviations from CSS. A screen that they affect
// has a different layout on a phone than in the browser tests.

const FIRST_STAGE_URL = '/practice?kind=stage&stageId=1&roundIndex=0';
const ROUNDING_TOLERANCE = 2;
const WINDOW_SIZES = [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];

async function openReviewList() {
  await enterText('Chinese', '還好');
  await pressButton('Continue');
}

/** Lists the screens and dialogs, with the frontmost last. */
function listWindowRoots(element) {
  const isRoot = element.props?.role === 'main' || element.type === 'Modal';
  return [...(isRoot ? [element] : []), ...(element.children ?? []).flatMap(listWindowRoots)];
}

async function listViewsAffectedByErrata(windowSize) {
  const element = [screen.toJSON()].flat().flatMap(listWindowRoots).at(-1);
  const nativeSizes = await computeViewSizes(element, windowSize, Errata.All);
  const standardSizes = await computeViewSizes(element, windowSize, Errata.None);
  return nativeSizes.filter(
    ({ width, height }, index) =>
      Math.abs(width - standardSizes[index].width) > ROUNDING_TOLERANCE ||
      Math.abs(height - standardSizes[index].height) > ROUNDING_TOLERANCE,
  );
}

describe.each(WINDOW_SIZES)('at $width×$height', (windowSize) => {
  beforeAll(() => setWindowSize(windowSize));

  test.each([
    { name: 'the intro', url: '/intro' },
    { name: 'the Library', url: '/' },
    { name: 'My Words', url: '/words' },
    { name: 'a dialog', url: '/words', openState: () => pressButton('New folder') },
    { name: 'Records', url: '/records' },
    { name: 'Settings', url: '/settings' },
    { name: 'the picker', url: '/picker' },
    { name: 'Add Item', url: '/add-item' },
    { name: 'the review list', url: '/add-item', openState: openReviewList },
    { name: 'a session', url: FIRST_STAGE_URL },
    { name: 'free writing', url: '/write' },
    { name: 'the chat list', url: '/chats' },
    { name: 'a chat', url: '/chat/running-late', openState: () => pressButton('Show me') },
    {
      name: 'the summary',
      url: FIRST_STAGE_URL,
      completedStageCount: 0,
      openState: () => typeItems(STAGES[0].rounds[0].items),
    },
    {
      name: 'the summary after a failed save',
      url: FIRST_STAGE_URL,
      openState: ({ services }) => {
        mockFullStorage(services);
        return typeItems(STAGES[0].rounds[0].items);
      },
    },
  ])("Yoga's errata do not affect $name", async ({ url, completedStageCount = 7, openState }) => {
    const app = await renderAppForLearner({
      url,
      completedStageCount,
      seed: seedLessonFolder,
      settings: { analyticsOn: false },
    });
    await openState?.(app);
    expect(await listViewsAffectedByErrata(windowSize)).toEqual([]);
  });
});
