export const PushComposer = () => null;
