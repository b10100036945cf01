/** A phone can open any portal. Where the campus names none, the student types its address. */
export const canOpenPortal = () => true;
