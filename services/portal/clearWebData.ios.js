/** On iOS an incognito view has a store of its own, in memory, which starts empty and ends with the view. */
export const clearWebData = async () => {};
