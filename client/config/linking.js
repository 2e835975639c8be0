/** The address of each screen, in browsers and in links that open the phone app. */
export const LINKING = {
  config: {
    path: 'app',
    initialRouteName: 'Courses',
    screens: {
      Courses: '',
      Course: {
        path: 'course/:courseId',
        screens: {
          Sessions: 'sessions',
          Activities: 'activities',
          Gradebook: 'gradebook',
          Roster: 'roster',
        },
      },
      Classroom: 'class/:sessionId',
      Attendance: 'class/:sessionId/attendance',
      ClassNotes: 'class/:sessionId/notes',
      ActivityEditor: 'course/:courseId/editor/:activityId?',
      ActivityRunner: 'activity/:activityId',
      Grading: 'activity/:activityId/grading',
    },
  },
};
