export { PickerScreen as default } from '../features/picker/PickerScreen';
