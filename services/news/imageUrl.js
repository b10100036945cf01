import { backendUrl } from '@/services/campus/backendUrl';

export const imageUrl = (imageKey) => `${backendUrl.replace(/\/$/, '')}/media/${encodeURIComponent(imageKey)}`;
