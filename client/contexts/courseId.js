import { createContext } from 'react';

/** The course whose tabs are showing. */
export const CourseIdContext = createContext(null);
