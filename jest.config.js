const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/client'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/client/testing/nativeMocks.js'],
});

export default { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
