import { Notice } from '@/components/Notice';
import { momentText, scoreText } from '@/utils/activities';
import { hasWorkToSend } from '@/utils/answerSheet';

function outcomeOf({ type, state, totalPoints, submission }) {
  const { automatic, late, flagged, points, submittedAt } = submission;
  const graded = submission.state === 'graded';
  const sentences = [
    automatic && 'Time ran out, so your saved answers were submitted.',
    !automatic && `Submitted ${momentText(submittedAt)}.`,
    late && 'It is flagged as late for your teacher.',
    flagged &&
      !late &&
      'Other answers that you sent are flagged for your teacher, and count only if accepted.',
    !graded &&
      type !== 'poll' &&
      (state === 'released'
        ? 'It is not graded yet.'
        : 'Your grade shows here once it is released.'),
  ];
  return {
    icon: graded ? 'ribbon' : 'checkmark-circle',
    message: graded ? `Your grade: ${scoreText(points, totalPoints)}` : 'Your answers are in',
    detail: sentences.filter(Boolean).join(' '),
  };
}

function waitingOf({ offline, unstored, retry }) {
  if (!offline) return { icon: 'cloud-upload', message: 'Sending your answers…' };
  return {
    icon: 'cloud-offline',
    tone: unstored ? 'danger' : 'notice',
    message: 'Your submit is queued',
    detail: unstored
      ? 'This device has no room to keep it. Leave the app open until you are back online.'
      : 'It is kept on this device with its time, and is sent as soon as the app is back online.',
    action: { label: 'Try now', kind: 'quiet', onPress: retry },
  };
}

function noticeFor(sheet, runner) {
  if (sheet.refusal) {
    const action = { label: 'Retry', onPress: runner.retry };
    return { tone: 'danger', message: 'Your answers were not sent', detail: sheet.refusal, action };
  }
  switch (runner.phase) {
    case 'unstarted':
      return {
        icon: 'timer-outline',
        message: 'The countdown begins when you start',
        detail: 'It keeps running if you leave. When it ends, your saved answers are submitted.',
      };
    case 'late':
      return {
        message: 'This activity has closed',
        detail: 'You can still submit. It will be flagged as late.',
      };
    case 'missed':
      return { message: 'This activity has closed', detail: 'You did not submit it.' };
    case 'queued':
    case 'over':
      return hasWorkToSend(sheet)
        ? waitingOf(runner)
        : {
            icon: 'timer-outline',
            message: 'Time is up',
            detail: 'Your saved answers were submitted.',
          };
    case 'submitted':
      return outcomeOf(sheet.activity);
    default:
      return null;
  }
}

/** Says where the student's work stands, unless they are simply answering. */
export function RunnerNotice({ sheet, runner }) {
  const notice = noticeFor(sheet, runner);
  return notice && <Notice {...notice} />;
}
