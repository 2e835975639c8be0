import { findChromium } from '../e2e/support/chromium.js';
import { ADMIN_FOLDERS, findProgram } from '../launcher/programs.js';
import { COMPILER, JANUS, POSTGRES } from '../launcher/systemPackages.js';

const tool = (program, debianPackage = program) => ({
  title: debianPackage,
  isHere: () => findProgram(program, ADMIN_FOLDERS),
  packages: [debianPackage],
});

/** The programs that tests and benchmarks need. */
export const TEST_TOOLS = [
  POSTGRES,
  JANUS,
  COMPILER,
  { title: 'Chromium', isHere: findChromium, packages: ['chromium', 'fonts-liberation'] },
  tool('ip', 'iproute2'),
  tool('espeak-ng'),
  tool('sox'),
];
