import { FakeReminders } from '../../dev/fakes/fake-reminders';
import { startApp } from '../../src/app/start-app';
import { createRandom } from '../../src/domain/random';
import { api } from '../../src/store/api';
import { resetAllProgress } from '../../src/store/backup-thunks';
import { checkClock } from '../../src/store/lifecycle-thunks';
import { loadSession, sendSessionEvent, startSession } from '../../src/store/session-thunks';
import { flushWrites } from '../../src/store/writes';
import { getQuestion, getWrongAnswer } from '../support/bank';
import { FakeClock } from '../support/fake-clock';
import * as reference from '../support/reference-model';
import { TestDatabaseFiles } from '../support/test-database-files';

const ACTION_COUNT = 10_000;
const HOUR_MS = 3_600_000;
const TIME_ZONES = ['Asia/Kolkata', 'America/New_York', 'Asia/Dubai', 'Pacific/Auckland'];

/** Drives the real store and database, and the reference model, with the same actions. */
class Simulation {
  random = createRandom('faults');
  files = new TestDatabaseFiles();
  clock = new FakeClock();
  model = reference.createModel();
  /** The model as of the last moment at which every write had been stored. */
  savedModel = reference.createModel();
  sessionCount = 0;
  hasUnsavedWrites = false;
  store;

  pick = (items) => items[Math.floor(this.random() * items.length)];

  async launch() {
    const services = {
      clock: this.clock,
      random: this.random,
      reminders: new FakeReminders(),
      createId: () => `session-${++this.sessionCount}`,
    };
    ({ store: this.store } = await startApp(this.files, services));
    for (const id of Object.keys(this.model.sessions)) await this.store.dispatch(loadSession(id));
    reference.advanceModelClock(this.model, this.clock.getNow());
  }

  async restart() {
    this.files.closeConnections();
    this.files.shouldFail = () => false;
    this.model = structuredClone(this.savedModel);
    jest.setSystemTime(Date.now() + this.pick([1000, 60_000, HOUR_MS]));
    await this.launch();
  }

  async start() {
    const request = this.pick([
      { kind: 'practice', sectionId: 'weaken', difficulty: 'easy' },
      { kind: 'quiz', sectionId: undefined, questionCount: 10 },
      {
        kind: 'review',
        questionIds: this.model.answers
          .slice(-5)
          .map(({ questionId }) => questionId)
          .filter((id, index, ids) => ids.indexOf(id) === index),
        questionLimit: 20,
      },
      ...['smart', 'challenge', 'mock', 'exam'].map((kind) => ({ kind })),
    ]);
    const id = await this.store.dispatch(startSession(request));
    if (!id || this.model.sessions[id]) return;
    const { mode, items } = this.store.getState().sessions.byId[id];
    reference.startModelSession(
      this.model,
      id,
      mode,
      items.map(({ questionId }) => questionId),
      this.clock.getNow(),
    );
  }

  /** Takes the next step in an open session, sometimes with a second tap. */
  async play() {
    const session = this.pick(Object.values(this.model.sessions));
    if (!session) return this.start();
    const now = this.clock.getNow();
    const { index: itemIndex } = session;
    const question = getQuestion(session.questionIds[itemIndex]);
    const outcome = this.pick(['correct', 'correct', 'wrong']);
    const answer = outcome === 'correct' ? question.correct : getWrongAnswer(question);
    const send = (event) => {
      for (let tap = this.pick([1, 1, 1, 2]); tap > 0; tap -= 1)
        this.store.dispatch(sendSessionEvent(session.id, { itemIndex, ...event }));
    };

    if (this.random() < 0.02) {
      send({ type: 'discarded' });
      delete this.model.sessions[session.id];
    } else if (reference.isTest(session) && this.random() < 0.08) {
      send({ type: 'submitted' });
      reference.submitModelTest(this.model, session);
    } else if (reference.isTest(session)) {
      session.drafts[question.id] = { outcome, date: now.date };
      session.index = Math.floor(this.random() * session.questionIds.length);
      send({ type: 'drafted', draft: answer });
      send({ type: 'moved', targetIndex: session.index });
    } else if (reference.hasAnswer(this.model, session)) {
      send({ type: 'moved', targetIndex: itemIndex + 1 });
      reference.moveToNextQuestion(session, now);
    } else {
      send({ type: 'answered', answer });
      reference.recordAnswer(this.model, session, outcome, now);
    }
  }

  moveClock(differenceMs) {
    jest.setSystemTime(Date.now() + differenceMs);
    this.store.dispatch(checkClock());
    reference.advanceModelClock(this.model, this.clock.getNow());
  }

  /** Makes every transaction fail at one of its statements, until `repairWrites`. */
  breakWrites() {
    const pattern = this.pick([/^insert into "session"/, /^commit/]);
    this.files.shouldFail = (sql) => pattern.test(sql);
  }

  repairWrites() {
    this.files.shouldFail = () => false;
  }

  async reset() {
    this.repairWrites();
    await this.store.dispatch(resetAllProgress());
    this.model = reference.createModel();
  }

  async settle() {
    this.hasUnsavedWrites = !(await this.store.dispatch(flushWrites()));
    if (!this.hasUnsavedWrites) this.savedModel = structuredClone(this.model);
  }

  async summariseStoredProgress(today) {
    const query = (sql) => this.files.query(sql);
    const home = await this.store
      .dispatch(
        api.endpoints.getHomeOverview.initiate(today, { subscribe: false, forceRefetch: true }),
      )
      .unwrap();
    const outcome =
      "case when answer is null then 'timeout' when is_correct then 'correct' else 'wrong' end";
    return {
      attempts: query(
        `select session_id || ' ' || question_id || ' ' || ${outcome} as line from attempt`,
      )
        .map(({ line }) => line)
        .sort(),
      scores: Object.fromEntries(
        query('select id, score from session where score > 0').map(({ id, score }) => [id, score]),
      ),
      mistakeIds: query('select question_id from mistake where not is_resolved')
        .map((row) => row.question_id)
        .sort(),
      answeredTodayCount: home.answeredTodayCount,
      streak: home.streak,
    };
  }
}

/** Each action with its weight. */
const ACTIONS = [
  [700, 'play', (simulation) => simulation.play()],
  [25, 'start', (simulation) => simulation.start()],
  [120, 'wait', (simulation) => simulation.moveClock(simulation.pick([2000, 10_000, 50_000]))],
  [
    20,
    'skipAhead',
    (simulation) => simulation.moveClock(simulation.pick([1, 12, 24, 24, 50]) * HOUR_MS),
  ],
  [8, 'setClockBack', (simulation) => simulation.moveClock(-simulation.pick([1, 30]) * HOUR_MS)],
  [8, 'changeZone', (simulation) => (simulation.clock.timeZone = simulation.pick(TIME_ZONES))],
  [20, 'restart', (simulation) => simulation.restart()],
  [15, 'breakWrites', (simulation) => simulation.breakWrites()],
  [80, 'repairWrites', (simulation) => simulation.repairWrites()],
  [1, 'reset', (simulation) => simulation.reset()],
].flatMap(([weight, name, run]) => Array(weight).fill({ name, run }));

test('10,000 random actions and faults lose no saved answer and count none twice', async () => {
  jest.useFakeTimers({ now: new Date('2026-10-20T09:00:00Z') });
  const simulation = new Simulation();
  const seen = { actionNames: new Set(), unsavedCount: 0, longestStreak: 0 };
  await simulation.launch();

  for (let step = 1; step <= ACTION_COUNT; step += 1) {
    const { name, run } = simulation.pick(ACTIONS);
    await run(simulation);
    await simulation.settle();
    seen.actionNames.add(name);
    seen.unsavedCount += Number(simulation.hasUnsavedWrites);
    if (step % 10 !== 0 && name !== 'restart') continue;

    const { date } = simulation.clock.getNow();
    const expected = reference.summariseModel(simulation.savedModel, date);
    expect({ step, ...(await simulation.summariseStoredProgress(date)) }).toEqual({
      step,
      ...expected,
    });
    seen.longestStreak = Math.max(seen.longestStreak, expected.streak);
  }

  // The run must have exercised what it claims to.
  expect(seen.actionNames.size).toBe(new Set(ACTIONS.map(({ name }) => name)).size);
  expect(seen.unsavedCount).toBeGreaterThan(500);
  expect(seen.longestStreak).toBeGreaterThan(3);
});
