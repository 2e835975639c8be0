export const RoomProgress = () => null;
