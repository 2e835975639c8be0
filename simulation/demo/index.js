import { isErrorLine, startProduct } from '../product.js';
import { openEntrance } from './entrance.js';
import { stageLesson } from './lesson.js';

/**
 * Runs the product on throwaway data at this port, with a simulated class, until `stop()`. Gives a
 * link into the class for the instructor and one for a student. `report` hears mail and faults.
 */
export async function startDemo(port, report) {
  const origin = `http://localhost:${port}`;
  const product = await startProduct({
    env: { PUBLIC_URL: origin, HOST: '127.0.0.1' },
    onLine: (line) => (isErrorLine(line) || !line.startsWith('{')) && report(line),
  });
  let lesson;
  let entrance;
  async function stop() {
    entrance?.close();
    await lesson?.stop();
    await product.stop();
  }

  function linkFor(person) {
    // Signing out in the app ends the token, so the link then signs in afresh.
    async function signIn() {
      await person
        .get('/me')
        .catch(() => person.verify(person.user.email, product.mailbox.readCode));
      return person;
    }
    return origin + entrance.linkFor(signIn, `/app/class/${lesson.session.id}`);
  }

  try {
    const onProblem = (error) => report(`A simulated student had a problem: ${error.message}`);
    lesson = await stageLesson(product, { onProblem });
    entrance = await openEntrance(port, Number(new URL(product.origin).port));
  } catch (error) {
    await stop();
    throw error;
  }
  product.mailbox.onMessage(({ to, subject }) => report(`Mail for ${to.text}: ${subject}`));
  return {
    instructorLink: linkFor(lesson.instructor),
    studentLink: linkFor(lesson.ownStudent),
    quizTitle: lesson.quiz.title,
    stop,
  };
}
