const PARENT_POLL_MS = 250;

/** npm cannot pass on a SIGKILL, and whoever kills it means the script that it runs too. */
export function stopWithNpm() {
  const npm = process.ppid;
  const check = () => process.ppid !== npm && process.kill(process.pid, 'SIGTERM');
  setInterval(check, PARENT_POLL_MS).unref();
}

/** The listeners stay, because Ctrl-C arrives twice: from the terminal and from npm. */
export const untilStopSignal = () =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
