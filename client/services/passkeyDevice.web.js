import * as passkeys from 'react-native-passkeys';

export const passkeyDevice = () => passkeys;
