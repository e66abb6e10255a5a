export { PackScreen as default } from '../../features/packs/PackScreen';
