import { TaskQueue } from '../../src/store/task-queue';

function createRecorder() {
  const log = [];
  const createTask =
    (name, failureCount = 0) =>
    async () => {
      await new Promise(setImmediate);
      if (failureCount-- > 0) throw new Error(`${name} failed`);
      log.push(name);
    };
  return { log, createTask, queue: new TaskQueue() };
}

test('a failed task holds back later ones until a retry runs all in order', async () => {
  const { log, createTask, queue } = createRecorder();
  void queue.add(createTask('first', 1));
  expect([await queue.add(createTask('second')), log]).toEqual([false, []]);
  expect([await queue.run(), log]).toEqual([true, ['first', 'second']]);
});

test('a replacement drops the tasks that were waiting', async () => {
  const { log, createTask, queue } = createRecorder();
  await queue.add(createTask('stale', 1));
  await queue.runInsteadOfQueued(createTask('reset'));
  await queue.add(createTask('fresh'));
  expect(log).toEqual(['reset', 'fresh']);
});

test('a failed replacement keeps the tasks that were waiting', async () => {
  const { log, createTask, queue } = createRecorder();
  await queue.add(createTask('answer', 1));
  await expect(queue.runInsteadOfQueued(createTask('reset', 1))).rejects.toThrow('reset failed');
  await queue.run();
  expect(log).toEqual(['answer']);
});
