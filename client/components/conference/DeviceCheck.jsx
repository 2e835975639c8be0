export const DeviceCheck = () => null;
