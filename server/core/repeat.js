/** Runs `task` again `intervalMs` after each run ends. Returns a function that stops it. */
export function repeat(intervalMs, log, task) {
  let timer;
  let running;
  let stopped = false;

  async function run() {
    try {
      await task();
    } catch (error) {
      if (error.code === 'unavailable') log.debug(error.message);
      else log.error({ err: error }, 'A background task failed');
    }
    if (!stopped) wait();
  }
  const wait = () => (timer = setTimeout(() => (running = run()), intervalMs));

  wait();
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await running;
  };
}
