import { COURSES } from '@/config/endpoints/courses';
import { api } from '@/services/api';
import { thenRefresh } from '@/services/queries';

export const createCourse = (details) => thenRefresh(api.post(COURSES.all, details));

export const joinCourse = (code) => thenRefresh(api.post(COURSES.join, code));

export const changeCourse = (course, changes) =>
  thenRefresh(api.patch(COURSES.one(course.id), changes));

export const createSession = (course, details) =>
  thenRefresh(api.post(COURSES.sessions(course.id), details));

export const invite = (course, invitation) =>
  thenRefresh(api.post(COURSES.invitations(course.id), invitation));

export const changeRole = (course, userId, role) =>
  thenRefresh(api.patch(COURSES.member(course.id, userId), { role }));
