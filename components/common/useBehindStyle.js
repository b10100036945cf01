/** A phone's navigator puts away the screens that are not in front by itself. */
export const useBehindStyle = () => null;
