export { type AppEnvironment, configureApp } from './configure-app';
export { useStartup } from './use-startup';
