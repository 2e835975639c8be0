import { CLASS_EVENTS } from '#rules/classroom.js';

import { isErrorLine } from '../simulation/product.js';
import { startTwoServers } from '../testing/twoServers.js';
import { pressControl } from './support/classroom.js';
import { test as base, expect } from './support/index.js';
import { expectArriving, expectToHear, expectToSee, joinWithMedia } from './support/media.js';

const test = base.extend({
  async servers({ errors }, use) {
    const servers = await startTwoServers({
      withVideo: true,
      onLine: (line) => isErrorLine(line) && errors.note(line),
    });
    await use(servers);
    await servers.stop();
  },
});

test('video, muting and removal cross between two server processes', async ({
  servers,
  openAs,
}) => {
  const { east, west } = servers;
  const { course, session, instructor, students } = await east.school.openClass({ students: 1 });
  const [student] = students;
  const [onEast, onWest] = await Promise.all([
    joinWithMedia(openAs, instructor, session, { baseURL: east.origin, switchOn: ['Camera'] }),
    joinWithMedia(openAs, student, session, { baseURL: west.origin, switchOn: ['Microphone'] }),
  ]);
  await expectToSee(onWest, instructor);
  await expectToHear(onEast, student);

  await instructor.send(CLASS_EVENTS.moderate, { userId: student.id, mute: true });
  await expectArriving(onEast, { audio: 0, video: 0 });

  await pressControl(onWest, 'Camera');
  await expectToSee(onEast, student);
  await instructor.request('DELETE', `/courses/${course.id}/members/${student.id}`);
  await expectArriving(onEast, { audio: 0, video: 0 });
  await expect(onWest.getByText(/removed/i).first()).toBeVisible();
});
