import { eventSamples } from './eventSamples.js';
import { routeSamples } from './routeSamples.js';

/**
 * A request that succeeds for anyone who may make it: `{ input, send(input) }`. A sample
 * gives the fields besides the scene's own ids. It may also name a `sender` to stand in for the
 * person, an `undo` that puts the scene back after a success, and that it is `singleUse`: spent
 * even by a refusal.
 */
export async function sampleOf(operation, scene, person) {
  const samples = { ...routeSamples(scene, person), ...eventSamples(scene, person) };
  const sample = samples[operation.name] ?? {};
  const {
    sender = person,
    undo,
    form,
    singleUse,
    ...fields
  } = typeof sample === 'function' ? await sample() : sample;
  const { scope } = operation;
  return {
    input: form ?? { ...(scope && { [scope]: scene.subjects[scope] }), ...fields },
    singleUse,
    async send(input) {
      const answer = await operation.send(sender, input);
      if (answer.status < 300) await undo?.();
      return answer;
    },
  };
}
