export const TEST_LOGINS = {
  administrator: { email: 'admin@example.com', password: 'lighthouse-admin-dev' },
  editor: { email: 'editor@example.com', password: 'lighthouse-editor-dev' },
};
