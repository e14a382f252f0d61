import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  dismissBadges,
  draftAnswer,
  hasControl,
  hasText,
  searchFor,
  startTimedMode,
  submitTest,
  tap,
} from '../support/learner';
import { SINGLE, resumeMock, leaveTest } from '../support/mock-test';
import { launchApp, MINUTE, runFor } from '../support/phone';

describe('leaving', () => {
  const backListeners = [];
  beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      backListeners.push(listener);
      return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
    });
  });

  /** Presses Android's back button, or swipes from the edge on iOS. */
  async function goBackBySystem() {
    const topScreen = screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
    const iosEvent = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
    if (Platform.OS === 'android') act(() => void backListeners.at(-1)());
    else fireEvent(topScreen, iosEvent, { nativeEvent: { dismissCount: 1 } });
    await runFor(400);
  }

  test('system back in a test asks first', async () => {
    await resumeMock();
    await goBackBySystem();
    expect(hasText('Leave the test?')).toBe(true);
    await tap('Keep working');
    expect(hasText('Question 1 of 3')).toBe(true);
  });

  test('system back on Results goes to Home, not to the player', async () => {
    await resumeMock();
    await submitTest();
    await goBackBySystem();
    expect(hasControl('Settings')).toBe(true);
  });

  test('Home shows the running clock and the answered count', async () => {
    const phone = await resumeMock();
    await draftAnswer(phone);
    await leaveTest();
    await phone.moveClock(10 * MINUTE);
    expect(hasText(/^19:5\d left · 1 of 3 answered$/)).toBe(true);
  });

  test('a discarded test records no answer', async () => {
    const phone = await resumeMock();
    await draftAnswer(phone, 'wrong');
    await tap('Close');
    await tap('Discard this test');
    expect(hasControl('Resume')).toBe(false);
    expect([phone.getLatestSession().status, phone.files.countRows('attempt')]).toEqual([
      'abandoned',
      0,
    ]);
  });

  test('a second test cannot start while one is running', async () => {
    const phone = await resumeMock();
    await leaveTest();
    await tap(/^Exam Mode/);
    await tap('Resume Mock Test');
    expect(phone.files.countRows('session')).toBe(1);
  });

  test('nothing outside a running test reveals its questions or answers', async () => {
    const phone = await resumeMock();
    await draftAnswer(phone, 'wrong');
    await tap('Bookmark');
    await leaveTest();

    expect(screen.getByLabelText('0 of 10 questions today')).toBeOnTheScreen();
    await tap('Review, No mistakes yet');
    expect(hasControl('Bookmarks', 'tab')).toBe(true);
    await tap('Back');
    await tap('Search');
    await searchFor(SINGLE.stimulus.slice(0, 60));
    expect(hasText('No matches.')).toBe(true);
  });
});

test('a whole Mock Test is finished by role and label alone', async () => {
  const phone = await launchApp();
  await startTimedMode('Mock Test');
  for (let number = 1; number <= 25; number += 1) {
    await draftAnswer(phone);
    await tap(number < 25 ? 'Next' : 'Finish');
  }
  await tap('Submit test');
  await runFor(50);
  expect(hasText('First session')).toBe(true);
  await dismissBadges();
  expect(hasControl('Score 25/25', 'heading')).toBe(true);
  expect(hasControl('Done')).toBe(true);
});
