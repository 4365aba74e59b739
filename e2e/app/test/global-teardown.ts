export default async function tearDownServer() {
  await globalThis.testServer?.close();
}
