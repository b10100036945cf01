export const articleLink = (id) => `/article?id=${encodeURIComponent(id)}`;
