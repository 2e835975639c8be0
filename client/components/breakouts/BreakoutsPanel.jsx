import { Monitor } from '@/components/breakouts/Monitor';
import { Planner } from '@/components/breakouts/Planner';
import { useRound } from '@/stores/breakouts';

export function BreakoutsPanel() {
  const round = useRound();
  return round ? <Monitor key={round.id} round={round} /> : <Planner />;
}
