export { ensureWebBuild as default } from '../../scripts/support/web-build';
