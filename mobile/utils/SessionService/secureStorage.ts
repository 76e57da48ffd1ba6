export {deleteItemAsync, getItem, setItemAsync} from 'expo-secure-store';
