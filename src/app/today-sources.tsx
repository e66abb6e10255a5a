export { TodaySourcesScreen as default } from '../features/packs/TodaySourcesScreen';
