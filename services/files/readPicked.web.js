export const readPicked = (asset) => asset.file.arrayBuffer();
