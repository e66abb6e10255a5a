import { createPathSessions, createRoundSession } from '../../../test/support/sessions';
import { addSessions, EMPTY_HISTORY } from './practiceHistory';
import { findNewlyCompletedStage, listStageProgress } from './stageProgress';

const getProgress = (sessions) => listStageProgress(addSessions(EMPTY_HISTORY, sessions));
/** One letter per stage: c is completed, a is available, l is locked. */
const formatStates = (sessions) =>
  getProgress(sessions)
    .map(({ state }) => state[0])
    .join('');
const createPoorSession = (stageId, roundIndex) =>
  createRoundSession(stageId, roundIndex, { substitutions: { ㄚ: 'ㄛ', ˋ: 'ˊ' } });

test('only stage 1 is available at first', () => {
  expect(formatStates([])).toBe('allllll');
});

test('completing a stage unlocks the next', () => {
  expect(formatStates(createPathSessions(2))).toBe('ccallll');
});

test('a stage with unfinished rounds continues at the first of them', () => {
  const sessions = [...createPathSessions(5), createRoundSession(6, 0), createRoundSession(6, 2)];
  expect(getProgress(sessions)[5]).toMatchObject({ state: 'available', nextRoundIndex: 1 });
});

test('a poor replay locks nothing', () => {
  expect(formatStates([...createPathSessions(2), createPoorSession(1, 0)])).toBe('ccallll');
});

test('a poor replay keeps the best accuracy', () => {
  const [progress] = getProgress([createRoundSession(1), createPoorSession(1, 0)]);
  expect(progress).toMatchObject({ bestAccuracy: 1, attemptCount: 2 });
});

test("a stage's best accuracy pools the keystrokes of each round's best run", () => {
  const [perfect, poor] = [createRoundSession(7, 0), createPoorSession(7, 1)];
  const expected = 1 - poor.misses.length / (perfect.keystrokeCount + poor.keystrokeCount);
  const progress = getProgress([createPoorSession(7, 0), perfect, poor])[6];
  expect(progress.bestAccuracy).toBeCloseTo(expected, 10);
});

test('no stage before a completed one is locked', () => {
  expect(formatStates([createRoundSession(3)])).toBe('aacalll');
});

describe('findNewlyCompletedStage', () => {
  const findStage = (session, previousSessions) =>
    findNewlyCompletedStage(session, addSessions(EMPTY_HISTORY, previousSessions));

  test('returns the stage after its last unfinished round', () => {
    expect(findStage(createRoundSession(7, 1), [createRoundSession(7, 0)]).id).toBe(7);
  });

  test('returns undefined while another round is unfinished', () => {
    expect(findStage(createRoundSession(7, 0), [])).toBeUndefined();
  });

  test('returns undefined after a replay', () => {
    expect(findStage(createRoundSession(7, 1), createPathSessions(7))).toBeUndefined();
  });
});
