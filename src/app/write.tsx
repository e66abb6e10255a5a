export { WritingScreen as default } from '../features/writing/WritingScreen';
