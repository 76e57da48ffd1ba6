import {StyleCollection} from 'react-native-css/native';
import {styleSheet} from './fixture';

StyleCollection.inject(styleSheet);
