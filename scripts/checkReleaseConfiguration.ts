// Gradle and Xcode run this from the repository root before a release bundle.
import { validateApiUrl, validateCatalog } from './releaseConfiguration';

async function checkReleaseConfiguration(): Promise<void> {
  const messages = [
    validateApiUrl(process.env.EXPO_PUBLIC_API_URL),
    await validateCatalog('build/catalog'),
  ].filter(message => message !== null);

  // Xcode lists each line with this prefix as a build error.
  messages.forEach(message => console.error(`error: ${message}`));
  process.exitCode = messages.length === 0 ? 0 : 1;
}

checkReleaseConfiguration();
