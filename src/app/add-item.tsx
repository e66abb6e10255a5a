export { AddItemScreen as default } from '../features/add-item/AddItemScreen';
