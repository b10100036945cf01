// The teacher whom the search named when a course was opened. It is not in the route, which a browser would send.
import { create } from 'zustand';

const useOpened = create(() => ({ electiveId: null, teacher: undefined }));

export const rememberTeacher = (electiveId, teacher) => useOpened.setState({ electiveId, teacher });

export const useSoughtTeacher = (electiveId) =>
  useOpened((opened) => (opened.electiveId === electiveId ? opened.teacher : undefined));
