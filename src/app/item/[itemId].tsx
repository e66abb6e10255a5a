export { EditItemScreen as default } from '../../features/words/EditItemScreen';
