export { KeyboardGuideScreen as default } from '../features/reference/KeyboardGuideScreen';
