export { exportPreview as default } from '../../support/preview-stack.ts';
