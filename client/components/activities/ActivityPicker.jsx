export const ActivityPicker = () => null;
