// BottomSheetTextInput calls a TextInput.State method that react-native-web lacks.
export {TextInput as SheetTextInput} from 'react-native';
