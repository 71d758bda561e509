const { createMetroConfig } = require("./scripts/createMetroConfig");

if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error(
    'EXPO_PUBLIC_API_URL must be set to the API\'s address to bundle the production entry. For development, run "npm run dev".',
  );
}

module.exports = createMetroConfig(__dirname);
