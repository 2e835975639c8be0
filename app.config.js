export default {
  name: 'Virtual Classroom',
  slug: 'virtual-classroom',
  scheme: 'virtualclassroom',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', themeColor: '#7C3AED' },
  experiments: { baseUrl: '/app' },
};
