export default async function tearDownTemplateDatabase() {
  await globalThis.dropTemplateDatabase();
}
