export { PacksScreen as default } from '../features/packs/PacksScreen';
