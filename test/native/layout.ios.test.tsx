import { screen } from '@testing-library/react-native';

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
import { computeControlFrames } from './yogaLayout';

// Phones lay out with Yoga, which deviates from CSS. It is the same on both, so one preset runs this.

const FIRST_STAGE_URL = '/practice?kind=stage&stageId=1&roundIndex=0';
const ROUNDING_TOLERANCE = 2;
/** WCAG's smallest target. Keys are narrower than the app's other controls. */
const MIN_CONTROL_SIZE = 24;
const WINDOW_SIZES = [
  { width: 320, height: 568 },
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

function isReachable({ left, top, width, height, scrollsX, scrollsY }, windowSize) {
  const isWithin = (start, size, maxEnd) =>
    start >= -ROUNDING_TOLERANCE && start + size <= maxEnd + ROUNDING_TOLERANCE;
  return (
    Math.min(width, height) >= MIN_CONTROL_SIZE &&
    (scrollsX || isWithin(left, width, windowSize.width)) &&
    (scrollsY || isWithin(top, height, windowSize.height))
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
  ])(
    'every control of $name can be reached',
    async ({ url, completedStageCount = 7, openState }) => {
      const app = await renderAppForLearner({
        url,
        completedStageCount,
        seed: seedLessonFolder,
        settings: { analyticsOn: false },
      });
      await openState?.(app);
      const element = [screen.toJSON()].flat().flatMap(listWindowRoots).at(-1);
      const frames = await computeControlFrames(element, windowSize);
      expect(frames).not.toEqual([]);
      expect(frames.filter((frame) => !isReachable(frame, windowSize))).toEqual([]);
    },
  );
});
