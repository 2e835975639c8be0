export const MeetingLayer = () => null;
