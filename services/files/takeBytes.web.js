export async function takeBytes({ uri, file }, maxBytes) {
  URL.revokeObjectURL(uri);
  return file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer());
}
