import { create } from 'zustand';

/** The plan being made for the next round, kept while its panel is closed. See useRoomPlanner. */
export const useRoomPlan = create(() => ({ plan: null }));

export const editPlan = (changes) =>
  useRoomPlan.setState(({ plan }) => ({ plan: { ...plan, ...changes } }));

export const discardPlan = () => useRoomPlan.setState({ plan: null });
