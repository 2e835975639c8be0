export const PastPushes = () => null;
