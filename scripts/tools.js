import { findChromium } from '../e2e/support/chromium.js';
import { findProgram } from '../launcher/programs.js';
import { COMPILER, JANUS, POSTGRES } from '../launcher/systemPackages.js';

const tool = (program, debianPackage = program) => ({
  title: debianPackage,
  isHere: () => findProgram(program, ['/usr/sbin', '/sbin']),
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
