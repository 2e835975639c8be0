import { useWindowDimensions } from 'react-native';

const USUAL_PHONE_WIDTH = 390;

/** Whether this is a small phone, where a full row of controls has to drop some words. */
export const useIsNarrow = () => useWindowDimensions().width < USUAL_PHONE_WIDTH;
