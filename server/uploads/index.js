import { mkdir } from 'node:fs/promises';

import { downloadRoute } from './download.js';
import { removeUnused, UNUSED } from './files.js';
import { uploadRoute } from './receive.js';

export default {
  routes: [uploadRoute, downloadRoute],
  deadlines: { [UNUSED]: { fire: removeUnused } },

  async start({ settings }) {
    await mkdir(settings.uploadsDir, { recursive: true, mode: 0o700 });
  },
};
