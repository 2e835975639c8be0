export const RoomReceipt = () => null;
