export { FolderScreen as default } from '../../features/words/FolderScreen';
