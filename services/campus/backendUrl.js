import campus from '@/campus.json';

export const backendUrl = campus.backendUrl;
