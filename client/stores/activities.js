const NONE = [];

export const useRoomsBehind = () => NONE;
