export { ListeningScreen as default } from '../features/library/ListeningScreen';
