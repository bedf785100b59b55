export { exportDevWeb as default } from '../../../scripts/expo.js';
