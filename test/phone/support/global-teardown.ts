export default async function stopSharedBackend() {
  await globalThis.sharedBackend.stop();
}
