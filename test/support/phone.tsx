import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Dimensions, StyleSheet } from 'react-native';

import { getQuestion } from './bank';
import { FakeClock } from './fake-clock';
import { TestDatabaseFiles } from './test-database-files';
import { createFakes } from '../../dev/fakes/create-fakes';
import { App } from '../../src/app/app';
import { MAIN_FILE_NAME, openDatabase } from '../../src/db/open-database';
import { saveSettings } from '../../src/db/settings';
import { createRandom } from '../../src/domain/random';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
const START_TIME = '2027-03-15T09:00:00+05:30';

/** Lets promises, timers and renders run for `durationMs`. */
export async function runFor(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // An effect that the renders above started may itself wait for a query.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function readText(node) {
  return typeof node === 'string' ? node : node.children.map(readText).join('');
}

/** A phone whose files and system state outlive the app's process. */
export class Phone {
  files = new TestDatabaseFiles();
  clock = new FakeClock();
  fakes = createFakes();
  announcements = [];
  capturedViews = [];
  private appStateListeners = new Set();
  private idCount = 0;

  services = {
    ...this.fakes,
    clock: this.clock,
    createId: () => `session-${++this.idCount}`,
    random: createRandom('phone'),
    captureView: async (_view, size) => {
      const card = screen.getByLabelText('Score card', { includeHiddenElements: true });
      const [surface] = card.findAll((node) => node.type === 'View' && node !== card);
      const { backgroundColor } = StyleSheet.flatten(surface.props.style);
      this.capturedViews.push({ size, backgroundColor, text: readText(card) });
      return `file:///score-${this.capturedViews.length}.png`;
    },
  };

  constructor({ time = START_TIME, timeZone = 'Asia/Kolkata', width = 390, fontScale = 1 } = {}) {
    const window = { width, height: 844, scale: 3, fontScale };
    Dimensions.set({ window, screen: window });
    // The last tap of the previous test must not count as the first half of a double tap.
    jest.advanceTimersByTime(SECOND);
    jest.setSystemTime(new Date(time));
    this.clock.timeZone = timeZone;
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
      this.appStateListeners.add(listener);
      return { remove: () => this.appStateListeners.delete(listener) };
    });
    jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockImplementation((message) => {
      this.announcements.push(message);
    });
  }

  /** Runs `prepare` on the learner's database while the app is closed. */
  async prepareData(prepare) {
    const { database } = await openDatabase(this.files, MAIN_FILE_NAME);
    await prepare(database);
    await database.destroy();
  }

  async launch() {
    render(<App services={this.services} databaseFiles={this.files} />);
    for (let step = 0; step < 3; step += 1) await runFor(20);
  }

  /** Ends the process: nothing that is still in memory gets stored. */
  async kill() {
    this.files.closeConnections();
    screen.unmount();
    await runFor(0);
  }

  async restart({ afterMs = 0 } = {}) {
    await this.kill();
    jest.setSystemTime(Date.now() + afterMs);
    await this.launch();
  }

  async setAppState(status) {
    act(() => this.appStateListeners.forEach((listener) => listener(status)));
    await runFor(50);
  }

  async stayInBackground(durationMs) {
    await this.setAppState('background');
    jest.setSystemTime(Date.now() + durationMs);
    await this.setAppState('active');
  }

  /** Moves the wall clock while the app stays on screen. */
  async moveClock(differenceMs) {
    jest.setSystemTime(Date.now() + differenceMs);
    await runFor(250);
  }

  getLatestSession() {
    return this.files.query('select * from session order by rowid desc limit 1')[0];
  }

  listSessionQuestions(sessionId = this.getLatestSession().id) {
    const sql = 'select question_id from session_question where session_id = ? order by position';
    return this.files.query(sql, sessionId).map((row) => getQuestion(row.question_id));
  }

  getCurrentQuestion() {
    return this.listSessionQuestions()[this.getLatestSession().current_index];
  }
}

/** Launches the app past onboarding. `prepare` can add data first. */
export async function launchApp({
  settings = {},
  prepare = async (_database) => {},
  ...options
} = {}) {
  const phone = new Phone(options);
  await phone.prepareData(async (database) => {
    await saveSettings(database, { onboarded: true, ...settings });
    await prepare(database);
  });
  await phone.launch();
  return phone;
}
