import { router } from 'expo-router';

export const openElective = (id) => router.push({ pathname: '/elective/[id]', params: { id } });

export const openComparison = (ids) => router.push({ pathname: '/compare', params: { ids: ids.join(',') } });

export const openElectives = () => router.dismissTo('/electives');

export const openPreview = (elective, offering) =>
  router.push({ pathname: '/offering', params: { elective: elective.id, id: offering.id } });
