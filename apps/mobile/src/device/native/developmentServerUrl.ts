import { TurboModuleRegistry, type TurboModule } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 3000;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** The development server runs on the host that served the JavaScript bundle. */
export function getDevelopmentServerUrl(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
